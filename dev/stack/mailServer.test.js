import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOST } from '../settings.js';
import { startMailServer } from './mailServer.js';

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('logs a connection that is reset during a mail instead of throwing', async () => {
  const smtpPort = await findFreePort();
  onTestFinished(await startMailServer({ smtp: smtpPort, inbox: 0 }));
  const errorLogged = new Promise((resolve) => {
    vi.spyOn(console, 'error').mockImplementation(resolve);
  });
  const socket = connect(smtpPort, HOST);
  await once(socket, 'data');
  for (const command of ['HELO test', 'MAIL FROM:<hello@feltnight.test>']) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }

  socket.resetAndDestroy();

  expect(await errorLogged).toContain('ECONNRESET');
});
