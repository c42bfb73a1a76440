import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildClub, START_MS } from '../../testing/builders.js';
import { planImport } from '../../testing/planImport.js';
import { buildFinishedTournament } from '../../testing/playTournament.js';
import { calculateStandings } from '../standings/index.js';
import {
  buildFiguresCsv,
  buildImportTemplateCsv,
  buildResultsCsv,
  buildStandingsCsv,
} from './exportCsv.js';
import { parseResultsCsv } from './sheets/index.js';

const club = buildClub();
const LEAGUES = [
  {
    id: 'league-1',
    name: '=Spring, "26"',
    countedResultCount: 2,
    rankingMethod: 'average',
    minTournamentCount: 2,
  },
];
const NAMES = [
  'Tom',
  'Tom',
  'tom',
  'Former player',
  'Former player',
  '=SUM(A1)',
  '+44',
  '-x',
  '@me',
  "'=q",
  'O\'Neil, "Ace"',
  'Zoë; 李',
  '007',
  '🂡 Ace',
];
const DAY_MS = 86_400_000;

const tournamentArbitrary = fc.record({
  dayOffset: fc.nat(3),
  title: fc.constantFrom('Turbo', '-Main; event', '12'),
  leagueId: fc.constantFrom(null, 'league-1'),
  buyInAmount: fc.constantFrom(0, 1999, 2000),
  rebuyAmount: fc.constantFrom(null, 0, 1500),
  addOnAmount: fc.constantFrom(0, 500),
  currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
  entries: fc.uniqueArray(
    fc.record({
      nameIndex: fc.nat(NAMES.length - 1),
      hundredths: fc.integer({ min: -500, max: 500_000 }),
      buyIns: fc.integer({ min: 1, max: 99 }),
      addOnCount: fc.nat(2),
      knockoutCount: fc.constantFrom(0, 1, 2.5, 1 / 3, 1.125),
      adjustments: fc.subarray([
        { points: 25, reason: 'High hand (quads)' },
        { points: -3.5, reason: '-Late; again' },
      ]),
      isTied: fc.boolean(),
    }),
    { minLength: 2, selector: ({ nameIndex }) => nameIndex },
  ),
});

function buildTournaments(generated) {
  return generated.map(({ dayOffset, entries, ...fields }, index) => ({
    ...fields,
    id: `tournament-${index}`,
    startsAt: START_MS + dayOffset * DAY_MS + index,
    results: entries.map(({ nameIndex, hundredths, isTied, ...counts }, resultIndex) => ({
      playerId: `player-${nameIndex}`,
      displayName: NAMES[nameIndex],
      finishPosition: resultIndex === 1 && isTied ? 1 : resultIndex + 1,
      points: hundredths / 100,
      ...counts,
    })),
  }));
}

function exportResults(tournaments) {
  return buildResultsCsv(tournaments, { leagues: LEAGUES, timeZone: club.timeZone });
}

function importIntoEmptyClub(tournaments) {
  // New ids equal the old ones, so that both sides compare directly.
  const getNewId = (key) => (key.startsWith('league') ? 'league-1' : key.replace('guest id:', ''));
  return planImport(exportResults(tournaments), { getNewId });
}

function checkProperty(checkTournaments) {
  const arbitrary = fc
    .array(tournamentArbitrary, { minLength: 1, maxLength: 8 })
    .map(buildTournaments);
  fc.assert(fc.property(arbitrary, checkTournaments), { seed: 20_270_115, numRuns: 50 });
}

test('export followed by import keeps every result', () => {
  const fields = [
    'title',
    'leagueId',
    'buyInAmount',
    'rebuyAmount',
    'addOnAmount',
    'currency',
    'results',
  ];
  const selectFields = (tournament) => fields.map((field) => tournament[field]);
  checkProperty((tournaments) => {
    const expected = tournaments.toSorted((first, second) => first.startsAt - second.startsAt);
    expect(importIntoEmptyClub(tournaments).tournaments.map(selectFields)).toEqual(
      expected.map(selectFields),
    );
  });
});

test('export followed by import keeps the standings of a league under its season rules', () => {
  const listRanks = (tournaments, league) =>
    calculateStandings(
      tournaments.filter(({ leagueId }) => leagueId),
      league,
    )
      .map(({ playerId, rank, points }) => `${playerId} ${rank} ${points}`)
      .sort();
  checkProperty((tournaments) => {
    const plan = importIntoEmptyClub(tournaments);
    expect(listRanks(plan.tournaments, plan.newLeagues[0])).toEqual(
      listRanks(tournaments, LEAGUES[0]),
    );
  });
});

test('an export imported into its own club adds nothing', () => {
  const { tournament } = buildFinishedTournament();
  const options = { storedTournaments: [tournament], clubPlayers: tournament.results };
  expect(planImport(exportResults([tournament]), options).items).toMatchObject([
    { status: 'unchanged' },
  ]);
});

test.each(['=1+1', '+44', '-x', '@me'])('the name %s stays text', (displayName) => {
  const row = {
    rank: 1,
    displayName,
    points: -2,
    tournamentCount: 1,
    winCount: 1,
    bestFinish: 1,
    droppedCount: 0,
  };
  expect(buildStandingsCsv([row]).split('\r\n')[1]).toBe(`1,"'${displayName}",-2,1,1,1,0`);
});

test('a file starts with a byte order mark', () => {
  expect(buildStandingsCsv([])).toMatch(/^\ufeffRank,/);
});

test('figures have a column for each currency', () => {
  const tournaments = ['GBP', 'JPY'].map(
    (currency) => buildFinishedTournament({ playerCount: 2, currency }).tournament,
  );
  expect(buildFiguresCsv(tournaments, { grouping: 'league', leagues: [], club })).toBe(
    '\ufeffLeague,Tournaments,Entrants,Rebuys,Buy-ins,Add-ons,Recorded (GBP),Recorded (JPY)\r\nNo league,2,4,0,4,0,40,4000',
  );
});

test('figures count rebuys and add-ons at their own amounts', () => {
  const { tournament } = buildFinishedTournament({
    playerCount: 2,
    rebuyAmount: 1500,
    addOnAmount: 500,
  });
  const results = tournament.results.map((result) => ({ ...result, buyIns: 2, addOnCount: 1 }));
  const csv = buildFiguresCsv([{ ...tournament, results }], {
    grouping: 'league',
    leagues: [],
    club,
  });
  expect(csv.split('\r\n')[1]).toBe('No league,1,2,2,4,2,80');
});

test('the template imports without an error', () => {
  expect(parseResultsCsv(buildImportTemplateCsv()).tournaments).toHaveLength(1);
});
