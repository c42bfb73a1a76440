import { ActivityIndicator } from 'react-native';
import { Icon, IconTile, ListRow } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

/** A pressable row of a settings group. `tone` colours its icon, and `danger` its title too. */
export function OptionRow({ icon, tone, trailingIcon = 'chevron-right', isLoading, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      aria-label={props.title}
      aria-busy={Boolean(isLoading)}
      titleColor={tone === 'danger' ? 'danger' : undefined}
      titleLineCount={2}
      subtitleLineCount={3}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name={trailingIcon} color="textSecondary" />
        )
      }
      {...props}
    />
  );
}
