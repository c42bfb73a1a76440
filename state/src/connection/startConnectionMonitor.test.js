import { act } from '@testing-library/react';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { useIsOnline } from './useConnection.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const advanceTime = (durationMs) => act(() => vi.advanceTimersByTimeAsync(durationMs));

/** A ping is answered after `link.roundTripMs`, and never while that is null. */
async function renderMonitor(options) {
  const link = { roundTripMs: 0 };
  const restartConnection = vi.fn(async () => {});
  const pingServer = () =>
    new Promise((resolve) => link.roundTripMs !== null && setTimeout(resolve, link.roundTripMs));
  const renderedStates = [];
  const { services } = await renderStateHook(() => renderedStates.push(useIsOnline()), {
    api: { pingServer, restartConnection },
    ...options,
  });
  await advanceTime(1);
  return { ...services, link, restartConnection, renderedStates };
}

async function renderOutage(durationMs, options) {
  const monitor = await renderMonitor(options);
  monitor.link.roundTripMs = null;
  await advanceTime(durationMs);
  return monitor;
}

test('is offline within 15 s when the server stops answering', async () => {
  const { renderedStates } = await renderOutage(15_000);
  expect(renderedStates).toEqual([true, false]);
});

test('needs no signed-in user', async () => {
  const { renderedStates } = await renderOutage(15_000, { user: null });
  expect(renderedStates).toEqual([true, false]);
});

test('is online within 2 s of the end of a long outage', async () => {
  const { link, renderedStates } = await renderOutage(300_000);
  link.roundTripMs = 0;
  await advanceTime(2000);
  expect(renderedStates).toEqual([true, false, true]);
});

test('reopens the streams once after an outage', async () => {
  const { link, restartConnection } = await renderOutage(300_000);
  link.roundTripMs = 0;
  await advanceTime(60_000);
  expect(restartConnection).toHaveBeenCalledTimes(1);
});

test('one lost ping reopens the streams without going offline', async () => {
  const { link, renderedStates, restartConnection } = await renderOutage(6000);
  link.roundTripMs = 0;
  await advanceTime(60_000);
  expect(renderedStates).toEqual([true]);
  expect(restartConnection).toHaveBeenCalledTimes(1);
});

test.each([2500, 4000, 7000])('a round trip of %i ms interrupts nothing', async (roundTripMs) => {
  const { link, renderedStates, restartConnection } = await renderMonitor();
  link.roundTripMs = roundTripMs;
  await advanceTime(120_000);
  expect(renderedStates).toEqual([true]);
  expect(restartConnection).not.toHaveBeenCalled();
});

test('a hidden page whose next ping is delayed by a minute stays online', async () => {
  const { renderedStates } = await renderMonitor();
  const scheduleTimer = setTimeout;
  const timerSpy = vi
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs) =>
      scheduleTimer(callback, callback.name === 'sendPing' ? 60_000 : delayMs),
    );
  await advanceTime(180_000);
  timerSpy.mockRestore();
  expect(renderedStates).toEqual([true]);
});

test('a suspension does not count as silence', async () => {
  const { renderedStates } = await renderOutage(5000);
  vi.setSystemTime(Date.now() + 600_000);
  await advanceTime(13_000);
  expect(renderedStates).toEqual([true]);
});

test('a return from suspension reopens the streams at once', async () => {
  const { appLifecycle, restartConnection } = await renderMonitor();
  vi.setSystemTime(Date.now() + 600_000);
  appLifecycle.enterForeground();
  await advanceTime(1);
  expect(restartConnection).toHaveBeenCalledTimes(1);
});

test('is offline at once when the device loses its network', async () => {
  const { networkStatus, renderedStates } = await renderMonitor();
  act(() => networkStatus.setIsOnline(false));
  expect(renderedStates).toEqual([true, false]);
});

test('a network alone does not end an outage', async () => {
  const { networkStatus, renderedStates } = await renderOutage(15_000);
  await act(async () => networkStatus.setIsOnline(true));
  expect(renderedStates).toEqual([true, false]);
});

test('is online when the server answers although the device reports no network', async () => {
  const { renderedStates } = await renderMonitor({ isOnline: false });
  expect(renderedStates.at(-1)).toBe(true);
});
