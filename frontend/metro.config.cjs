const { getDefaultConfig } = require("expo/metro-config");

// The working folder, since the dev entry uses this config too.
const config = getDefaultConfig(process.cwd());

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// The address is written into the code, and the cache would otherwise keep that of an earlier build.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
