import type { PermissionResponse } from 'expo';
import { Linking } from 'react-native';

/** After `denied` the system prompts again; after `blocked` only its settings can grant access. */
export type Permission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<Permission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<Permission>;
  openSettings(): Promise<void>;
}

function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  return status !== 'granted' && !canAskAgain ? 'blocked' : status;
}

/** Wraps the two permission functions of an Expo module. */
export function createPermissionService(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionService {
  return {
    getPermission: () => getResponse().then(toPermission),
    requestPermission: () => requestResponse().then(toPermission),
    openSettings: () => Linking.openSettings(),
  };
}

/** For a device feature that the web app does not use. */
export const unavailablePermissionService: PermissionService = {
  getPermission: () => Promise.resolve('blocked'),
  requestPermission: () => Promise.resolve('blocked'),
  openSettings: () => Promise.resolve(),
};
