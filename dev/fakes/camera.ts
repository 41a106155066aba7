import type { CameraService } from '@/platform/camera';

export function createFakeCamera(): CameraService {
  return {};
}
