import { useIsOnline, useOutbox } from '@feltnight/state';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AlertText,
  Avatar,
  Badge,
  Button,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';
import { MessageBubble } from './MessageBubble.js';
import { DaySeparator, UnreadSeparator } from './MessageSeparators.js';

const AVATAR_SIZE = 32;

/** Opens the page of the author of `message`, unless their account was deleted. */
function AuthorLine({ message: { clubId, userId, displayName }, isFromOrganiser }) {
  const openPlayer = useOpenPlayer(clubId);
  return (
    <Touchable
      disabled={!userId}
      style={styles.author}
      onPress={() => openPlayer({ playerId: userId, displayName })}
    >
      <Avatar displayName={displayName} size={AVATAR_SIZE} />
      <Text variant="small" weight={700} numberOfLines={1} style={styles.name}>
        {displayName}
      </Text>
      {isFromOrganiser && <Badge label="Organiser" style={styles.badge} />}
    </Touchable>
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
      {showsAuthor && <AuthorLine message={message} isFromOrganiser={isFromOrganiser} />}
      <Stack
        gap="xs"
        style={[
          styles.column,
          isOwn ? styles.ownColumn : styles.otherColumn,
          isFirstOfGroup && (isOwn ? styles.firstOwnColumn : styles.firstOtherColumn),
        ]}
      >
        <MessageBubble {...bubbleProps} />
        {message.status === 'failed' && <FailureActions message={message} />}
      </Stack>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.gutter },
  column: { marginTop: spacing.xs, marginLeft: AVATAR_SIZE + spacing.sm },
  ownColumn: { alignItems: 'flex-end', paddingLeft: spacing.lg },
  otherColumn: { alignItems: 'flex-start', paddingRight: spacing.xxl },
  firstOwnColumn: { marginTop: spacing.md },
  firstOtherColumn: { marginTop: 0 },
  author: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  name: { flexShrink: 1 },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
