import { buildRequest, sendRequest } from '../../dev/apiClient.ts';
import { isSocketEvent } from '../../dev/samples/index.ts';
import { connectSocket } from '../../dev/socketClient.ts';
import openApi from '../../openapi.json' with { type: 'json' };
import { clientEvents } from '../../src/socket/events.ts';

/** Each operation of openapi.json, then each socket event in the same shape. */
export const operations = [
  ...Object.values(openApi.paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId, parameters = [], requestBody }) => ({
      operationId,
      parameters,
      bodySchema: requestBody?.content['application/json']?.schema,
    })),
  ),
  ...clientEvents.map((event) => ({
    operationId: event.name,
    parameters: [],
    bodySchema: openApi.components.schemas[event.payload.meta().id],
  })),
];

export function resolveSchema(schema) {
  return schema.$ref ? openApi.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

async function emitEvent(serverUrl, eventName, token, payload) {
  const socket = await connectSocket(serverUrl, token).catch((error) => error);
  if (socket instanceof Error) return { code: socket.message };
  const acknowledgement = await socket.emitWithAck(eventName, payload);
  socket.close();
  return acknowledgement.ok ? { code: 'ok' } : acknowledgement;
}

/** Returns the problem document or the refusing acknowledgement, or else `{ code: 'ok' }`. */
export async function performOperation(serverUrl, operationId, token, input) {
  if (isSocketEvent(operationId)) return emitEvent(serverUrl, operationId, token, input.body);
  const { status, text } = await sendRequest(
    serverUrl,
    await buildRequest(operationId, token, input),
  );
  return status < 400 ? { code: 'ok' } : JSON.parse(text);
}
