import { createOfflineError, RefusalError } from '@feltnight/domain/common';
import {
  describeEvent,
  getCommandRefusal,
  isDeferrable,
  pinCommand,
} from '@feltnight/domain/tournament';
import { selectClockOffsetMs } from '@feltnight/state';
import { useCallbackRef } from '@mantine/hooks';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { showError } from '../../../components/index.js';
import { listUndoableEvents } from '../../commands/events/listUndoableEvents.js';
import {
  applyEntries,
  applyEntry,
  isAwaitingConfirmation,
  listUnappliedEntries,
} from '../../commands/queue/applyEntries.js';
import { useCommandQueue } from '../../commands/queue/commandQueueContext.js';
import { useEntryBuilder, useSubmitCommand } from '../../commands/queue/useSubmitCommand.js';

function useQueuedState(tournament, registrations, events) {
  const { queue, entries } = useCommandQueue();
  const { recentCommandIds } = tournament;
  useEffect(() => queue.confirmCommands(recentCommandIds ?? []), [queue, recentCommandIds]);

  return useMemo(() => {
    const state = applyEntries({ tournament, registrations, events: events ?? [] }, entries);
    const pendingEntries = listUnappliedEntries(tournament, entries).filter(
      ({ status }) => status === 'pending',
    );
    return {
      ...state,
      undoableEvents: listUndoableEvents(state),
      delayedEntries: pendingEntries.filter(({ isDelayed }) => isDelayed),
      pendingCommands: pendingEntries.filter(isAwaitingConfirmation).map(({ command }) => command),
    };
  }, [tournament, registrations, events, entries]);
}

/**
 * Returns the tournament, registrations and events with the queued commands applied, and:
 * - `pendingCommands`: sent and unconfirmed, so not applied. `delayedEntries`: those that wait.
 * - `getRefusal(command)`: the RefusalError that sending it would give, or null.
 * - `sendCommand(command)`: returns the command's event, or null after showing why not.
 * - `submitCommand(command)`: settles with the server's answer, for a form that shows it.
 *
 * `query.data` must be `[tournament, registrations]`, and `events` is undefined while loading.
 */
export function useTournamentControl(query, events) {
  const { queue } = useCommandQueue();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const buildEntry = useEntryBuilder();
  const submitQueuedCommand = useSubmitCommand();
  const state = useQueuedState(...query.data, events);
  const isReconnecting = query.isStale || state.delayedEntries.length > 0;
  const isConnected = query.isLive && !isReconnecting;

  // Returns the queue entry of `command` and its event, or throws the refusal.
  function previewCommand(command) {
    if (!isConnected && !isDeferrable(command)) throw createOfflineError();
    const entry = buildEntry(state.tournament, command);
    const { event, registrations } = applyEntry(state, entry);
    const description = describeEvent(event, [...registrations, ...state.registrations]);
    return { entry: { ...entry, command: pinCommand(state, command, event), description }, event };
  }

  // A second tap on Pause or Skip would only be refused, while each +1 min counts.
  const isRepeatedTap = ({ type }) =>
    type !== 'adjustLevelTime' && state.pendingCommands.some((pending) => pending.type === type);

  const sendCommand = useCallbackRef((command) => {
    if (isRepeatedTap(command)) return null;
    try {
      const { entry, event } = previewCommand(command);
      queue.enqueueCommand(entry);
      return event;
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      showError(error);
      return null;
    }
  });

  const submitCommand = useCallbackRef(async (command) => {
    const { entry } = previewCommand(command);
    await submitQueuedCommand(state.tournament, entry.command, entry.description);
  });

  return useMemo(() => {
    const getRefusal = (command) =>
      getCommandRefusal(state, command, { nowMs: Date.now() + clockOffsetMs });
    return { ...state, isConnected, isReconnecting, getRefusal, sendCommand, submitCommand };
  }, [state, clockOffsetMs, isConnected, isReconnecting, sendCommand, submitCommand]);
}
