import { createRandomGenerator, RefusalError } from '@feltnight/domain/common';
import { applyCommand, isDeferrable } from '@feltnight/domain/tournament';

/** Applies one queue entry as the server will, with the same random numbers. */
export function applyEntry(state, { commandId, command, issuedAt }) {
  return applyCommand(state, command, {
    nowMs: issuedAt,
    generateRandomNumber: createRandomGenerator(commandId),
  });
}

function tryApplyEntry(state, entry) {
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
  // An entry with a `warning` was applied differently from how this console would apply it.
  return ownEntries.slice(lastAppliedIndex + 1).filter(({ warning }) => !warning);
}

/** A command that is not deferrable may expire, so it shows as done only once it is confirmed. */
export function isAwaitingConfirmation({ status, command }) {
  return status === 'pending' && !isDeferrable(command);
}

function prependEvent(events, event, { commandId, command, issuedAt, status }) {
  const undoneEventId = command.undoneEventId ?? null;
  const earlierEvents = events
    .filter(({ id }) => id !== commandId)
    .map((earlier) => (earlier.id === undoneEventId ? { ...earlier, isUndone: true } : earlier));
  const isPending = status === 'pending';
  return [
    { ...event, id: commandId, undoneEventId, createdAt: issuedAt, isPending },
    ...earlierEvents,
  ];
}

/**
 * Returns `snapshot`, which is `{ tournament, registrations, events }`, with the confirmed and the
 * deferrable `entries` applied. An entry that no longer applies is left for the server to refuse.
 */
export function applyEntries(snapshot, entries) {
  return listUnappliedEntries(snapshot.tournament, entries)
    .filter((entry) => !isAwaitingConfirmation(entry))
    .reduce((state, entry) => {
      const result = tryApplyEntry(state, entry);
      if (!result) return state;
      const { tournament, registrations, event } = result;
      return { tournament, registrations, events: prependEvent(state.events, event, entry) };
    }, snapshot);
}
