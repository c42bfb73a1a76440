import {
  buildClub,
  buildMembership,
  buildProfile,
  START_MS,
} from '@feltnight/domain/testing/builders.js';
import { createMemoryStorage } from '@feltnight/state/testing/createFakeServices.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../testing/pressButton.js';
import { renderApp } from '../../../testing/renderApp.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { PERMISSION_REQUESTED_KEY } from './usePushRegistration.js';

function buildPushMessage(clubId) {
  const data = {
    path: `clubs/${clubId}/chat`,
    clubId,
    channelId: 'messages',
    messageTimeMs: START_MS,
  };
  return { id: 'push-1', title: 'Club', body: 'Priya: Hi', data };
}

async function renderWithGateway({ launchData, ...options } = {}) {
  const pushGateway = {
    register: async () => 'test-token',
    onMessage(handleMessage) {
      pushGateway.emitMessage = handleMessage;
      return () => {};
    },
    onOpen(handleOpen) {
      pushGateway.emitOpen = handleOpen;
      if (launchData) handleOpen(launchData);
      return () => {};
    },
  };
  const api = { savePushToken: jest.fn(async () => {}) };
  const services = await renderApp({ api, services: { pushGateway }, ...options });
  await screen.findAllByRole('tab');
  return services;
}

describe('registration', () => {
  test('the token is stored in the profile', async () => {
    const { api } = await renderWithGateway();
    expect(api.savePushToken).toHaveBeenCalledWith('test-token');
  });

  test('a stored token is not written again, even after sign-out removes it', async () => {
    const { api } = await renderWithGateway({
      queries: { profile: buildProfile({ pushTokens: ['test-token'] }) },
    });
    await act(async () => api.setQueryData('profile', buildProfile()));
    expect(api.savePushToken).not.toHaveBeenCalled();
  });

  test('permission is requested only once the user has a club', async () => {
    const { api, notifications } = await renderWithGateway({ queries: { ownMemberships: [] } });
    expect(notifications.requestPermission).not.toHaveBeenCalled();
    await act(async () => api.setQueryData('ownMemberships', [buildMembership()]));
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('permission is not requested on a later launch', async () => {
    const storage = createMemoryStorage({ [PERMISSION_REQUESTED_KEY]: 'true' });
    const { notifications } = await renderWithGateway({ storage });
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });
});

describe('an arriving message', () => {
  test("is displayed over another club's chat", async () => {
    const { notifications, pushGateway } = await renderWithGateway({ path: 'clubs/club-1/chat' });
    await act(async () => pushGateway.emitMessage(buildPushMessage('club-2')));
    expect(notifications.displayNotification).toHaveBeenCalledWith(buildPushMessage('club-2'));
  });

  test('is not displayed over its own chat', async () => {
    const { notifications, pushGateway } = await renderWithGateway({ path: 'clubs/club-1/chat' });
    pushGateway.emitMessage(buildPushMessage('club-1'));
    expect(notifications.displayNotification).not.toHaveBeenCalled();
  });

  test('is not displayed when it has been read on another device', async () => {
    const profile = buildProfile({ chatReadAt: { 'club-1': START_MS } });
    const { notifications, pushGateway } = await renderWithGateway({ queries: { profile } });
    pushGateway.emitMessage(buildPushMessage('club-1'));
    expect(notifications.displayNotification).not.toHaveBeenCalled();
  });
});

describe('a tap', () => {
  test('opens the chat from a cold start', async () => {
    await renderWithGateway({ launchData: { path: 'clubs/club-1/chat' } });
    expect(await screen.findByRole('tab', { name: 'Chat', selected: true })).toBeOnTheScreen();
  });

  test("opens the right club's chat from another club", async () => {
    const { pushGateway } = await renderWithGateway({
      path: 'clubs/club-1/history',
      queries: {
        ownMemberships: [buildMembership(), buildMembership({ clubId: 'club-2' })],
        club: ({ clubId }) => buildClub({ id: clubId }),
      },
    });
    await act(async () => pushGateway.emitOpen({ path: 'clubs/club-2/chat' }));
    expect(navigationRef.getRootState().routes.at(-1).params.clubId).toBe('club-2');
    expect(navigationRef.getCurrentRoute().name).toBe('Chat');
  });
});

describe('settings', () => {
  test('a toggle is saved', async () => {
    const setNotificationToggle = jest.fn(async () => {});
    await renderApp({ path: 'profile', api: { setNotificationToggle } });
    const toggle = await screen.findByRole('switch', { name: 'Messages' });
    await act(async () => fireEvent(toggle, 'valueChange', false));
    expect(setNotificationToggle).toHaveBeenCalledWith('notifyMessages', false);
  });

  test('a toggle is pending until the profile holds it', async () => {
    const { api } = await renderApp({
      path: 'profile',
      api: { setNotificationToggle: async () => {} },
    });
    const toggle = await screen.findByRole('switch', { name: 'Messages' });
    await act(async () => fireEvent(toggle, 'valueChange', false));
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    act(() => api.setQueryData('profile', buildProfile({ notifyMessages: false })));
    expect(screen.queryByText('Saving…')).toBeNull();
  });

  test('a denied permission shows a hint that opens the system settings', async () => {
    const { appLifecycle, notifications } = await renderApp({ path: 'profile' });
    notifications.getPermission.mockResolvedValue('denied');
    await act(async () => appLifecycle.enterForeground());
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(notifications.openSettings).toHaveBeenCalled();
  });
});

describe('a tap on a notification', () => {
  const TAPPED_DATA = { path: 'clubs/club-1/history' };

  test('closes an open sheet', async () => {
    const { pushGateway } = await renderWithGateway({ path: 'clubs/club-1' });
    await pressButton('Club menu');
    act(() => pushGateway.emitOpen(TAPPED_DATA));
    expect(screen.queryByText('Leave club')).toBeNull();
  });

  test('leaves an unconfirmed seat move on screen', async () => {
    const seat = { id: 'registration-1', tableNo: 1, seatNo: 4 };
    const { api, pushGateway } = await renderWithGateway({ queries: { ownSeats: [seat] } });
    act(() => api.setQueryData('ownSeats', [{ ...seat, tableNo: 2 }]));
    act(() => pushGateway.emitOpen(TAPPED_DATA));
    expect(screen.getByText('Table 2, seat 4')).toBeOnTheScreen();
  });
});
