import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type pg from 'pg';
import { Server as SocketServer, type ServerOptions } from 'socket.io';
import { createDatabase } from './db/client.ts';
import { createApp } from './http/app.ts';
import { MAX_JSON_BODY_BYTES } from './http/errorHandler.ts';
import { createRateLimiter } from './lib/rateLimiter.ts';
import type { Context } from './services/context.ts';
import { acceptConnections } from './socket/connections.ts';
import { createRealtime } from './socket/realtime.ts';

export interface ServerDependencies extends Pick<
  Context,
  'config' | 'clock' | 'logger' | 'mailer' | 'pushSender'
> {
  pool: pg.Pool;
  /** Defaults to Socket.IO's adapter, which reaches only this process. */
  socketAdapter?: ServerOptions['adapter'];
  /** Allowed in addition to the origin of `config.webUrl`. */
  additionalCorsOrigins?: RegExp[];
}

export interface Server {
  context: Context;
  /** Returns the port. */
  start(): Promise<number>;
  /** Closes the sockets and waits for running requests. The caller ends the pool. */
  stop(): Promise<void>;
}

/** Builds the HTTP API and the socket server on one port. */
export function createServer(dependencies: ServerDependencies): Server {
  const { pool, socketAdapter, additionalCorsOrigins = [], ...services } = dependencies;
  const socketServer = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BODY_BYTES,
    adapter: socketAdapter,
  });
  const context: Context = {
    ...services,
    database: createDatabase(pool),
    rateLimiter: createRateLimiter(pool, services.clock),
    realtime: createRealtime(socketServer),
  };
  const corsOrigins = [new URL(context.config.webUrl).origin, ...additionalCorsOrigins];
  const httpServer = createHttpServer(createApp(context, corsOrigins));
  acceptConnections(socketServer, context);
  socketServer.attach(httpServer);

  return {
    context,
    async start() {
      await once(httpServer.listen(context.config.port, context.config.host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    stop: () => socketServer.close(),
  };
}
