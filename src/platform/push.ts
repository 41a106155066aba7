export type PushService = object;

export const push: PushService = {};
