import { storeResolvedClock } from '../../clock/index.js';

export const pauseClock = {
  states: ['running'],
  isClockOnly: true,
  apply: ({ tournament }, command, { nowMs }) => ({
    tournament: storeResolvedClock(tournament, nowMs, 'paused'),
  }),
  describeEvent: () => 'Clock paused',
};
