const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro config of an Expo root inside dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const repositoryRoot = path.resolve(__dirname, '..');
  config.watchFolders = [repositoryRoot];
  config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];
  config.resolver.blockList.push(/\/(\.cache|test-results)\//);
  return config;
};
