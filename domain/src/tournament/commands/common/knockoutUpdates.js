import { formatOrdinal } from '../../../common/index.js';
import { findEntrant } from '../../entries.js';
import { findKnockout } from '../../knockouts.js';

/** Returns the knockout order of `tiedWithPlayerId`, or nothing unless that player is out. */
export function findTiedOrder(registrations, { tiedWithPlayerId }) {
  const tiedPlayer = findEntrant(registrations, tiedWithPlayerId);
  return tiedPlayer && findKnockout(tiedPlayer)?.order;
}

/** Returns the event details of a stored knockout. `finishPosition` is null after a rebuy. */
export function buildKnockoutDetails(registrations, { playerId, buyInNumber }) {
  const player = findEntrant(registrations, playerId);
  const finishPosition = buyInNumber === player.buyIns ? player.finishPosition : null;
  const isTied = registrations.some(
    (other) => other !== player && finishPosition && other.finishPosition === finishPosition,
  );
  const { eliminatorIds } = findKnockout(player, buyInNumber);
  return { playerId, buyInNumber, finishPosition, isTied, eliminatorIds };
}

/** Returns "out in 9th", "out in joint 9th" or "out before a rebuy". */
export function describeOutcome({ finishPosition, isTied }) {
  if (!finishPosition) return 'out before a rebuy';
  return `out in ${isTied ? 'joint ' : ''}${formatOrdinal(finishPosition)}`;
}

/** Returns the command that gives a changed knockout its stored fields again. */
export function buildRestoreCommand(playerId, { buyInNumber, order, eliminatorIds }) {
  return { type: 'correctKnockout', playerId, buyInNumber, order, eliminatorIds };
}
