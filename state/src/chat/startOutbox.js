import { describeError, isConnectionError, RefusalError } from '@feltnight/domain/common';
import { selectIsOnline } from '../connection/connectionSlice.js';
import { selectOutgoingMessages, setOutgoingStatus } from './outboxSlice.js';

const RETRY_DELAY_MS = 2000;

/**
 * Sends the outgoing messages of `store` in order while online. An unconfirmed message may already
 * be posted, so it is repeated until the server answers. Returns a function that stops it.
 */
export function startOutbox({ api, crashReporter }, store) {
  let isBusy = false;
  let isStopped = false;

  async function deliverMessage({ id, clubId, userId, displayName, body }) {
    try {
      await api.sendMessage({ id, clubId, userId, displayName, body });
      store.dispatch(setOutgoingStatus({ messageId: id, status: 'sent' }));
    } catch (error) {
      if (isConnectionError(error)) {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
        return;
      }
      if (!(error instanceof RefusalError)) crashReporter?.reportError(error);
      const failureReason = describeError(error);
      store.dispatch(setOutgoingStatus({ messageId: id, status: 'failed', failureReason }));
    }
  }

  async function sendNextMessage() {
    const state = store.getState();
    const message = selectOutgoingMessages(state).find(({ status }) => status === 'sending');
    if (!message || isBusy || isStopped || !selectIsOnline(state)) return;
    isBusy = true;
    await deliverMessage(message);
    isBusy = false;
    sendNextMessage();
  }

  const unsubscribe = store.subscribe(sendNextMessage);
  sendNextMessage();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
