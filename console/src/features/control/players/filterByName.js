import { normalizeSearchText } from '@feltnight/domain';

export function filterByName(players, searchText) {
  const normalizedText = normalizeSearchText(searchText);
  return players.filter(({ displayName }) =>
    normalizeSearchText(displayName).includes(normalizedText),
  );
}

export function findByName(players, name) {
  const normalizedName = normalizeSearchText(name);
  return players.find(({ displayName }) => normalizeSearchText(displayName) === normalizedName);
}
