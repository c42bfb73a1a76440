import { formatCount, sortByDisplayName } from '@feltnight/domain/common';
import { Select, SimpleGrid, Stack } from '@mantine/core';
import { useMemo } from 'react';
import { PagedItems, PlayerLabel } from '../../../components/index.js';

// Not a valid document id, so it cannot collide with a player's.
const NEW_GUEST_VALUE = '(new)';
const MAX_OPTION_COUNT = 50;
const PAGE_SIZE = 25;

export function NameMatches({ matches, clubPlayers, disabled, onChoose }) {
  const options = useMemo(
    () => [
      { value: NEW_GUEST_VALUE, label: 'New guest' },
      ...sortByDisplayName(clubPlayers).map(({ playerId, displayName, isGuest }) => ({
        value: playerId,
        label: `${displayName} (${isGuest ? 'guest' : 'member'})`,
      })),
    ],
    [clubPlayers],
  );
  return (
    <Stack gap="sm">
      <PagedItems items={matches} pageSize={PAGE_SIZE}>
        {(visibleMatches) =>
          visibleMatches.map(({ fileId, displayName, resultCount, matchId }) => (
            <SimpleGrid key={fileId} cols={2} spacing="sm">
              <PlayerLabel displayName={displayName} detail={formatCount(resultCount, 'result')} />
              <Select
                aria-label={`Match for ${displayName}`}
                data={options}
                limit={MAX_OPTION_COUNT}
                searchable
                allowDeselect={false}
                disabled={disabled}
                value={matchId ?? NEW_GUEST_VALUE}
                onFocus={(event) => event.currentTarget.select()}
                onChange={(value) => onChoose(fileId, value === NEW_GUEST_VALUE ? null : value)}
              />
            </SimpleGrid>
          ))
        }
      </PagedItems>
    </Stack>
  );
}
