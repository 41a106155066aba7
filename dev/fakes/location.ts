import type { DevicePosition, LocationService } from '@/platform/location';
import { createFakePermissions, type FakePermissions } from './permissions';

interface FakeLocation extends LocationService, FakePermissions {
  position: DevicePosition;
}

/** Starts with permission, at the venue of the demo data. */
export function createFakeLocation(): FakeLocation {
  return {
    ...createFakePermissions(),
    position: { lat: 52.3224, lng: 9.8079, accuracyMeters: 30 },
    async getPosition() {
      return this.position;
    },
  };
}
