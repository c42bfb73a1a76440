import { formatOrdinal, joinDisplayNames } from '@feltnight/domain/common';
import { listTables } from '@feltnight/domain/seating';
import {
  findRegistration,
  listEntrants,
  listKnockoutOrder,
  listRemainingPlayers,
} from '@feltnight/domain/tournament';

function formatEliminators(players, registrations) {
  const eliminatorIds = new Set(players.flatMap((player) => player.eliminatorIds ?? []));
  return joinDisplayNames(
    [...eliminatorIds].map((id) => findRegistration(registrations, id)).filter(Boolean),
  );
}

/** Returns `{ names, eliminatorNames, position }` of the last knockout, or null before the first. */
export function describeLastOut(registrations) {
  const players = listKnockoutOrder(registrations).at(-1);
  if (!players) return null;
  return {
    names: joinDisplayNames(players),
    eliminatorNames: formatEliminators(players, registrations),
    position: formatOrdinal(players[0].finishPosition),
  };
}

function describeKnockout(players, registrations) {
  const [{ finishPosition }] = players;
  const isSharedPosition = players.every((player) => player.finishPosition === finishPosition);
  const eliminatorNames = formatEliminators(players, registrations);
  return [
    `${joinDisplayNames(players)} ${players.length === 1 ? 'is' : 'are'} out`,
    isSharedPosition ? ` in ${formatOrdinal(finishPosition)}` : '',
    eliminatorNames && `, to ${eliminatorNames}`,
  ].join('');
}

function describeMilestone(tournament, previousRegistrations, registrations) {
  const players = listRemainingPlayers(registrations);
  if (players.length === 2 && listRemainingPlayers(previousRegistrations).length > 2) {
    return `Heads-up: ${players[0].displayName} v ${players[1].displayName}`;
  }
  const countTables = (entries) => listTables(tournament, entries).length;
  const isFinalTable = countTables(registrations) === 1 && countTables(previousRegistrations) > 1;
  return isFinalTable ? 'Final table' : null;
}

/**
 * Returns `{ title, detail }` for the knockouts, the final table or the heads-up that lead from
 * `previousRegistrations` to `registrations`, or null when there is none.
 */
export function detectAnnouncement(tournament, previousRegistrations, registrations) {
  const knockedOutPlayers = listEntrants(registrations).filter(
    ({ playerId, status }) =>
      status === 'eliminated' &&
      findRegistration(previousRegistrations, playerId)?.status === 'playing',
  );
  const knockout =
    knockedOutPlayers.length > 0 ? describeKnockout(knockedOutPlayers, registrations) : null;
  const milestone = describeMilestone(tournament, previousRegistrations, registrations);
  if (!knockout && !milestone) return null;
  const remainingCount = listRemainingPlayers(registrations).length;
  return {
    title: milestone ?? knockout,
    detail: (milestone && knockout) || `${remainingCount} left`,
  };
}
