import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type FetchResponse,
  type MaybeOptionalInit,
} from 'openapi-fetch';
import { REQUEST_TIMEOUT_MS } from '@/constants/network';
import { getPlatform } from '@/platform/services';
import { setOffline, useNetworkStore } from '@/store/network';
import { useSessionStore } from '@/store/session';
import { expireSession } from '@/store/sessionLifecycle';
import { probeServer } from './connectivity';
import { ApiError, createOfflineError } from './errors';
import type { paths } from './generated/schema';
import { getQueryKey, queryClient } from './queryClient';
import type { Schemas } from './types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<M extends Method> = ClientPathsWithMethod<Client<paths>, M>;

export type ApiInit<M extends Method, Path extends ApiPath<M>> = MaybeOptionalInit<paths[Path], M>;

export type ApiResult<M extends Method, Path extends ApiPath<M>, Init = object> = NonNullable<
  FetchResponse<NonNullable<paths[Path][M]>, Init, `${string}/${string}`>['data']
>;

interface RawResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type UntypedRequest = (method: Method, path: string, init: object) => Promise<RawResult>;

/** The web app's session cookie is sent only with these calls. */
const COOKIE_PATH_PREFIX = '/auth/';

const sendRequest = createClient<paths>({ fetch: (request) => fetch(request) })
  .request as UntypedRequest;

/** Resolves with null for a signed-out user, without asking the token storage. */
export async function loadToken(): Promise<string | null> {
  return useSessionStore.getState().userId ? getPlatform().tokenStorage.load() : null;
}

async function sendWithTimeout(method: Method, path: string, init: object): Promise<RawResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const token = await loadToken();
    return await sendRequest(method, path, {
      ...init,
      baseUrl: getPlatform().apiUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      credentials: path.startsWith(COOKIE_PATH_PREFIX) ? 'include' : 'omit',
      signal: controller.signal,
    });
  } catch {
    setOffline(true);
    throw createOfflineError();
  } finally {
    clearTimeout(timer);
  }
}

function toApiError({ error, response }: RawResult): ApiError {
  if (typeof error === 'object' && error !== null && 'code' in error)
    return new ApiError(error as Schemas['Problem']);
  // A proxy answered in place of the server.
  const code = response.status === 413 ? 'payload_too_large' : 'service_unavailable';
  return new ApiError({
    status: response.status,
    code,
    detail: `the response with status ${response.status} is not a problem document`,
  });
}

/** Updates the app's state for a refusal that shows it to be out of date. */
export function handleAccessError(code: string): void {
  if (code === 'unauthenticated') void expireSession();
  if (['membership_required', 'admin_required', 'company_suspended'].includes(code))
    void queryClient.invalidateQueries({ queryKey: getQueryKey('/me') }, { cancelRefetch: false });
}

/** Calls one operation of the API. Resolves with its response body or rejects with an `ApiError`. */
export async function callApi<
  M extends Method,
  Path extends ApiPath<M>,
  Init extends ApiInit<M, Path>,
>(
  method: M,
  path: Path,
  ...[init]: undefined extends ApiInit<M, Path> ? [Init?] : [Init]
): Promise<ApiResult<M, Path, Init>> {
  // A write is refused at once while offline, instead of after the timeout.
  if (method !== 'get' && useNetworkStore.getState().isOffline && !(await probeServer()))
    throw createOfflineError();

  const { userId } = useSessionStore.getState();
  const result = await sendWithTimeout(method, path, init ?? {});
  if (result.response.ok) return result.data as ApiResult<M, Path, Init>;

  const error = toApiError(result);
  if (useSessionStore.getState().userId === userId) handleAccessError(error.problem.code);
  throw error;
}
