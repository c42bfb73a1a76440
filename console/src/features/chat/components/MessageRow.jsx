import { formatDate } from '@feltnight/domain/common';
import { useIsOnline, useOutbox } from '@feltnight/state';
import { ActionIcon, Box, Button, Divider, Group, Text } from '@mantine/core';
import { mdiDeleteOutline, mdiRefresh } from '@mdi/js';
import { memo } from 'react';
import { Avatar, Badge, Icon } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { useMessageRemoval } from '../useMessageRemoval.js';
import classes from './Chat.module.css';

const AVATAR_SIZE = 34;

function getBubbleVariant({ deleted, status }, isOwn) {
  if (deleted) return 'deleted';
  if (status === 'failed') return 'failed';
  return isOwn ? 'own' : 'other';
}

function Bubble({ message, isOwn }) {
  const { body, createdAt, deleted, status } = message;
  return (
    <div className={classes.bubble} data-variant={getBubbleVariant(message, isOwn)}>
      <span>{deleted ? 'Message deleted' : body}</span>
      {!deleted && (
        <span className={classes.time}>
          {status === 'sending' ? 'Sending…' : formatDate(createdAt, 'time')}
        </span>
      )}
    </div>
  );
}

function RemoveButton({ message, isOwn }) {
  const { removeMessage, isPending } = useMessageRemoval(message);
  const label = isOwn ? 'Delete your message' : `Remove message from ${message.displayName}`;
  return (
    <ActionIcon
      variant="subtle"
      radius="xl"
      aria-label={label}
      title={label}
      loading={isPending}
      className={isPending ? undefined : classes.action}
      onClick={removeMessage}
    >
      <Icon path={mdiDeleteOutline} />
    </ActionIcon>
  );
}

function FailureActions({ message }) {
  const isOnline = useIsOnline();
  const { retryMessage, discardMessage } = useOutbox();
  return (
    <Group justify="flex-end" gap="xs" mt={6}>
      <Text role="alert" size="sm" c={getColor('danger')}>
        {message.failureReason ? `Not sent. ${message.failureReason}` : 'Not sent'}
      </Text>
      <Button variant="default" onClick={() => discardMessage(message)}>
        Discard
      </Button>
      <Button
        variant="light"
        leftSection={<Icon path={mdiRefresh} />}
        disabled={!isOnline}
        onClick={() => retryMessage(message)}
      >
        Retry
      </Button>
    </Group>
  );
}

function UnreadSeparator() {
  return (
    <Divider
      data-unread-separator
      mt="md"
      color={getColor('accentBorder')}
      label={
        <Text span size="xs" fw={700} c={getColor('accent')}>
          New messages
        </Text>
      }
    />
  );
}

/** Takes the fields of one row of `useChat` as props, so that an unchanged row does not render. */
export const MessageRow = memo(function MessageRow({
  message,
  dayLabel,
  isFirstUnread,
  isFirstOfGroup,
  isFromOrganiser,
  isOwn,
}) {
  const showsAuthor = isFirstOfGroup && !isOwn;
  const isRemovable = !message.deleted && !message.status;
  return (
    <div>
      {dayLabel && (
        <Group justify="center" mt="md">
          <Badge tone="neutral">{dayLabel}</Badge>
        </Group>
      )}
      {isFirstUnread && <UnreadSeparator />}
      <div
        className={classes.row}
        data-own={isOwn || undefined}
        data-first={isFirstOfGroup || undefined}
      >
        <Box w={AVATAR_SIZE} flex="none">
          {showsAuthor && <Avatar displayName={message.displayName} size={AVATAR_SIZE} />}
        </Box>
        <Box flex={1} miw={0}>
          {showsAuthor && (
            <Group gap="xs" mb={4} wrap="nowrap">
              <Text size="sm" fw={700} truncate>
                {message.displayName}
              </Text>
              {isFromOrganiser && <Badge>Organiser</Badge>}
            </Group>
          )}
          <div className={classes.line}>
            <Bubble message={message} isOwn={isOwn} />
            {isRemovable && <RemoveButton message={message} isOwn={isOwn} />}
          </div>
          {message.status === 'failed' && <FailureActions message={message} />}
        </Box>
      </div>
    </div>
  );
});
