const TIME_TO_LIVE_MS = 7 * 24 * 3_600_000;

/** The server side of PushGateway. It delivers through `pushMessages`, one document per token. */
export function createFirestorePushGateway(database) {
  return {
    async sendPushMessages(pushMessages) {
      const batch = database.batch();
      pushMessages.forEach(({ id, ...fields }) =>
        batch.set(database.doc(`pushMessages/${id}`), {
          ...fields,
          createdAt: new Date(),
          expiresAt: new Date(Date.now() + TIME_TO_LIVE_MS),
        }),
      );
      await batch.commit();
    },
  };
}
