const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Keeps the file watcher out of the virtualenv and of generated media.
  resolver: { blockList: [/\/server\/(\.venv|var)\//, /\/output\/e2e-\d+\//] },
});
