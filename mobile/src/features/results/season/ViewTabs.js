import { useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/index.js';
import { createStyles, sizes, spacing } from '../../../theme/index.js';

// The screen width that the icons need beside their labels, at a `fontScale` of 1.
const MIN_WIDTH_FOR_ICONS = 300;

const VIEWS = [
  { name: 'table', label: 'Table', icon: 'format-list-numbered' },
  { name: 'race', label: 'Race', icon: 'chart-timeline-variant' },
  { name: 'nights', label: 'Nights', icon: 'view-grid' },
];

/** Underlined tabs, which are quieter than the league's segmented control above them. */
export function ViewTabs({ value, onChange }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS * fontScale;
  return (
    <View role="tablist" style={styles.list}>
      {VIEWS.map(({ name, label, icon }) => {
        const isSelected = name === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => onChange(name)}
          >
            {hasIcons && <Icon name={icon} size={18} color={color} />}
            <Text size={14} weight={700} color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
}));
