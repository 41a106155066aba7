import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 4000;

function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  if (!__DEV__) throw new Error('EXPO_PUBLIC_API_URL must be set in a production build');

  // In development the server runs on the host that served the bundle.
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${bundleHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

export const apiUrl = getApiUrl();
