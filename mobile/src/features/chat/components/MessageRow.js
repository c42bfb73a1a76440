import { useIsOnline, useOutbox } from '@feltnight/state';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertText, Avatar, Badge, Button, Row, Stack, Text } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { MessageBubble } from './MessageBubble.js';
import { DaySeparator, UnreadSeparator } from './MessageSeparators.js';

const AVATAR_SIZE = 32;

function AuthorLine({ displayName, isFromOrganiser }) {
  return (
    <Row gap="sm" style={styles.author}>
      <Text variant="small" weight={700} numberOfLines={1} style={styles.name}>
        {displayName}
      </Text>
      {isFromOrganiser && <Badge label="Organiser" style={styles.badge} />}
    </Row>
  );
}

function FailureActions({ message }) {
  const isOnline = useIsOnline();
  const { retryMessage, discardMessage } = useOutbox();
  return (
    <>
      <AlertText
        message={message.failureReason ? `Not sent. ${message.failureReason}` : 'Not sent'}
        variant="caption"
        align="right"
      />
      <Row gap="sm">
        <Button
          isCompact
          variant="secondary"
          label="Discard"
          onPress={() => discardMessage(message)}
        />
        <Button
          isCompact
          icon="refresh"
          label="Retry"
          disabled={!isOnline}
          onPress={() => retryMessage(message)}
        />
      </Row>
    </>
  );
}

/** Takes the fields of one row of `useChat` as props, so that an unchanged row does not render. */
export const MessageRow = memo(function MessageRow({
  dayLabel,
  isFirstUnread,
  isFromOrganiser,
  ...bubbleProps
}) {
  const { message, isOwn, isFirstOfGroup } = bubbleProps;
  const showsAuthor = isFirstOfGroup && !isOwn;
  return (
    <View style={styles.container}>
      {dayLabel && <DaySeparator label={dayLabel} />}
      {isFirstUnread && <UnreadSeparator />}
      <View style={[styles.row, isFirstOfGroup && styles.firstRow]}>
        <View style={styles.avatar}>
          {showsAuthor && <Avatar displayName={message.displayName} size={AVATAR_SIZE} />}
        </View>
        <Stack gap="xs" style={[styles.column, isOwn ? styles.ownColumn : styles.otherColumn]}>
          {showsAuthor && (
            <AuthorLine displayName={message.displayName} isFromOrganiser={isFromOrganiser} />
          )}
          <MessageBubble {...bubbleProps} />
          {message.status === 'failed' && <FailureActions message={message} />}
        </Stack>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.gutter },
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  firstRow: { marginTop: spacing.md },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, minWidth: 0 },
  ownColumn: { alignItems: 'flex-end', paddingLeft: spacing.lg },
  otherColumn: { alignItems: 'flex-start', paddingRight: spacing.xxl },
  author: { maxWidth: '100%', minHeight: 20 },
  name: { flexShrink: 1 },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
