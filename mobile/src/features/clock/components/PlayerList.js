import { formatCount, formatOrdinal } from '@feltnight/domain/common';
import { formatShortSeat, isSeated } from '@feltnight/domain/seating';
import { memo, useState } from 'react';
import { Avatar, Badge, Button, Card, ListCard, ListRow, Text } from '../../../components/index.js';

const INITIAL_ROW_COUNT = 12;

function formatStanding(registration) {
  if (registration.status === 'eliminated') return formatOrdinal(registration.finishPosition);
  return isSeated(registration) ? formatShortSeat(registration) : null;
}

const PlayerRow = memo(function PlayerRow({ registration, isOwn }) {
  const { displayName, buyIns } = registration;
  const standing = formatStanding(registration);
  return (
    <ListRow
      accessible
      leading={<Avatar displayName={displayName} />}
      title={isOwn ? `${displayName} (you)` : displayName}
      titleColor={isOwn ? 'accent' : 'text'}
      subtitle={buyIns > 1 && formatCount(buyIns - 1, 'rebuy')}
      trailing={standing && <Badge tone={isOwn ? 'accent' : 'neutral'} label={standing} />}
    />
  );
});

/** Lists `registrations` with each player's seat or finishing position. */
export function PlayerList({ registrations, ownPlayerId, emptyMessage }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (registrations.length === 0) {
    return (
      <Card>
        <Text color="textSecondary" align="center">
          {emptyMessage}
        </Text>
      </Card>
    );
  }
  const visibleRows = isExpanded ? registrations : registrations.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <ListCard>
        {visibleRows.map((registration) => (
          <PlayerRow
            key={registration.id}
            registration={registration}
            isOwn={registration.playerId === ownPlayerId}
          />
        ))}
      </ListCard>
      {visibleRows.length < registrations.length && (
        <Button
          variant="secondary"
          label={`Show all ${registrations.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
