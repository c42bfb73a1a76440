import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/index.js';
import { ListCardItem } from './Card.js';
import { Stack } from './Layout.js';

// Rows are re-sorted live, and following the first visible row would scroll the list by itself.
const FIXED_SCROLL_POSITION = { disabled: true };

/**
 * A virtualized screen body: `header`, then one card with `renderRow(item)` for each of `items`.
 * Set `hasBottomBar` when a tab bar or ScreenFooter covers the home bar.
 */
export function CardList({ items, renderRow, header, hasBottomBar, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={(_, index) => (index === 0 ? 'first' : 'following')}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      ListHeaderComponent={header && <Stack style={styles.header}>{header}</Stack>}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingBottom: spacing.xxl + (hasBottomBar ? 0 : bottom),
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
