import { calculateLevelOffsetsMin, getLevelDurationMs } from '@feltnight/domain/clock';

function getCurrentLevelStartMs(tournament, nowMs) {
  const { state, levels, currentLevel, levelStartedAt, pausedRemainingSec, startsAt } = tournament;
  if (state === 'running') return levelStartedAt;
  if (state === 'scheduled') return Math.max(startsAt, nowMs);
  return nowMs + pausedRemainingSec * 1000 - getLevelDurationMs(levels[currentLevel]);
}

/**
 * Returns the start of each level in epoch ms, assuming that a paused or overdue clock runs from
 * `nowMs`. A past start is null when a pause or a skip may have shifted it.
 */
export function calculateLevelStartTimes(tournament, nowMs) {
  const { state, levels, currentLevel } = tournament;
  const offsetsMin = calculateLevelOffsetsMin(levels);
  const currentStartMs = getCurrentLevelStartMs(tournament, nowMs);
  const firstKnownIndex = state === 'paused' ? currentLevel + 1 : currentLevel;
  return offsetsMin.map((offsetMin, index) =>
    index < firstKnownIndex
      ? null
      : currentStartMs + (offsetMin - offsetsMin[currentLevel]) * 60_000,
  );
}
