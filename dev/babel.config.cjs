module.exports = require("@inkpace/frontend/babel.config.cjs");
