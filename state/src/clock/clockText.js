import { formatNumber } from '@feltnight/domain/common';

export function formatLevelTitle({ isBreak, levelNumber }) {
  return isBreak ? 'Break' : `Level ${levelNumber}`;
}

export function formatAnte({ ante }) {
  return ante ? `Ante ${formatNumber(ante)}` : 'No ante';
}

/** Returns the sentence that speech synthesis and screen readers say for `alert`. */
export function describeClockAlert({ type, clock }) {
  const { isBreak, level, levelNumber } = clock;
  if (type === 'finalMinute') return `One minute left in ${isBreak ? 'the break' : 'this level'}.`;
  if (isBreak) return `${level.durationMin} minute break. ${level.note ?? ''}`.trim();
  const blinds = `${formatNumber(level.smallBlind)} and ${formatNumber(level.bigBlind)}`;
  return `Level ${levelNumber}. Blinds are ${blinds}. ${formatAnte(level)}.`;
}
