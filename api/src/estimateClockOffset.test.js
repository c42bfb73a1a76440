import { expect, test, vi } from 'vitest';
import { estimateClockOffset, MAX_PROBE_COUNT } from './estimateClockOffset.js';

/** Each pair is `[roundTripMs, offsetMs]`. Every later probe is invalid. */
function createSampler(...pairs) {
  const samples = pairs.map(([roundTripMs, offsetMs]) => ({ roundTripMs, offsetMs }));
  return vi.fn(async () => samples.shift() ?? null);
}

test('returns the offset of the fastest round trip', async () => {
  expect(await estimateClockOffset(createSampler([90, 530], [40, 500], [44, 502]))).toBe(500);
});

test('stops after three samples when the two fastest agree', async () => {
  const takeSample = createSampler([90, 530], [40, 500], [44, 502]);
  await estimateClockOffset(takeSample);
  expect(takeSample).toHaveBeenCalledTimes(3);
});

test('takes more samples while the two fastest disagree', async () => {
  const takeSample = createSampler([300, 380], [200, 430], [250, 590], [40, 500], [44, 502]);
  expect(await estimateClockOffset(takeSample)).toBe(500);
});

test('uses the fastest sample when none agree within the probe limit', async () => {
  const takeSample = createSampler([300, 380], [200, 430]);
  expect(await estimateClockOffset(takeSample)).toBe(430);
  expect(takeSample).toHaveBeenCalledTimes(MAX_PROBE_COUNT);
});

test('rejects when every probe is invalid', async () => {
  await expect(estimateClockOffset(createSampler())).rejects.toThrow('No valid clock sample');
});

test('reports the first sample on its own', async () => {
  const onFirstSample = vi.fn();
  await estimateClockOffset(createSampler([90, 530], [40, 500], [44, 502]), onFirstSample);
  expect(onFirstSample.mock.calls).toEqual([[530]]);
});
