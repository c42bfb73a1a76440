export { radii, sizes, spacing } from '@feltnight/theme';
export { createStyles } from './createStyles.js';
export { useTheme } from './ThemeProvider.js';
