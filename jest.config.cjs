const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rnmapbox',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
  'color[^/]*',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  testTimeout: 60000,
};
