import './testing/mockNativeModules.js';
import { render, screen, waitFor } from '@testing-library/react-native';
import { getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { AppRegistry } from 'react-native';

// With a cold cache, `require` transforms the whole app inside the test.
jest.setTimeout(600_000);

const SETTINGS = {
  FELTNIGHT_FIREBASE_PROJECT_ID: 'demo-release',
  FELTNIGHT_FIREBASE_API_KEY: 'key',
  FELTNIGHT_WEB_URL: 'https://feltnight.test',
};

// The release `api` pings the real Firestore host.
beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
});

test('a missing setting fails at once and is named', () => {
  Object.assign(process.env, SETTINGS, { FELTNIGHT_WEB_URL: '' });
  expect(() => jest.isolateModules(() => require('./index.js'))).toThrow('FELTNIGHT_WEB_URL');
});

// Jest's React Native preset lacks this timer.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

// The entry point runs once, however often it is required.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => {});

async function launchReleaseApp() {
  Object.assign(process.env, SETTINGS);
  require('./index.js');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await waitFor(() => getApp());
  return appName;
}

test('the release entry point opens sign-in on the configured project', async () => {
  const appName = await launchReleaseApp();
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect([appName, getApp().options.projectId]).toEqual(['Feltnight', 'demo-release']);
});

test('the release entry point connects to no emulator', async () => {
  await launchReleaseApp();
  expect(getAuth().emulatorConfig).toBeNull();
});
