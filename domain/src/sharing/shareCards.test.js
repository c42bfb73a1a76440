import { describe, expect, it } from 'vitest';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '../../testing/buildResults.js';
import { buildCardFileName, buildResultsCard, buildStandingsCard } from './index.js';

const league = buildOpenLeague();

function buildSeason(orders) {
  const tournaments = orders.map((order, weekIndex) => buildScoredTournament(order, { weekIndex }));
  return {
    tournaments,
    league,
    standings: buildStandings(tournaments, league),
    clubName: 'Riverside',
  };
}

const season = buildSeason([
  [1, 2, 3],
  [3, 2],
  [3, 1, 2, 4],
]);
const buildCard = (index, overrides) =>
  buildResultsCard({ ...season, tournament: season.tournaments[index], ...overrides });

describe('buildResultsCard', () => {
  it('leads with the winner', () => {
    expect(buildCard(2).hero).toEqual({ label: 'Winner of 4', name: 'Tom', detail: '11.0 pts' });
  });

  it('starts its rows after the winner', () => {
    expect(buildCard(2).rows[0]).toEqual({ rank: 2, name: 'Maya', figure: '8.0' });
  });

  it('marks a first win, even after a second has followed', () => {
    expect(buildCard(1).hero.detail).toBe('First win this season · 11.0 pts');
  });

  it("marks no first win on a season's first tournament", () => {
    expect(buildCard(0).hero.detail).toBe('11.0 pts');
  });

  it('names the leader and the biggest climb as they were after that tournament', () => {
    expect(buildCard(1).highlights).toEqual([
      { label: 'League leader', name: 'Tom', figure: null },
      { label: 'Biggest climb', name: 'Tom', figure: 'up 2' },
    ]);
  });

  it('names a run of wins', () => {
    expect(buildCard(2).highlights).toContainEqual({
      label: 'Winning streak',
      name: 'Tom',
      figure: '2 in a row',
    });
  });

  it('ends a streak at a missed tournament', () => {
    const { tournaments, standings } = buildSeason([
      [1, 2],
      [3, 2],
      [1, 2],
    ]);
    expect(buildResultsCard({ tournament: tournaments[2], standings }).highlights).toContainEqual({
      label: 'Top-three streak',
      name: 'Priya',
      figure: '3 in a row',
    });
  });

  it('leaves out a highlight that three players share', () => {
    const results = season.tournaments[0].results.map((result) => ({
      ...result,
      knockoutCount: 2,
    }));
    expect(
      buildResultsCard({ tournament: { ...season.tournaments[0], results } }).highlights,
    ).toEqual([]);
  });

  it('names both winners of a tie', () => {
    const results = season.tournaments[1].results.map((result) => ({
      ...result,
      finishPosition: 1,
    }));
    const card = buildResultsCard({ tournament: { ...season.tournaments[1], results } });
    expect(card).toMatchObject({
      hero: { label: 'Joint winners of 2', name: 'Tom and Priya' },
      rows: [],
    });
  });

  it('has the highlights that a table without rounds allows', () => {
    const card = buildCard(2, { standings: { ...season.standings, rounds: undefined } });
    expect(card.highlights).toEqual([{ label: 'League leader', name: 'Tom', figure: '28.0' }]);
  });

  it("names the time zone of the next tournament's start", () => {
    const card = buildCard(2, { nextTournament: season.tournaments[2] });
    expect(card.footer).toMatch(/^Next: .*\d\d:\d\d \S+/);
  });

  it('names the year of a next tournament outside the current one', () => {
    const nextTournament = { startsAt: Date.UTC(2028, 0, 14, 12) };
    const card = buildCard(2, { nextTournament, nowMs: Date.UTC(2027, 11, 17) });
    expect(card.footer).toContain('January 2028');
  });

  it('holds no amount and no venue', () => {
    const privateFields = { buyInAmount: 777_700, venueNote: 'Acacia Avenue' };
    const tournament = { ...season.tournaments[2], ...privateFields };
    const card = buildCard(2, { tournament, nextTournament: tournament });
    expect(JSON.stringify(card)).not.toMatch(/7,?777|Acacia/);
  });
});

describe('buildStandingsCard', () => {
  it('leads with the leader during the season', () => {
    expect(buildStandingsCard(season)).toMatchObject({
      overline: 'Riverside · After 3 nights',
      hero: { label: 'Leader', name: 'Tom', detail: '28.0 pts · 3 played · 2 wins' },
    });
  });

  it('names the best eligible player as champion at the end', () => {
    const rules = buildOpenLeague({ minTournamentCount: 3 });
    const { tournaments } = buildSeason([
      [1, 3, 4, 2],
      [1, 4, 3, 2],
      [5, 6, 7, 2],
    ]);
    const card = buildStandingsCard({
      standings: buildStandings(tournaments, rules),
      league: rules,
      isEnded: true,
    });
    expect(card.hero).toMatchObject({ label: 'Champion', name: 'Priya' });
  });
});

it('builds a file name without path characters', () => {
  expect(buildCardFileName({ title: '../Zoë’s night 6/12' })).toBe('feltnight-zoe-s-night-6-12');
});
