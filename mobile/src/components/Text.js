import { fontFamilies } from '@feltnight/theme';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../theme/index.js';

// Text that is already large grows less, as it does in the system fonts.
const MAX_FONT_SCALES = { display: 1.15, title: 1.15, heading: 1.2 };
const DEFAULT_MAX_FONT_SCALE = 1.6;

/**
 * `variant` sets size and weight, and `size` and `weight` override them. `color` is a theme
 * colour name. `isTabular` gives digits equal widths.
 */
export function Text({ variant = 'body', color, size, weight, align, isTabular, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' || variant === 'label' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color ?? defaultColor] },
        size && { fontSize: size, lineHeight: Math.round(size * 1.26) },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

function defineVariant(fontSize, lineHeight, weight) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], includeFontPadding: false };
}

const styles = StyleSheet.create({
  display: defineVariant(32, 40, 800),
  title: defineVariant(24, 30, 800),
  heading: defineVariant(18, 23, 700),
  strong: defineVariant(16, 21, 700),
  body: defineVariant(16, 22, 400),
  small: defineVariant(14, 19, 400),
  caption: defineVariant(12, 16, 500),
  label: { ...defineVariant(12, 16, 600), letterSpacing: 0.9, textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
});
