import { formatOrdinal, formatPointsGain } from '@feltnight/domain/common';
import { AlertText, Banner, Icon, Row, Text } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';

function PausedBanner() {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.paused}>
      <Icon name="pause" color="onPrimary" />
      <AlertText message="Paused" variant="strong" color="onPrimary" />
    </Row>
  );
}

function FinishBanner({ registration: { playerId, finishPosition }, liveStandings }) {
  const { finishDetail } = useStyles();
  const row = liveStandings?.rows.find((candidate) => candidate.playerId === playerId);
  const rank =
    row && liveStandings.inputs.league ? ` · ${formatOrdinal(row.rank)} in the league` : '';
  return (
    <Banner
      tone="accent"
      icon="flag-checkered"
      isAlert
      message={`You finished ${formatOrdinal(finishPosition)}`}
      action={
        row && (
          <Text variant="small" weight={700} color="accent" align="right" style={finishDetail}>
            {`${formatPointsGain(row.tonightPoints)} pts${rank}`}
          </Text>
        )
      }
    />
  );
}

/** Returns the banners that apply now, as elements. */
export function listClockNotices({
  tournament,
  breakNote,
  ownRegistration,
  liveStandings,
  isConnected,
}) {
  return [
    !isConnected && (
      <Banner
        key="connection"
        tone="warning"
        icon="sync"
        message="Reconnecting… The clock may be out of date."
      />
    ),
    tournament.state === 'paused' && <PausedBanner key="paused" />,
    breakNote && <Banner key="break" tone="success" icon="coffee" message={breakNote} />,
    ownRegistration?.status === 'eliminated' && (
      <FinishBanner key="finish" registration={ownRegistration} liveStandings={liveStandings} />
    ),
  ].filter(Boolean);
}

const useStyles = createStyles((colors) => ({
  finishDetail: { maxWidth: '58%' },
  paused: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.paused,
  },
}));
