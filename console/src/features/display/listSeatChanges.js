import { isSeated, listRemainingPlayers } from '@feltnight/domain';

// Long enough to finish a hand and look up.
const VISIBLE_DURATION_MS = 90_000;
const DRAW_EVENT_TYPES = ['startTournament', 'drawSeats'];

function listSeatedPlayerIds({ type, details }) {
  if (type === 'movePlayers') return details.moves.map(({ playerId }) => playerId);
  return type === 'addEntrant' ? [details.playerId] : [];
}

/**
 * Returns `{ isDraw, players }`: the playing entrants whom recent `events` sent to a seat, by
 * name. A draw includes everyone, until a later move needs the room's attention.
 */
export function listSeatChanges(events, registrations, nowMs) {
  const recentEvents = events
    .filter(({ createdAt }) => nowMs - createdAt < VISIBLE_DURATION_MS)
    .sort((first, second) => second.createdAt - first.createdAt);
  const drawIndex = recentEvents.findIndex(({ type }) => DRAW_EVENT_TYPES.includes(type));
  const laterEvents = drawIndex === -1 ? recentEvents : recentEvents.slice(0, drawIndex);
  const movedPlayerIds = laterEvents.flatMap(listSeatedPlayerIds);
  const isDraw = drawIndex !== -1 && movedPlayerIds.length === 0;
  const players = listRemainingPlayers(registrations)
    .filter(isSeated)
    .filter(({ playerId }) => isDraw || movedPlayerIds.includes(playerId));
  return { isDraw, players };
}
