const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspaceRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [workspaceRoot],
  // Entry files are named from the workspace root, so a debug build can ask for dev/phone/index.
  server: { unstable_serverRoot: workspaceRoot },
});
