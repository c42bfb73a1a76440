import { REGISTER_PLAYER } from '@feltnight/api/operations';
import { listRegisteredPlayers } from '@feltnight/domain/registration';
import { useIsOnline } from '@feltnight/state';
import { Button, defaultOptionsFilter, Group, Loader, Select, Stack } from '@mantine/core';
import { mdiAccountPlus, mdiFormatListChecks, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { ErrorBanner, Icon, showSuccess } from '../../../components/index.js';
import { useClubPlayers } from '../../../hooks/useClubPlayers.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import { NewGuestModal } from './NewGuestModal.jsx';
import { RegisterSeveralModal } from './RegisterSeveralModal.jsx';

const MAX_GROUP_OPTION_COUNT = 50;

function buildOptionGroups(clubPlayers, registeredPlayers) {
  const registeredIds = new Set(registeredPlayers.map(({ playerId }) => playerId));
  const candidates = clubPlayers.filter(({ playerId }) => !registeredIds.has(playerId));
  const buildOption = ({ playerId, displayName }) => ({ value: playerId, label: displayName });
  return [
    { group: 'Members', items: candidates.filter(({ userId }) => userId).map(buildOption) },
    { group: 'Guests', items: candidates.filter(({ userId }) => !userId).map(buildOption) },
  ];
}

// Select's own `limit` counts across groups, so a long list of members would hide every guest.
function filterOptionGroups({ options, search }) {
  return options.flatMap((group) =>
    defaultOptionsFilter({ options: [group], search, limit: MAX_GROUP_OPTION_COUNT }),
  );
}

/** Registers a member or guest as soon as one is picked. */
export function AddPlayerControls({ tournament, registrations }) {
  const { id: tournamentId, clubId } = tournament;
  const isOnline = useIsOnline();
  const playersQuery = useClubPlayers(clubId);
  const request = useClubOperation(REGISTER_PLAYER);
  const [searchText, setSearchText] = useState('');
  const [isGuestModalOpen, setIsGuestModalOpen] = useState(false);
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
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
          w="100%"
          searchable
          filter={filterOptionGroups}
          disabled={!isOnline}
          readOnly={request.isPending}
          leftSection={isBusy ? <Loader size="xs" color="gray" /> : <Icon path={mdiMagnify} />}
          data={buildOptionGroups(playersQuery.data ?? [], listRegisteredPlayers(registrations))}
          value={null}
          searchValue={searchText}
          onSearchChange={setSearchText}
          onChange={registerPlayer}
        />
        <Button
          variant="default"
          flex="1 0 auto"
          leftSection={<Icon path={mdiFormatListChecks} />}
          disabled={!isOnline || !playersQuery.data}
          onClick={() => setIsChecklistOpen(true)}
        >
          Tick list
        </Button>
        <Button
          variant="default"
          flex="1 0 auto"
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
      {isChecklistOpen && (
        <RegisterSeveralModal
          tournament={tournament}
          registrations={registrations}
          clubPlayers={playersQuery.data}
          onClose={() => setIsChecklistOpen(false)}
        />
      )}
      {isGuestModalOpen && (
        <NewGuestModal tournament={tournament} onClose={() => setIsGuestModalOpen(false)} />
      )}
    </Stack>
  );
}
