import { searchMembers } from '@feltnight/domain/clubs';
import { formatOrdinal } from '@feltnight/domain/common';
import { mapOrderPositions, removeFromOrder } from '@feltnight/domain/resultForms';
import { Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Panel, PlayerPicker, SearchInput } from '../../../components/index.js';
import { AddEntrantButton } from './AddEntrantButton.jsx';

const MAX_UNSEARCHED_COUNT = 32;

/** Builds the order of a `useResultForm` from taps on `candidates`, whose tiles stay in place. */
export function OrderPicker({ resultForm: { order, setOrder, addPlayer }, candidates }) {
  const [searchText, setSearchText] = useState('');
  const positionsByPlayerId = mapOrderPositions(order);
  const candidateIds = new Set(candidates.map(({ playerId }) => playerId));
  const players = [...candidates, ...order.filter(({ playerId }) => !candidateIds.has(playerId))];

  function togglePlayer({ playerId, displayName }) {
    if (positionsByPlayerId.has(playerId)) setOrder(removeFromOrder(order, playerId));
    else addPlayer({ playerId, displayName });
    setSearchText('');
  }

  return (
    <Panel aria-label="Players">
      <Stack gap="sm">
        <div>
          <Text role="status" fz="lg" fw={700}>
            {order.length === 0 ? 'Who won?' : `Who came ${formatOrdinal(order.length + 1)}?`}
          </Text>
          <Text size="sm" c="dimmed">
            Tap the names in finishing order, and leave out anyone who didn&apos;t play. A second
            tap takes a name off.
          </Text>
        </div>
        {candidates.length > MAX_UNSEARCHED_COUNT && (
          <SearchInput
            label="Find a player"
            value={searchText}
            onChange={setSearchText}
            onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
          />
        )}
        <PlayerPicker
          label="Players"
          players={searchMembers(players, searchText)}
          getMark={(playerId) =>
            positionsByPlayerId.has(playerId) && formatOrdinal(positionsByPlayerId.get(playerId))
          }
          onToggle={togglePlayer}
        />
        <AddEntrantButton entrants={order} onAdd={addPlayer}>
          Someone else
        </AddEntrantButton>
      </Stack>
    </Panel>
  );
}
