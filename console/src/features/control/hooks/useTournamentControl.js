import { createOfflineError, RefusalError } from '@feltnight/domain/common';
import { describeEvent, isDeferrable } from '@feltnight/domain/tournament';
import { selectClockOffsetMs, useApi, useConnectionMonitor } from '@feltnight/state';
import { useCallbackRef, useDebouncedValue } from '@mantine/hooks';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { showError } from '../../../components/index.js';
import { listUndoableEvents } from '../../commands/events/listUndoableEvents.js';
import {
  applyEntries,
  applyEntry,
  listUnappliedEntries,
} from '../../commands/queue/applyEntries.js';
import { useCommandQueue } from '../../commands/queue/commandQueueContext.js';

// Firestore reports one transaction to each listener in a separate task. Waiting a frame keeps
// `recentCommandIds` consistent with the registrations and events beside it.
const SNAPSHOT_SETTLE_MS = 16;

function useSettledSnapshot(query, events) {
  const [tournament, registrations] = query.data;
  const snapshot = useMemo(
    () => ({ tournament, registrations, events: events ?? [] }),
    [tournament, registrations, events],
  );
  return useDebouncedValue(snapshot, SNAPSHOT_SETTLE_MS)[0];
}

/**
 * Returns the tournament, registrations and events with the queued commands applied, and
 * `sendCommand(command)`, which returns the command's event, or null after showing why not.
 * `query.data` must be `[tournament, registrations]`, and `events` is undefined while loading.
 */
export function useTournamentControl(query, events) {
  const api = useApi();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const { queue, entries } = useCommandQueue();
  const snapshot = useSettledSnapshot(query, events);
  const state = useMemo(() => applyEntries(snapshot, entries), [snapshot, entries]);
  const undoableEvents = useMemo(() => listUndoableEvents(state), [state]);
  const delayedEntries = useMemo(
    () =>
      listUnappliedEntries(snapshot.tournament, entries).filter(
        ({ status, isDelayed }) => status === 'pending' && isDelayed,
      ),
    [snapshot.tournament, entries],
  );

  const isReconnecting = !useConnectionMonitor(query) || delayedEntries.length > 0;
  const isConnected = query.isLive && !isReconnecting;

  const sendCommand = useCallbackRef((command) => {
    const entry = {
      commandId: api.generateId(),
      tournamentId: state.tournament.id,
      command,
      issuedAt: Date.now() + clockOffsetMs,
    };
    try {
      if (!isConnected && !isDeferrable(command)) throw createOfflineError();
      const { event, registrations } = applyEntry(state, entry);
      const description = describeEvent(event, [...registrations, ...state.registrations]);
      queue.enqueueCommand({ ...entry, description });
      return event;
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      showError(error);
      return null;
    }
  });

  return useMemo(
    () => ({ ...state, undoableEvents, delayedEntries, isConnected, isReconnecting, sendCommand }),
    [state, undoableEvents, delayedEntries, isConnected, isReconnecting, sendCommand],
  );
}
