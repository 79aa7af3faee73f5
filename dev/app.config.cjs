const shippedConfig = require("@inkpace/frontend/app.config.cjs");

// The routes, and so their types, belong to the frontend.
module.exports = { ...shippedConfig, experiments: { typedRoutes: false } };
