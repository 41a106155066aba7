import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import { parseInput } from '../lib/validation.ts';
import { authorizeCaller, type Access, type CallerByAccess } from '../services/access.ts';
import type { Context } from '../services/context.ts';
import { getJsonBody } from './jsonBody.ts';

interface RouteDeclaration {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/companies/{companyId}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Filters the handler's result. A route without one responds with no content. */
  response?: z.ZodType;
  /** Defaults to 200 with a `response` and to 204 without. */
  status?: number;
  /** The status of each error code that is specific to this route. */
  errors?: Record<string, number>;
  /** Documents a request body that is not JSON, which the handler reads from `request`. */
  rawRequestBody?: ZodOpenApiOperationObject['requestBody'];
  /** The media type of a response that is not JSON, which the handler sends on `response`. */
  rawResponseType?: string;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface HandlerInput<Declaration extends RouteDeclaration> {
  context: Context;
  caller: CallerByAccess[Declaration['access']];
  params: Parsed<Declaration['params']>;
  query: Parsed<Declaration['query']>;
  headers: Parsed<Declaration['headers']>;
  body: Parsed<Declaration['body']>;
  request: Request;
  response: Response;
}

type Handler<Declaration extends RouteDeclaration> = (
  input: HandlerInput<Declaration>,
) => Declaration['response'] extends z.ZodType
  ? Promise<z.input<Declaration['response']>>
  : Promise<void>;

export interface Route extends RouteDeclaration {
  status: number;
  serve(context: Context, request: Request, response: Response): Promise<void>;
}

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** One declaration gives a route its authorization, validation, response filter and OpenAPI entry. */
export function defineRoute<const Declaration extends RouteDeclaration>(
  declaration: Declaration,
  handleRequest: Handler<Declaration>,
): Route {
  const status =
    declaration.status ?? (declaration.response || declaration.rawResponseType ? 200 : 204);

  async function serve(context: Context, request: Request, response: Response): Promise<void> {
    const input = {
      context,
      caller: await authorizeCaller(context, getBearerToken(request), declaration.access),
      params: declaration.params && parseInput(declaration.params, request.params, 'params'),
      query: declaration.query && parseInput(declaration.query, request.query, 'query'),
      headers: declaration.headers && parseInput(declaration.headers, request.headers, 'headers'),
      body: declaration.body && parseInput(declaration.body, getJsonBody(request), 'body'),
      request,
      response,
    };
    const result = await handleRequest(input as HandlerInput<Declaration>);

    if (declaration.response) response.status(status).json(declaration.response.parse(result));
    else if (!declaration.rawResponseType) response.status(status).end();
  }

  return { ...declaration, status, serve };
}
