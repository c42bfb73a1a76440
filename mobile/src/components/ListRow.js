import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { Fill } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A title and subtitle between `leading` and `trailing`. It is a button when `onPress` is given. */
export function ListRow({
  leading,
  title,
  titleColor,
  titleLineCount = 1,
  subtitle,
  subtitleLineCount = 1,
  trailing,
  style,
  ...props
}) {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.row, style]} {...props}>
      {leading}
      <Fill>
        <Text variant="strong" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Fill>
      {trailing}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
