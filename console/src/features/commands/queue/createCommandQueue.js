import { createOfflineError, describeError, isConnectionError } from '@feltnight/domain/common';
import { isDeferrable } from '@feltnight/domain/tournament';

export const RETRY_DELAY_MS = 2000;
const MAX_ATTEMPT_COUNT = 3;
// A confirmed entry stays applied on screen until the listeners have had time to deliver it.
const CONFIRMED_RETENTION_MS = 30_000;

function isServerRefusal(error) {
  // The SDK omits the token when it could not refresh it, as happens right after an outage.
  return (
    Boolean(error.userMessage) && !isConnectionError(error) && error.code !== 'unauthenticated'
  );
}

/**
 * Sends the entries of `store` one at a time, in order. An entry is `{ commandId, tournamentId,
 * command, description, issuedAt, sequence, status, isDelayed, refusalMessage }`, and its `status`
 * is `pending`, `confirmed` or `refused`. The server ignores a repeated `commandId`, so a retry or
 * a second tab cannot double a command.
 */
export function createCommandQueue(api, store) {
  const failureCounts = new Map();
  let isActive = false;
  let isOnline = true;
  let isSending = false;
  let retryTimer;

  const listPendingEntries = () => store.getEntries().filter(({ status }) => status === 'pending');

  function saveEntry(entry) {
    const isPersistent = isDeferrable(entry.command) && entry.status !== 'confirmed';
    store.saveEntry(entry, { isPersistent });
  }

  function confirmEntry(entry) {
    saveEntry({ ...entry, status: 'confirmed' });
    setTimeout(() => store.deleteEntry(entry.commandId), CONFIRMED_RETENTION_MS);
  }

  function refuseEntry(entry, error) {
    // The undo of a refused command would reverse another organiser's action.
    listPendingEntries()
      .filter(({ command }) => command.undoneEventId === entry.commandId)
      .forEach(({ commandId }) => store.deleteEntry(commandId));
    saveEntry({ ...entry, status: 'refused', refusalMessage: describeError(error) });
  }

  function delayPendingEntries() {
    store.reloadEntries();
    for (const entry of listPendingEntries()) {
      if (!isDeferrable(entry.command)) refuseEntry(entry, createOfflineError());
      else if (!entry.isDelayed) saveEntry({ ...entry, isDelayed: true });
    }
  }

  /** Returns true when `entry` is settled and the next one can be sent at once. */
  function handleFailure(entry, error) {
    if (error.code === 'offline' || (error.code === 'timeout' && isDeferrable(entry.command))) {
      delayPendingEntries();
      return false;
    }
    const failureCount = (failureCounts.get(entry.commandId) ?? 0) + 1;
    failureCounts.set(entry.commandId, failureCount);
    if (!isServerRefusal(error) && failureCount < MAX_ATTEMPT_COUNT) return false;
    refuseEntry(entry, error);
    return true;
  }

  async function sendEntry(entry) {
    const { tournamentId, commandId, command } = entry;
    try {
      await api.executeTournamentCommand({ tournamentId, commandId, command });
    } catch (error) {
      return isActive && handleFailure(entry, error);
    }
    confirmEntry(entry);
    return true;
  }

  async function sendNextEntry() {
    if (!isActive || isSending) return;
    clearTimeout(retryTimer);
    if (!isOnline) return delayPendingEntries();
    const [entry] = listPendingEntries();
    if (!entry) return;
    isSending = true;
    const isSettled = await sendEntry(entry);
    isSending = false;
    if (isSettled) sendNextEntry();
    else retryTimer = setTimeout(sendNextEntry, RETRY_DELAY_MS);
  }

  return {
    subscribe: store.subscribe,
    getEntries: store.getEntries,
    dismissEntry: store.deleteEntry,

    enqueueCommand(fields) {
      store.reloadEntries();
      const lastSequence = store.getEntries().at(-1)?.sequence ?? 0;
      const sequence = Math.max(Date.now(), lastSequence + 1);
      const isDelayed = listPendingEntries().some((entry) => entry.isDelayed);
      saveEntry({ ...fields, sequence, status: 'pending', isDelayed });
      sendNextEntry();
    },

    /** Starts sending, or marks entries as delayed while offline. Returns a stop function. */
    startSending(connection) {
      isActive = true;
      isOnline = connection.isOnline;
      sendNextEntry();
      return () => {
        isActive = false;
        clearTimeout(retryTimer);
      };
    },

    /** Shows a change that another tab made, and takes over its entries if it was closed. */
    handleStorageChange({ key }) {
      if (!store.isOwnStorageKey(key)) return;
      store.reloadEntries();
      clearTimeout(retryTimer);
      retryTimer = setTimeout(sendNextEntry, RETRY_DELAY_MS);
    },
  };
}
