const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { ALIAS, ALIAS_TARGET } = require('./scripts/aliases.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, name.replace(ALIAS, ALIAS_TARGET), platform),
  },
});
