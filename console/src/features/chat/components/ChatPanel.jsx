import { useChat } from '@feltnight/state';
import { Stack } from '@mantine/core';
import { useDocumentVisibility } from '@mantine/hooks';
import { mdiForum } from '@mdi/js';
import { useRef } from 'react';
import { EmptyState, Panel, QueryState } from '../../../components/index.js';
import classes from './Chat.module.css';
import { Composer } from './Composer.jsx';
import { MessageList } from './MessageList.jsx';

export function ChatPanel({ clubId }) {
  const isVisible = useDocumentVisibility() === 'visible';
  // An organiser moderates here, so their own blocks hide nothing.
  const { query, rows, paging, firstUnreadId } = useChat(clubId, {
    isVisible,
    includesBlockedMembers: true,
  });
  const listRef = useRef(null);

  function scrollToEnd() {
    if (listRef.current) listRef.current.scrollTop = 0;
  }

  return (
    <QueryState query={query} skeletonHeights={[64, 44, 88, 44, 64, 44]}>
      {() => (
        <Panel aria-label="Club chat" p={0} className={classes.panel}>
          {rows.length === 0 ? (
            <Stack flex={1} justify="center">
              <EmptyState
                icon={mdiForum}
                title="No messages yet"
                message="Write the first one. Members read it on their phones."
              />
            </Stack>
          ) : (
            <MessageList
              listRef={listRef}
              rows={rows}
              paging={paging}
              firstUnreadId={firstUnreadId}
            />
          )}
          <Composer clubId={clubId} onSend={scrollToEnd} />
        </Panel>
      )}
    </QueryState>
  );
}
