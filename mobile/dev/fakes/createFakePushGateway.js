import { createPushGateway } from '../../src/services/createPushGateway.js';

/**
 * A PushGateway that receives what the emulator's functions send, and can also emit scripted
 * messages. From a debugger's console:
 * `feltnightPush.emitMessage({ clubId: 'riverside', body: 'Tom: Shuffle up' })`.
 */
export function createFakePushGateway(dependencies) {
  const gateway = createPushGateway(dependencies);
  const handlers = new Set();

  function emitMessage({
    clubId,
    title = 'Feltnight',
    body = 'A scripted message',
    path = `clubs/${clubId}/chat`,
    channelId = 'messages',
  }) {
    const id = dependencies.api.generateId();
    const data = { path, clubId, channelId, senderId: null };
    handlers.forEach((handleMessage) => handleMessage({ id, title, body, data }));
  }

  function onMessage(handleMessage) {
    handlers.add(handleMessage);
    const unsubscribe = gateway.onMessage(handleMessage);
    return () => {
      handlers.delete(handleMessage);
      unsubscribe();
    };
  }

  globalThis.feltnightPush = { emitMessage };
  return { ...gateway, onMessage, emitMessage };
}
