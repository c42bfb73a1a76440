import { useChat } from '@feltnight/state';
import { useCallback, useRef, useState } from 'react';
import { EmptyState, QueryState, ScreenContent } from '../../../components/index.js';
import { Composer } from '../components/Composer.js';
import { MessageActionsSheet } from '../components/MessageActionsSheet.js';
import { MessageList } from '../components/MessageList.js';
import { useIsScreenVisible } from '../useIsScreenVisible.js';

const SKELETON_ROWS = [64, 44, 88, 44, 64, 44];

function EmptyChat() {
  return (
    <ScreenContent hasBottomBar>
      <EmptyState
        icon="forum"
        title="No messages yet"
        message="Say hello, or ask who's in for the next game."
      />
    </ScreenContent>
  );
}

export function ChatScreen({ clubId }) {
  const { query, rows, paging, firstUnreadId } = useChat(clubId, {
    isVisible: useIsScreenVisible(),
  });
  const [selectedId, setSelectedId] = useState(null);
  const selectMessage = useCallback(({ id }) => setSelectedId(id), []);
  // The sheet closes when the data shows that its message is deleted or its author blocked.
  const selectedMessage = rows.find(({ message }) => message.id === selectedId)?.message;
  if (selectedId && (!selectedMessage || selectedMessage.deleted)) setSelectedId(null);
  const listRef = useRef(null);
  const isEmpty = rows.length === 0 && !paging.hasOlderMessages;

  return (
    <>
      <QueryState query={query} skeletonRows={SKELETON_ROWS}>
        {() => (
          <>
            {isEmpty ? (
              <EmptyChat />
            ) : (
              <MessageList
                listRef={listRef}
                rows={rows}
                paging={paging}
                firstUnreadId={firstUnreadId}
                onSelect={selectMessage}
              />
            )}
            <Composer
              clubId={clubId}
              onSend={() => listRef.current?.scrollToEnd({ animated: false })}
            />
          </>
        )}
      </QueryState>
      {selectedMessage && (
        <MessageActionsSheet message={selectedMessage} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
