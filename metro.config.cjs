const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

require('dotenv').config({ quiet: true });

const ICONS = '@react-native-vector-icons/material-design-icons';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the MWR_* settings, so a changed setting must not be served from the cache.
  cacheVersion: JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('MWR_')),
  ),
  resolver: {
    // Paper asks for the package root, which would ship the 1.3 MB icon font a second time.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, name === ICONS ? `${ICONS}/static` : name, platform),
  },
});
