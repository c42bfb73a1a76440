import { storeResolvedClock } from '../../clock/index.js';

export const resumeClock = {
  states: ['paused'],
  isClockOnly: true,
  apply: ({ tournament }, command, { nowMs }) => ({
    tournament: storeResolvedClock(tournament, nowMs, 'running'),
  }),
  describeEvent: () => 'Clock resumed',
};
