import { searchMembers } from '@feltnight/domain/clubs';
import { formatCount, formatOrdinal, sortByDisplayName } from '@feltnight/domain/common';
import { listTables } from '@feltnight/domain/seating';
import { listEliminatedPlayers, listEntrants } from '@feltnight/domain/tournament';
import { memo, useState } from 'react';
import { Avatar, SearchInput } from '../../../components/index.js';
import { useProgressiveList } from '../../../hooks/useProgressiveList.js';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';
import { NoMatchNotice } from '../players/NoMatchNotice.jsx';
import { listWaitingPlayerIds, WaitingMark } from '../players/WaitingMark.jsx';
import classes from './PlayerGrid.module.css';

const MAX_UNSEARCHED_COUNT = 24;
const INITIAL_GROUP_COUNT = 4;
const MAX_SHORT_NAME_LENGTH = 16;

const PlayerTile = memo(function PlayerTile({ player, isWaiting }) {
  const openDialog = useOpenDialog();
  const { playerId, displayName, status, finishPosition, buyIns } = player;
  const isOut = status === 'eliminated';
  const detail = isOut
    ? formatOrdinal(finishPosition)
    : buyIns > 1 && formatCount(buyIns, 'buy-in');
  return (
    <li
      className={classes.cell}
      data-long-name={displayName.length > MAX_SHORT_NAME_LENGTH || undefined}
    >
      <button
        type="button"
        className={`plain-button ${classes.tile}`}
        aria-haspopup="dialog"
        data-out={isOut || undefined}
        onClick={() => openDialog('player', playerId)}
      >
        <Avatar displayName={displayName} size={28} />
        <div className={classes.lines}>
          <div className={classes.name}>{displayName}</div>
          {detail && <div className={classes.detail}>{detail}</div>}
        </div>
        {isWaiting && <WaitingMark size={13} className={classes.mark} />}
      </button>
    </li>
  );
});

function listGroups(tournament, players) {
  const tableGroups = listTables(tournament, players).map((table) => ({
    label: `Table ${table.tableNo}`,
    players: sortByDisplayName(table.players),
  }));
  return [...tableGroups, { label: 'Out', players: listEliminatedPlayers(players) }].filter(
    (group) => group.players.length > 0,
  );
}

/** Every entrant as a tile, by table. A tile only opens a sheet, so a stray tap changes nothing. */
export function PlayerGrid() {
  const { tournament, registrations, delayedEntries } = useControl();
  const [searchText, setSearchText] = useState('');
  const entrants = listEntrants(registrations);
  const groups = useProgressiveList(
    listGroups(tournament, searchMembers(entrants, searchText)),
    INITIAL_GROUP_COUNT,
  );
  const waitingPlayerIds = listWaitingPlayerIds(delayedEntries);
  return (
    <>
      {(entrants.length > MAX_UNSEARCHED_COUNT || searchText) && (
        <SearchInput label="Find a player" value={searchText} onChange={setSearchText} />
      )}
      {groups.map(({ label, players }) => (
        <div key={label} className={classes.group}>
          <div className="label">
            {label} · {players.length}
          </div>
          <ul className={`plain-list ${classes.grid}`} aria-label={label}>
            {players.map((player) => (
              <PlayerTile
                key={player.playerId}
                player={player}
                isWaiting={waitingPlayerIds.includes(player.playerId)}
              />
            ))}
          </ul>
        </div>
      ))}
      {groups.length === 0 && <NoMatchNotice />}
    </>
  );
}
