import { convertTournamentToForm, tournamentSchema } from '@feltnight/domain/planning';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { executeOperationAs } from './clubs.js';
import { createClub, generateId, storeDocument } from './fixtures.js';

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

/**
 * Creates a club with a `structure`. `runOperation(name, input, user)` defaults to the organiser,
 * and `openForm(tournament).submit(changes)` sends what the console's form sends.
 */
export async function createPlanningClub(options) {
  const fixture = await createClub(options);
  const { club, organiser } = fixture;

  function runOperation(operation, input, user = organiser) {
    return executeOperationAs(user, operation, { clubId: club.id, ...input });
  }

  function openForm(tournament) {
    const openedValues = tournamentSchema.cast(convertTournamentToForm(tournament, club.timeZone));
    const input = { ...openedValues, tournamentId: tournament.id, formHistory: { openedValues } };
    return { submit: (changes) => runOperation('saveTournament', { ...input, ...changes }) };
  }

  return { ...fixture, structure: await createStructure(club), runOperation, openForm };
}
