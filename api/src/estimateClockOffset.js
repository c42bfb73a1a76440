const MIN_SAMPLE_COUNT = 3;
export const MAX_PROBE_COUNT = 12;
const MAX_DISAGREEMENT_MS = 5;

// A busy app, as at start-up, delays one direction of a round trip and so skews that sample.
function isConsistent(sortedSamples) {
  if (sortedSamples.length < MIN_SAMPLE_COUNT) return false;
  const [fastest, secondFastest] = sortedSamples;
  return Math.abs(fastest.offsetMs - secondFastest.offsetMs) <= MAX_DISAGREEMENT_MS;
}

/**
 * Calls `takeSample` until the two fastest samples agree, and returns the offset of the fastest.
 * `takeSample` resolves with `{ roundTripMs, offsetMs }`, or null for an invalid probe.
 * `onFirstSample` receives the offset of the first valid one.
 */
export async function estimateClockOffset(takeSample, onFirstSample) {
  const samples = [];
  for (let count = 0; count < MAX_PROBE_COUNT && !isConsistent(samples); count += 1) {
    const sample = await takeSample();
    if (!sample) continue;
    if (samples.length === 0) onFirstSample?.(sample.offsetMs);
    samples.push(sample);
    samples.sort((first, second) => first.roundTripMs - second.roundTripMs);
  }
  if (samples.length === 0) throw new Error(`No valid clock sample in ${MAX_PROBE_COUNT} probes`);
  return samples[0].offsetMs;
}
