const KEY_PREFIX = 'feltnight-command';

function parseEntry(json) {
  try {
    const entry = JSON.parse(json);
    return entry?.commandId && entry.command?.type ? entry : null;
  } catch {
    return null;
  }
}

/**
 * Holds one user's queue entries in `sequence` order. A persistent entry has its own key in
 * `webStorage`, so no tab ever rewrites the entries of another. The rest stay in memory,
 * with `isUnsaved` set on one that did not fit.
 */
export function createEntryStore(webStorage, userId) {
  const userPrefix = `${KEY_PREFIX}:${userId}:`;
  const memoryEntries = new Map();
  const listeners = new Set();

  function readEntries() {
    const storedEntries = Object.keys(webStorage)
      .filter((key) => key.startsWith(userPrefix))
      .map((key) => parseEntry(webStorage.getItem(key)))
      .filter((entry) => entry && !memoryEntries.has(entry.commandId));
    return [...storedEntries, ...memoryEntries.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
  }

  let entries = readEntries();

  function reloadEntries() {
    entries = readEntries();
    listeners.forEach((notifyChange) => notifyChange());
  }

  function writeToStorage(entry) {
    try {
      webStorage.setItem(
        userPrefix + entry.commandId,
        JSON.stringify({ ...entry, isUnsaved: false }),
      );
      memoryEntries.delete(entry.commandId);
    } catch {
      // The storage is full. The entry is still sent unless the page closes first.
      memoryEntries.set(entry.commandId, { ...entry, isUnsaved: true });
    }
  }

  return {
    getEntries: () => entries,
    reloadEntries,

    subscribe(notifyChange) {
      listeners.add(notifyChange);
      return () => listeners.delete(notifyChange);
    },

    saveEntry(entry, { isPersistent = true } = {}) {
      if (isPersistent) {
        writeToStorage(entry);
      } else {
        webStorage.removeItem(userPrefix + entry.commandId);
        memoryEntries.set(entry.commandId, entry);
      }
      reloadEntries();
    },

    deleteEntry(commandId) {
      webStorage.removeItem(userPrefix + commandId);
      memoryEntries.delete(commandId);
      reloadEntries();
    },

    isOwnStorageKey: (key) => key === null || key.startsWith(userPrefix),
  };
}
