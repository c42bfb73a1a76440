import { NOTIFICATION_CHANNELS } from '@feltnight/domain/notifications';
import { darkColors } from '@feltnight/theme';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};
const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

let pressHandler = null;
let pendingPress = null;
let lastPushMessageId = null;

// notifee renders text as HTML on Android only.
function escapeText(text) {
  if (Platform.OS !== 'android') return text;
  return text.replace(/[&<>\n]/g, (character) => HTML_ESCAPES[character]);
}

// A tap that launches the app can arrive before there is a handler. On Android it can also
// arrive twice: as an event and as the initial notification.
function dispatchPress({ data }) {
  if (!data?.path || data.pushMessageId === lastPushMessageId) return;
  lastPushMessageId = data.pushMessageId;
  if (pressHandler) pressHandler(data);
  else pendingPress = data;
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) dispatchPress(detail.notification);
}

/** Call it in the entry point, before the app is registered, so that no tap is missed. */
export function registerBackgroundHandler() {
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that launched the app as a foreground event, possibly before React mounts.
  notifee.onForegroundEvent(handleEvent);
}

/** The system's local notifications. A permission is `granted`, `denied` or `undetermined`. */
export const notifications = {
  getPermission: async () =>
    PERMISSIONS[(await notifee.getNotificationSettings()).authorizationStatus],

  requestPermission: async () =>
    PERMISSIONS[(await notifee.requestPermission()).authorizationStatus],

  // notifee's openNotificationSettings does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  /** Replaces any displayed notification that opens the same `data.path`. */
  async displayNotification({ id, title, body, data: { path, clubId, channelId, messageId } }) {
    await notifee.createChannel({
      id: channelId,
      name: NOTIFICATION_CHANNELS[channelId],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: path,
      title: escapeText(title),
      body: escapeText(body),
      data: { path, clubId, channelId, pushMessageId: id, ...(messageId && { messageId }) },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: darkColors.tableCenter,
        importance: AndroidImportance.HIGH,
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', threadId: clubId },
    });
  },

  /** Resolves with the `{ path, clubId, channelId, messageId }` of each displayed notification. */
  async listNotifications() {
    const displayed = await notifee.getDisplayedNotifications();
    // The list includes the system's own group summary, which has no data.
    return displayed.map(({ notification }) => notification.data).filter((data) => data?.clubId);
  },

  cancelNotification: (path) => notifee.cancelNotification(path),

  cancelNotifications: () => notifee.cancelAllNotifications(),

  /** Calls `handlePress({ path })` for each tap, including the one that launched the app. */
  subscribeToPress(handlePress) {
    pressHandler = handlePress;
    if (pendingPress) handlePress(pendingPress);
    pendingPress = null;
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then((initial) => initial && dispatchPress(initial.notification));
    }
    return () => {
      pressHandler = null;
    };
  },
};
