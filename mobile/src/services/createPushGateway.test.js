import { createFakeServices } from '@feltnight/state/testing/createFakeServices.js';
import { createPushGateway } from './createPushGateway.js';

function createDependencies() {
  const api = {
    subscribeToPushMessages: jest.fn(async () => () => {}),
    deletePushMessage: jest.fn(async () => {}),
  };
  return { ...createFakeServices({ api }), notifications: { cancelNotifications: jest.fn() } };
}

async function deliverPushMessages(paths) {
  const dependencies = createDependencies();
  const gateway = createPushGateway(dependencies);
  const receivedIds = [];
  gateway.onMessage(({ id }) => receivedIds.push(id));
  await gateway.register();
  const [, handleBatch] = dependencies.api.subscribeToPushMessages.mock.calls[0];
  handleBatch(paths.map((path, index) => ({ id: index, data: { path } })));
  return { ...dependencies, receivedIds };
}

test('the token outlasts a restart', async () => {
  const dependencies = createDependencies();
  const token = await createPushGateway(dependencies).register();
  expect(await createPushGateway(dependencies).register()).toBe(token);
});

test('unregister returns the token, and the next user gets another', async () => {
  const gateway = createPushGateway(createDependencies());
  const token = await gateway.register();
  expect(await gateway.unregister()).toBe(token);
  expect(await gateway.register()).not.toBe(token);
});

test('a backlog delivers only the newest message for each path', async () => {
  const { receivedIds } = await deliverPushMessages(['chat', 'chat', 'tournament']);
  expect(receivedIds).toEqual([1, 2]);
});

test('every document of a backlog is deleted', async () => {
  const { api } = await deliverPushMessages(['chat', 'chat']);
  expect(api.deletePushMessage.mock.calls).toEqual([[0], [1]]);
});

describe('collecting in the background', () => {
  async function collectIds(collectionCount, { isRegistered = true } = {}) {
    const dependencies = createDependencies();
    dependencies.api.fetchPushMessages = async () => [{ id: 'waiting', data: { path: 'chat' } }];
    const gateway = createPushGateway(dependencies);
    if (isRegistered) await gateway.register();
    const receivedIds = [];
    for (let count = 0; count < collectionCount; count += 1) {
      await gateway.collectMessages(({ id }) => receivedIds.push(id));
    }
    return receivedIds;
  }

  test('delivers a waiting message once', async () => {
    expect(await collectIds(2)).toEqual(['waiting']);
  });

  test('delivers nothing on a signed-out phone', async () => {
    expect(await collectIds(1, { isRegistered: false })).toEqual([]);
  });
});
