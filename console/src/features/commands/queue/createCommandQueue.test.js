import { createOfflineError, createTimeoutError, RefusalError } from '@feltnight/domain/common';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createCommandQueue, RETRY_DELAY_MS } from './createCommandQueue.js';
import { createEntryStore } from './createEntryStore.js';

const KNOCKOUT = { type: 'recordKnockout', playerId: 'player-1' };
const REFUSAL = new RefusalError('already-out', 'Maya is already out.');

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function startQueue({ isOnline = true, userId = 'user-1' } = {}) {
  const executeCommand = vi.fn(async () => {});
  const queue = createCommandQueue(
    { executeTournamentCommand: executeCommand },
    createEntryStore(localStorage, userId),
  );
  queue.startSending({ isOnline });
  return {
    ...queue,
    executeCommand,
    enqueue: (commandId, command = KNOCKOUT) =>
      queue.enqueueCommand({
        commandId,
        tournamentId: 'tournament-1',
        command,
        issuedAt: Date.now(),
      }),
    async listSentIds(elapsedMs = 0) {
      await vi.advanceTimersByTimeAsync(elapsedMs);
      return executeCommand.mock.calls.map(([{ commandId }]) => commandId);
    },
  };
}

test('sends a command only after the previous one is answered', async () => {
  const queue = startQueue();
  queue.executeCommand.mockReturnValueOnce(new Promise(() => {}));
  queue.enqueue('a');
  queue.enqueue('b');
  expect(await queue.listSentIds()).toEqual(['a']);
});

test.each([
  ['a network failure', createOfflineError()],
  ['a timeout', createTimeoutError(10_000)],
  ['a missing token', new RefusalError('unauthenticated', 'Sign in to continue.')],
])('retries with the same id after %s', async (_, error) => {
  const queue = startQueue();
  queue.executeCommand.mockRejectedValueOnce(error);
  queue.enqueue('a');
  queue.enqueue('b');
  expect(await queue.listSentIds(RETRY_DELAY_MS)).toEqual(['a', 'a', 'b']);
});

test('sends the commands of two tabs in order after a reload', async () => {
  const [firstTab, secondTab] = [startQueue({ isOnline: false }), startQueue({ isOnline: false })];
  firstTab.enqueue('c');
  secondTab.enqueue('b');
  firstTab.enqueue('a');
  expect(await startQueue().listSentIds()).toEqual(['c', 'b', 'a']);
});

test('does not send a confirmed command again after a reload', async () => {
  const queue = startQueue();
  queue.enqueue('a');
  await queue.listSentIds();
  expect(await startQueue().listSentIds()).toEqual([]);
});

test("does not send another user's commands", async () => {
  startQueue({ isOnline: false }).enqueue('a');
  expect(await startQueue({ userId: 'user-2' }).listSentIds()).toEqual([]);
});

test('sends a command with the time at which it was recorded', async () => {
  const recordedAt = Date.now();
  startQueue({ isOnline: false }).enqueue('a');
  vi.advanceTimersByTime(60_000);
  const { executeCommand } = startQueue();
  expect(executeCommand.mock.lastCall[0].command.occurredAt).toBe(recordedAt);
});

test('sends a late entry after a reload that came while its request hung', async () => {
  const queue = startQueue();
  queue.executeCommand.mockReturnValue(new Promise(() => {}));
  queue.enqueue('a', { type: 'addEntrant', playerId: 'player-24' });
  expect(await startQueue().listSentIds()).toEqual(['a']);
});

test('keeps a clock command pending while the server does not answer', async () => {
  const queue = startQueue();
  queue.executeCommand.mockRejectedValue(createTimeoutError(10_000));
  queue.enqueue('a', { type: 'pauseClock' });
  await queue.listSentIds(RETRY_DELAY_MS * 5);
  expect(queue.getEntries()).toMatchObject([{ status: 'pending', isDelayed: true }]);
});

test("goes on at once when the server's data lists a command whose response is lost", async () => {
  const queue = startQueue();
  queue.executeCommand.mockReturnValueOnce(new Promise(() => {}));
  queue.enqueue('a', { type: 'skipLevel', expectedLevelIndex: 0 });
  queue.enqueue('b');
  queue.confirmCommands(['a']);
  expect(await queue.listSentIds()).toEqual(['a', 'b']);
});

test('keeps the warning of an adapted command until it is dismissed', async () => {
  const queue = startQueue();
  queue.executeCommand.mockResolvedValue({ warning: 'Check the seating chart.' });
  queue.enqueue('a');
  await queue.listSentIds(600_000);
  expect(queue.getEntries()).toMatchObject([{ warning: 'Check the seating chart.' }]);
});

test('keeps the reason of a refusal across a reload', async () => {
  const queue = startQueue();
  queue.executeCommand.mockRejectedValueOnce(REFUSAL);
  queue.enqueue('a');
  await queue.listSentIds();
  expect(startQueue().getEntries()).toMatchObject([{ refusalMessage: 'Maya is already out.' }]);
});

test('drops the undo of a refused command and goes on', async () => {
  const queue = startQueue();
  queue.executeCommand.mockRejectedValueOnce(REFUSAL);
  queue.enqueue('a');
  queue.enqueue('b', { type: 'undoKnockout', playerId: 'player-1', undoneEventId: 'a' });
  queue.enqueue('c');
  expect(await queue.listSentIds()).toEqual(['a', 'c']);
});

test('gives up on a command that fails on the server three times', async () => {
  const queue = startQueue();
  queue.executeCommand.mockRejectedValue(new Error('Unhandled error in callable'));
  queue.enqueue('a');
  expect(await queue.listSentIds(RETRY_DELAY_MS * 5)).toEqual(['a', 'a', 'a']);
});

test('sends a command when the storage is full', async () => {
  vi.spyOn(Storage.prototype, 'setItem').mockImplementation(() => {
    throw new DOMException('Quota exceeded', 'QuotaExceededError');
  });
  const queue = startQueue();
  queue.enqueue('a');
  expect(await queue.listSentIds()).toEqual(['a']);
});

test('ignores a corrupt stored entry', () => {
  localStorage.setItem('feltnight-command:user-1:a', '{');
  expect(startQueue().getEntries()).toEqual([]);
});
