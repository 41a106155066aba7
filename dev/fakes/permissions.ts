import type { Permission, PermissionService } from '@/platform/permissions';

export interface FakePermissions extends PermissionService {
  permission: Permission;
  /** What the user answers in the system's prompt. */
  promptResult: Permission;
  settingsOpenCount: number;
}

/** The methods read `this`, so that the object can be spread into a larger fake. */
export function createFakePermissions(): FakePermissions {
  return {
    permission: 'granted',
    promptResult: 'granted',
    settingsOpenCount: 0,
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      this.permission = this.promptResult;
      return this.permission;
    },
    async openSettings() {
      this.settingsOpenCount += 1;
    },
  };
}
