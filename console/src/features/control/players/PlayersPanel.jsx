import { searchMembers } from '@feltnight/domain/clubs';
import {
  listEliminatedPlayers,
  listEntrants,
  listRemainingPlayers,
} from '@feltnight/domain/tournament';
import { Button, Group, Text } from '@mantine/core';
import { mdiAccountPlus } from '@mdi/js';
import { useCallback, useRef, useState } from 'react';
import { Icon, Panel, SearchInput } from '../../../components/index.js';
import { useProgressiveList } from '../../../hooks/useProgressiveList.js';
import { findByName } from '../../results/entry/findByName.js';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';
import { useShortcuts } from '../hooks/useShortcuts.js';
import { AddOnButton } from './AddOnSheet.jsx';
import { NoMatchNotice } from './NoMatchNotice.jsx';
import { PlayerRow } from './PlayerRow.jsx';
import classes from './PlayersPanel.module.css';
import { usePlayerActions } from './usePlayerActions.js';
import { listWaitingPlayerIds } from './WaitingMark.jsx';

const INITIAL_ROW_COUNT = 24;

function PlayerList({ label, players, waitingPlayerIds, ...rowHandlers }) {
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
            isWaiting={waitingPlayerIds.includes(player.playerId)}
            {...rowHandlers}
          />
        ))}
      </ul>
    </>
  );
}

export function PlayersPanel({ className }) {
  const { tournament, registrations, delayedEntries } = useControl();
  const actions = usePlayerActions();
  const searchInputRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const openDialog = useOpenDialog();
  const openPlayer = useCallback(({ playerId }) => openDialog('player', playerId), [openDialog]);
  const openLateEntry = () => openDialog('lateEntry');
  useShortcuts({
    findPlayer: () => searchInputRef.current.focus(),
    addEntrant: openLateEntry,
  });

  const matches = searchMembers(listEntrants(registrations), searchText);
  const listProps = {
    waitingPlayerIds: listWaitingPlayerIds(delayedEntries),
    onOpen: openPlayer,
    onRebuy: tournament.rebuyStack > 0 ? actions.addRebuy : null,
    onKnockout: tournament.isKnockoutCreditEnabled ? openPlayer : actions.recordKnockout,
  };

  function handleSearchKeyDown(event) {
    const match = matches.length === 1 ? matches[0] : findByName(matches, searchText);
    const isMatchChosen = event.key === 'Enter' && Boolean(match);
    if (!isMatchChosen && event.key !== 'Escape') return;
    event.preventDefault();
    // Leaving the field lets the next key act as a shortcut.
    event.currentTarget.blur();
    setSearchText('');
    if (isMatchChosen) openPlayer(match);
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
            onClick={openLateEntry}
          >
            Add
          </Button>
        </Group>
        <AddOnButton mt="xs" flex="none" />
        <div className={classes.scrollArea}>
          <PlayerList label="Still in" players={listRemainingPlayers(matches)} {...listProps} />
          <PlayerList label="Out" players={listEliminatedPlayers(matches)} {...listProps} />
          {matches.length === 0 && <NoMatchNotice />}
        </div>
      </Panel>
    </div>
  );
}
