const sharedColors = {
  primary: '#FFCC00',
  onPrimary: '#000000',
  live: '#D32F2F',
  paused: '#FF8F00',
  onDark: '#FFFFFF',
  onDarkSecondary: '#CFE6DA',
  darkHeader: '#1E232B',
  darkOverlay: 'rgba(0, 0, 0, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tableCenter: '#17744A',
  tableEdge: '#0B3D28',
  tableRail: '#242424',
  gold: '#FFCC00',
  silver: '#C0C7D1',
  bronze: '#D9905B',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  card: '#111111',
  raised: '#1A1A1A',
  skeleton: '#1A1A1A',
  skeletonHighlight: '#2A2A2A',
  border: 'rgba(255, 255, 255, 0.11)',
  text: '#FFFFFF',
  textSecondary: '#A0AAB5',
  accent: '#FFCC00',
  accentTint: 'rgba(255, 204, 0, 0.12)',
  accentBorder: 'rgba(255, 204, 0, 0.4)',
  success: '#2ED573',
  successTint: 'rgba(46, 213, 115, 0.12)',
  warning: '#FFA733',
  warningTint: 'rgba(255, 167, 51, 0.12)',
  danger: '#FF8A80',
  dangerTint: 'rgba(211, 47, 47, 0.18)',
  series1: '#F4A6C8',
  series2: '#7FD9A8',
  series3: '#7CC4F0',
  series4: '#FFA877',
  series5: '#B9A6FF',
  series6: '#5FD6D6',
  series7: '#C5E384',
  series8: '#D7C0A8',
};

export const lightColors = {
  ...sharedColors,
  background: '#F5F7FA',
  card: '#FFFFFF',
  raised: '#EEF1F5',
  skeleton: '#E4E8EE',
  skeletonHighlight: '#F5F7FA',
  border: '#E0E3E8',
  text: '#111111',
  textSecondary: '#5F6368',
  accent: '#7A5F00',
  accentTint: '#FFF5C2',
  accentBorder: '#F0D050',
  success: '#12793F',
  successTint: '#E3F6EA',
  warning: '#A35200',
  warningTint: '#FFF0DC',
  danger: '#B71C1C',
  dangerTint: '#FDE9E7',
  series1: '#C2296F',
  series2: '#12793F',
  series3: '#1668B8',
  series4: '#BD4B00',
  series5: '#6B3FD0',
  series6: '#08747C',
  series7: '#55730A',
  series8: '#7A5236',
};

const SERIES_COLOR_COUNT = 8;

/** Returns the name of the colour of a chart's line. Each can also be used for text. */
export function getSeriesColorName(seriesIndex) {
  return `series${(seriesIndex % SERIES_COLOR_COUNT) + 1}`;
}

/** The colours of a poker chip by its stored `color`: its body, its value and its edge spots. */
export const chipColors = {
  white: { fill: '#F2F2EE', text: '#000000', spot: '#2456C4' },
  red: { fill: '#C62828', text: '#FFFFFF', spot: '#FFFFFF' },
  blue: { fill: '#2456C4', text: '#FFFFFF', spot: '#FFFFFF' },
  green: { fill: '#1B7F45', text: '#FFFFFF', spot: '#FFFFFF' },
  black: { fill: '#1E1E1E', text: '#FFFFFF', spot: '#FFFFFF' },
  purple: { fill: '#6B3FA0', text: '#FFFFFF', spot: '#FFFFFF' },
  yellow: { fill: '#E8B900', text: '#000000', spot: '#FFFFFF' },
  orange: { fill: '#F07F1A', text: '#000000', spot: '#FFFFFF' },
  pink: { fill: '#F08CB4', text: '#000000', spot: '#FFFFFF' },
  lightBlue: { fill: '#6EC1EA', text: '#000000', spot: '#FFFFFF' },
  brown: { fill: '#7A4B2A', text: '#FFFFFF', spot: '#FFFFFF' },
  gray: { fill: '#6B7179', text: '#FFFFFF', spot: '#FFFFFF' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radii = { sm: 10, md: 14, lg: 20, pill: 999 };
export const sizes = { gutter: 16, control: 50, touchTarget: 44 };

/** Each value is both the file name in `theme/fonts` and the font's PostScript name. */
export const fontFamilies = {
  400: 'Outfit-Regular',
  500: 'Outfit-Medium',
  600: 'Outfit-SemiBold',
  700: 'Outfit-Bold',
  800: 'Outfit-ExtraBold',
};
