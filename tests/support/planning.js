import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { generateId, storeDocument } from './fixtures.js';

export function createStructure(club, overrides) {
  const { name, levels } = STRUCTURE_PRESETS[1];
  const structure = { id: generateId(), clubId: club.id, name, levels };
  return storeDocument('blindStructures', { ...structure, ...overrides });
}

export function createSeasonLeague(club, overrides) {
  const year = new Date().getFullYear();
  return storeDocument('leagues', {
    id: generateId(),
    clubId: club.id,
    name: 'Winter League',
    startDate: `${year}-01-01`,
    endDate: `${year + 1}-03-31`,
    countedResultCount: null,
    ...overrides,
  });
}
