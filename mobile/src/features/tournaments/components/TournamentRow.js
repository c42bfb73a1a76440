import { formatDate, formatOrdinal } from '@feltnight/domain/common';
import { describePointsMultiplier } from '@feltnight/domain/planning';
import { describeTimeUntilStart } from '@feltnight/domain/registration';
import { useServerTime } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  DateTile,
  ErrorBanner,
  Fill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useRegistration } from '../useRegistration.js';
import { AnswerButtons } from './AnswerButtons.js';
import { StatusLabel } from './StatusLabel.js';

// The labels wrap onto their own line when less than this is left for the summary.
const MIN_SUMMARY_WIDTH = 190;

function getStatusLabel({ status, waitingPosition }) {
  if (status === 'registered') {
    return { icon: 'check-circle', color: 'success', label: "You're in" };
  }
  if (status === 'waiting') {
    const label = `${formatOrdinal(waitingPosition)} in line`;
    return { icon: 'account-clock', color: 'warning', label };
  }
  return status === 'closed' ? { icon: 'lock', color: 'textSecondary', label: 'Closed' } : null;
}

function describeRow(tournament, { status, registeredCount }, nowMs) {
  const { startsAt, capacity } = tournament;
  const timeText =
    nowMs >= startsAt
      ? describeTimeUntilStart(tournament, nowMs)
      : formatDate(startsAt, 'weekdayTime', nowMs);
  if (registeredCount === undefined) return timeText;
  return `${timeText} · ${registeredCount}/${capacity}\u00a0${status === 'full' ? 'full' : 'registered'}`;
}

/**
 * A scheduled tournament with its live count and one-tap answers. `clubName` is optional, and
 * `isNext` marks the row that holds the screen's main action.
 */
export function TournamentRow({ tournament, clubName, isNext }) {
  const navigation = useNavigation();
  const nowMs = useServerTime();
  const { fontScale } = useWindowDimensions();
  const { id: tournamentId, clubId, title, startsAt } = tournament;
  const registration = useRegistration(tournament);
  const { status } = registration;
  const statusLabel = getStatusLabel(registration);
  const multiplierText = describePointsMultiplier(tournament);

  return (
    <Stack gap="md" style={styles.container}>
      <Row gap="sm" style={styles.row}>
        <Touchable
          style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
          onPress={() => navigation.navigate('Tournament', { clubId, tournamentId })}
        >
          <DateTile epochMs={startsAt} />
          <Fill>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption">{describeRow(tournament, registration, nowMs)}</Text>
            {clubName && (
              <Text variant="caption" numberOfLines={1}>
                {clubName}
              </Text>
            )}
          </Fill>
        </Touchable>
        {(multiplierText || statusLabel) && (
          <Stack gap="xs" style={styles.labels}>
            {multiplierText && <Badge label={multiplierText} />}
            {statusLabel && <StatusLabel {...statusLabel} />}
          </Stack>
        )}
      </Row>
      {(status === 'open' || status === 'full') && (
        <AnswerButtons
          registration={registration}
          title={title}
          isCompact
          isPrimary={Boolean(isNext) && status === 'open' && !registration.isDeclined}
        />
      )}
      <ErrorBanner
        error={registration.error}
        onRetry={registration.retry}
        isRetryDisabled={registration.isDisabled}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { alignItems: 'flex-end' },
});
