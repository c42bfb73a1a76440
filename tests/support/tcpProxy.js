import { connect, createServer } from 'node:net';
import { HOST } from '../../dev/settings.js';
import { deferCleanUp } from './cleanUp.js';
import { ports } from './stack.js';

async function startTcpProxy(targetPort, link) {
  const server = createServer((client) => {
    if (link.mode === 'closed') return client.destroy();
    const target = connect(targetPort, HOST);
    const connection = { isDropped: link.mode === 'dropped', sockets: [client, target] };
    link.connections.add(connection);
    for (const [source, destination] of [connection.sockets, [target, client]]) {
      source.setNoDelay(true);
      source.on('data', (chunk) => connection.isDropped || destination.write(chunk));
      source.on('error', () => destination.destroy());
      source.on('close', () => connection.isDropped || destination.end());
    }
  });
  await new Promise((resolve) => server.listen(0, HOST, resolve));
  deferCleanUp(() => server.close());
  return server.address().port;
}

/**
 * Puts proxies in front of the named emulators. Pass `portOverrides` to `openPhone` or
 * `openConsole`, then close or silently drop that client's connections.
 */
export async function createNetworkLink(emulatorNames = ['auth', 'firestore', 'functions']) {
  const link = { mode: 'open', connections: new Set() };
  const portOverrides = {};
  for (const name of emulatorNames) portOverrides[name] = await startTcpProxy(ports[name], link);

  function destroyConnections(connections) {
    connections.forEach(({ sockets }) => sockets.forEach((socket) => socket.destroy()));
  }
  deferCleanUp(() => destroyConnections(link.connections));

  return {
    portOverrides,
    /** Resets open connections and refuses new ones. */
    closeConnections() {
      link.mode = 'closed';
      destroyConnections(link.connections);
    },
    /** Discards all bytes of open and new connections without closing them. */
    dropConnections() {
      link.mode = 'dropped';
      link.connections.forEach((connection) => {
        connection.isDropped = true;
      });
    },
    /** Forwards new connections again, and resets the dropped ones as a router would. */
    restoreConnections() {
      link.mode = 'open';
      destroyConnections([...link.connections].filter(({ isDropped }) => isDropped));
    },
  };
}
