const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.tools[\\/]/];
// A module runs when it is first used, which keeps later screens out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Only the browser gets stand-ins, and only in development and in the test build.
const WITH_STAND_IN = ['@/services/reminders', '@/services/tips'];
config.resolver.resolveRequest = (context, name, platform) => {
  const standIns = platform === 'web' && (context.dev || process.env.STAND_INS === '1');
  return context.resolveRequest(
    context,
    standIns && WITH_STAND_IN.includes(name) ? `${name}/standIn` : name,
    platform,
  );
};

module.exports = config;
