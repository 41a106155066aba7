import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type pg from 'pg';
import { Server as SocketServer, type ServerOptions } from 'socket.io';
import { createDatabase } from './db/client.ts';
import { createApp } from './http/app.ts';
import { MAX_JSON_BODY_BYTES } from './http/jsonBody.ts';
import { createDrain } from './lib/drain.ts';
import { createRateLimiter } from './lib/rateLimiter.ts';
import type { Context } from './services/context.ts';
import { acceptConnections } from './socket/connections.ts';
import { createRealtime } from './socket/realtime.ts';

/** Above the 60 s of common load balancers, so that they never reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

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
  /** Drops this process's socket connections. Clients reconnect, authenticate and catch up. */
  resetSockets(): void;
  /** Finishes running requests and events, then closes every connection. The caller ends the pool. */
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
  const app = createApp(context, corsOrigins);
  const drain = createDrain();
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => {
      if (drain.isDraining) response.setHeader('Connection', 'close');
      response.once('close', drain.startOperation());
      app(request, response);
    },
  );
  acceptConnections(socketServer, context, drain);
  socketServer.attach(httpServer);

  return {
    context,
    async start() {
      await once(httpServer.listen(context.config.port, context.config.host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    resetSockets() {
      for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
    },
    async stop() {
      httpServer.close();
      await drain.waitUntilIdle();
      httpServer.closeAllConnections();
      await socketServer.close();
    },
  };
}
