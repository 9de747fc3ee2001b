const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { writePdfViewer } = require('./write-pdf-viewer');

const config = getDefaultConfig(__dirname);

// Per checkout: the shared default would hand one checkout another's files.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: join(__dirname, '../../.cache/metro') })];

// Modules load at first use, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Written here because every kind of build reads this file. It is an asset, so it adds nothing to the app's code.
const pdfViewer = writePdfViewer();
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'pdf-viewer-page' ? pdfViewer : name, platform);

module.exports = config;
