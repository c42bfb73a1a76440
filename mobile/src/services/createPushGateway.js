import { isConnectionError } from '@feltnight/domain/common';

const TOKEN_KEY = 'feltnight-push-token';

// After a suspension a whole backlog arrives at once. Only each path's newest is displayed.
function selectNewestPerPath(pushMessages) {
  return [...new Map(pushMessages.map((message) => [message.data.path, message])).values()];
}

/**
 * The phone side of PushGateway. It receives through a Firestore listener, so it cannot wake a
 * suspended app. A background task calls `collectMessages` instead.
 */
export function createPushGateway({ api, notifications, storage }) {
  let tokenRequest = null;
  // The listener and `collectMessages` can both receive a message before it is deleted.
  const deliveredIds = new Set();

  async function loadToken() {
    const token = (await storage.getItem(TOKEN_KEY)) ?? api.generateId();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  function register() {
    tokenRequest ??= loadToken();
    return tokenRequest;
  }

  async function deliverBatch(pushMessages, handleMessage) {
    const newMessages = pushMessages.filter(({ id }) => !deliveredIds.has(id));
    newMessages.forEach(({ id }) => deliveredIds.add(id));
    await Promise.all([
      ...selectNewestPerPath(newMessages).map((pushMessage) => handleMessage(pushMessage)),
      // A document whose deletion fails arrives again at the next launch, until it expires.
      ...pushMessages.map(({ id }) => api.deletePushMessage(id).catch(() => {})),
    ]);
  }

  return {
    /** Resolves with this device's token, which stays the same until `unregister`. */
    register,

    /** Discards the token and the displayed notifications. Resolves with the token, or null. */
    async unregister() {
      const token = await storage.getItem(TOKEN_KEY);
      await storage.removeItem(TOKEN_KEY);
      tokenRequest = null;
      await notifications.cancelNotifications();
      return token;
    },

    /** Calls `handleMessage({ id, title, body, data })`. Returns an unsubscribe function. */
    onMessage(handleMessage) {
      const subscription = register().then((token) =>
        api.subscribeToPushMessages(token, (batch) => deliverBatch(batch, handleMessage)),
      );
      return () => {
        subscription.then((unsubscribe) => unsubscribe());
      };
    },

    /** Delivers the waiting messages once, and resolves when they have been handled. */
    async collectMessages(handleMessage) {
      const token = await storage.getItem(TOKEN_KEY);
      if (!token) return;
      // The system has closed the sockets of a suspended app.
      await api.restartConnection();
      try {
        await deliverBatch(await api.fetchPushMessages(token), handleMessage);
      } catch (error) {
        if (!isConnectionError(error)) throw error;
      }
    },

    /** Calls `handleOpen(data)` for each tapped notification. Returns an unsubscribe function. */
    onOpen: (handleOpen) => notifications.subscribeToPress(handleOpen),
  };
}
