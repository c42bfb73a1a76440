import { isSeated } from '@feltnight/domain/seating';
import { listRemainingPlayers } from '@feltnight/domain/tournament';

// Long enough to finish a hand, and in a large tournament to page through every player.
const MIN_VISIBLE_DURATION_MS = 90_000;
const VISIBLE_DURATION_PER_PLAYER_MS = 1000;
const DRAW_EVENT_TYPES = ['startTournament', 'drawSeats'];

function listSeatedPlayerIds({ type, details }) {
  if (type === 'movePlayers') return details.moves.map(({ playerId }) => playerId);
  return type === 'addEntrant' ? [details.playerId] : [];
}

/**
 * Returns `{ isDraw, players }`: the playing entrants whom recent `events` sent to a seat, by
 * name. A draw includes everyone, unless a move follows it.
 */
export function listSeatChanges(events, registrations, nowMs) {
  const visibleDurationMs = Math.max(
    MIN_VISIBLE_DURATION_MS,
    registrations.length * VISIBLE_DURATION_PER_PLAYER_MS,
  );
  const recentEvents = events
    .filter(({ createdAt }) => nowMs - createdAt < visibleDurationMs)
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
