import { Switch } from 'react-native';
import { useTheme } from '../theme/index.js';
import { IconTile } from './Avatar.js';
import { ListRow } from './ListRow.js';

/** A settings row that ends in a switch. Other props go to Switch. */
export function SwitchRow({ icon, title, subtitle, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      subtitleLineCount={3}
      trailing={
        <Switch
          // Switch does not map `aria-label` to the native prop.
          accessibilityLabel={title}
          trackColor={{ true: colors.primary, false: colors.textSecondary }}
          ios_backgroundColor={colors.textSecondary}
          thumbColor={colors.onDark}
          {...props}
        />
      }
    />
  );
}
