import { Platform } from 'react-native';
import { apiUrl } from './apiUrl';
import { camera } from './camera';
import { fileSharing } from './fileSharing';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { network } from './network';
import { push } from './push';
import type { PlatformServices } from './services';
import { tokenStorage } from './tokenStorage';

export const expoPlatformServices: PlatformServices = {
  kind: Platform.OS === 'web' ? 'web' : 'phone',
  apiUrl,
  camera,
  fileSharing,
  imagePicker,
  location,
  network,
  push,
  tokenStorage,
};
