import { formatSeat } from '@feltnight/domain/seating';
import { useServices } from '@feltnight/state';
import { useEffect } from 'react';
import { AlertText, Button, Dialog } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';

/** Vibrates and covers the screen until the user confirms the move. */
export function SeatMoveDialog({ fromSeat, toSeat: { tableNo, seatNo }, onClose }) {
  const styles = useStyles();
  const { alerts } = useServices();

  useEffect(() => {
    alerts.vibrateDevice();
  }, [alerts, tableNo, seatNo]);

  return (
    <Dialog
      isUnprompted
      icon="swap-horizontal-bold"
      title="You've been moved"
      message={`Take your chips from ${formatSeat(fromSeat)} to`}
      onClose={onClose}
    >
      <AlertText
        message={`Table ${tableNo}, seat ${seatNo}`}
        variant="display"
        color="accent"
        align="center"
        style={styles.seat}
      />
      <Button label="Got it" onPress={onClose} />
    </Dialog>
  );
}

const useStyles = createStyles((colors) => ({
  seat: {
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
}));
