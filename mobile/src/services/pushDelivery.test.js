// The whole app with its real push gateway and notification service, between a fake `api` and
// a notifee that keeps a list of what it displays.
import { buildNewsNotification, buildMessageNotification } from '@feltnight/domain/notifications';
import {
  buildClub,
  buildMembership,
  buildProfile,
  START_MS,
} from '@feltnight/domain/testing/builders.js';
import { buildMessage } from '@feltnight/domain/testing/messages.js';
import { createMemoryStorage } from '@feltnight/state/testing/createFakeServices.js';
import notifee, { EventType } from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../testing/renderApp.js';
import { createPushGateway } from './createPushGateway.js';
import { notifications, registerBackgroundHandler } from './notifications.js';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const MESSAGE = buildMessage({ createdAt: START_MS + 1 });
const DELETED_MESSAGE = { ...MESSAGE, deleted: true, body: '' };
const MESSAGE_NOTIFICATION = buildMessageNotification(buildClub(), MESSAGE);
const REMOVED_MEMBERSHIPS = [buildMembership({ status: 'removed' })];

const displayedById = new Map();
const listDisplayedBodies = () => [...displayedById.values()].map(({ body }) => body);
let pushMessageCount = 0;

beforeAll(registerBackgroundHandler);

beforeEach(() => {
  displayedById.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.displayNotification.mockImplementation(async (each) => displayedById.set(each.id, each));
  notifee.cancelNotification.mockImplementation(async (id) => displayedById.delete(id));
  notifee.cancelAllNotifications.mockImplementation(async () => displayedById.clear());
  notifee.getDisplayedNotifications.mockImplementation(async () =>
    [...displayedById].map(([id, notification]) => ({ id, notification })),
  );
});

async function launchApp({ queries, ...options } = {}) {
  let deliverBatch;
  const pushApi = {
    generateId: () => 'test-token',
    deletePushMessage: async () => {},
    async subscribeToPushMessages(_, onBatch) {
      deliverBatch = onBatch;
      return () => {};
    },
  };
  const pushGateway = createPushGateway({
    api: pushApi,
    notifications,
    storage: createMemoryStorage(),
  });
  const { api } = await renderApp({
    queries: { message: MESSAGE, ...queries },
    api: { signOut: async () => {} },
    services: { notifications, pushGateway },
    ...options,
  });
  await act(async () => {});
  return {
    setQueryData: (queryName, data) => act(async () => api.setQueryData(queryName, data)),
    deliverNotification: (notification) =>
      act(async () => deliverBatch([{ id: `push-${(pushMessageCount += 1)}`, ...notification }])),
  };
}

async function launchWithNotification(options) {
  const app = await launchApp(options);
  await app.deliverNotification(MESSAGE_NOTIFICATION);
  expect(displayedById.size).toBe(1);
  return app;
}

function emitPress() {
  const [notification] = displayedById.values();
  const [handleEvent] = notifee.onForegroundEvent.mock.calls[0];
  return handleEvent({ type: EventType.PRESS, detail: { notification } });
}

test('a pushed message is displayed with its author and text', async () => {
  await launchWithNotification();
  expect(listDisplayedBodies()).toEqual(['Priya: Who is in on Friday?']);
});

describe('a displayed notification is withdrawn', () => {
  test.each([
    ['its message is deleted', 'message', DELETED_MESSAGE],
    ['the member is removed', 'ownMemberships', REMOVED_MEMBERSHIPS],
    ['the account is deleted on another device', 'profile', null],
    [
      'its message is read',
      'profile',
      buildProfile({ chatReadAt: { 'club-1': MESSAGE.createdAt } }),
    ],
  ])('when %s', async (_, queryName, data) => {
    const { setQueryData } = await launchWithNotification();
    await setQueryData(queryName, data);
    expect(listDisplayedBodies()).toEqual([]);
  });

  test('at the next launch when its message was deleted meanwhile', async () => {
    await launchWithNotification();
    screen.unmount();
    await launchApp({ queries: { message: DELETED_MESSAGE } });
    expect(listDisplayedBodies()).toEqual([]);
  });
});

test('a notice about a membership is displayed to someone who is not a member', async () => {
  const { deliverNotification } = await launchApp({ queries: { ownMemberships: [] } });
  await deliverNotification(buildNewsNotification({ type: 'approval' }, { club: buildClub() }));
  expect(displayedById.size).toBe(1);
});

test('a tap starts the app on the chat', async () => {
  await launchWithNotification();
  screen.unmount();
  const [notification] = displayedById.values();
  if (Platform.OS === 'android') notifee.getInitialNotification.mockResolvedValue({ notification });
  else await emitPress();

  await launchApp();

  expect(await screen.findByRole('tab', { name: 'Chat', selected: true })).toBeOnTheScreen();
});

test('a tap closes an open sheet', async () => {
  await launchWithNotification({ path: 'clubs/club-1/history' });
  fireEvent.press(screen.getByRole('button', { name: 'Club menu' }));
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();

  await act(emitPress);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
