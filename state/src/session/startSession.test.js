import { act } from '@testing-library/react';
import { useSelector } from 'react-redux';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { selectClockOffsetMs } from '../connection/connectionSlice.js';
import { useProfile } from './useSession.js';

function renderClockOffset(measureClockOffset) {
  return renderStateHook(() => useSelector(selectClockOffsetMs), { api: { measureClockOffset } });
}

const advanceOneMinute = () => act(() => vi.advanceTimersByTimeAsync(60_000));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('the offset from start-up is refined exactly once', async () => {
  const measureClockOffset = vi
    .fn()
    .mockResolvedValueOnce(550)
    .mockResolvedValueOnce(500)
    .mockResolvedValue(0);
  const { result } = await renderClockOffset(measureClockOffset);
  await advanceOneMinute();
  expect(result.current).toBe(500);
});

test('a failed measurement is retried', async () => {
  const measureClockOffset = vi
    .fn()
    .mockRejectedValueOnce(new Error('Test failure'))
    .mockResolvedValue(500);
  const { result } = await renderClockOffset(measureClockOffset);
  await advanceOneMinute();
  expect(result.current).toBe(500);
});

test('a measurement that ends after the session has stopped schedules no other', async () => {
  let resolveOffset;
  const measureClockOffset = vi.fn(() => new Promise((resolve) => (resolveOffset = resolve)));
  const { unmount } = await renderClockOffset(measureClockOffset);
  await act(async () => unmount());
  resolveOffset(500);
  await advanceOneMinute();
  expect(measureClockOffset).toHaveBeenCalledTimes(1);
});

test('the offset is measured again on return to the foreground', async () => {
  const measureClockOffset = vi.fn().mockResolvedValue(500);
  const { result, services } = await renderClockOffset(measureClockOffset);
  await advanceOneMinute();
  measureClockOffset.mockResolvedValue(-600_000);
  await act(async () => services.appLifecycle.enterForeground());
  expect(result.current).toBe(-600_000);
});

test('after a sign-in, data waits for the first sample of the offset', async () => {
  const measureClockOffset = vi.fn(() => new Promise(() => {}));
  const options = { api: { measureClockOffset }, queries: { profile: { id: 'player-1' } } };
  const { result } = await renderStateHook(useProfile, options);
  expect(result.current.isLoading).toBe(true);

  const [onFirstSample] = measureClockOffset.mock.calls[0];
  act(() => onFirstSample(-420_000));
  expect(result.current.data).toEqual({ id: 'player-1' });
});

test('after a sign-in, a failed measurement does not hold back data', async () => {
  const measureClockOffset = vi.fn().mockRejectedValue(new Error('Test failure'));
  const options = { api: { measureClockOffset }, queries: { profile: { id: 'player-1' } } };
  const { result } = await renderStateHook(useProfile, options);
  expect(result.current.data).toEqual({ id: 'player-1' });
});
