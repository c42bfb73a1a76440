import { indexLevels } from '../clock/index.js';
import { createBlindLevel, createBreakLevel } from './levels.js';

/** `sessions` is `[{ smallBlinds, breakNote }]`. A break follows each session but the last. */
function buildPresetLevels({ durationMin, firstAnteSmallBlind = Infinity, sessions }) {
  const levels = sessions.flatMap(({ smallBlinds, breakNote }, sessionIndex) => [
    ...smallBlinds.map((smallBlind) =>
      createBlindLevel({ durationMin, smallBlind, hasAnte: smallBlind >= firstAnteSmallBlind }),
    ),
    ...(sessionIndex < sessions.length - 1 ? [createBreakLevel(breakNote)] : []),
  ]);
  return indexLevels(levels);
}

export const STRUCTURE_PRESETS = [
  {
    name: 'Weeknight Turbo',
    description: 'About 2 hours for one table with 5,000 chips each. No antes.',
    levels: buildPresetLevels({
      durationMin: 12,
      sessions: [
        { smallBlinds: [25, 50, 75, 100, 150], breakNote: 'Colour up the 25s' },
        { smallBlinds: [200, 300, 500, 800, 1200, 2000] },
      ],
    }),
  },
  {
    name: 'Club Night',
    description: 'About 4 hours for up to two tables with 10,000 chips each.',
    levels: buildPresetLevels({
      durationMin: 20,
      firstAnteSmallBlind: 200,
      sessions: [
        { smallBlinds: [25, 50, 100, 150], breakNote: 'Colour up the 25s' },
        { smallBlinds: [200, 300, 500, 800], breakNote: 'Colour up the 100s' },
        { smallBlinds: [1500, 2500, 4000, 6000, 10_000] },
      ],
    }),
  },
  {
    name: 'Season Final',
    description: 'About 6 hours for up to three tables with 25,000 chips each.',
    levels: buildPresetLevels({
      durationMin: 25,
      firstAnteSmallBlind: 100,
      sessions: [
        { smallBlinds: [50, 100, 150, 200], breakNote: 'Colour up the 25s' },
        { smallBlinds: [300, 500, 800, 1200], breakNote: 'Colour up the 100s' },
        { smallBlinds: [2000, 3000, 5000, 8000], breakNote: 'Colour up the 500s' },
        { smallBlinds: [12_000, 20_000, 30_000] },
      ],
    }),
  },
];
