const { getDefaultConfig } = require("expo/metro-config");

// The working folder, since the dev entry uses this config too.
const config = getDefaultConfig(process.cwd());

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
