jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const PUSH_MESSAGE = {
  id: 'push-1',
  title: 'Kings & Queens',
  body: 'Priya: <b>all in</b>',
  data: { path: 'clubs/club-1/chat', clubId: 'club-1', channelId: 'messages', senderId: null },
};
const PRESSED_DATA = { path: 'clubs/club-1/chat', pushMessageId: 'push-1' };

// The service and notifee's validators both hold state that depends on the platform.
function loadService(platformName) {
  jest.resetModules();
  const { Linking, Platform } = require('react-native');
  Platform.OS = platformName;
  const { default: notifee, EventType } = require('@notifee/react-native');
  const { notifications, registerBackgroundHandler } = require('./notifications.js');
  notifee.getInitialNotification.mockResolvedValue(null);
  registerBackgroundHandler();

  const emitEvent = (listenerName, typeName = 'PRESS') =>
    notifee[listenerName].mock.calls[0][0]({
      type: EventType[typeName],
      detail: { notification: { data: PRESSED_DATA } },
    });
  return { Linking, notifee, notifications, emitEvent };
}

describe.each(['android', 'ios'])('on %s', (platformName) => {
  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('authorization status %i reads as %s', async (authorizationStatus, expected) => {
    const { notifee, notifications } = loadService(platformName);
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    expect(await notifications.getPermission()).toBe(expected);
  });

  test("the channel and the notification pass notifee's own validation", async () => {
    const { notifee, notifications } = loadService(platformName);
    const validateChannel =
      require('@notifee/react-native/dist/validators/validateAndroidChannel').default;
    const validateNotification =
      require('@notifee/react-native/dist/validators/validateNotification').default;
    await notifications.displayNotification(PUSH_MESSAGE);
    expect(validateChannel(notifee.createChannel.mock.calls[0][0]).name).toBe('Messages');
    expect(validateNotification(notifee.displayNotification.mock.calls[0][0])).toMatchObject({
      data: PRESSED_DATA,
      [platformName]: { android: { smallIcon: 'ic_notification' }, ios: { threadId: 'club-1' } }[
        platformName
      ],
    });
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a tap in %s is delivered',
    (listenerName) => {
      const { notifications, emitEvent } = loadService(platformName);
      const handlePress = jest.fn();
      notifications.subscribeToPress(handlePress);
      emitEvent(listenerName);
      expect(handlePress).toHaveBeenCalledWith(PRESSED_DATA);
    },
  );

  test('a tap before the subscription is delivered on subscribing', () => {
    const { notifications, emitEvent } = loadService(platformName);
    const handlePress = jest.fn();
    emitEvent('onForegroundEvent');
    notifications.subscribeToPress(handlePress);
    expect(handlePress).toHaveBeenCalledWith(PRESSED_DATA);
  });

  test('a dismissal is not a tap', () => {
    const { notifications, emitEvent } = loadService(platformName);
    const handlePress = jest.fn();
    notifications.subscribeToPress(handlePress);
    emitEvent('onForegroundEvent', 'DISMISSED');
    expect(handlePress).not.toHaveBeenCalled();
  });
});

test.each([
  ['android', 'Priya: &lt;b&gt;all in&lt;/b&gt;'],
  ['ios', 'Priya: <b>all in</b>'],
])('markup is displayed as plain text on %s', async (platformName, body) => {
  const { notifee, notifications } = loadService(platformName);
  await notifications.displayNotification(PUSH_MESSAGE);
  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

test.each([
  ['alone', false],
  ['after a background event for the same tap', true],
])("Android's initial notification is delivered once, %s", async (_, hasEvent) => {
  const { notifee, notifications, emitEvent } = loadService('android');
  const initialNotification = Promise.resolve({ notification: { data: PRESSED_DATA } });
  notifee.getInitialNotification.mockReturnValue(initialNotification);
  const handlePress = jest.fn();
  if (hasEvent) emitEvent('onBackgroundEvent');
  notifications.subscribeToPress(handlePress);
  await initialNotification;
  expect(handlePress).toHaveBeenCalledTimes(1);
});

test("openSettings opens the app's notification settings on Android", () => {
  const { notifee, notifications } = loadService('android');
  notifications.openSettings();
  expect(notifee.openNotificationSettings).toHaveBeenCalled();
});

test("openSettings opens the app's settings on iOS", () => {
  const { Linking, notifications } = loadService('ios');
  notifications.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
