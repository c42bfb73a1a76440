import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { formatDate, formatOrdinal } from '@feltnight/domain/common';
import { formatRegisteredCount } from '@feltnight/domain/registration';
import { useQuery, useServerTime } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  DateTile,
  ErrorBanner,
  Fill,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../components/index.js';
import { spacing, useTheme } from '../../../theme/index.js';
import { useRegistration } from '../useRegistration.js';

// The action wraps onto its own line when less than this is left for the summary.
const MIN_SUMMARY_WIDTH = 190;

function StatusLabel({ icon, color, label }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" weight={700} color={color}>
        {label}
      </Text>
    </Row>
  );
}

// While pending, the spinner replaces the label, so that the row does not reflow.
function RegisterButton({ title, registration }) {
  const { status, isPending, isDisabled, registerUser } = registration;
  return (
    <Button
      label={isPending ? '' : 'Register'}
      aria-label={`Register for ${title}`}
      variant={status === 'full' ? 'secondary' : 'primary'}
      isCompact
      isLoading={isPending}
      disabled={isDisabled}
      style={styles.registerButton}
      onPress={registerUser}
    />
  );
}

function RowAction({ title, registration, isLoading }) {
  const { colors } = useTheme();
  const { status, waitingPosition } = registration;
  if (isLoading)
    return <ActivityIndicator accessibilityLabel="Loading" color={colors.textSecondary} />;
  if (status === 'registered') {
    return <StatusLabel icon="check-circle" color="success" label="You're in" />;
  }
  if (status === 'waiting') {
    const label = `${formatOrdinal(waitingPosition)} in line`;
    return <StatusLabel icon="account-clock" color="warning" label={label} />;
  }
  if (status === 'closed') return <StatusLabel icon="lock" color="textSecondary" label="Closed" />;
  return <RegisterButton title={title} registration={registration} />;
}

/** A scheduled tournament with its live count and one-tap Register. `clubName` is optional. */
export function TournamentRow({ tournament, clubName }) {
  const navigation = useNavigation();
  const nowMs = useServerTime();
  const { fontScale } = useWindowDimensions();
  const { id: tournamentId, clubId, title, startsAt } = tournament;
  const { data: registrations, isLoading } = useQuery(REGISTRATIONS_QUERY, {
    clubId,
    tournamentId,
  });
  const registration = useRegistration(tournament, registrations);

  const timeText = nowMs >= startsAt ? 'Starting soon' : formatDate(startsAt, 'weekdayTime');
  const countLabel = registration.status === 'full' ? 'full' : 'registered';
  const countText =
    registrations && `${formatRegisteredCount(tournament, registrations)}\u00a0${countLabel}`;
  return (
    <View>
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
            <Text variant="caption">{[timeText, countText].filter(Boolean).join(' · ')}</Text>
            {clubName && (
              <Text variant="caption" numberOfLines={1}>
                {clubName}
              </Text>
            )}
          </Fill>
        </Touchable>
        <RowAction title={title} registration={registration} isLoading={isLoading} />
      </Row>
      <ErrorBanner error={registration.error} onRetry={registration.retry} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingVertical: spacing.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  registerButton: { minWidth: 82, gap: 0 },
  error: { marginBottom: spacing.md },
});
