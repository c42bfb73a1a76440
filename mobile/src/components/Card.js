import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '../theme/index.js';
import { Touchable } from './Touchable.js';

/** A bordered surface. It is a button when `onPress` is given. */
export function Card({ isHighlighted, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, isHighlighted && styles.highlighted, style]} {...props} />;
}

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** Wraps one row of a virtualized list so that the rows together look like a ListCard. */
export function ListCardItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  list: { paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstItem: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastItem: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
