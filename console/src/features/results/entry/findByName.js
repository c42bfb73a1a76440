import { normalizeSearchText } from '@feltnight/domain/common';

export function findByName(players, name) {
  const normalizedName = normalizeSearchText(name);
  return players.find(({ displayName }) => normalizeSearchText(displayName) === normalizedName);
}
