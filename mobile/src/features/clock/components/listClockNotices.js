import { formatOrdinal } from '@feltnight/domain/common';
import { AlertText, Banner, Icon, Row } from '../../../components/index.js';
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

/** Returns the banners that apply now, as elements. */
export function listClockNotices({ tournament, clockLevel, ownRegistration, isConnected }) {
  const { isBreak, level } = clockLevel;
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
    isBreak && level.note && (
      <Banner key="break" tone="success" icon="coffee" message={level.note} />
    ),
    ownRegistration?.status === 'eliminated' && (
      <Banner
        key="finish"
        tone="accent"
        icon="flag-checkered"
        isAlert
        message={`You finished ${formatOrdinal(ownRegistration.finishPosition)}`}
      />
    ),
  ].filter(Boolean);
}

const useStyles = createStyles((colors) => ({
  paused: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.paused,
  },
}));
