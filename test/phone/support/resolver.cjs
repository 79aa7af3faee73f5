const resolveWithWorklets = require("react-native-worklets/jest/resolver");

// Like Metro, takes a package's `react-native` entry, whose worklets are still in their source form.
const packageFilter = (manifest) =>
    typeof manifest["react-native"] === "string" ? { ...manifest, main: manifest["react-native"] } : manifest;

module.exports = (request, options) => resolveWithWorklets(request, { ...options, packageFilter });
