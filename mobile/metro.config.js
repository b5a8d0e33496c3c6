const path = require('node:path');
const { getDefaultConfig } = require('@react-native/metro-config');

// The project is the whole workspace, so entry files are named from its root.
module.exports = getDefaultConfig(path.resolve(__dirname, '..'));
