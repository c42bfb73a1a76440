import { buildLevel } from '@feltnight/domain/testing/builders.js';
import { describe, expect, test } from 'vitest';
import { createTournament, readDocument } from '../support/fixtures.js';
import { createPlanningClub } from '../support/planning.js';
import { readTournament } from '../support/tournaments.js';

async function createPlannedTournament(overrides) {
  const fixture = await createPlanningClub();
  const { club, structure } = fixture;
  const tournament = await createTournament(club, { structureId: structure.id, ...overrides });
  return { ...fixture, tournament };
}

describe('a tournament form left open', () => {
  test("keeps another organiser's date and buy-in when it saves a venue note", async () => {
    const { tournament, openForm } = await createPlannedTournament();
    const staleForm = openForm(tournament);
    await openForm(tournament).submit({ date: '2098-01-03', time: '20:00', buyIn: '30' });
    await staleForm.submit({ venueNote: 'Hall' });
    expect(await readTournament(tournament)).toMatchObject({
      startsAt: Date.UTC(2098, 0, 3, 20),
      buyInAmount: 3000,
      venueNote: 'Hall',
    });
  });

  test('cannot replace a buy-in that it never showed', async () => {
    const { tournament, openForm } = await createPlannedTournament();
    const staleForm = openForm(tournament);
    await openForm(tournament).submit({ buyIn: '30' });
    await expect(staleForm.submit({ buyIn: '25' })).rejects.toMatchObject({ code: 'stale-form' });
  });

  test('does not recreate a deleted draft', async () => {
    const { tournament, openForm, runOperation } = await createPlannedTournament({
      state: 'draft',
    });
    await runOperation('deleteDraftTournament', { tournamentId: tournament.id });
    await expect(openForm(tournament).submit()).rejects.toMatchObject({ code: 'not-found' });
  });
});

test("a structure form left open keeps another organiser's levels", async () => {
  const { structure, runOperation } = await createPlanningClub();
  const { id: structureId, name } = structure;
  const openedValues = { name, levels: [buildLevel(), buildLevel()] };
  const input = { ...openedValues, structureId, formHistory: { openedValues } };
  await runOperation('saveBlindStructure', { structureId, name, levels: [buildLevel()] });
  await runOperation('saveBlindStructure', { ...input, name: 'Renamed' });
  expect(await readDocument(`blindStructures/${structureId}`)).toMatchObject({
    name: 'Renamed',
    levels: [buildLevel()],
  });
});

describe('levels', () => {
  test('of a published tournament survive an edit', async () => {
    const { tournament, openForm } = await createPlannedTournament();
    await openForm(tournament).submit({ venueNote: 'Hall' });
    expect((await readTournament(tournament)).levels).toEqual(tournament.levels);
  });

  test("of a published tournament become the structure's on request", async () => {
    const { tournament, structure, openForm } = await createPlannedTournament();
    await openForm(tournament).submit({ shouldUpdateLevels: true });
    expect((await readTournament(tournament)).levels).toEqual(structure.levels);
  });

  test('of a draft are the last ones of its deleted structure', async () => {
    const { tournament, structure, runOperation } = await createPlannedTournament({
      state: 'draft',
    });
    await runOperation('deleteBlindStructure', { structureId: structure.id });
    expect((await readTournament(tournament)).levels).toEqual(structure.levels);
  });
});
