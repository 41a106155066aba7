import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { invalidateResources, invalidateServerQueries, queryClient } from '@/api/queryClient';

/** Observes a query whose first request has read 'old' and ends when `sendResponse` is called. */
function observeRunningQuery() {
  let sendResponse;
  const firstResponse = new Promise((resolve) => (sendResponse = () => resolve('old')));
  const observer = new QueryObserver(queryClient, {
    queryKey: ['/leads'],
    queryFn: jest.fn().mockReturnValueOnce(firstResponse).mockResolvedValue('new'),
    meta: { dependsOn: ['leads'] },
  });
  observer.subscribe(() => undefined);
  return { observer, sendResponse };
}

test.each([
  ['a reported change', () => invalidateResources(['leads'])],
  ['a reconnect', invalidateServerQueries],
])('%s during a query’s first request repeats the request', async (_name, invalidate) => {
  const { observer, sendResponse } = observeRunningQuery();

  void invalidate();
  sendResponse();

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('new'));
});
