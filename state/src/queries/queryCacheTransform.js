import { createTransform } from 'redux-persist';

// Android cannot read a stored value above 2 MB, and redux-persist escapes the JSON once more.
export const MAX_STORED_CHARACTER_COUNT = 1_000_000;

const characterCounts = new WeakMap();

function countCharacters(entry) {
  if (!characterCounts.has(entry)) characterCounts.set(entry, JSON.stringify(entry).length);
  return characterCounts.get(entry);
}

// Entries outside any club (profile, memberships, own finishes) come first, then the newest.
function compareByPriority([, first], [, second]) {
  const scopeOrder = Number(Boolean(first.clubId)) - Number(Boolean(second.clubId));
  return scopeOrder || second.receivedAt - first.receivedAt;
}

function selectEntriesToStore(entries) {
  const storedEntries = {};
  let availableCount = MAX_STORED_CHARACTER_COUNT;
  for (const [key, entry] of Object.entries(entries).sort(compareByPriority)) {
    if (!entry.isTransient && countCharacters(entry) <= availableCount) {
      storedEntries[key] = entry;
      availableCount -= countCharacters(entry);
    }
  }
  return storedEntries;
}

function selectValidEntries(storedEntries) {
  return Object.fromEntries(
    Object.entries(storedEntries).filter(
      ([, entry]) => typeof entry?.data === 'object' && typeof entry.receivedAt === 'number',
    ),
  );
}

export const queryCacheTransform = createTransform(selectEntriesToStore, selectValidEntries, {
  whitelist: ['entries'],
});
