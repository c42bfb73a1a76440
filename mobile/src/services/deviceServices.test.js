import '../../testing/mockNativeModules.js';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AppState, PermissionsAndroid, Platform, Share, Vibration } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import FileShare from 'react-native-share';
import Sound from 'react-native-sound';
import { captureRef } from 'react-native-view-shot';
import { alerts } from './alerts.js';
import { appLifecycle } from './appLifecycle.js';
import { startCrashReporter } from './crashReporter.js';
import { keepAwake } from './keepAwake.js';
import { location } from './location.js';
import { networkStatus } from './networkStatus.js';
import { sharing } from './sharing.js';

describe('location', () => {
  function answerPermissionRequest(permission) {
    if (Platform.OS === 'ios') Geolocation.requestAuthorization.mockResolvedValue(permission);
    else jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);
  }

  test("returns the position after the platform's permission is granted", async () => {
    answerPermissionRequest('granted');
    Geolocation.getCurrentPosition.mockImplementation((onPosition) =>
      onPosition({ coords: { latitude: 51.45, longitude: -2.6 } }),
    );
    expect(await location.requestPosition()).toEqual({ lat: 51.45, lng: -2.6 });
  });

  test('rejects with location-denied when it is refused', async () => {
    answerPermissionRequest('denied');
    await expect(location.requestPosition()).rejects.toMatchObject({ code: 'location-denied' });
  });

  test('rejects with location-unavailable on a timeout', async () => {
    answerPermissionRequest('granted');
    Geolocation.getCurrentPosition.mockImplementation((onPosition, onError) =>
      onError({ code: 3 }),
    );
    await expect(location.requestPosition()).rejects.toMatchObject({
      code: 'location-unavailable',
    });
  });
});

describe('crashReporter', () => {
  function filterEvent(event, originalException) {
    startCrashReporter('https://key@127.0.0.1/1');
    return Sentry.init.mock.lastCall[0].beforeSend(event, { originalException });
  }

  test('sends no address, token or message text', () => {
    const secret = 'maya@example.com token=abc See you Friday';
    const event = {
      user: { email: secret },
      request: { url: secret },
      extra: { secret },
      message: secret,
      breadcrumbs: [{ message: secret }],
      exception: { values: [{ type: 'FirebaseError', value: secret }] },
    };
    expect(filterEvent(event, { code: 'invalid-argument' })).toEqual({
      exception: { values: [{ type: 'FirebaseError', value: 'invalid-argument' }] },
    });
  });

  test("keeps the engine's own message", () => {
    const event = {
      exception: { values: [{ type: 'TypeError', value: 'undefined is not a function' }] },
    };
    expect(filterEvent(event)).toEqual(event);
  });

  test('does not report launches', () => {
    startCrashReporter('https://key@127.0.0.1/1');
    expect(Sentry.init.mock.lastCall[0].enableAutoSessionTracking).toBe(false);
  });

  test('sends no report that bypasses the filter', () => {
    startCrashReporter('https://key@127.0.0.1/1');
    expect(Sentry.init.mock.lastCall[0]).toMatchObject({
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
    });
  });

  test('is disabled without a DSN', () => {
    startCrashReporter(undefined);
    expect(Sentry.init.mock.lastCall[0]).toMatchObject({ enabled: false, enableNative: false });
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('networkStatus reports isConnected %s as %s', (isConnected, expected) => {
  const onChange = jest.fn();
  networkStatus.subscribe(onChange);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(onChange).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('appLifecycle reports the state %s %i times', (state, expectedCount) => {
  const onForeground = jest.fn();
  appLifecycle.subscribeToForeground(onForeground);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
  expect(onForeground).toHaveBeenCalledTimes(expectedCount);
});

test('the chime mixes with other audio, which needs the flag on Android only', () => {
  alerts.playChime();
  const expectedFlag = Platform.select({ android: true, ios: false });
  expect(Sound.setCategory).toHaveBeenLastCalledWith('Ambient', expectedFlag);
});

test('the chime is released after it has played', () => {
  const sound = { play: (onEnd) => onEnd(true), release: jest.fn() };
  Sound.mockReturnValue(sound);
  alerts.playChime();
  const [, , onLoad] = Sound.mock.lastCall;
  onLoad(null);
  expect(sound.release).toHaveBeenCalled();
});

test('the vibration does not repeat', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  alerts.vibrateDevice();
  expect(vibrate).toHaveBeenCalledWith(expect.any(Array));
});

test('keepAwake does not reject when the app has no activity', async () => {
  activateKeepAwakeAsync.mockRejectedValue(
    new Error('The current activity is no longer available'),
  );
  await expect(keepAwake.activateKeepAwake()).resolves.toBeUndefined();
});

test('sharing opens the system sheet with the text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await sharing.shareText('1st Maya');
  expect(share).toHaveBeenCalledWith({ message: '1st Maya' });
});

test('sharing opens the system sheet with a picture of the view', async () => {
  const url = 'data:image/png;base64,AAAA';
  captureRef.mockResolvedValue(url);
  await sharing.shareView({}, 'feltnight-night-6');
  expect(FileShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ url, filename: 'feltnight-night-6', failOnCancel: false }),
  );
});
