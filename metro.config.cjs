const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

require('dotenv').config({ quiet: true });

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the MWR_* settings, so a changed setting must not be served from the cache.
  cacheVersion: JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('MWR_')),
  ),
});
