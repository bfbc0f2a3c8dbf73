const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.tools[\\/]/];
// Metro's cache does not notice a change in an inlined variable, and a released build must not get the stand-ins.
config.cacheVersion = `stand-ins-${process.env.EXPO_PUBLIC_STAND_INS === '1'}`;
// A module runs when it is first used, which keeps later screens out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
