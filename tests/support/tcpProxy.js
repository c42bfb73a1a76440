import { connect, createServer } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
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
      // One chain for each direction keeps the order of its chunks.
      let deliveryChain = Promise.resolve();
      function forwardEvent(deliver) {
        if (connection.isDropped) return;
        const delay = link.roundTripMs > 0 && waitForTimeout(link.roundTripMs / 2);
        deliveryChain = Promise.all([deliveryChain, delay, link.stall?.promise]).then(deliver);
      }
      source.setNoDelay(true);
      source.on('data', (chunk) => {
        if (source === target && link.filter?.pattern.test(chunk)) link.filter.chunks.push(chunk);
        else forwardEvent(() => destination.write(chunk));
      });
      source.on('error', () => destination.destroy());
      source.on('close', () => forwardEvent(() => destination.end()));
    }
  });
  await new Promise((resolve) => server.listen(0, HOST, resolve));
  deferCleanUp(() => server.close());
  return server.address().port;
}

/**
 * Puts proxies in front of the named emulators. Pass `portOverrides` to `openPhone` or
 * `openConsole`, then close, drop, stall or delay that client's connections.
 */
export async function createNetworkLink(emulatorNames = ['auth', 'firestore', 'functions']) {
  const link = { mode: 'open', connections: new Set(), roundTripMs: 0, stall: null, filter: null };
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
    /** Holds all bytes until `restoreConnections`, so that a request arrives after its timeout. */
    stallConnections() {
      link.stall = {};
      link.stall.promise = new Promise((resolve) => {
        link.stall.release = resolve;
      });
    },
    /** Discards each chunk from the server that matches `pattern`. Returns the list of them. */
    discardResponses(pattern) {
      link.filter = { pattern, chunks: [] };
      return link.filter.chunks;
    },
    setRoundTripMs(roundTripMs) {
      link.roundTripMs = roundTripMs;
    },
    /** Forwards everything again, and resets the dropped connections as a router would. */
    restoreConnections() {
      link.stall?.release();
      Object.assign(link, { mode: 'open', stall: null, filter: null });
      destroyConnections([...link.connections].filter(({ isDropped }) => isDropped));
    },
  };
}
