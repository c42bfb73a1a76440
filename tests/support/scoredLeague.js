import { createRange, DAY_MS } from '@feltnight/domain/common';
import { expect } from '@playwright/test';
import { createClub } from './fixtures.js';
import { readStandings, storeLeague } from './results.js';
import { createRunningTournament, readTournament, sendCommand } from './tournaments.js';

const WEEK_MS = 7 * DAY_MS;

/** With four players, 1st to 4th score 36, 21, 11 and 1, and a knockout 2. */
const POINTS_SYSTEM = {
  type: 'custom',
  table: [],
  expression: '10 * (entrants - position) + [5][position]',
  participationPoints: 1,
  knockoutPoints: 2,
  tieRule: 'split',
};

function buildKnockout(player, eliminators, fields) {
  const eliminatorIds = eliminators.map(({ id }) => id);
  return { type: 'recordKnockout', playerId: player.id, eliminatorIds, ...fields };
}

/** The winner knocks out all the others, last position first. */
function buildWinnerKnockouts([winner, ...others]) {
  return others.toReversed().map((player) => buildKnockout(player, [winner]));
}

//  Night        Maya  Priya  Tom  Ines
//  1 to 3, each   42     21   11     1
//  4 to 6, each    1     42   21    11
//  7, doubled     22      2   84    42
//  8, tied 2nd    16     16    1    42
//  9, Tom +25     21     11   26    42
//  10             39     11   24     1
//  Total         227    229  231   163
function listRounds([maya, priya, tom, ines]) {
  const highHand = { type: 'adjustPoints', playerId: tom.id, points: 25, reason: 'High hand' };
  const tie = buildKnockout(priya, [ines], { tiedWithPlayerId: maya.id });
  return [
    ...createRange(3).map(() => ({
      winner: maya,
      commands: buildWinnerKnockouts([maya, priya, tom, ines]),
    })),
    ...createRange(3).map(() => ({
      winner: priya,
      commands: buildWinnerKnockouts([priya, tom, ines, maya]),
    })),
    { winner: tom, commands: buildWinnerKnockouts([tom, ines, maya, priya]), pointsMultiplier: 2 },
    { winner: ines, commands: [...buildWinnerKnockouts([ines, maya, tom]), tie] },
    { winner: ines, commands: [highHand, ...buildWinnerKnockouts([ines, maya, priya, tom])] },
    {
      winner: maya,
      commands: [
        buildKnockout(ines, [maya, tom]),
        buildKnockout(priya, [tom]),
        buildKnockout(tom, [maya]),
      ],
    },
  ];
}

/**
 * Plays a league of ten tournaments up to the last knockout of the tenth, which `finishLeague`
 * then finishes. `overrides` are fields of the league.
 */
export async function playScoredLeague(overrides) {
  const { club, members, organiser } = await createClub({ memberCount: 4 });
  const league = await storeLeague(club, { pointsSystem: POINTS_SYSTEM, ...overrides });
  const rounds = listRounds(members);
  const tournaments = [];

  async function finishRound(index) {
    const rankedPlayerIds = [rounds[index].winner.id];
    await sendCommand(tournaments[index], organiser, { type: 'finishTournament', rankedPlayerIds });
    tournaments[index] = await readTournament(tournaments[index]);
    await expect
      .poll(async () => (await readStandings(club, league))?.tournamentCount)
      .toBe(index + 1);
  }

  for (const [index, { commands, pointsMultiplier = 1 }] of rounds.entries()) {
    tournaments[index] = await createRunningTournament(club, {
      organiser,
      players: members,
      leagueId: league.id,
      title: `Winter League, night ${index + 1}`,
      startsAt: Date.now() - (rounds.length - 1 - index) * WEEK_MS,
      isKnockoutCreditEnabled: true,
      pointsMultiplier,
    });
    for (const command of commands) await sendCommand(tournaments[index], organiser, command);
    if (index < rounds.length - 1) await finishRound(index);
  }
  const finishLeague = () => finishRound(rounds.length - 1);
  return { club, members, organiser, league, tournaments, finishLeague };
}
