import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a loopback proxy in front of `databaseUrl`, so that a test can cut its connections. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const openSockets = new Set();
  let isCut = false;

  const server = createServer({ noDelay: true }, (client) => {
    if (isCut) return client.resetAndDestroy();
    const upstream = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      openSockets.add(source);
      source.pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => {
        openSockets.delete(source);
        destination.destroy();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    isCut = true;
    for (const socket of openSockets) socket.destroy();
  }

  onTestFinished(() => {
    cutConnections();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    cutConnections,
    /** Keeps the open connections but forwards nothing, like a network that drops packets. */
    stallConnections: () => openSockets.forEach((socket) => socket.pause()),
    restoreConnections() {
      isCut = false;
      openSockets.forEach((socket) => socket.resume());
    },
  };
}
