const { join } = require("node:path");

const root = join(__dirname, "..");

/** Packages that are published as source or as ES modules. */
const UNBUILT =
    "react-native|react-freeze|@react-native|expo|@expo|jest-expo|@gorhom|standard-navigation|p-limit|yocto-queue|@exodus";

function projectFor(platform) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const caller = { name: "metro", bundler: "jest", platform };
    return {
        ...preset,
        rootDir: root,
        roots: ["<rootDir>/test/phone"],
        transform: {
            ...preset.transform,
            "\\.[jt]sx?$": ["babel-jest", { caller, configFile: join(root, "frontend/babel.config.cjs") }],
        },
        transformIgnorePatterns: [`/node_modules/(?!${UNBUILT})`, ...preset.transformIgnorePatterns.slice(1)],
        moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)": "<rootDir>/frontend/$1" },
        resolver: "<rootDir>/test/phone/support/resolver.cjs",
        setupFilesAfterEnv: ["<rootDir>/test/phone/support/nativeSide.tsx"],
    };
}

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 300_000 };
