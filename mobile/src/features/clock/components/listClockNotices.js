import { formatOrdinal, formatPointsGain } from '@feltnight/domain/common';
import { AlertText, Banner, Fill, Icon, Row, Text } from '../../../components/index.js';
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

function describeLivePoints(liveStandings, playerId) {
  const row = liveStandings?.rows.find((candidate) => candidate.playerId === playerId);
  if (!row) return null;
  const points = `${formatPointsGain(row.tournamentPoints)} pts`;
  return liveStandings.inputs.league
    ? `${points} · ${formatOrdinal(row.rank)} in the league`
    : points;
}

function FinishBanner({ registration: { playerId, finishPosition }, liveStandings }) {
  const styles = useStyles();
  const pointsText = describeLivePoints(liveStandings, playerId);
  return (
    <Row gap="sm" style={styles.finish}>
      <Icon name="flag-checkered" size={18} color="accent" />
      <Fill style={styles.finishText}>
        <AlertText
          message={`You finished ${formatOrdinal(finishPosition)}`}
          weight={500}
          color="accent"
        />
        {pointsText && (
          <Text variant="small" weight={700} color="accent">
            {pointsText}
          </Text>
        )}
      </Fill>
    </Row>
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
  finish: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.accentTint },
  finishText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  paused: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.paused,
  },
}));
