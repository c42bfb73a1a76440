import { RefusalError } from '@feltnight/domain/common';
import { act } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { useRequest } from './useRequest.js';

test('a second call while the first is pending is ignored', async () => {
  const sendRequest = vi.fn(async () => {});
  const { result } = await renderStateHook(() => useRequest(sendRequest));
  await act(() => Promise.all([result.current.execute(), result.current.execute()]));
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a refusal becomes the error', async () => {
  const refusal = new RefusalError('tournament-full', 'Tournament full');
  const { result } = await renderStateHook(() => useRequest(() => Promise.reject(refusal)));
  await act(() => result.current.execute());
  expect(result.current.error).toBe(refusal);
});

test('nothing is sent while offline', async () => {
  const sendRequest = vi.fn();
  const { result } = await renderStateHook(() => useRequest(sendRequest), { isOnline: false });
  await act(() => result.current.execute());
  expect([sendRequest.mock.calls, result.current.error.code]).toEqual([[], 'offline']);
});
