module.exports = require("@inkpace/frontend/app.config.cjs");
