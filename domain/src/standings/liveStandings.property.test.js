import { expect, it } from 'vitest';
import { START_MS } from '../../testing/builders.js';
import { buildOpenLeague, buildStandings } from '../../testing/buildResults.js';
import { applyCommands, buildRunningTournament } from '../../testing/playTournament.js';
import {
  createRandomGenerator,
  createRange,
  pickRandomItem,
  shuffleItems,
} from '../common/index.js';
import { POINTS_PRESETS } from '../points/index.js';
import { filterByStatus } from '../tournament/index.js';
import { calculateLiveStandings, calculatePlayerOutlook } from './index.js';

const ROUND_COUNT = 5;
const MAX_PLAYER_COUNT = 7;

const POSITION_RULES = [
  { type: 'table', table: [10, 7, 5] },
  { type: 'formula' },
  ...POINTS_PRESETS.map(({ expression }) => ({ type: 'custom', expression })),
];

const SEASON_RULES = ['sum', 'average'].flatMap((rankingMethod) =>
  [null, 1, 3].flatMap((countedResultCount) =>
    [null, 4].flatMap((minTournamentCount) =>
      [null, 3].map((qualifierCount) => ({
        rankingMethod,
        countedResultCount,
        minTournamentCount,
        qualifierCount,
      })),
    ),
  ),
);

function chooseCommand({ tournament, registrations }, pickItem, generateRandomNumber) {
  const listIds = (status) => filterByStatus(registrations, status).map(({ playerId }) => playerId);
  const [playerId, ...otherIds] = shuffleItems(listIds('playing'), generateRandomNumber);
  const [outPlayer] = shuffleItems(
    filterByStatus(registrations, 'eliminated'),
    generateRandomNumber,
  );
  const choice = generateRandomNumber();
  if (choice < 0.15 && outPlayer && tournament.rebuyStack) {
    return { type: 'addRebuy', playerId: outPlayer.playerId, expectedBuyInCount: outPlayer.buyIns };
  }
  if (choice > 0.9 && registrations.length < tournament.capacity) {
    const lateId = `player-${registrations.length + 1}`;
    return { type: 'addEntrant', playerId: lateId, userId: lateId, displayName: lateId };
  }
  return {
    type: 'recordKnockout',
    playerId,
    eliminatorIds: tournament.isKnockoutCreditEnabled ? otherIds.slice(0, pickItem([0, 1, 3])) : [],
  };
}

/** Plays a random tournament until one player is left. Returns every state on the way. */
function playRound(roundIndex, generateRandomNumber) {
  const pickItem = (items) => pickRandomItem(items, generateRandomNumber);
  const playerCount = pickItem([3, 4, 5, 6]);
  const started = buildRunningTournament({
    id: `round-${roundIndex}`,
    startsAt: START_MS + roundIndex,
    playerCount,
    capacity: pickItem([playerCount, MAX_PLAYER_COUNT]),
    rebuyStack: pickItem([0, 0, 1000]),
    isKnockoutCreditEnabled: pickItem([false, true]),
    pointsMultiplier: pickItem([1, 1, 1.5, 2]),
    pointsSystem: {
      ...pickItem(POSITION_RULES),
      participationPoints: pickItem([0, 1]),
      knockoutPoints: pickItem([0, 0.5, 2]),
      tieRule: pickItem(['shared', 'split']),
    },
  });
  const adjustment = { points: pickItem([-30, 0.25, 5]), reason: 'Bonus' };
  const states = [
    applyCommands(started, [{ type: 'adjustPoints', playerId: 'player-2', ...adjustment }]),
  ];
  while (filterByStatus(states.at(-1).registrations, 'playing').length > 1) {
    const command = chooseCommand(states.at(-1), pickItem, generateRandomNumber);
    states.push(applyCommands(states.at(-1), [command], START_MS + states.length));
  }
  return states;
}

/** Returns, for each round, the `liveStates` during it and the `storedRows` after it. */
function playSeason(rules, seed) {
  const generateRandomNumber = createRandomGenerator(`${JSON.stringify(rules)} ${seed}`);
  const league = buildOpenLeague(rules);
  const history = [];
  return createRange(ROUND_COUNT).map((roundIndex) => {
    const standings = buildStandings(history, league);
    const states = playRound(roundIndex, generateRandomNumber);
    const [{ playerId }] = filterByStatus(states.at(-1).registrations, 'playing');
    const finish = { type: 'finishTournament', rankedPlayerIds: [playerId] };
    history.push(applyCommands(states.at(-1), [finish], START_MS + 1000).tournament);
    return {
      liveStates: states.map((state) => ({ ...state, standings, league })),
      storedRows: buildStandings(history, league).rows,
    };
  });
}

const playSeasons = (rules) => createRange(4).flatMap((seed) => playSeason(rules, seed));

function selectComparedFields({ isQualified, ...row }) {
  const { playerId, rank, previousRank, points, winCount, bestFinish, tournamentCount } = row;
  const counts = [winCount, tournamentCount, row.droppedCount, row.missingTournamentCount];
  return [playerId, rank, previousRank, points, bestFinish, ...counts, Boolean(isQualified)];
}

it.each(SEASON_RULES)('equals the stored table after the last knockout under %j', (rules) => {
  for (const { liveStates, storedRows } of playSeasons(rules)) {
    const { rows } = calculateLiveStandings(liveStates.at(-1));
    expect(rows.map(selectComparedFields)).toEqual(storedRows.map(selectComparedFields));
  }
});

it('passes the rival whenever the player reaches the named finish', () => {
  const outcomes = SEASON_RULES.flatMap(playSeasons).flatMap(({ liveStates, storedRows }) => {
    const finalRows = calculateLiveStandings(liveStates.at(-1)).rows;
    const findRank = (id) => storedRows.find(({ playerId }) => playerId === id).rank;
    return finalRows.flatMap(({ playerId, tournamentPosition }) =>
      liveStates
        .map((live) => calculatePlayerOutlook(live, playerId)?.rival)
        .filter((rival) => rival && tournamentPosition <= rival.finishPosition)
        .map((rival) => findRank(playerId) < findRank(rival.playerId)),
    );
  });
  expect(outcomes.length).toBeGreaterThan(100);
  expect(outcomes).not.toContain(false);
}, 30_000);
