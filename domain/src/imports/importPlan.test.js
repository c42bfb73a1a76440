import { describe, expect, test } from 'vitest';
import { buildClub } from '../../testing/builders.js';
import {
  buildImportPlan,
  matchImportedPlayers,
  selectNewTournaments,
  splitImportPlan,
} from './importPlan.js';
import { parseResultsCsv } from './parseResults.js';

const { tournaments } = parseResultsCsv(`date,league,player,position,points
2026-05-15,Summer,Renee,1,
2026-05-15,Summer,Bo,2,4.5
2026-05-22,summer,Bo,1,
2026-05-22,summer,Former player,2,`);

function planImport({
  clubPlayers = [],
  leagues = [],
  matches = matchImportedPlayers(tournaments, clubPlayers),
} = {}) {
  return buildImportPlan(tournaments, {
    matches,
    clubPlayers,
    leagues,
    club: buildClub(),
    buyInAmount: 0,
    getNewId: (key) => key,
  });
}

describe('matchImportedPlayers', () => {
  function findMatchId(displayName, clubPlayers) {
    return matchImportedPlayers(tournaments, clubPlayers).find(
      (match) => match.displayName === displayName,
    ).matchId;
  }

  test('matches a name whatever its accents and case', () => {
    expect(findMatchId('Renee', [{ playerId: 'a', displayName: 'RENÉE' }])).toBe('a');
  });

  test('does not choose between namesakes', () => {
    expect(
      findMatchId(
        'Bo',
        ['a', 'b'].map((playerId) => ({ playerId, displayName: 'Bo' })),
      ),
    ).toBeNull();
  });

  test('does not match a former player by name', () => {
    expect(
      findMatchId('Former player', [{ playerId: 'a', displayName: 'Former player' }]),
    ).toBeNull();
  });

  test('matches the guest of an earlier import after a rename', () => {
    const { importKey } = planImport().newGuests.find(({ displayName }) => displayName === 'Bo');
    expect(findMatchId('Bo', [{ playerId: 'a', displayName: 'Bobby', importKey }])).toBe('a');
  });
});

test("keeps given points and applies the club's system to the rest", () => {
  expect(planImport().tournaments[0].results.map(({ points }) => points)).toEqual([11, 4.5]);
});

test('creates one league that spans its tournaments', () => {
  expect(planImport().newLeagues).toMatchObject([
    { name: 'Summer', startDate: '2026-05-15', endDate: '2026-05-22' },
  ]);
});

test('uses an existing league of the same name', () => {
  expect(planImport({ leagues: [{ id: 'league-1', name: 'SUMMER' }] })).toMatchObject({
    newLeagues: [],
    tournaments: [{ leagueId: 'league-1' }, { leagueId: 'league-1' }],
  });
});

test('reports two names of one tournament that are matched to one player', () => {
  const matches = matchImportedPlayers(tournaments, []).map((match) => ({
    ...match,
    matchId: 'a',
  }));
  expect(
    planImport({ matches, clubPlayers: [{ playerId: 'a', displayName: 'Maya' }] }).clashMessage,
  ).toContain('both matched to Maya');
});

test('skips a tournament that an earlier import stored', () => {
  expect(
    selectNewTournaments(tournaments, [{ id: 'a', importKey: tournaments[0].importKey }]),
  ).toEqual([tournaments[1]]);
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

test("a new guest does not store the file's player id", () => {
  const text =
    'date,player,position,player id\n2026-05-15,Bo,1,account-1\n2026-05-15,Al,2,account-2';
  const parsed = parseResultsCsv(text).tournaments;
  const matches = matchImportedPlayers(parsed, []);
  const options = {
    matches,
    clubPlayers: [],
    leagues: [],
    club: buildClub(),
    getNewId: () => 'new',
  };
  expect(JSON.stringify(buildImportPlan(parsed, options).newGuests)).not.toContain('account-');
});
