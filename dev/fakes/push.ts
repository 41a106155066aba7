import type { PushPermission, PushService, PushTarget } from '@/platform/push';

export interface FakePush extends PushService {
  permission: PushPermission;
  token: string;
  promptCount: number;
  settingsOpenCount: number;
  tap(target: PushTarget): void;
}

/** A device that has not been asked yet, and whose user accepts the prompt. */
export function createFakePush(): FakePush {
  const tapListeners = new Set<(target: PushTarget) => void>();
  const push: FakePush = {
    permission: 'askable',
    token: `fake-token-${Math.random().toString(36).slice(2)}`,
    promptCount: 0,
    settingsOpenCount: 0,
    getPermission: async () => push.permission,
    async requestPermission() {
      push.promptCount += 1;
      push.permission = 'granted';
    },
    async openSettings() {
      push.settingsOpenCount += 1;
    },
    subscribeToTokens(onToken) {
      onToken({ token: push.token, platform: 'ios' });
      return () => undefined;
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    setVisiblePath: () => undefined,
    tap: (target) => tapListeners.forEach((onTap) => onTap(target)),
  };
  return push;
}
