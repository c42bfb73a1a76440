import { buildClub, buildMembership, buildProfile } from '@feltnight/domain/testing/builders.js';
import { createFakeServices } from '@feltnight/state/testing/createFakeServices.js';
import { act, render } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { App } from '../App.js';

export const USER = { id: 'player-1', email: 'maya@example.com', isEmailVerified: true };

function createFakeDeviceServices() {
  const subscribe = () => () => {};
  return {
    webUrl: 'https://feltnight.test',
    SkeletonPlaceholder: View,
    ClubMap: null,
    crashReporter: { reportError: jest.fn() },
    appearance: { setThemeName: jest.fn() },
    keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
    alerts: { vibrateDevice: jest.fn(), playChime: jest.fn() },
    sharing: { shareText: jest.fn(async () => {}), shareView: jest.fn(async () => {}) },
    location: { requestPosition: jest.fn(async () => ({ lat: 51.45, lng: -2.6 })) },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
      displayNotification: jest.fn(async () => {}),
      listNotifications: async () => [],
      cancelNotification: async () => {},
    },
    pushGateway: {
      register: async () => 'test-token',
      unregister: async () => 'test-token',
      onMessage: subscribe,
      onOpen: subscribe,
    },
  };
}

/**
 * Renders the whole app at the deep link `path`, signed in as Maya (`player-1`) of `club-1`.
 * `queries`, `api`, `isOnline` and `storage` go to `createFakeServices`, and `services` replaces
 * device services. Returns the services.
 */
export async function renderApp({
  path,
  user = USER,
  queries,
  services: overrides,
  ...options
} = {}) {
  const defaultQueries = {
    profile: buildProfile(),
    ownMemberships: [buildMembership()],
    club: buildClub(),
  };
  const services = {
    ...createFakeDeviceServices(),
    ...createFakeServices({ user, queries: { ...defaultQueries, ...queries }, ...options }),
    ...overrides,
  };
  Linking.getInitialURL.mockResolvedValue(path ? `feltnight://${path}` : null);
  render(<App services={services} />);
  // Flushes rehydration and the initial link, which both resolve asynchronously.
  await act(async () => {});
  return services;
}
