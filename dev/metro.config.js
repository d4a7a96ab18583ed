const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are outside this project root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
