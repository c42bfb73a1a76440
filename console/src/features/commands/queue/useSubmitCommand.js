import { RefusalError } from '@feltnight/domain/common';
import { selectClockOffsetMs, useApi, useRequest } from '@feltnight/state';
import { useCallbackRef } from '@mantine/hooks';
import { useContext, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { CommandQueueContext } from './commandQueueContext.js';

/** Returns `buildEntry(tournament, command)`, which gives a command its id and its time. */
export function useEntryBuilder() {
  const api = useApi();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  return useCallbackRef(({ id: tournamentId, clubId }, command) => ({
    commandId: api.generateId(),
    clubId,
    tournamentId,
    command,
    issuedAt: Math.round(Date.now() + clockOffsetMs),
  }));
}

/**
 * Returns `submitCommand(tournament, command, description)`, which queues the command and settles
 * with the server's answer. Once the caller has unmounted, a refusal shows as a notice instead.
 */
export function useSubmitCommand() {
  const queue = useContext(CommandQueueContext);
  const buildEntry = useEntryBuilder();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useCallbackRef(async (tournament, command, description) => {
    const entry = { ...buildEntry(tournament, command), description };
    queue.enqueueCommand(entry);
    const answer = await queue.waitForAnswer(entry.commandId);
    if (answer?.status !== 'refused') return;
    if (isMountedRef.current) queue.dismissEntry(entry.commandId);
    throw new RefusalError(answer.refusalCode, answer.refusalMessage);
  });
}

/** Returns a `useRequest` whose `execute(command)` submits `command` for `tournament`. */
export function useCommandRequest(tournament, description) {
  const submitCommand = useSubmitCommand();
  return useRequest((command) => submitCommand(tournament, command, description));
}
