import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type { Route } from '../src/http/defineRoute.ts';
import { routes } from '../src/routes/index.ts';

/** The input of one operation of openapi.json. */
export interface OperationInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: unknown;
  /** Sent as the multipart field `file`. */
  file?: Buffer;
}

export interface HttpRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer;
}

export interface HttpResponse {
  status: number;
  text: string;
}

export function getRoute(operationId: string): Route {
  const route = routes.find((candidate) => candidate.operationId === operationId);
  if (!route) throw new Error(`no route has the operationId ${operationId}`);
  return route;
}

function encodeBody({ body, file }: OperationInput): Response | undefined {
  if (!file) return body === undefined ? undefined : Response.json(body);
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(file)]), 'upload.png');
  return new Response(form);
}

export async function buildRequest(
  operationId: string,
  token: string | undefined,
  input: OperationInput = {},
): Promise<HttpRequest> {
  const route = getRoute(operationId);
  const path = route.path.replace(/{(\w+)}/g, (_placeholder, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const encodedBody = encodeBody(input);
  const body = encodedBody && Buffer.from(await encodedBody.arrayBuffer());
  return {
    method: route.method.toUpperCase(),
    path: input.query ? `${path}?${new URLSearchParams(input.query).toString()}` : path,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && {
        ...Object.fromEntries(encodedBody.headers),
        'content-length': String(body.length),
      }),
      ...input.headers,
    },
    body,
  };
}

/** Uses node:http, since the overhead of `fetch` would hide differences between fast operations. */
export async function sendRequest(serverUrl: string, request: HttpRequest): Promise<HttpResponse> {
  const { body, ...options } = request;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    createHttpRequest(serverUrl, options, resolve).on('error', reject).end(body);
  });
  return { status: response.statusCode ?? 0, text: await readText(response) };
}

/** Returns the response's text. Throws for a status of 400 or more. */
export async function sendValidRequest(serverUrl: string, request: HttpRequest): Promise<string> {
  const { status, text } = await sendRequest(serverUrl, request);
  if (status >= 400) throw new Error(`${request.method} ${request.path} returned ${text}`);
  return text;
}

/** Calls an operation that must succeed, and returns its JSON response. */
export async function callOperation<Result = { id: string }>(
  serverUrl: string,
  operationId: string,
  token: string | undefined,
  input?: OperationInput,
): Promise<Result> {
  const text = await sendValidRequest(serverUrl, await buildRequest(operationId, token, input));
  return JSON.parse(text || 'null') as Result;
}
