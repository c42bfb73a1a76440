import { CREATE_GUEST } from '@feltnight/api/operations';
import { searchMembers } from '@feltnight/domain/clubs';
import { displayNameSchema, formatNumber, validateInput } from '@feltnight/domain/common';
import { formatSeat } from '@feltnight/domain/seating';
import { listEntrants } from '@feltnight/domain/tournament';
import { useApi, useRequest } from '@feltnight/state';
import { Button, Stack, Text, TextInput, UnstyledButton } from '@mantine/core';
import { mdiAccountPlus, mdiPlus } from '@mdi/js';
import { useRef, useState } from 'react';
import {
  ErrorBanner,
  Icon,
  PlayerLabel,
  QueryState,
  showSuccess,
} from '../../../components/index.js';
import { useClubPlayers } from '../../../hooks/useClubPlayers.js';
import classes from '../../../components/Rows.module.css';
import { useControl } from '../hooks/controlContext.js';
import { findByName } from './findByName.js';

const MAX_CANDIDATE_COUNT = 30;

/** Returns a request that creates a guest and resolves with the new player. */
function useCreateGuest(clubId) {
  const api = useApi();
  // A retry with the same name reuses its id, so it adds no second guest.
  const guestIdsByNameRef = useRef(new Map());
  return useRequest(async (name) => {
    const displayName = validateInput(displayNameSchema, name);
    const guestId = guestIdsByNameRef.current.get(displayName) ?? api.generateId();
    guestIdsByNameRef.current.set(displayName, guestId);
    await api.executeOperation(CREATE_GUEST, { clubId, guestId, displayName });
    return { playerId: guestId, userId: null, displayName };
  });
}

function CandidateList({ players, isDisabled, onPick }) {
  return (
    <ul className="plain-list" aria-label="Not in this tournament">
      {players.map((player) => (
        <li key={player.playerId} className={classes.row}>
          <UnstyledButton
            className={classes.rowButton}
            disabled={isDisabled}
            onClick={() => onPick(player)}
          >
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
  );
}

/** Adds a member, an earlier guest or a new guest. Calls `onAdded` afterwards. */
export function LateEntryForm({ onAdded }) {
  const { tournament, registrations, isConnected, sendCommand } = useControl();
  const { clubId } = tournament;
  const query = useClubPlayers(clubId);
  const guestRequest = useCreateGuest(clubId);
  const [name, setName] = useState('');

  const entrants = listEntrants(registrations);
  const clubPlayers = query.data ?? [];
  const candidates = searchMembers(clubPlayers, name).filter(({ playerId }) =>
    entrants.every((entrant) => entrant.playerId !== playerId),
  );
  const isNewName = name.trim() !== '' && Boolean(query.data) && !findByName(clubPlayers, name);

  function addEntrant(player) {
    const event = sendCommand({ type: 'addEntrant', ...player });
    if (!event) return;
    showSuccess(`${player.displayName} sits at ${formatSeat(event.details)}.`);
    onAdded();
  }

  async function addGuest() {
    const { isSuccess, value } = await guestRequest.execute(name);
    if (isSuccess) addEntrant(value);
  }

  function handleSubmit(event) {
    event.preventDefault();
    if (candidates.length === 1 && name.trim() !== '') addEntrant(candidates[0]);
    else if (candidates.length === 0 && isNewName) addGuest();
  }

  return (
    <Stack component="form" gap="xs" onSubmit={handleSubmit}>
      <TextInput
        label="Name"
        description="Pick a member or guest, or type a new guest's name."
        autoComplete="off"
        data-autofocus
        value={name}
        onChange={(event) => setName(event.currentTarget.value)}
      />
      <QueryState query={query} skeletonHeights={[48, 48, 48]}>
        {() => (
          <CandidateList
            players={candidates.slice(0, MAX_CANDIDATE_COUNT)}
            isDisabled={!isConnected || guestRequest.isPending}
            onPick={addEntrant}
          />
        )}
      </QueryState>
      {candidates.length > MAX_CANDIDATE_COUNT && (
        <Text size="sm" c="dimmed" ta="center">
          Type a name to search all {formatNumber(candidates.length)}.
        </Text>
      )}
      {query.data && candidates.length === 0 && !isNewName && (
        <Text c="dimmed" ta="center" py="sm">
          {name.trim()
            ? `${name.trim()} is already in. For another guest of that name, add an initial.`
            : 'Everyone in the club is already in.'}
        </Text>
      )}
      <ErrorBanner error={guestRequest.error} />
      {isNewName && (
        <Button
          variant={candidates.length === 0 ? 'filled' : 'default'}
          leftSection={<Icon path={mdiAccountPlus} />}
          loading={guestRequest.isPending}
          disabled={!isConnected}
          onClick={addGuest}
        >
          Add {name.trim()} as a guest
        </Button>
      )}
    </Stack>
  );
}
