import { listEntrants, listKnockouts } from '@feltnight/domain/tournament';
import { Button, Stack } from '@mantine/core';
import { useMap } from '@mantine/hooks';
import { DialogActions } from '../../../components/index.js';
import { EliminatorPicker } from '../../results/entry/EliminatorPicker.jsx';
import { Sheet } from '../components/Sheet.jsx';
import { useControl } from '../hooks/controlContext.js';
import { usePlayerActions } from './usePlayerActions.js';

/** Corrects who ended each of `player`'s buy-ins. */
export function CreditSheet({ player, onClose }) {
  const { registrations } = useControl();
  const { correctKnockout } = usePlayerActions();
  const changesByBuyInNumber = useMap();
  const hasChanges = changesByBuyInNumber.size > 0;
  const opponents = listEntrants(registrations).filter((other) => other !== player);

  function saveCredit() {
    changesByBuyInNumber.forEach((eliminatorIds, buyInNumber) =>
      correctKnockout(player, { buyInNumber, eliminatorIds }),
    );
    onClose();
  }

  return (
    <Sheet
      title={`Who knocked out ${player.displayName}?`}
      hasChanges={hasChanges}
      onClose={onClose}
    >
      <Stack>
        {listKnockouts(player).map(({ buyInNumber, eliminatorIds }) => (
          <EliminatorPicker
            key={buyInNumber}
            label={player.buyIns > 1 ? `Buy-in ${buyInNumber}` : undefined}
            opponents={opponents}
            tableNo={player.tableNo ?? player.lastSeat?.tableNo}
            value={changesByBuyInNumber.get(buyInNumber) ?? eliminatorIds}
            onChange={(playerIds) => changesByBuyInNumber.set(buyInNumber, playerIds)}
          />
        ))}
      </Stack>
      <DialogActions onCancel={onClose}>
        <Button disabled={!hasChanges} onClick={saveCredit}>
          Save
        </Button>
      </DialogActions>
    </Sheet>
  );
}
