export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns `[start, start + 1, …]` with `length` elements. */
export function createRange(length, start = 0) {
  return Array.from({ length }, (_, index) => start + index);
}

/** Like `Map.groupBy`, which Hermes lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  return createRange(Math.ceil(items.length / chunkSize)).map((chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

const nameCollator = new Intl.Collator('en');

export function sortByDisplayName(items) {
  return [...items].sort((first, second) =>
    nameCollator.compare(first.displayName, second.displayName),
  );
}

/** Lower-cases `text` and removes accents, for search and name matching. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export function capitalizeText(text) {
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}`;
}

/** Returns "Maya", "Maya and Tom" or "Maya, Tom and Priya". */
export function joinNames(names) {
  return [names.slice(0, -1).join(', '), ...names.slice(-1)].filter(Boolean).join(' and ');
}

export function joinDisplayNames(players) {
  return joinNames(players.map(({ displayName }) => displayName));
}
