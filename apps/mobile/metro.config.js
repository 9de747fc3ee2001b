const { join } = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { writePdfViewer } = require('./bundling/pdf-viewer');

const config = getDefaultConfig(__dirname);

// Per checkout: the shared default would hand one checkout another's files.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: join(__dirname, '../../.cache/metro') })];

// The browser build compiles these into expo-constants, whose cached copy would keep the old ones.
const { name, version, primaryColor, web } = getConfig(__dirname).exp;
config.cacheVersion = [name, version, primaryColor].join();

// React Native's own defaults. Modules load at first use, so start-up pays only for the first screen, and Babel's
// import transform makes less bytecode than Expo's, which writes a getter for every export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// Written here because every kind of build reads this file.
const pdfViewer = writePdfViewer();

config.resolver.resolveRequest = (context, wanted, platform) => {
  const resolve = (target, from = context) => context.resolveRequest(from, target, platform);
  if (wanted === 'pdf-viewer-page') return resolve(pdfViewer);
  if (wanted === 'brand-tile.png') return resolve(join(__dirname, web.favicon));
  // Its yup resolver requires it and the app imports it, which would bundle both of its published builds.
  if (wanted === 'react-hook-form') return resolve(wanted, { ...context, isESMImport: true });
  return resolve(wanted);
};

module.exports = config;
