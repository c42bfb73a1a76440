import { RefusalError } from '@feltnight/domain/common';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { awaitRequest, awaitWrite } from './requests.js';

const UNANSWERED_REQUEST = new Promise(() => {});

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function getErrorAfterTimeout(request) {
  const outcome = request.catch((error) => error);
  await vi.advanceTimersByTimeAsync(10_000);
  return outcome;
}

test('an unanswered read times out after 10 s', async () => {
  expect(await getErrorAfterTimeout(awaitRequest(UNANSWERED_REQUEST))).toMatchObject({
    code: 'timeout',
    userMessage: 'This is taking too long. Try again.',
  });
});

test('a timeout that fell due while the app was suspended is not reported', async () => {
  let resolveRequest;
  const request = awaitRequest(new Promise((resolve) => (resolveRequest = resolve)));
  vi.setSystemTime(Date.now() + 60_000);
  await vi.advanceTimersByTimeAsync(10_000);
  resolveRequest('response');
  expect(await request).toBe('response');
});

test('an unanswered write is unconfirmed', async () => {
  expect(await getErrorAfterTimeout(awaitWrite(UNANSWERED_REQUEST))).toMatchObject({
    code: 'timeout',
    isUnconfirmed: true,
    userMessage: expect.stringContaining('may still go through'),
  });
});

test('a write whose connection broke is unconfirmed', async () => {
  await expect(awaitWrite(Promise.reject({ code: 'unavailable' }))).rejects.toMatchObject({
    code: 'offline',
    isUnconfirmed: true,
  });
});

test('a refused write keeps its refusal', async () => {
  const refusal = new RefusalError('tournament-full', 'Tournament full');
  await expect(awaitWrite(Promise.reject(refusal))).rejects.toBe(refusal);
});
