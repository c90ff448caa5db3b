const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment holds thousands of files that Metro would otherwise watch.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${serverDirectory.replace(/[^\w]/g, '\\$&')}`),
];

module.exports = config;
