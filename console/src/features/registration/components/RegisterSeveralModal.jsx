import { REGISTER_PLAYERS } from '@feltnight/api/operations';
import { FINISHED_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { searchMembers } from '@feltnight/domain/clubs';
import { formatCount } from '@feltnight/domain/common';
import { countFreeSeats, isActiveRegistration } from '@feltnight/domain/registration';
import { useQuery } from '@feltnight/state';
import { Button, Checkbox, Group, Modal, Stack, Text } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { useState } from 'react';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  Icon,
  PagedItems,
  PlayerLabel,
  SearchInput,
  showSuccess,
} from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import classes from './RosterList.module.css';

const PAGE_SIZE = 48;

/** Returns the `clubPlayers` without a seat, each with `hasDeclined`. */
function listCandidates(clubPlayers, registrations) {
  const registrationsById = new Map(registrations.map((entry) => [entry.playerId, entry]));
  return clubPlayers
    .filter(({ playerId }) => !isActiveRegistration(registrationsById.get(playerId)))
    .map((player) => ({ ...player, hasDeclined: registrationsById.has(player.playerId) }));
}

function describeCandidate({ userId, hasDeclined }) {
  if (!userId) return 'Guest';
  return hasDeclined ? 'Not coming' : null;
}

function CandidateChecklist({ players, checkedIds, onToggle }) {
  return (
    <ul aria-label="Members and guests" className={`plain-list ${classes.list}`}>
      {players.map((player) => (
        <li key={player.playerId}>
          <label className={`${classes.item} ${classes.tickItem}`}>
            <PlayerLabel
              flex={1}
              displayName={player.displayName}
              detail={describeCandidate(player)}
            />
            <Checkbox
              aria-label={player.displayName}
              checked={checkedIds.includes(player.playerId)}
              onChange={() => onToggle(player.playerId)}
            />
          </label>
        </li>
      ))}
    </ul>
  );
}

function SameAsLastTimeButton({ clubId, candidates, onSelect }) {
  const lastTournament = useQuery(FINISHED_TOURNAMENTS_QUERY, { clubId, maxCount: 1 }).data?.[0];
  if (!lastTournament) return null;
  const lastPlayerIds = lastTournament.results.map(({ playerId }) => playerId);
  const playerIds = candidates
    .filter(({ playerId, hasDeclined }) => !hasDeclined && lastPlayerIds.includes(playerId))
    .map(({ playerId }) => playerId);
  return (
    <Button
      variant="light"
      flex="1 0 auto"
      title={`Ticks those who played in ${lastTournament.title}, unless they are not coming`}
      leftSection={<Icon path={mdiHistory} />}
      disabled={playerIds.length === 0}
      onClick={() => onSelect(playerIds)}
    >
      Same as last time ({playerIds.length})
    </Button>
  );
}

/** A checklist of the `clubPlayers` who have no seat in `tournament`. Open while mounted. */
export function RegisterSeveralModal({ tournament, registrations, clubPlayers, onClose }) {
  const request = useClubOperation(REGISTER_PLAYERS);
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const candidates = listCandidates(clubPlayers, registrations);
  const matches = searchMembers(candidates, searchText);
  // A checked player who registers meanwhile is removed from the list and the count.
  const playerIds = candidates
    .map(({ playerId }) => playerId)
    .filter((id) => selectedIds.includes(id));
  const freeSeatCount = countFreeSeats(tournament, registrations);
  const excessCount = playerIds.length - freeSeatCount;

  function togglePlayer(playerId) {
    const otherIds = playerIds.filter((id) => id !== playerId);
    setSelectedIds(playerIds.includes(playerId) ? otherIds : [...otherIds, playerId]);
  }

  async function registerPlayers() {
    const { isSuccess } = await request.execute({ tournamentId: tournament.id, playerIds });
    if (!isSuccess) return;
    showSuccess(`${formatCount(playerIds.length, 'player')} registered.`);
    onClose();
  }

  return (
    <Modal
      opened
      title="Register several players"
      size={720}
      closeOnClickOutside={false}
      closeOnEscape={playerIds.length === 0}
      onClose={onClose}
    >
      <Stack gap="sm">
        <Group gap="xs">
          <SearchInput
            label="Find a player"
            flex="999 1 200px"
            value={searchText}
            onChange={setSearchText}
          />
          <SameAsLastTimeButton
            clubId={tournament.clubId}
            candidates={candidates}
            onSelect={(ids) => setSelectedIds([...playerIds, ...ids])}
          />
        </Group>
        <PagedItems items={matches} pageSize={PAGE_SIZE} resetKey={searchText}>
          {(players) => (
            <CandidateChecklist players={players} checkedIds={playerIds} onToggle={togglePlayer} />
          )}
        </PagedItems>
        {matches.length === 0 && (
          <Text c="dimmed" ta="center" py="lg">
            {searchText ? 'Nobody left to register by that name.' : 'Everyone is registered.'}
          </Text>
        )}
        {excessCount > 0 && (
          <Banner tone="warning">
            Only {formatCount(freeSeatCount, 'seat')} left. Untick {excessCount}, or raise the
            capacity.
          </Banner>
        )}
        <ErrorBanner error={request.error} />
        <DialogActions onCancel={onClose}>
          <Button
            loading={request.isPending}
            disabled={playerIds.length === 0 || excessCount > 0}
            onClick={registerPlayers}
          >
            Register {playerIds.length > 0 && formatCount(playerIds.length, 'player')}
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}
