import { describeError, isConnectionError } from '@feltnight/domain/common';

export const RETRY_DELAY_MS = 2000;
const MAX_ATTEMPT_COUNT = 3;
// A confirmed entry stays applied on screen until the listeners have had time to deliver it.
const CONFIRMED_RETENTION_MS = 30_000;

function isServerRefusal(error) {
  // The SDK omits the token when it could not refresh it, as happens right after an outage.
  return Boolean(error.userMessage) && error.code !== 'unauthenticated';
}

/**
 * Sends the entries of `store` one at a time, in order, until the server answers. An entry is
 * `{ commandId, clubId, tournamentId, command, description, issuedAt, sequence, status }`, where
 * `status` is one of:
 * - `pending`: not answered yet. `isDelayed` is set once the connection has failed.
 * - `confirmed`: applied. A `warning` says what did not go as asked.
 * - `refused`: not applied, with `refusalCode`, `refusalMessage` and `isDuplicate`.
 *
 * The server ignores a repeated `commandId`, so a retry or a second tab cannot double a command.
 */
export function createCommandQueue(api, store) {
  const failureCounts = new Map();
  let isActive = false;
  let isOnline = true;
  let sendingId = null;
  let retryTimer;

  const findEntry = (id) => store.getEntries().find(({ commandId }) => commandId === id);
  const listPendingEntries = () => store.getEntries().filter(({ status }) => status === 'pending');

  function confirmEntry(entry, warning = null) {
    const { commandId } = entry;
    store.saveEntry({ ...entry, status: 'confirmed', warning }, { isPersistent: false });
    setTimeout(() => {
      if (!findEntry(commandId)?.warning) store.deleteEntry(commandId);
    }, CONFIRMED_RETENTION_MS);
  }

  function refuseEntry(entry, error) {
    // The undo of a refused command would reverse another organiser's action.
    listPendingEntries()
      .filter(({ command }) => command.undoneEventId === entry.commandId)
      .forEach(({ commandId }) => store.deleteEntry(commandId));
    store.saveEntry({
      ...entry,
      status: 'refused',
      refusalCode: error.code,
      refusalMessage: describeError(error),
      isDuplicate: Boolean(error.context?.isDuplicate),
    });
  }

  function delayPendingEntries() {
    store.reloadEntries();
    listPendingEntries()
      .filter(({ isDelayed }) => !isDelayed)
      .forEach((entry) => store.saveEntry({ ...entry, isDelayed: true }));
  }

  /** Returns true when `entry` is settled and the next one can be sent at once. */
  function handleFailure(entry, error) {
    if (findEntry(entry.commandId)?.status !== 'pending') return true;
    if (isConnectionError(error)) {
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
    const { clubId, tournamentId, commandId, issuedAt } = entry;
    // The callable protocol would send an undefined field as null, which has its own meaning.
    const command = JSON.parse(JSON.stringify({ ...entry.command, occurredAt: issuedAt }));
    try {
      const answer = await api.executeTournamentCommand({
        clubId,
        tournamentId,
        commandId,
        command,
      });
      confirmEntry(entry, answer?.warning);
      return true;
    } catch (error) {
      return isActive && handleFailure(entry, error);
    }
  }

  async function sendNextEntry() {
    if (!isActive) return;
    if (!isOnline) return delayPendingEntries();
    const [entry] = listPendingEntries();
    if (!entry || entry.commandId === sendingId) return;
    clearTimeout(retryTimer);
    sendingId = entry.commandId;
    const isSettled = await sendEntry(entry);
    if (sendingId !== entry.commandId) return;
    sendingId = null;
    if (isSettled) sendNextEntry();
    else retryTimer = setTimeout(sendNextEntry, RETRY_DELAY_MS);
  }

  function enqueueCommand(fields) {
    store.reloadEntries();
    const lastEntry = store.getEntries().at(-1);
    const pendingEntries = listPendingEntries();
    store.saveEntry({
      ...fields,
      // A new estimate of the server's time must not reorder this console's actions.
      issuedAt: Math.max(fields.issuedAt, pendingEntries.at(-1)?.issuedAt ?? 0),
      sequence: Math.max(Date.now(), (lastEntry?.sequence ?? 0) + 1),
      status: 'pending',
      isDelayed: pendingEntries.some(({ isDelayed }) => isDelayed),
    });
    sendNextEntry();
  }

  return {
    subscribe: store.subscribe,
    getEntries: store.getEntries,
    dismissEntry: store.deleteEntry,
    enqueueCommand,

    /** Resolves with the entry once it is not pending, or with nothing if another tab sent it. */
    waitForAnswer(commandId) {
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(() => {
          const entry = findEntry(commandId);
          if (entry?.status === 'pending') return;
          unsubscribe();
          resolve(entry);
        });
      });
    },

    /** Settles the entries that the server's data lists, whatever became of their responses. */
    confirmCommands(commandIds) {
      const appliedEntries = store
        .getEntries()
        .filter(
          ({ commandId, status }) => status !== 'confirmed' && commandIds.includes(commandId),
        );
      appliedEntries.forEach((entry) => confirmEntry(entry));
      if (appliedEntries.length > 0) sendNextEntry();
    },

    /** Sends a command that was refused as `past-limit` again, with the organiser's override. */
    overrideEntry({ clubId, tournamentId, commandId, command, description, issuedAt }) {
      const fields = { clubId, tournamentId, commandId, description, issuedAt };
      enqueueCommand({ ...fields, command: { ...command, isOverride: true } });
    },

    /** Starts sending, or marks entries as delayed while offline. Returns a stop function. */
    startSending(connection) {
      isActive = true;
      isOnline = connection.isOnline;
      // A request that was sent before the connection changed may never be answered.
      sendingId = null;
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
