import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { connectSocket } from '../../dev/socketClient.ts';

/** Returns the ways in which a test calls the server at `serverUrl`. */
export function createClientHelpers(serverUrl) {
  /** Returns an HTTP client for `user`, or an anonymous one. */
  function createClient(user?) {
    const client = supertest.agent(serverUrl);
    return user ? client.auth(user.token, { type: 'bearer' }) : client;
  }

  return {
    createClient,

    getAccount: async (user) => (await createClient(user).get('/me').expect(200)).body,

    /** Returns the items of the first page of the list at `path`. */
    listItems: async (user, path) => (await createClient(user).get(path).expect(200)).body.items,

    signIn: ({ email, password }) => createClient().post('/auth/login').send({ email, password }),

    /** Resolves with a connected socket, or rejects with the error code of the handshake. */
    async connectSocket(user) {
      const socket = await connectSocket(serverUrl, user.token);
      onTestFinished(() => void socket.close());
      return socket;
    },
  };
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
