const { getDefaultConfig } = require('expo/metro-config');

// Expo compiles a DOM component's absolute path into its module, so two checkouts must not share cache entries.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };
