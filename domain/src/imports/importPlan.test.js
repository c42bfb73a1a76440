import { describe, expect, test } from 'vitest';
import { buildClub } from '../../testing/builders.js';
import { planImport } from '../../testing/planImport.js';
import { splitImportPlan } from './importPlan.js';
import { mergeAliasKeys } from './matchPlayers.js';

const TEXT = `date,league,player,position,points
2026-05-15,Summer,Renee,1,
2026-05-15,Summer,Bo,2,4.5
2026-05-22,summer,Bo,1,
2026-05-22,summer,Former player,2,`;

describe('players', () => {
  const SPELLINGS = `date,player,position
2026-05-15,Dave,1
2026-05-15,Bo,2
2026-05-22,Bo,1
2026-05-22,David,2`;

  function findMatchId(displayName, clubPlayers, text = TEXT) {
    const { matches } = planImport(text, { clubPlayers });
    return matches.find((match) => match.displayName === displayName).matchId;
  }

  test('matches a name whatever its accents and case', () => {
    expect(findMatchId('Renee', [{ playerId: 'a', displayName: 'RENÉE' }])).toBe('a');
  });

  test('does not choose between namesakes', () => {
    const namesakes = ['a', 'b'].map((playerId) => ({ playerId, displayName: 'Bo' }));
    expect(findMatchId('Bo', namesakes)).toBeNull();
  });

  test('does not match a former player by name', () => {
    const clubPlayers = [{ playerId: 'a', displayName: 'Former player' }];
    expect(findMatchId('Former player', clubPlayers)).toBeNull();
  });

  test('matches the guest of an earlier import after a rename', () => {
    const { importKey } = planImport(TEXT).newGuests.find((guest) => guest.displayName === 'Bo');
    expect(findMatchId('Bo', [{ playerId: 'a', displayName: 'Bobby', importKey }])).toBe('a');
  });

  test("matches a linked guest's name to the member", () => {
    const aliasKeys = mergeAliasKeys({}, { displayName: 'BO' });
    expect(findMatchId('Bo', [{ playerId: 'a', displayName: 'Robert', aliasKeys }])).toBe('a');
  });

  test('matches a remembered name and the own name to one player', () => {
    const aliasKeys = mergeAliasKeys({}, { displayName: 'Dave' });
    const clubPlayers = [{ playerId: 'a', displayName: 'David', aliasKeys }];
    expect(planImport(SPELLINGS, { clubPlayers }).newGuests).toMatchObject([{ displayName: 'Bo' }]);
  });

  test('makes one new guest of two spellings', () => {
    const { tournaments } = planImport(SPELLINGS, { choices: { Dave: { sameAsFileId: 'david' } } });
    expect([tournaments[0].results[0], tournaments[1].results[1]]).toMatchObject([
      { playerId: 'guest david', displayName: 'David' },
      { playerId: 'guest david', displayName: 'David' },
    ]);
  });

  test('moves a remembered name to the player whom the organiser chose', () => {
    const aliasKeys = mergeAliasKeys({}, { displayName: 'Bo' });
    const clubPlayers = [
      { playerId: 'a', displayName: 'Robert', aliasKeys },
      { playerId: 'b', displayName: 'Bonnie' },
    ];
    const choices = { Bo: { matchId: 'b', isChosen: true } };
    expect(planImport(TEXT, { clubPlayers, choices }).aliasUpdates).toEqual([
      { playerId: 'b', aliasKeys },
      { playerId: 'a', aliasKeys: [] },
    ]);
  });

  test('reports two names of one tournament that are matched to one player', () => {
    const clubPlayers = [{ playerId: 'a', displayName: 'Bo' }];
    const plan = planImport(TEXT, { clubPlayers, choices: { Renee: { matchId: 'a' } } });
    expect(plan.duplicateMatchMessage).toContain('both matched to Bo');
  });

  test("a new guest does not store the file's player id", () => {
    const text = 'date,player,position,player id\n2026-05-15,Bo,1,user-1\n2026-05-15,Al,2,user-2';
    const { newGuests } = planImport(text, { getNewId: () => 'new' });
    expect(JSON.stringify(newGuests)).not.toContain('user-');
  });
});

describe('points', () => {
  const listPoints = ({ tournaments }) => tournaments[0].results.map(({ points }) => points);

  test("keeps given points and applies the club's system to the rest", () => {
    expect(listPoints(planImport(TEXT))).toEqual([11, 4.5]);
  });

  test("applies a league's own system", () => {
    const pointsSystem = { type: 'table', table: [50] };
    const dates = { startDate: '2026-05-01', endDate: '2026-08-31' };
    const leagues = [{ id: 'league-1', name: 'Summer', ...dates, pointsSystem }];
    expect(listPoints(planImport(TEXT, { leagues }))).toEqual([50, 4.5]);
  });

  describe('under a formula that fails for a buy-in of 0', () => {
    const club = buildClub({ pointsSystem: { type: 'custom', expression: '100 / buyIn' } });

    test('reports the failure', () => {
      expect(planImport(TEXT, { club }).formulaMessage).toContain('with buyIn 0');
    });

    test('reports nothing once the buy-in is given', () => {
      expect(planImport(TEXT, { club, buyInAmount: 2000 }).formulaMessage).toBeNull();
    });

    test('reports nothing when the file gives all points', () => {
      const text = 'date,player,position,points\n2026-05-15,Bo,1,9\n2026-05-15,Al,2,5';
      expect(planImport(text, { club }).formulaMessage).toBeNull();
    });
  });

  test('scores the listed players by the size of the whole field', () => {
    const club = { currency: 'GBP', timeZone: 'UTC', pointsSystem: { type: 'formula' } };
    const text = 'date,player,position,field size\n2026-05-15,Bo,1,24\n2026-05-15,Al,2,24';
    expect(listPoints(planImport(text, { club }))).toEqual([49, 34.6]);
  });
});

describe('leagues', () => {
  function buildText(...dates) {
    const rows = dates.flatMap((date) => [`${date},Cup,Bo,1`, `${date},Cup,Al,2`]);
    return ['date,league,player,position', ...rows].join('\n');
  }
  const CUP = { id: 'cup', name: 'CUP', startDate: '2026-01-01', endDate: '2026-06-30' };

  test('a finished season spans its tournaments', () => {
    expect(planImport(TEXT).newLeagues).toMatchObject([
      { name: 'Summer', startDate: '2026-05-15', endDate: '2026-05-22' },
    ]);
  });

  test('a season in progress ends in the future', () => {
    expect(planImport(TEXT, { today: '2026-06-01' }).newLeagues[0].endDate).toBe('2026-08-30');
  });

  test('a tournament joins the league of its name and date', () => {
    expect(planImport(buildText('2026-05-15'), { leagues: [CUP] })).toMatchObject({
      newLeagues: [],
      tournaments: [{ leagueId: 'cup' }],
    });
  });

  test("last year's tournament does not join this year's league", () => {
    const { newLeagues } = planImport(buildText('2025-12-19', '2026-01-09'), { leagues: [CUP] });
    expect(newLeagues).toMatchObject([{ name: 'Cup 2025', endDate: '2025-12-19' }]);
  });

  test("this year's tournament does not join last year's league", () => {
    const leagues = [
      { ...CUP, startDate: '2025-01-10', endDate: '2025-12-19', importId: 'import-1' },
    ];
    const { newLeagues } = planImport(buildText('2026-01-09'), { leagues });
    expect(newLeagues).toMatchObject([{ name: 'Cup 2026' }]);
  });

  test('a name that returns a year later is a second league', () => {
    const { newLeagues } = planImport(buildText('2025-05-16', '2026-05-15'));
    expect(newLeagues.map(({ name }) => name)).toEqual(['Cup 2025', 'Cup 2026']);
  });

  test('later tournaments extend an imported league', () => {
    const leagues = [{ ...CUP, importId: 'import-1' }];
    expect(planImport(buildText('2026-08-07', '2026-09-25'), { leagues }).leagueUpdates).toEqual([
      { leagueId: 'cup', endDate: '2026-09-25', pointsSystem: null },
    ]);
  });

  test('a league that an organiser has edited keeps its dates', () => {
    expect(planImport(buildText('2026-07-03'), { leagues: [CUP] }).leagueUpdates).toEqual([]);
  });
});

