import { writeFile } from 'node:fs/promises';
import { STATUS_CODES } from 'node:http';
import { groupBy, isUndefined, omitBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import packageJson from '../package.json' with { type: 'json' };
import type { Route } from '../src/http/defineRoute.ts';
import { routes } from '../src/routes/index.ts';
import { timestampSchema } from '../src/schemas/primitives.ts';
import { resourceChangeSchema } from '../src/schemas/realtime.ts';
import { clientEvents } from '../src/socket/events.ts';

const COMMON_ERROR_CODES = [
  'validation_failed',
  'unauthenticated',
  'membership_required',
  'admin_required',
  'company_suspended',
  'company_unavailable',
  'not_found',
  'payload_too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

const errorCodes = uniq([
  ...COMMON_ERROR_CODES,
  ...routes.flatMap((route) => Object.keys(route.errors ?? {})),
  ...clientEvents.flatMap((event) => event.errorCodes ?? []),
]).sort();

const problemSchema = z
  .object({
    title: z.string(),
    status: z.number(),
    code: z.enum(errorCodes).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    errors: z
      .array(
        z.object({
          field: z.string(),
          message: z.string(),
          code: z.string(),
          limit: z.number().optional(),
        }),
      )
      .optional(),
    retryAt: timestampSchema.optional(),
  })
  .meta({ id: 'Problem' });

function describeProblem(description: string): ZodOpenApiResponseObject {
  return { description, content: { 'application/problem+json': { schema: problemSchema } } };
}

function describeSuccess(route: Route): ZodOpenApiResponseObject {
  const description = STATUS_CODES[route.status] ?? '';
  if (route.response) {
    return { description, content: { 'application/json': { schema: route.response } } };
  }
  if (route.rawResponseType) {
    return { description, content: { [route.rawResponseType]: { schema: z.string() } } };
  }
  return { description };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const errorsByStatus = groupBy(Object.entries(route.errors ?? {}), ([, status]) => status);
  const errorResponses = Object.entries(errorsByStatus).map(
    ([status, errors]) =>
      [status, describeProblem(errors.map(([code]) => code).join(', '))] as const,
  );
  return {
    operationId: route.operationId,
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: omitBy(
      { path: route.params, query: route.query, header: route.headers },
      isUndefined,
    ),
    requestBody: route.body
      ? { required: true, content: { 'application/json': { schema: route.body } } }
      : route.rawRequestBody,
    responses: {
      [route.status]: describeSuccess(route),
      ...Object.fromEntries(errorResponses),
      default: describeProblem('Any other error'),
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const route of routes) {
  paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
}

const socketPayloadSchemas = [resourceChangeSchema, ...clientEvents.map((event) => event.payload)];

const document = createDocument({
  openapi: '3.1.0',
  info: { title: 'Firmkin API', version: packageJson.version },
  paths,
  components: {
    securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    schemas: Object.fromEntries(
      socketPayloadSchemas.map((schema) => [String(schema.meta()?.id), schema]),
    ),
  },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
