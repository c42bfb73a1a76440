import { FINISH_IMPORT, UNDO_IMPORT } from '@feltnight/api/operations';
import { OWN_FINISHES_QUERY } from '@feltnight/api/queries';
import { expect, test } from 'vitest';
import {
  createClub,
  createTournament,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { createImportFixture } from '../support/imports.js';
import { sendCommand } from '../support/tournaments.js';

const NO_DOCUMENTS = { tournaments: 0, registrations: 0, guests: 0, leagues: 0, imports: 0 };

test('a finished import reaches the standings with its given points', async () => {
  const { buildImported, sendChunk, callOperation, readStandings } = await createImportFixture();
  await sendChunk([buildImported('2026-05-15'), buildImported('2026-05-22')]);
  await callOperation(FINISH_IMPORT);
  await expect.poll(readStandings).toEqual(['Maya 25', 'Gus 8']);
});

test("an imported result reaches the member's own stats", async () => {
  const { api, organiser, buildImported, sendChunk } = await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  expect(await api.fetchQuery(OWN_FINISHES_QUERY, { userId: organiser.id })).toMatchObject([
    { finishPosition: 1, entrantCount: 2, startsAt: Date.UTC(2026, 4, 15, 18, 30) },
  ]);
});

test('the former player of an export becomes a guest', async () => {
  const { guest, buildImported, sendChunk } = await createImportFixture();
  const newGuests = [{ ...guest, displayName: 'Former player' }];
  await sendChunk([buildImported('2026-05-15')], { newGuests });
  expect(await readDocument(`guests/${guest.id}`)).toMatchObject({ displayName: 'Former player' });
});

test('a repeated request stores nothing twice', async () => {
  const { buildImported, sendChunk, countDocuments } = await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  await sendChunk([buildImported('2026-05-15')]);
  expect(await countDocuments()).toEqual({
    tournaments: 1,
    registrations: 2,
    guests: 1,
    leagues: 1,
    imports: 1,
  });
});

test('a new import of an interrupted file adds only the rest', async () => {
  const { buildImported, sendChunk, countDocuments } = await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  await sendChunk([buildImported('2026-05-15'), buildImported('2026-05-22')], {
    importId: generateId(),
  });
  expect(await countDocuments()).toMatchObject({ tournaments: 2, registrations: 4, guests: 1 });
});

test("a request with another club's member stores nothing", async () => {
  const { buildImported, sendChunk, countDocuments } = await createImportFixture();
  const { organiser: nonMember } = await createClub({ memberCount: 1 });
  await expect(
    sendChunk([buildImported('2026-05-15'), buildImported('2026-05-22', nonMember.id)]),
  ).rejects.toThrow('unknown-player');
  expect(await countDocuments()).toEqual(NO_DOCUMENTS);
});

test.each(['guests', 'leagues'])(
  "an id from another club's %s is refused",
  async (collectionName) => {
    const { guest, league, buildImported, sendChunk } = await createImportFixture();
    await storeDocument(collectionName, {
      id: (collectionName === 'guests' ? guest : league).id,
      clubId: generateId(),
    });
    await expect(sendChunk([buildImported('2026-05-15')])).rejects.toThrow('not-found');
  },
);

test("another club's import cannot be extended", async () => {
  const { buildImported, sendChunk } = await createImportFixture();
  const { id: importId } = await storeDocument('imports', {
    id: generateId(),
    clubId: generateId(),
  });
  await expect(sendChunk([buildImported('2026-05-15')], { importId })).rejects.toThrow('not-found');
});

test("another club's import cannot be undone", async () => {
  const { callOperation } = await createImportFixture();
  const { id: importId } = await storeDocument('imports', {
    id: generateId(),
    clubId: generateId(),
  });
  await expect(callOperation(UNDO_IMPORT, { importId })).rejects.toThrow('not-found');
});

test('undo removes everything that the import stored', async () => {
  const { buildImported, sendChunk, undoImport, countDocuments } = await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  await undoImport();
  expect(await countDocuments()).toEqual(NO_DOCUMENTS);
});

test('undo keeps a guest and a league that are in use since', async () => {
  const { club, guest, league, buildImported, sendChunk, undoImport, countDocuments } =
    await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  await createTournament(club, { players: [guest], leagueId: league.id });
  await undoImport();
  expect(await countDocuments()).toMatchObject({ guests: 1, leagues: 1, imports: 0 });
});

test('a correction of an imported tournament keeps the given points of each position', async () => {
  const { club, organiser, guest, buildImported, sendChunk, readStandings } =
    await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  const [tournament] = await findDocuments('tournaments', { clubId: club.id });
  await sendCommand(tournament, organiser, {
    type: 'correctResults',
    rankedPlayerIds: [guest.id, organiser.id],
  });
  await expect.poll(readStandings).toEqual(['Gus 12.5', 'Maya 4']);
});

test('undoing two imports oldest first leaves no guest and no league', async () => {
  const { buildImported, sendChunk, undoImport, countDocuments } = await createImportFixture();
  const laterImport = { importId: generateId() };
  await sendChunk([buildImported('2026-05-15')]);
  await sendChunk([buildImported('2026-05-22')], laterImport);
  await undoImport();
  await undoImport(laterImport);
  expect(await countDocuments()).toEqual(NO_DOCUMENTS);
});

test('an interrupted undo leaves the standings of what remains', async () => {
  const { buildImported, sendChunk, callOperation, readStandings } = await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  await callOperation(FINISH_IMPORT);
  await expect.poll(readStandings).toHaveLength(2);
  await callOperation(UNDO_IMPORT);
  await expect.poll(readStandings).toEqual([]);
});

test('an import that is being undone takes no more tournaments', async () => {
  const { buildImported, sendChunk, callOperation } = await createImportFixture();
  await sendChunk([buildImported('2026-05-15')]);
  await callOperation(UNDO_IMPORT);
  await expect(sendChunk([buildImported('2026-05-22')])).rejects.toThrow('import-undone');
});

test('knockouts, add-ons and adjustments are stored', async () => {
  const { club, buildImported, sendChunk } = await createImportFixture();
  const counts = {
    knockoutCount: 1.5,
    addOnCount: 1,
    adjustments: [{ points: -3, reason: 'Late' }],
  };
  const imported = buildImported('2026-05-15');
  Object.assign(imported.results[0], counts);
  await sendChunk([imported]);
  const [tournament] = await findDocuments('tournaments', { clubId: club.id });
  expect(tournament.results[0]).toMatchObject(counts);
});

test("results without points keep the club's system for a later correction", async () => {
  const { club, buildImported, sendChunk } = await createImportFixture();
  await sendChunk([{ ...buildImported('2026-05-15'), hasGivenPoints: false }]);
  expect(await findDocuments('tournaments', { clubId: club.id })).toMatchObject([
    { pointsSystem: club.pointsSystem, results: [{ points: 11 }, { points: 8 }] },
  ]);
});

test('finishing extends an imported league and gives it the adopted points system', async () => {
  const { league, buildImported, sendChunk, callOperation } = await createImportFixture();
  const changes = {
    endDate: '2026-09-30',
    pointsSystem: { type: 'formula', participationPoints: 2 },
  };
  await sendChunk([buildImported('2026-05-15')]);
  await callOperation(FINISH_IMPORT, { leagueUpdates: [{ leagueId: league.id, ...changes }] });
  expect(await readDocument(`leagues/${league.id}`)).toMatchObject(changes);
});

test("finishing cannot change another club's league", async () => {
  const { callOperation } = await createImportFixture();
  const { id: leagueId } = await storeDocument('leagues', {
    id: generateId(),
    clubId: generateId(),
  });
  const leagueUpdates = [{ leagueId, endDate: '2026-09-30' }];
  await expect(callOperation(FINISH_IMPORT, { leagueUpdates })).rejects.toThrow('not-found');
});

test("finishing remembers names for the club's own players only", async () => {
  const { club, organiser, callOperation } = await createImportFixture();
  const otherClubGuest = await storeDocument('guests', { id: generateId(), clubId: generateId() });
  const aliasUpdates = [organiser, otherClubGuest].map(({ id }) => ({
    playerId: id,
    aliasKeys: ['7'],
  }));
  await callOperation(FINISH_IMPORT, { aliasUpdates });
  const paths = [`memberships/${club.id}_${organiser.id}`, `guests/${otherClubGuest.id}`];
  const documents = await Promise.all(paths.map((path) => readDocument(path)));
  expect(documents.map(({ aliasKeys }) => aliasKeys)).toEqual([['7'], undefined]);
});
