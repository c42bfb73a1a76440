import { createRandomGenerator, RefusalError } from '@feltnight/domain/common';
import { applyCommand } from '@feltnight/domain/tournament';

/** Applies one queue entry as the server will, with the same random numbers. */
export function applyEntry({ tournament, registrations }, { commandId, command, issuedAt }) {
  return applyCommand({ tournament, registrations }, command, {
    nowMs: issuedAt,
    generateRandomNumber: createRandomGenerator(commandId),
  });
}

/** Returns the result of `applyEntry`, or null when the command is refused. */
export function tryApplyEntry(state, entry) {
  try {
    return applyEntry(state, entry);
  } catch (error) {
    if (error instanceof RefusalError) return null;
    throw error;
  }
}

/** Returns the entries of `tournament` whose effect its snapshot does not hold yet. */
export function listUnappliedEntries(tournament, entries) {
  const appliedIds = tournament.recentCommandIds ?? [];
  const ownEntries = entries.filter(
    ({ tournamentId, status }) => tournamentId === tournament.id && status !== 'refused',
  );
  // Entries are sent in order, so an applied entry implies all those before it.
  const lastAppliedIndex = ownEntries.findLastIndex(({ commandId }) =>
    appliedIds.includes(commandId),
  );
  return ownEntries.slice(lastAppliedIndex + 1);
}

function prependEvent(events, event, { commandId, command, issuedAt }) {
  const undoneEventId = command.undoneEventId ?? null;
  const earlierEvents = events
    .filter(({ id }) => id !== commandId)
    .map((earlier) => (earlier.id === undoneEventId ? { ...earlier, isUndone: true } : earlier));
  return [{ ...event, id: commandId, undoneEventId, createdAt: issuedAt }, ...earlierEvents];
}

/**
 * Returns `snapshot`, which is `{ tournament, registrations, events }`, as it will be once the
 * server has applied `entries`. An entry that no longer applies is left for the server to refuse.
 */
export function applyEntries(snapshot, entries) {
  return listUnappliedEntries(snapshot.tournament, entries).reduce((state, entry) => {
    const result = tryApplyEntry(state, entry);
    if (!result) return state;
    const { tournament, registrations, event } = result;
    return { tournament, registrations, events: prependEvent(state.events, event, entry) };
  }, snapshot);
}
