const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Per checkout: the shared default would hand one checkout another's files.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: join(__dirname, '../../.cache/metro') })];

// Modules load at first use, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
