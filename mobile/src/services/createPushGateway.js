const TOKEN_KEY = 'feltnight-push-token';

// After a suspension a whole backlog arrives at once. Each screen's newest message stands for it.
function selectNewestPerPath(pushMessages) {
  return [...new Map(pushMessages.map((message) => [message.data.path, message])).values()];
}

/**
 * The phone side of PushGateway. It receives through a Firestore listener, so it cannot wake an
 * app that the system has suspended: those messages arrive when the app next runs.
 */
export function createPushGateway({ api, notifications, storage }) {
  let tokenRequest = null;

  async function loadToken() {
    const token = (await storage.getItem(TOKEN_KEY)) ?? api.generateId();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  function register() {
    tokenRequest ??= loadToken();
    return tokenRequest;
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
      function handleBatch(pushMessages) {
        selectNewestPerPath(pushMessages).forEach((pushMessage) => handleMessage(pushMessage));
        // A document whose deletion fails arrives again at the next launch, until it expires.
        pushMessages.forEach(({ id }) => api.deletePushMessage(id).catch(() => {}));
      }

      const subscription = register().then((token) =>
        api.subscribeToPushMessages(token, handleBatch),
      );
      return () => {
        subscription.then((unsubscribe) => unsubscribe());
      };
    },

    /** Calls `handleOpen(data)` for each tapped notification. Returns an unsubscribe function. */
    onOpen: (handleOpen) => notifications.subscribeToPress(handleOpen),
  };
}
