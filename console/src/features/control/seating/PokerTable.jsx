import { formatCount } from '@feltnight/domain/common';
import classes from './PokerTable.module.css';
import { Seat } from './Seat.jsx';

export function PokerTable({ table, selectedPlayerId, onSeatPress }) {
  const { tableNo, players, seats } = table;
  return (
    <div role="group" aria-label={`Table ${tableNo}`} className={classes.table}>
      <div className={classes.surface}>
        <div className={classes.tableName}>Table {tableNo}</div>
        <div className={classes.playerCount}>{formatCount(players.length, 'player')}</div>
        {seats.map(({ seatNo, player }) => (
          <Seat
            key={seatNo}
            tableNo={tableNo}
            seatNo={seatNo}
            seatCount={seats.length}
            player={player}
            isSelected={player?.playerId === selectedPlayerId}
            onPress={onSeatPress}
          />
        ))}
      </div>
    </div>
  );
}
