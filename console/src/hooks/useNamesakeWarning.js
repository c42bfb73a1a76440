import { listNamesakes } from '@feltnight/domain/clubs';
import { useClubPlayers } from './useClubPlayers.js';

/** Returns a warning when a member or guest other than `playerId` has `displayName`, or null. */
export function useNamesakeWarning({ clubId, playerId, displayName }) {
  const otherPlayers = (useClubPlayers(clubId).data ?? []).filter(
    (player) => player.playerId !== playerId,
  );
  const [namesake] = listNamesakes(otherPlayers, displayName);
  if (!namesake) return null;
  return `The club already has a ${namesake.userId ? 'member' : 'guest'} called ${namesake.displayName}.`;
}
