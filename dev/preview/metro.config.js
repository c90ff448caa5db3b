const path = require('node:path');
const {parseProjectEnv} = require('@expo/env');
const {getDefaultConfig} = require('expo/metro-config');

const phoneConfig = require('../../metro.config');

// Expo loads .env from this directory only, and inlines only EXPO_PUBLIC_ variables.
const repositoryRoot = path.join(__dirname, '..', '..');
const {env: fileVariables} = parseProjectEnv(repositoryRoot, {silent: true});
for (const name of ['API_PORT', 'SEED_LATITUDE', 'SEED_LONGITUDE']) {
  process.env[`EXPO_PUBLIC_${name}`] =
    process.env[name] ?? fileVariables[name] ?? '';
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.blockList = phoneConfig.resolver.blockList;

module.exports = config;
