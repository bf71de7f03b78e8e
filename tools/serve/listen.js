import { once } from 'node:events';

/**
 * Listens on loopback, and resolves once it does.
 * @param {import('node:http').Server} server
 * @param {number} port 0 takes any free one.
 */
export async function listen(server, port) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${/** @type {import('node:net').AddressInfo} */ (server.address()).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
