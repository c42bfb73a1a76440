import { IMPORT_CHUNK, UNDO_IMPORT } from '@feltnight/api/operations';
import { createClient } from './clients.js';
import { createClub, findDocuments, generateId } from './fixtures.js';
import { listScores } from './results.js';

/** Creates a club, and returns builders and senders of its import requests. */
export async function createImportFixture() {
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

  async function undoImport(input) {
    while (!(await callOperation(UNDO_IMPORT, input)).isDone);
  }

  async function countDocuments() {
    const names = ['tournaments', 'registrations', 'guests', 'leagues', 'imports'];
    const lists = await Promise.all(names.map((name) => findDocuments(name, { clubId: club.id })));
    return Object.fromEntries(names.map((name, index) => [name, lists[index].length]));
  }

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
    readStandings: () => listScores(club),
  };
}
