import { formatOrdinal } from '@feltnight/domain/common';
import { formatShortSeat, isSeated } from '@feltnight/domain/seating';
import { describeExtraEntries } from '@feltnight/state';
import { memo } from 'react';
import { Avatar, Badge, Card, ListRow, Text } from '../../../components/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';
import { ExpandableList } from './ExpandableList.js';

function formatSeatOrPosition(registration) {
  if (registration.status === 'eliminated') return formatOrdinal(registration.finishPosition);
  return isSeated(registration) ? formatShortSeat(registration) : null;
}

const PlayerRow = memo(function PlayerRow({ registration, isOwn }) {
  const { displayName, buyIns, addOnCount } = registration;
  const openPlayer = useOpenPlayer(registration.clubId);
  const badgeLabel = formatSeatOrPosition(registration);
  return (
    <ListRow
      leading={<Avatar displayName={displayName} />}
      title={isOwn ? `${displayName} (you)` : displayName}
      titleColor={isOwn ? 'accent' : 'text'}
      subtitle={describeExtraEntries({ rebuyCount: buyIns - 1, addOnCount })}
      trailing={badgeLabel && <Badge tone={isOwn ? 'accent' : 'neutral'} label={badgeLabel} />}
      onPress={() => openPlayer(registration)}
    />
  );
});

/** Lists `registrations` with each player's seat or finishing position. */
export function PlayerList({ registrations, ownPlayerId, emptyMessage }) {
  if (registrations.length === 0) {
    return (
      <Card>
        <Text color="textSecondary" align="center">
          {emptyMessage}
        </Text>
      </Card>
    );
  }
  const isOwn = ({ playerId }) => playerId === ownPlayerId;
  return (
    <ExpandableList
      items={registrations}
      isPinned={isOwn}
      renderItem={(registration) => (
        <PlayerRow key={registration.id} registration={registration} isOwn={isOwn(registration)} />
      )}
    />
  );
}
