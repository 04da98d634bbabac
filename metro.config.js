const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { packLanguages } = require('./scripts/build/pack-languages');

packLanguages();

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// NTv2 datum grids.
config.resolver.assetExts.push('gsb');

module.exports = config;
