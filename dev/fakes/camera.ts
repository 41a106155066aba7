import { useEffect } from 'react';
import type { CameraService, ScannerProps } from '@/platform/camera';
import { createFakePermissions, type FakePermissions } from './permissions';

interface FakeCamera extends CameraService, FakePermissions {
  /** The props of the mounted scanner, through which a test reports a code or an error. */
  scanner: ScannerProps | null;
}

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    ...createFakePermissions(),
    scanner: null,
    Scanner(props) {
      useEffect(() => {
        camera.scanner = props;
        return () => void (camera.scanner = null);
      }, [props]);
      return null;
    },
  };
  return camera;
}
