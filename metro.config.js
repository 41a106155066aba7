const { getDefaultConfig } = require('expo/metro-config');

if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set for a production build');
}

const config = getDefaultConfig(__dirname);

// The address is inlined into transformed files, so a build for another address cannot reuse them.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? 'development';

// On the web a module is evaluated on first use, which shortens the time to the first screen.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
