export const DEFAULT_POINTS_TABLE = [10, 7, 5, 3, 2];

/** The named `custom` systems. A stored system is a preset when its `expression` is the same. */
export const POINTS_PRESETS = [
  {
    id: 'outlasted',
    name: 'Players outlasted',
    expression: 'entrants - position + 1',
    description: 'One point, and one more for each player you outlast.',
  },
  {
    id: 'outlasted-podium',
    name: 'Outlasted, with a podium bonus',
    expression: 'entrants - position + [25, 10, 5][position]',
    description: 'A point for each player you outlast, plus 25, 10 and 5 for the top three.',
  },
  {
    id: 'dr-neau',
    name: "Dr. Neau's",
    expression: 'sqrt(entrants * buyIn * buyIn / cost) / (position + 1)',
    description:
      'More for a better finish, a bigger field and a higher buy-in, and less after a rebuy or an add-on.',
  },
  {
    id: 'pokerstars',
    name: 'PokerStars leader board',
    expression: '10 * sqrt(entrants / position) * (1 + log10(buyIn + 0.25))',
    description:
      'More for a better finish in a bigger field, and a little more for a higher buy-in.',
  },
  {
    id: 'growing-table',
    name: 'A table that grows with the field',
    expression: '[10000, 9000, 8000][position] * (1 + entrants / 100)',
    description: '10,000, 9,000 and 8,000 for the top three, plus 1% for each player in the field.',
  },
];

export function findPointsPreset({ type, expression }) {
  if (type !== 'custom') return null;
  return POINTS_PRESETS.find((preset) => preset.expression === expression) ?? null;
}
