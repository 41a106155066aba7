// The phone's connection to the server: the app's `fetch` and `WebSocket` go through it.
const { fetch: nodeFetch, WebSocket: NodeWebSocket } = globalThis.nodeNetworking;

const openSockets = new Set();
// Node stops forwarding `abort` to the signal of a request that was garbage-collected.
const interceptedRequests = [];
const rejectCallbacks = [];
let isConnected = true;
let interceptor = null;

/** Disconnecting fails every request and closes every socket. */
export function setConnected(value) {
  isConnected = value;
  if (!value) openSockets.forEach((socket) => socket.terminate());
}

/** Routes the app's requests through `handleRequest(request, sendRequest)`; null stops doing so. */
export function interceptRequests(handleRequest) {
  interceptor = handleRequest;
}

export async function appFetch(input, init) {
  if (!isConnected) throw new TypeError('Network request failed');
  const request = new Request(input, init);
  if (!interceptor) return nodeFetch(request);
  interceptedRequests.push(request);
  const failure = new Promise((_resolve, reject) => rejectCallbacks.push(reject));
  return Promise.race([interceptor(request, () => nodeFetch(request)), failure]);
}

/** Fails the requests that an interceptor still holds, whose timeouts would keep the worker alive. */
export function failHeldRequests() {
  for (const reject of rejectCallbacks) reject(new TypeError('Network request failed'));
}

export class AppWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
    this.on('close', () => openSockets.delete(this));
    openSockets.add(this);
    if (!isConnected) this.terminate();
  }
}
