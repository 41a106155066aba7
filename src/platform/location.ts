import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { createPermissionService, type PermissionService } from './permissions';

export interface DevicePosition {
  lat: number;
  lng: number;
  /** The radius of uncertainty. It is kilometres when the user allows only approximate location. */
  accuracyMeters: number | null;
}

export interface LocationService extends PermissionService {
  /** Rejects when the location service is off. It may never settle. */
  getPosition(): Promise<DevicePosition>;
}

export const location: LocationService = {
  ...createPermissionService(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  async getPosition() {
    const { coords } = await getCurrentPositionAsync({
      // About 100 m, as is the server's grid, and available indoors.
      accuracy: Accuracy.Balanced,
      // Pings run on every screen, where Android's dialog would interrupt the user.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
