import type { LocationService } from './location';
import { unavailablePermissionService } from './permissions';

export const location: LocationService = {
  ...unavailablePermissionService,
  getPosition: () => Promise.reject(new Error('getPosition is unavailable on the web')),
};
