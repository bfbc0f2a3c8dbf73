// On a phone, libraries become CommonJS through Babel, as in bare React Native and in Jest.
// Expo's own transform makes a getter for each exported constant, which comes to 0.3 MB of bytecode.
module.exports = (api) => {
  const libraryOnPhone = api.caller((caller) => caller?.isNodeModule && caller.platform !== 'web');
  return { presets: [['babel-preset-expo', libraryOnPhone ? { disableImportExportTransform: false } : {}]] };
};
