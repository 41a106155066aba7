import type { CameraService } from './camera';
import { unavailablePermissionService } from './permissions';

export const camera: CameraService = { ...unavailablePermissionService, Scanner: () => null };
