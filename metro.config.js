const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is inlined into transformed files, so a build for another address cannot reuse them.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? 'development';

module.exports = config;
