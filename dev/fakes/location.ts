import type { LocationService } from '@/platform/location';

export function createFakeLocation(): LocationService {
  return {};
}
