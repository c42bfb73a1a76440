import { FINISH_IMPORT, IMPORT_CHUNK, UNDO_IMPORT } from '@feltnight/api/operations';
import { OWN_FINISHES_QUERY } from '@feltnight/api/queries';
import { expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import {
  createClub,
  createTournament,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { sendCommand } from '../support/tournaments.js';

async function createImportFixture() {
  const { club, members, organiser } = await createClub();
  const api = await createClient(organiser);
  const guest = { id: generateId(), displayName: 'Gus', importKey: 'gus' };
  const league = {
    id: generateId(),
    name: 'Summer',
    startDate: '2026-05-15',
    endDate: '2026-05-22',
  };
  const importId = generateId();
  const buildImported = (date, winnerId = organiser.id) => ({
    importKey: date,
    date,
    orderInDay: 0,
    title: 'Poker night',
    leagueId: league.id,
    buyInAmount: 1000,
    currency: 'GBP',
    results: [
      { playerId: winnerId, finishPosition: 1, points: 12.5, buyIns: 1 },
      { playerId: guest.id, finishPosition: 2, points: 4, buyIns: 2 },
    ],
  });
  const callOperation = (operation, input) =>
    api.executeOperation(operation, { clubId: club.id, importId, ...input });
  const sendChunk = (tournaments, input) =>
    callOperation(IMPORT_CHUNK, {
      sourceName: 'results.csv',
      tournaments,
      newGuests: [guest],
      newLeagues: [league],
      ...input,
    });

  async function undoImport() {
    while (!(await callOperation(UNDO_IMPORT)).isDone);
  }

  async function countDocuments() {
    const names = ['tournaments', 'registrations', 'guests', 'leagues', 'imports'];
    const lists = await Promise.all(names.map((name) => findDocuments(name, { clubId: club.id })));
    return Object.fromEntries(names.map((name, index) => [name, lists[index].length]));
  }

  const readStandings = async () =>
    (await readDocument(`standings/${club.id}_all-time`))?.rows.map(
      ({ displayName, points }) => `${displayName} ${points}`,
    );
  return {
    club,
    members,
    organiser,
    api,
    guest,
    league,
    buildImported,
    callOperation,
    sendChunk,
    undoImport,
    countDocuments,
    readStandings,
  };
}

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
  const { organiser: outsider } = await createClub({ memberCount: 1 });
  await expect(
    sendChunk([buildImported('2026-05-15'), buildImported('2026-05-22', outsider.id)]),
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
