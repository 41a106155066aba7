import type { CameraService } from './camera';
import type { FileSharingService } from './fileSharing';
import type { ImagePickerService } from './imagePicker';
import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { PushService } from './push';
import type { TokenStorage } from './tokenStorage';

export type PlatformKind = 'phone' | 'web';

/** Everything that the app needs from the device. */
export interface PlatformServices {
  /** Decides which features exist. It follows the build, never the window width. */
  kind: PlatformKind;
  /** Without a trailing slash. */
  apiUrl: string;
  camera: CameraService;
  fileSharing: FileSharingService;
  imagePicker: ImagePickerService;
  location: LocationService;
  network: NetworkService;
  push: PushService;
  tokenStorage: TokenStorage;
}

let platformServices: PlatformServices | undefined;

export function setPlatformServices(services: PlatformServices): void {
  platformServices = services;
}

export function getPlatform(): PlatformServices {
  if (!platformServices) throw new Error('getPlatform was called before createRoot');
  return platformServices;
}
