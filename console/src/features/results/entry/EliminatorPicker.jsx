import { sortByDisplayName } from '@feltnight/domain/common';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState } from 'react';
import { PlayerPicker } from '../../../components/index.js';

const LABEL = 'Knocked out by';

/**
 * Picks any number of `opponents`; `value` holds their ids. It starts with those at `tableNo` and
 * those already picked, and offers the others on request.
 */
export function EliminatorPicker({ label = LABEL, opponents, tableNo, value, onChange }) {
  const [isExpanded, expansion] = useDisclosure();
  const [initialIds] = useState(value);
  const isAtTable = (opponent) => Boolean(tableNo) && opponent.tableNo === tableNo;
  const shownOpponents =
    isExpanded || !opponents.some(isAtTable)
      ? opponents
      : opponents.filter(
          (opponent) => isAtTable(opponent) || initialIds.includes(opponent.playerId),
        );

  function togglePlayer({ playerId }) {
    onChange(
      value.includes(playerId) ? value.filter((id) => id !== playerId) : [...value, playerId],
    );
  }

  return (
    <div>
      <Group justify="space-between" mb={8}>
        <div className="label">{label}</div>
        {shownOpponents.length < opponents.length && (
          <Button variant="subtle" px="xs" my={-12} mr={-8} onClick={expansion.open}>
            Someone else
          </Button>
        )}
      </Group>
      <PlayerPicker
        label={label}
        players={sortByDisplayName(shownOpponents)}
        getMark={(playerId) => value.includes(playerId)}
        onToggle={togglePlayer}
      />
    </div>
  );
}
