import { formatDate } from '@feltnight/domain/common';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components/index.js';
import { createStyles, radii, sizes, spacing } from '../../../theme/index.js';

const STATUS_ICONS = { sending: 'clock-outline', failed: 'alert-circle-outline', sent: 'check' };

function DeletedBubble({ style }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.bubble, styles.deleted, style]}>
      <Icon name="cancel" size={16} color="textSecondary" />
      <Text variant="small" color="textSecondary">
        Message deleted
      </Text>
    </Row>
  );
}

/** The text and time of `message`. A stored one calls `onSelect` on a tap or a long press. */
export function MessageBubble({ message, isOwn, isFirstOfGroup, onSelect }) {
  const styles = useStyles();
  const cornerStyle = isFirstOfGroup && (isOwn ? styles.ownCorner : styles.otherCorner);
  if (message.deleted) return <DeletedBubble style={cornerStyle} />;

  const { body, createdAt, displayName, status = 'sent' } = message;
  const isFilled = isOwn && status !== 'failed';
  const detailColor = isFilled ? 'onPrimary' : 'textSecondary';
  const timeLabel = status === 'sending' ? 'Sending…' : formatDate(createdAt, 'time');
  const selectMessage = () => onSelect(message);

  return (
    <Touchable
      aria-label={`${isOwn ? 'You' : displayName}, ${timeLabel}: ${body}`}
      accessibilityHint="Shows options for this message"
      disabled={status !== 'sent'}
      onPress={selectMessage}
      onLongPress={selectMessage}
      style={[
        styles.bubble,
        isFilled && styles.filled,
        status === 'failed' && styles.failed,
        cornerStyle,
      ]}
    >
      <View style={styles.content}>
        <Text color={isFilled ? 'onPrimary' : 'text'} style={styles.body}>
          {body}
        </Text>
        <Row gap="xs" style={[styles.detail, isFilled && styles.filledDetail]}>
          <Text size={11} weight={500} color={detailColor}>
            {timeLabel}
          </Text>
          {isOwn && <Icon name={STATUS_ICONS[status]} size={13} color={detailColor} />}
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  failed: { borderColor: colors.danger },
  deleted: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  ownCorner: { borderTopRightRadius: spacing.xs },
  otherCorner: { borderTopLeftRadius: spacing.xs },
  // The time shares the line of a short message and wraps below a long one.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  body: { maxWidth: '100%' },
  detail: { marginLeft: 'auto', paddingBottom: 1 },
  filledDetail: { opacity: 0.7 },
}));
