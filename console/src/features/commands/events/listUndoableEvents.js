import { getCommandRefusal } from '@feltnight/domain/tournament';

export function buildUndoCommand(event) {
  return { ...event.undoCommand, undoneEventId: event.id };
}

function listMovedPlayerIds({ details, undoCommand }) {
  return (undoCommand?.moves ?? details.moves ?? []).map(({ playerId }) => playerId);
}

// The undo of an old knockout or move would reverse a newer one of the same player. The undo of
// a rebuy needs no such check, because it carries `expectedBuyInCount`.
function isSupersededBy(event, laterEvent) {
  if (event.type === 'addRebuy') return false;
  const { playerId } = event.details;
  if (playerId) return laterEvent.details.playerId === playerId;
  const laterPlayerIds = [laterEvent.details.playerId, ...listMovedPlayerIds(laterEvent)];
  return listMovedPlayerIds(event).some((movedId) => laterPlayerIds.includes(movedId));
}

/** Returns the events since the start that can still be undone. `events` is newest first. */
export function listUndoableEvents({ tournament, registrations, events }) {
  const startIndex = events.findIndex(({ type }) => type === 'startTournament');
  const effectiveEvents = (startIndex === -1 ? events : events.slice(0, startIndex)).filter(
    ({ isUndone, undoneEventId }) => !isUndone && !undoneEventId,
  );
  return effectiveEvents.filter(
    (event, index) =>
      event.undoCommand &&
      !effectiveEvents.slice(0, index).some((laterEvent) => isSupersededBy(event, laterEvent)) &&
      !getCommandRefusal({ tournament, registrations }, event.undoCommand, {
        nowMs: tournament.finishedAt ?? event.createdAt,
      }),
  );
}