describe('a tournament that the club has', () => {
  const ONE_TOURNAMENT = 'date,player,position\n2026-05-15,Bo,1\n2026-05-15,Al,2';
  const SWAPPED = 'date,player,position\n2026-05-15,Al,1\n2026-05-15,Bo,2';
  const KEY = '2026-05-15|||';
  const clubPlayers = ['Bo', 'Al'].map((name) => ({ playerId: name, displayName: name }));
  const STORED = {
    id: 'stored',
    title: 'Friday Deepstack',
    state: 'finished',
    // Already 15 May in the club's London, and still the 14th in UTC.
    startsAt: Date.UTC(2026, 4, 14, 23, 30),
    leagueId: null,
    buyInAmount: 2000,
    currency: 'GBP',
    results: [
      { playerId: 'Bo', finishPosition: 1, points: 11, buyIns: 3 },
      { playerId: 'Al', finishPosition: 2, points: 8, buyIns: 1 },
    ],
  };
  const planAgainst = (text, fields, actionsByKey) =>
    planImport(text, { clubPlayers, storedTournaments: [{ ...STORED, ...fields }], actionsByKey });

  test('is skipped when it was run in Feltnight', () => {
    expect(planAgainst(ONE_TOURNAMENT)).toMatchObject({
      items: [{ status: 'unchanged' }],
      tournaments: [],
    });
  });

  test('is not added again when the file gains a league column', () => {
    const text = 'date,player,position,league\n2026-05-15,Bo,1,Cup\n2026-05-15,Al,2,Cup';
    expect(planAgainst(text, { importKey: KEY })).toMatchObject({
      items: [{ status: 'changed', differences: ['league'] }],
      tournaments: [],
    });
  });

  test('is kept until the organiser chooses to replace it', () => {
    expect(planAgainst(SWAPPED).items).toMatchObject([
      { differences: ['positions'], action: 'skip', actions: ['skip', 'replace', 'add'] },
    ]);
  });

  test('keeps what the file does not give when it is replaced', () => {
    expect(planAgainst(SWAPPED, {}, { [KEY]: 'replace' }).tournaments).toMatchObject([
      {
        replaces: { tournamentId: 'stored' },
        title: 'Friday Deepstack',
        buyInAmount: 2000,
        results: [{ buyIns: 1 }, { buyIns: 3 }],
      },
    ]);
  });

  test('gets another key when the file is added beside it', () => {
    const { tournaments } = planAgainst(SWAPPED, { importKey: KEY }, { [KEY]: 'add' });
    expect(tournaments[0].importKey).not.toBe(KEY);
  });

  test('gets the results while it is still scheduled', () => {
    const fields = { state: 'scheduled', results: undefined, leagueId: 'cup' };
    expect(planAgainst(ONE_TOURNAMENT, fields).tournaments).toMatchObject([
      { replaces: { tournamentId: 'stored' }, leagueId: 'cup' },
    ]);
  });

  test('cannot be replaced while it is being played', () => {
    const fields = { state: 'running', results: undefined };
    expect(planAgainst(ONE_TOURNAMENT, fields, { [KEY]: 'replace' }).tournaments).toEqual([]);
  });

  test('is matched to the more similar of two tournaments on its date', () => {
    const text = `date,title,player,position
2026-05-15,Turbo,Al,1
2026-05-15,Turbo,Bo,2
2026-05-15,Main,Bo,1
2026-05-15,Main,Al,2`;
    expect(planAgainst(text).tournaments).toMatchObject([{ title: 'Turbo' }]);
  });
});

test('splits a plan between whole tournaments', () => {
  const tournament = { results: Array(200).fill({ playerId: 'a' }) };
  const chunks = splitImportPlan({
    tournaments: Array(5).fill(tournament),
    newGuests: [],
    newLeagues: [],
  });
  expect(chunks.map((chunk) => chunk.tournaments.length)).toEqual([2, 2, 1]);
});
