import { formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { ActionIcon, Group, Text } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { Icon, NumberField, PlayerLabel } from '../../../components/index.js';
import classes from './Correction.module.css';
import { Rank } from './Rank.jsx';

// `aria-disabled` keeps the keyboard focus on a button whose row has just reached an end.
function MoveButton({ label, icon, isDisabled, onMove }) {
  return (
    <ActionIcon
      aria-label={label}
      aria-disabled={isDisabled}
      data-disabled={isDisabled || undefined}
      onClick={isDisabled ? undefined : onMove}
    >
      <Icon path={icon} />
    </ActionIcon>
  );
}

/** `player` at `index` of the new order, with the position and points of `results[index]`. */
export function CorrectionRow({ control, player, index, results, onMove }) {
  const { displayName, storedPosition } = player;
  const { finishPosition, points } = results[index];
  const change = storedPosition === finishPosition ? '' : ` · was ${formatOrdinal(storedPosition)}`;
  return (
    <li className={classes.row}>
      <Rank rank={finishPosition} />
      <PlayerLabel
        displayName={displayName}
        detail={`${formatPoints(points)} pts${change}`}
        flex="1 1 180px"
      />
      <Group gap="xs" wrap="nowrap" ml="auto">
        <Text aria-hidden size="sm" c="dimmed" flex="none">
          Buy-ins
        </Text>
        <NumberField
          control={control}
          name={`players.${index}.buyIns`}
          aria-label={`Buy-ins of ${displayName}`}
          w={104}
        />
        <MoveButton
          label={`Move ${displayName} up`}
          icon={mdiArrowUp}
          isDisabled={index === 0}
          onMove={() => onMove(index, index - 1)}
        />
        <MoveButton
          label={`Move ${displayName} down`}
          icon={mdiArrowDown}
          isDisabled={index === results.length - 1}
          onMove={() => onMove(index, index + 1)}
        />
      </Group>
    </li>
  );
}
