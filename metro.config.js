const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { packLanguages } = require('./scripts/build/pack-languages');

packLanguages();

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// NTv2 datum grids.
config.resolver.assetExts.push('gsb');
// This nested manifest has no `exports`, so it would add react-hook-form's CommonJS build as well.
config.resolver.blockList.push(/@hookform\/resolvers\/zod\/package\.json$/);

module.exports = config;
