import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescript } from "typescript-eslint";

// Each layer may import only those after it.
const LAYERS = ["app", "components", "hooks", "stores", "services", "storage"];

const notShipped = {
    regex: "^@inkpace/(dev|test)|^(\\.\\./)+(dev|test)/",
    message: "Nothing shipped imports dev/ or test/.",
};
const folders = (names, message) => ({ regex: `^(@/|(\\.\\./)+)(${names.join("|")})/`, message });
const noReact = {
    regex: "^(react|react-native.*|expo.*|zustand.*)$",
    message: "This layer runs without React or Expo.",
};
const forbid = (files, ...patterns) => ({
    files,
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns: [notShipped, ...patterns] }] },
});

const missingInHermes = ["toSorted", "toReversed", "toSpliced", "Segmenter"].map((property) => ({
    property,
    message: "Hermes lacks this.",
}));

export default defineConfig(
    globalIgnores(["**/dist/", "**/dist-*/", "**/.expo/", "**/generated/", "**/test-results/", "**/expo-env.d.ts"]),
    expo,
    { files: ["**/*.{ts,tsx}"], rules: Object.assign({}, ...typescript.strict.map(({ rules }) => rules)) },
    {
        rules: {
            // tsc and the bundlers check these, and much faster.
            "import/no-unresolved": "off",
            "import/namespace": "off",
            "import/default": "off",
            "import/named": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    { files: ["**/*.{js,cjs}"], languageOptions: { globals: { __dirname: "readonly" } } },
    forbid(["frontend/**", "backend/**"]),
    forbid(["shared/**"], noReact, { regex: "^(node:|@/|@inkpace/)", message: "Shared rules are pure." }),
    ...LAYERS.map((layer, index) =>
        forbid(
            [`frontend/${layer}/**`],
            folders(
                ["boot", "platform", "api", ...LAYERS.slice(0, index)],
                "Imports run one way; adapters are handed in."
            ),
            ...(index >= LAYERS.indexOf("services") ? [noReact] : [])
        )
    ),
    {
        files: ["frontend/**", "shared/**"],
        ignores: ["**/*.test.*"],
        rules: { "no-restricted-properties": ["error", ...missingInHermes] },
    },
    {
        files: ["test/**", "**/*.test.*"],
        rules: { "@typescript-eslint/no-non-null-assertion": "off", "@typescript-eslint/no-require-imports": "off" },
    }
);
