const { readSettings } = require('./services/settings');

/** Adds the environment's Google Maps keys to app.json, and stops a build that lacks a setting. */
module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ['react-native-maps', readSettings().googleMaps]],
});
