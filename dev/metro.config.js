const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { packLanguages } = require('../scripts/build/pack-languages');

packLanguages();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('gsb');
config.watchFolders.push(
  ...['../src', '../assets', '../test/fakes'].map((directory) => path.join(__dirname, directory)),
);

module.exports = config;
