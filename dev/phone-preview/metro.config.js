const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, '../..')];
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? 'development';

module.exports = config;
