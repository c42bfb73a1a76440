import { sortByDisplayName } from '@feltnight/domain';
import { combineQueries, useIsOnline, useQuery } from '@feltnight/state';
import { Button, Group, Loader, Select, Stack } from '@mantine/core';
import { mdiAccountPlus, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { ErrorBanner, Icon, showSuccess } from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import { NewGuestModal } from './NewGuestModal.jsx';

function buildOptionGroups([memberships, guests], registeredPlayers) {
  const registeredIds = new Set(registeredPlayers.map(({ playerId }) => playerId));
  const buildOptions = (players, idField) =>
    sortByDisplayName(players)
      .map((player) => ({ value: player[idField], label: player.displayName }))
      .filter(({ value }) => !registeredIds.has(value));
  return [
    { group: 'Members', items: buildOptions(memberships, 'userId') },
    { group: 'Guests', items: buildOptions(guests, 'id') },
  ];
}

/** Registers a member or guest as soon as one is picked. */
export function AddPlayerControls({ tournament, registeredPlayers }) {
  const { id: tournamentId, clubId } = tournament;
  const isOnline = useIsOnline();
  const playersQuery = combineQueries(
    useQuery('activeMemberships', { clubId }),
    useQuery('guests', { clubId }),
  );
  const request = useClubOperation('registerPlayer');
  const [searchText, setSearchText] = useState('');
  const [isGuestModalOpen, setIsGuestModalOpen] = useState(false);
  const isBusy = request.isPending || playersQuery.isLoading;

  async function registerPlayer(playerId, { label }) {
    const { isSuccess } = await request.execute({ tournamentId, playerId });
    if (!isSuccess) return;
    setSearchText('');
    showSuccess(`${label} is registered.`);
  }

  return (
    <Stack gap="xs">
      <Group gap="xs">
        <Select
          aria-label="Register a member or guest"
          placeholder="Register a member or guest"
          nothingFoundMessage="Nobody left to register by that name"
          flex="1 1 240px"
          searchable
          disabled={!isOnline}
          readOnly={request.isPending}
          leftSection={isBusy ? <Loader size="xs" color="gray" /> : <Icon path={mdiMagnify} />}
          data={buildOptionGroups(playersQuery.data ?? [[], []], registeredPlayers)}
          value={null}
          searchValue={searchText}
          onSearchChange={setSearchText}
          onChange={registerPlayer}
        />
        <Button
          variant="default"
          leftSection={<Icon path={mdiAccountPlus} />}
          disabled={!isOnline}
          onClick={() => setIsGuestModalOpen(true)}
        >
          New guest
        </Button>
      </Group>
      <ErrorBanner error={request.error} />
      <ErrorBanner
        error={playersQuery.error}
        action={
          <Button variant="default" size="xs" onClick={playersQuery.retry}>
            Retry
          </Button>
        }
      />
      {isGuestModalOpen && (
        <NewGuestModal tournament={tournament} onClose={() => setIsGuestModalOpen(false)} />
      )}
    </Stack>
  );
}
