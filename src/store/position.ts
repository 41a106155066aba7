import { queryOptions } from '@tanstack/react-query';
import type { DevicePosition } from '@/platform/location';
import { getPlatform } from '@/platform/services';

export const POSITION_TIMEOUT_MS = 15_000;
const POSITION_MAX_AGE_MS = 10_000;

function getPositionWithTimeout(): Promise<DevicePosition> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getPosition did not settle within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void getPlatform()
      .location.getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Pings and the nearby lists share one request for the position. It is never persisted. */
export const positionQueryOptions = queryOptions({
  queryKey: ['position'],
  queryFn: getPositionWithTimeout,
  staleTime: POSITION_MAX_AGE_MS,
});
