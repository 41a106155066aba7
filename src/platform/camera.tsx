import { Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createPermissionService, type PermissionService } from './permissions';

export interface ScannerProps {
  /** Called for every frame that contains a QR code. */
  onScan(text: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent with the back camera's preview. */
  Scanner: ComponentType<ScannerProps>;
}

function Scanner({ onScan, onError }: ScannerProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraService = {
  ...createPermissionService(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  Scanner,
};
