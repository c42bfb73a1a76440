import { createTimeoutError } from '@feltnight/domain/common';
import { buildProfile } from '@feltnight/domain/testing/builders.js';
import { act } from '@testing-library/react';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { useComposer } from './useOutbox.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const advanceOneMinute = () => act(() => vi.advanceTimersByTimeAsync(60_000));

/** Sends each of `bodies`. The first request times out. */
async function sendWithTimeout(...bodies) {
  const sendMessage = vi.fn().mockRejectedValueOnce(createTimeoutError(10_000));
  const { result, services } = await renderStateHook(() => useComposer('club-1'), {
    queries: { profile: buildProfile() },
    api: { sendMessage },
  });
  for (const body of bodies) {
    act(() => result.current.changeDraft(body));
    await act(async () => result.current.sendDraft());
  }
  return { ...services, listSentMessages: () => sendMessage.mock.calls.flat() };
}

test('an unconfirmed message is repeated with the same id', async () => {
  const { listSentMessages } = await sendWithTimeout('Hello');
  await advanceOneMinute();
  const [message] = listSentMessages();
  expect(listSentMessages()).toEqual([message, message]);
});

test('a later message waits for an unconfirmed one', async () => {
  const { listSentMessages } = await sendWithTimeout('First', 'Second');
  await advanceOneMinute();
  expect(listSentMessages().map(({ body }) => body)).toEqual(['First', 'First', 'Second']);
});

test('nothing is repeated while offline', async () => {
  const { listSentMessages, networkStatus } = await sendWithTimeout('Hello');
  act(() => networkStatus.setIsOnline(false));
  await advanceOneMinute();
  expect(listSentMessages()).toHaveLength(1);
});
