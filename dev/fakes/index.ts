import type { SharedFile } from '@/platform/fileSharing';
import type { PlatformServices } from '@/platform/services';
import { createFakeCamera } from './camera';
import { createFakeImagePicker } from './imagePicker';
import { createFakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePush } from './push';
import { createFakeTokenStorage } from './tokenStorage';

export interface FakePhone extends PlatformServices {
  camera: ReturnType<typeof createFakeCamera>;
  imagePicker: ReturnType<typeof createFakeImagePicker>;
  location: ReturnType<typeof createFakeLocation>;
  network: FakeNetwork;
  push: ReturnType<typeof createFakePush>;
  sharedFiles: SharedFile[];
}

/** The platform services of a phone, for the app's tests and the phone preview. */
export function createFakePhone(apiUrl: string): FakePhone {
  const sharedFiles: SharedFile[] = [];
  return {
    kind: 'phone',
    apiUrl,
    camera: createFakeCamera(),
    fileSharing: { share: async (file) => void sharedFiles.push(file) },
    imagePicker: createFakeImagePicker(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    push: createFakePush(),
    tokenStorage: createFakeTokenStorage(),
    sharedFiles,
  };
}
