module.exports = require("@inkpace/frontend/metro.config.cjs");
