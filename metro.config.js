const { getDefaultConfig } = require('expo/metro-config');

const DUAL_FORMAT_PACKAGES = ['react-hook-form', 'valibot'];

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module at its first use, so tabs, charts and parsers load lazily.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// @hookform/resolvers is CommonJS, and would load a second copy of each package that it requires.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport || DUAL_FORMAT_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
