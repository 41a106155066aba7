import type { PushService } from './push';

export const unsupportedPush: PushService = {
  getPermission: () => Promise.resolve('unsupported'),
  requestPermission: () => Promise.resolve(),
  openSettings: () => Promise.resolve(),
  subscribeToTokens: () => () => undefined,
  subscribeToTaps: () => () => undefined,
  setVisiblePath: () => undefined,
};
