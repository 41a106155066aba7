import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { ApiError } from '../lib/errors.ts';
import { routes } from '../routes/index.ts';
import type { Context } from '../services/context.ts';
import { createErrorHandler } from './errorHandler.ts';
import { parseJsonBody } from './jsonBody.ts';

const PREFLIGHT_CACHE_SECONDS = 7200;
/** A third of the CPU time of the default level, for responses that are a tenth larger. */
const GZIP_LEVEL = 3;

/** Logs no query string, header or body: they hold tokens, text and positions. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const { method, path } = request;
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}

export function createApp(context: Context, corsOrigins: (string | RegExp)[]): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      // The API serves no page, so its policy allows nothing.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
      },
      // Images are embedded by the web app, which can be on another origin of the same site.
      crossOriginResourcePolicy: { policy: 'same-site' },
    }),
  );
  app.use(cors({ origin: corsOrigins, credentials: true, maxAge: PREFLIGHT_CACHE_SECONDS }));
  app.use(compression({ level: GZIP_LEVEL }));
  app.use(parseJsonBody);

  for (const route of routes) {
    const expressPath = route.path.replace(/{(\w+)}/g, ':$1');
    app[route.method](expressPath, (request, response) => {
      response.set('Cache-Control', 'no-store');
      return route.serve(context, request, response);
    });
  }

  app.use((request) => {
    throw new ApiError(404, 'not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context));
  return app;
}
