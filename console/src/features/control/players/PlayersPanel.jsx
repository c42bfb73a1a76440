import { searchMembers } from '@feltnight/domain/clubs';
import {
  listEliminatedPlayers,
  listEntrants,
  listRemainingPlayers,
} from '@feltnight/domain/tournament';
import { Button, Group, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAccountPlus } from '@mdi/js';
import { useCallback, useRef, useState } from 'react';
import { Icon, Panel, SearchInput } from '../../../components/index.js';
import { useProgressiveList } from '../../../hooks/useProgressiveList.js';
import { useControl } from '../hooks/controlContext.js';
import { useShortcuts } from '../hooks/useShortcuts.js';
import { findByName } from './findByName.js';
import { LateEntryForm } from './LateEntryForm.jsx';
import { PlayerMenu } from './PlayerMenu.jsx';
import { PlayerRow } from './PlayerRow.jsx';
import classes from './PlayersPanel.module.css';
import { usePlayerActions } from './usePlayerActions.js';

const INITIAL_ROW_COUNT = 24;

function PlayerList({ label, players, delayedPlayerIds, ...rowHandlers }) {
  const renderedPlayers = useProgressiveList(players, INITIAL_ROW_COUNT);
  if (players.length === 0) return null;
  return (
    <>
      <Text className="label" fz="xs" fw={600} c="dimmed" mt="sm">
        {label} · {players.length}
      </Text>
      <ul className="plain-list" aria-label={label}>
        {renderedPlayers.map((player) => (
          <PlayerRow
            key={player.playerId}
            player={player}
            isDelayed={delayedPlayerIds.includes(player.playerId)}
            {...rowHandlers}
          />
        ))}
      </ul>
    </>
  );
}

export function PlayersPanel({ className }) {
  const { registrations, delayedEntries, isConnected } = useControl();
  const actions = usePlayerActions();
  const searchInputRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [openPlayerId, setOpenPlayerId] = useState(null);
  const [isLateEntryOpen, lateEntryDialog] = useDisclosure();
  useShortcuts({
    findPlayer: () => searchInputRef.current.focus(),
    addEntrant: isConnected ? lateEntryDialog.open : null,
  });

  const entrants = listEntrants(registrations);
  const matches = searchMembers(entrants, searchText);
  const openPlayer = entrants.find(({ playerId }) => playerId === openPlayerId);
  const delayedPlayerIds = delayedEntries.map(({ command }) => command.playerId);
  const listProps = {
    delayedPlayerIds,
    onOpen: useCallback(({ playerId }) => setOpenPlayerId(playerId), []),
    onRebuy: actions.addRebuy,
    onKnockout: actions.recordKnockout,
  };

  function handleSearchKeyDown(event) {
    const match = matches.length === 1 ? matches[0] : findByName(matches, searchText);
    const isMatchChosen = event.key === 'Enter' && Boolean(match);
    if (!isMatchChosen && event.key !== 'Escape') return;
    event.preventDefault();
    // Leaving the field lets the next key act as a shortcut.
    event.currentTarget.blur();
    setSearchText('');
    if (isMatchChosen) setOpenPlayerId(match.playerId);
  }

  function closePlayerMenu() {
    setOpenPlayerId(null);
    setSearchText('');
  }

  return (
    <div className={`${className} ${classes.cell}`}>
      <Panel aria-label="Entrants" className={classes.panel} pb="xs">
        <Group gap="xs" wrap="nowrap">
          <SearchInput
            ref={searchInputRef}
            label="Find a player"
            flex={1}
            value={searchText}
            onChange={setSearchText}
            onKeyDown={handleSearchKeyDown}
          />
          <Button
            variant="default"
            leftSection={<Icon path={mdiAccountPlus} />}
            disabled={!isConnected}
            onClick={lateEntryDialog.open}
          >
            Add
          </Button>
        </Group>
        <div className={classes.scrollArea}>
          <PlayerList label="Still in" players={listRemainingPlayers(matches)} {...listProps} />
          <PlayerList label="Out" players={listEliminatedPlayers(matches)} {...listProps} />
          {matches.length === 0 && (
            <Text c="dimmed" ta="center" py="xl">
              Nobody by that name is in this tournament. Use Add for a late entry.
            </Text>
          )}
        </div>
      </Panel>
      <Modal
        opened={Boolean(openPlayer)}
        onClose={closePlayerMenu}
        title={openPlayer?.displayName}
        size="sm"
        transitionProps={{ exitDuration: 0 }}
      >
        {openPlayer && (
          <PlayerMenu player={openPlayer} actions={actions} onClose={closePlayerMenu} />
        )}
      </Modal>
      <Modal
        opened={isLateEntryOpen}
        onClose={lateEntryDialog.close}
        title="Add a late entry"
        centered={false}
      >
        <LateEntryForm onAdded={lateEntryDialog.close} />
      </Modal>
    </div>
  );
}
