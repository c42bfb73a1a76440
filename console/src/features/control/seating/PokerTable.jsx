import { calculateSeatPosition, formatCount } from '@feltnight/domain';
import { Text } from '@mantine/core';
import { getColor } from '../../../theme/theme.js';
import classes from './PokerTable.module.css';
import { Seat } from './Seat.jsx';

export function PokerTable({ table, selectedPlayerId, onSeatPress }) {
  const { tableNo, players, seats } = table;
  return (
    <div role="group" aria-label={`Table ${tableNo}`} className={classes.table}>
      <div className={classes.surface}>
        <Text fw={700} lh={1.2}>
          Table {tableNo}
        </Text>
        <Text size="xs" c={getColor('onDarkSecondary')}>
          {formatCount(players.length, 'player')}
        </Text>
        {seats.map(({ seatNo, player }) => {
          const { x, y } = calculateSeatPosition(seatNo, seats.length);
          return (
            <Seat
              key={seatNo}
              seat={{ tableNo, seatNo, player }}
              style={{ left: `${x * 100}%`, top: `${y * 100}%` }}
              isSelected={player?.playerId === selectedPlayerId}
              onPress={onSeatPress}
            />
          );
        })}
      </div>
    </div>
  );
}
