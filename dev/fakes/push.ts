import type { PushService } from '@/platform/push';

export function createFakePush(): PushService {
  return {};
}
