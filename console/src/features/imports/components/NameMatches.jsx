import { formatCount, sortByDisplayName } from '@feltnight/domain/common';
import { Select, SimpleGrid, Stack } from '@mantine/core';
import { useMemo } from 'react';
import { PagedItems, PlayerLabel } from '../../../components/index.js';

// Neither is a valid document id, so they cannot collide with a player's.
const NEW_GUEST_VALUE = '(new)';
const SAME_AS_PREFIX = '(same) ';
const MAX_OPTION_COUNT = 50;
const PAGE_SIZE = 15;

function buildChoice(value) {
  const isSameAs = value.startsWith(SAME_AS_PREFIX);
  return {
    isChosen: true,
    matchId: isSameAs || value === NEW_GUEST_VALUE ? null : value,
    sameAsFileId: isSameAs ? value.slice(SAME_AS_PREFIX.length) : null,
  };
}

// A name that another one follows cannot itself follow one, which rules out chains and cycles.
function listSpellingOptions(matches, { fileId, sameAsFileId }) {
  if (matches.some((other) => other.sameAsFileId === fileId)) return [];
  const isNewGuest = (other) => !other.matchId && !other.sameAsFileId && other.fileId !== fileId;
  return matches
    .filter((other) => isNewGuest(other) || other.fileId === sameAsFileId)
    .map((other) => ({
      value: SAME_AS_PREFIX + other.fileId,
      label: `Same as ${other.displayName}`,
    }));
}

export function NameMatches({ matches, clubPlayers, onChange }) {
  const playerOptions = useMemo(
    () =>
      sortByDisplayName(clubPlayers).map(({ playerId, displayName, isGuest }) => ({
        value: playerId,
        label: `${displayName} (${isGuest ? 'guest' : 'member'})`,
      })),
    [clubPlayers],
  );
  return (
    <Stack gap="sm">
      <PagedItems items={matches} pageSize={PAGE_SIZE}>
        {(visibleMatches) =>
          visibleMatches.map((match) => (
            <SimpleGrid key={match.fileId} cols={2} spacing="sm">
              <PlayerLabel
                displayName={match.displayName}
                detail={formatCount(match.resultCount, 'result')}
              />
              <Select
                aria-label={`Match for ${match.displayName}`}
                data={[
                  { value: NEW_GUEST_VALUE, label: 'New guest' },
                  ...playerOptions,
                  ...listSpellingOptions(matches, match),
                ]}
                limit={MAX_OPTION_COUNT}
                searchable
                allowDeselect={false}
                value={
                  match.sameAsFileId
                    ? SAME_AS_PREFIX + match.sameAsFileId
                    : (match.matchId ?? NEW_GUEST_VALUE)
                }
                onFocus={(event) => event.currentTarget.select()}
                onChange={(value) => onChange(match.fileId, buildChoice(value))}
              />
            </SimpleGrid>
          ))
        }
      </PagedItems>
    </Stack>
  );
}
