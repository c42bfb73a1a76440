import { searchMembers } from '@feltnight/domain/clubs';
import { displayNameSchema, formatNumber, normalizeSearchText } from '@feltnight/domain/common';
import { useApi } from '@feltnight/state';
import { Button, Stack, Text, TextInput, UnstyledButton } from '@mantine/core';
import { mdiAccountPlus, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { ValidationError } from 'yup';
import { Icon, PlayerLabel, QueryState } from '../../../components/index.js';
import classes from '../../../components/Rows.module.css';
import { useClubPlayers } from '../../../hooks/useClubPlayers.js';
import { useClub } from '../../../navigation/clubContext.js';
import { findByName } from './findByName.js';

const MAX_CANDIDATE_COUNT = 30;

function hasWordWithPrefix({ displayName }, prefix) {
  return ` ${normalizeSearchText(displayName)}`.includes(` ${normalizeSearchText(prefix)}`);
}

function CandidateList({ players, onPick }) {
  return (
    <>
      <ul className="plain-list" aria-label="Not in this tournament">
        {players.slice(0, MAX_CANDIDATE_COUNT).map((player) => (
          <li key={player.playerId} className={classes.row}>
            <UnstyledButton className={classes.rowButton} onClick={() => onPick(player)}>
              <PlayerLabel
                displayName={player.displayName}
                detail={player.userId ? 'Member' : 'Guest'}
                flex={1}
              />
              <Icon path={mdiPlus} size={22} color="accent" />
            </UnstyledButton>
          </li>
        ))}
      </ul>
      {players.length > MAX_CANDIDATE_COUNT && (
        <Text size="sm" c="dimmed" ta="center">
          Type a name to search all {formatNumber(players.length)}.
        </Text>
      )}
    </>
  );
}

/**
 * Picks a member or guest who is not among `entrants`, or names a new guest. Calls
 * `onPick({ playerId, userId, displayName, isNewGuest })`; the command that follows creates one.
 */
export function EntrantSearch({ entrants, onPick }) {
  const api = useApi();
  const query = useClubPlayers(useClub().id);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const name = text.trim();
  const entrantIds = new Set(entrants.map(({ playerId }) => playerId));
  const candidates = searchMembers(query.data ?? [], name).filter(
    ({ playerId }) => !entrantIds.has(playerId),
  );
  const isNewName = name !== '' && !findByName([...candidates, ...entrants], name);

  function pickNewGuest() {
    try {
      const displayName = displayNameSchema.validateSync(name);
      onPick({ playerId: api.generateId(), userId: null, displayName, isNewGuest: true });
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      setErrorMessage(error.message);
    }
  }

  // Enter acts only when `name` has one reading. "Sam" beside Samantha has two.
  function handleKeyDown(event) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    if (name === '' || !query.data) return;
    const namedPlayers = candidates.filter((player) => findByName([player], name));
    if (namedPlayers.length === 1) onPick(namedPlayers[0]);
    else if (candidates.some((player) => hasWordWithPrefix(player, name))) {
      setErrorMessage('Pick who you mean below.');
    } else if (isNewName) pickNewGuest();
  }

  return (
    <Stack gap="xs">
      <TextInput
        label="Name"
        description="Pick a member or guest, or type a new guest's name."
        autoComplete="off"
        enterKeyHint="done"
        data-autofocus
        error={errorMessage}
        value={text}
        onChange={(event) => {
          setText(event.currentTarget.value);
          setErrorMessage(null);
        }}
        onKeyDown={handleKeyDown}
      />
      <QueryState query={query} skeletonHeights={[48, 48, 48]}>
        {() => <CandidateList players={candidates} onPick={onPick} />}
      </QueryState>
      {query.data && candidates.length === 0 && !isNewName && (
        <Text c="dimmed" ta="center" py="sm">
          {name
            ? `${name} is already in. For another guest of that name, add an initial.`
            : 'Everyone in the club is already in.'}
        </Text>
      )}
      {isNewName && !query.isLoading && (
        <Button
          variant={candidates.length === 0 ? 'filled' : 'default'}
          leftSection={<Icon path={mdiAccountPlus} />}
          onClick={pickNewGuest}
        >
          Add {name} as a guest
        </Button>
      )}
    </Stack>
  );
}
