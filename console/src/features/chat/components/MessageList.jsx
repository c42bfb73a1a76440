import { Button, Center, Text } from '@mantine/core';
import { useLayoutEffect } from 'react';
import classes from './Chat.module.css';
import { MessageRow } from './MessageRow.jsx';

const LOAD_THRESHOLD_PX = 400;
const SEPARATOR_MARGIN_PX = 16;

function ListHeader({ paging }) {
  return (
    <Center mih={60}>
      {paging.hasOlderMessages ? (
        <Button
          variant="subtle"
          loading={paging.isLoading}
          disabled={!paging.canLoadOlder}
          onClick={paging.loadOlderMessages}
        >
          {paging.error ? "Earlier messages didn't load. Retry" : 'Load earlier messages'}
        </Button>
      ) : (
        <Text size="sm" c="dimmed" ta="center">
          This is the start of the chat. Only members can read it.
        </Text>
      )}
    </Center>
  );
}

export function MessageList({ listRef, rows, paging, firstUnreadId }) {
  useLayoutEffect(() => {
    const list = listRef.current;
    const separator = firstUnreadId && list.querySelector('[data-unread-separator]');
    if (!separator) return;
    // Unlike scrollIntoView, this leaves the page where it is.
    const distance = separator.getBoundingClientRect().top - list.getBoundingClientRect().top;
    list.scrollTop += distance - SEPARATOR_MARGIN_PX;
  }, [listRef, firstUnreadId]);

  // In a reversed column, scrollTop is 0 at the bottom and negative above it.
  function handleScroll({ currentTarget: { clientHeight, scrollHeight, scrollTop } }) {
    const distanceToStart = scrollHeight - clientHeight + scrollTop;
    if (distanceToStart < LOAD_THRESHOLD_PX && !paging.error) paging.loadOlderMessages();
  }

  return (
    <div
      ref={listRef}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      className={classes.scroller}
      onScroll={handleScroll}
    >
      <div>
        <ListHeader paging={paging} />
        {rows.map((row) => (
          <MessageRow key={row.message.id} {...row} />
        ))}
      </div>
    </div>
  );
}
