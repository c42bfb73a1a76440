import { connect } from 'node:net';
import { HOST } from '../settings.js';

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = connect(port, HOST);
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });
}

/** Starts a Node HTTP `server` on loopback. Returns a function that stops it. */
export async function listenOnPort(server, port) {
  await new Promise((resolve, reject) => server.once('error', reject).listen(port, HOST, resolve));
  return () => {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  };
}
