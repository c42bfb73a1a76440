import { formatAmount, formatCount, formatNumber } from '@feltnight/domain/common';
import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { Button, Group, Text } from '@mantine/core';
import { useMap } from '@mantine/hooks';
import { mdiPokerChip } from '@mdi/js';
import { DialogActions, Icon } from '../../../components/index.js';
import { Sheet } from '../components/Sheet.jsx';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';
import { useLimitedCommand } from '../hooks/useLimitedCommand.js';
import { PlayerChecklist } from './PlayerChecklist.jsx';

function describeAddOn({ addOnStack, addOnAmount, currency }) {
  const amount = addOnAmount ? ` for ${formatAmount(addOnAmount, currency)}` : '';
  return `${formatNumber(addOnStack)} chips${amount}`;
}

/** Opens the AddOnSheet. Renders nothing when the tournament has no add-on. */
export function AddOnButton(props) {
  const { tournament } = useControl();
  const openDialog = useOpenDialog();
  if (!tournament.addOnStack) return null;
  return (
    <Button
      variant="default"
      leftSection={<Icon path={mdiPokerChip} />}
      onClick={() => openDialog('addOns')}
      {...props}
    >
      Add-ons
    </Button>
  );
}

export function AddOnSheet({ onClose }) {
  const { tournament, registrations, sendCommand } = useControl();
  const sendLimitedCommand = useLimitedCommand();
  // Holding only this organiser's changes keeps the add-ons that another one records meanwhile.
  const changesByPlayerId = useMap();
  const players = listRemainingPlayers(registrations);
  const playerIds = players.map(({ playerId }) => playerId);
  const storedIds = players.filter(({ addOnCount }) => addOnCount).map(({ playerId }) => playerId);
  const checkedIds = playerIds.filter((id) => changesByPlayerId.get(id) ?? storedIds.includes(id));
  const addedIds = checkedIds.filter((id) => !storedIds.includes(id));
  const removedIds = storedIds.filter((id) => !checkedIds.includes(id));
  const hasChanges = addedIds.length + removedIds.length > 0;
  const isAllChecked = checkedIds.length === players.length;

  async function saveAddOns() {
    const isRecorded =
      addedIds.length === 0 ||
      (await sendLimitedCommand({ type: 'recordAddOns', playerIds: addedIds }));
    if (!isRecorded) return;
    if (removedIds.length > 0) sendCommand({ type: 'undoAddOns', playerIds: removedIds });
    onClose();
  }

  return (
    <Sheet title="Who takes the add-on?" hasChanges={hasChanges} onClose={onClose}>
      <Group justify="space-between" gap="xs" mb={4}>
        <Text c="dimmed">{describeAddOn(tournament)}</Text>
        <Button
          variant="light"
          onClick={() => playerIds.forEach((id) => changesByPlayerId.set(id, !isAllChecked))}
        >
          {isAllChecked ? 'Untick all' : 'Tick all'}
        </Button>
      </Group>
      <PlayerChecklist
        players={players}
        checkedIds={checkedIds}
        onChange={(playerId, isChecked) => changesByPlayerId.set(playerId, isChecked)}
      />
      <DialogActions onCancel={onClose}>
        <SingleClickButton disabled={!hasChanges} onClick={saveAddOns}>
          {checkedIds.length > 0 ? `Save ${formatCount(checkedIds.length, 'add-on')}` : 'Save'}
        </SingleClickButton>
      </DialogActions>
    </Sheet>
  );
}
