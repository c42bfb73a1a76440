import { sumBy } from '../common/index.js';
import { roundPoints } from '../points/index.js';
import { listKnockouts } from '../tournament/knockouts.js';

// A finish is a player's registration for a finished tournament.

export function sumKnockouts(finishes) {
  return roundPoints(sumBy(finishes, ({ knockoutCount }) => knockoutCount ?? 0));
}

function countKnockoutsBy(finish, eliminatorId) {
  return listKnockouts(finish).filter(({ eliminatorIds }) => eliminatorIds.includes(eliminatorId))
    .length;
}

function scorePairs(pairs) {
  return {
    higherFinishCount: pairs.filter(([own, other]) => own.finishPosition < other.finishPosition)
      .length,
    knockoutCount: sumBy(pairs, ([own, other]) => countKnockoutsBy(other, own.playerId)),
  };
}

/**
 * Compares two players over the tournaments that both played. A tied finish counts for neither,
 * and a shared knockout counts as a whole one.
 */
export function calculateHeadToHead(ownFinishes, otherFinishes) {
  const ownByTournamentId = new Map(ownFinishes.map((finish) => [finish.tournamentId, finish]));
  const pairs = otherFinishes
    .filter(({ tournamentId }) => ownByTournamentId.has(tournamentId))
    .map((finish) => [ownByTournamentId.get(finish.tournamentId), finish]);
  return {
    tournamentCount: pairs.length,
    own: scorePairs(pairs),
    other: scorePairs(pairs.map(([own, other]) => [other, own])),
  };
}
