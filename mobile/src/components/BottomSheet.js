import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, sizes, spacing } from '../theme/index.js';
import { IconButton } from './Button.js';
import { Fill, Row } from './Layout.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

/**
 * A panel at the bottom edge, for menus and pickers. iOS drops a modal that opens while another
 * closes, so never follow it with a Dialog: use SheetConfirmation inside it. `children`
 * scroll, unless `hasOwnList` says that they are a virtualized list.
 */
export function BottomSheet({ title, onClose, hasOwnList, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View style={[styles.sheet, { paddingBottom: bottom + spacing.lg }]}>
        <Row>
          <Fill>
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
          </Fill>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {hasOwnList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: sizes.gutter,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
