import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Text } from '../../../components/index.js';
import { createStyles, sizes, spacing } from '../../../theme/index.js';
import { MessageRow } from './MessageRow.js';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const getRowKey = ({ message }) => message.id;

// A cell is recycled only within its type, so that it need not mount or unmount an author line.
function getRowType({ isOwn, isFirstOfGroup }) {
  if (isOwn) return 'own';
  return isFirstOfGroup ? 'withAuthor' : 'withoutAuthor';
}

function ListHeader({ paging }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {paging.hasOlderMessages ? (
        <Button
          isCompact
          variant="plain"
          label={paging.error ? "Earlier messages didn't load. Retry" : 'Load earlier messages'}
          isLoading={paging.isLoading}
          disabled={!paging.canLoadOlder}
          onPress={paging.loadOlderMessages}
        />
      ) : (
        <Text variant="caption" align="center">
          This is the start of the chat. Only members can read it.
        </Text>
      )}
    </View>
  );
}

export function MessageList({ listRef, rows, paging, firstUnreadId, onSelect }) {
  const styles = useStyles();
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const renderRow = useCallback(
    ({ item }) => <MessageRow {...item} onSelect={onSelect} />,
    [onSelect],
  );

  const firstUnreadIndex = rows.findIndex(({ message }) => message.id === firstUnreadId);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAwayFromEnd(distanceToEnd > layoutMeasurement.height / 2);
  }

  return (
    <View style={styles.container}>
      <FlashList
        // A new list starts at its initial index. `scrollToIndex` loses to the scroll to the end.
        key={firstUnreadId}
        initialScrollIndex={firstUnreadIndex === -1 ? undefined : firstUnreadIndex}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onStartReached={paging.loadOlderMessages}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<ListHeader paging={paging} />}
        contentContainerStyle={styles.content}
      />
      {isAwayFromEnd && (
        <IconButton
          icon="chevron-double-down"
          label="Go to the latest message"
          onPress={() => listRef.current.scrollToEnd({ animated: false })}
          style={styles.endButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  content: { paddingBottom: spacing.md },
  header: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingTop: spacing.xxl,
    paddingHorizontal: sizes.gutter,
  },
  endButton: { position: 'absolute', right: sizes.gutter, bottom: spacing.md },
}));
