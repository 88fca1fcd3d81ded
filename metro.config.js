const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

function matchDirectory(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached module is only valid for one value.
  cacheVersion: `API_URL=${process.env.API_URL}`,
  resolver: {
    blockList: ['build', 'server', 'test-results'].map(matchDirectory),
  },
});
