import { formatOrdinal } from '@feltnight/domain/common';
import { listKnockoutOrder, listRemainingPlayers } from '@feltnight/domain/tournament';
import { Checkbox, Stack } from '@mantine/core';
import { useState } from 'react';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { EliminatorPicker } from '../../results/entry/EliminatorPicker.jsx';
import classes from './PlayerSheet.module.css';

// Only the player who went out last, and at the same table, can have been in the same hand.
function findTieCandidate(registrations, { tableNo }) {
  const lastGroup = listKnockoutOrder(registrations).at(-1);
  return lastGroup?.find(({ lastSeat }) => lastSeat?.tableNo === tableNo);
}

/** Records that `player` is out. `actions` are those of `usePlayerActions`. */
export function KnockoutForm({ player, actions }) {
  const { tournament, registrations } = useControl();
  const opponents = listRemainingPlayers(registrations).filter(
    ({ playerId }) => playerId !== player.playerId,
  );
  const hasCredit = Boolean(tournament.isKnockoutCreditEnabled);
  const [eliminatorIds, setEliminatorIds] = useState(
    opponents.length === 1 ? [opponents[0].playerId] : [],
  );
  const [tieCandidate] = useState(() => findTieCandidate(registrations, player));
  const [isTied, setIsTied] = useState(false);
  const position = formatOrdinal(opponents.length + 1);
  const credit = hasCredit ? { eliminatorIds } : {};
  const tie = isTied ? { tiedWithPlayerId: tieCandidate.playerId } : {};

  return (
    <Stack gap="sm">
      {hasCredit && (
        <EliminatorPicker
          opponents={opponents}
          tableNo={player.tableNo}
          value={eliminatorIds}
          onChange={setEliminatorIds}
        />
      )}
      {tieCandidate && (
        <Checkbox
          classNames={{ body: classes.tieBody, label: classes.tieLabel }}
          label={`Same hand as ${tieCandidate.displayName}: they share ${position}`}
          checked={isTied}
          onChange={(event) => setIsTied(event.currentTarget.checked)}
        />
      )}
      <div className={classes.actions}>
        {tournament.rebuyStack > 0 && (
          <SingleClickButton
            variant="default"
            disabled={isTied}
            onClick={() => actions.recordKnockoutAndRebuy(player, credit)}
          >
            Out, and rebuys
          </SingleClickButton>
        )}
        <SingleClickButton
          className={classes.knockout}
          data-autofocus
          onClick={() => actions.recordKnockout(player, { ...credit, ...tie })}
        >
          Out in {position}
        </SingleClickButton>
      </div>
    </Stack>
  );
}
