import { formatOrdinal } from '@feltnight/domain';
import { useUser } from '@feltnight/state';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, BottomSheet, ListRow, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';

function PlayerRow({ player: { playerId, displayName }, detail }) {
  const isOwn = playerId === useUser().id;
  return (
    <ListRow
      leading={<Avatar displayName={displayName} />}
      title={displayName}
      trailing={
        <Row gap="sm">
          {isOwn && <Badge label="You" />}
          {detail && <Text variant="caption">{detail}</Text>}
        </Row>
      }
    />
  );
}

export function PlayerSheet({ title, players, waitingList, onClose }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {players.map((player) => (
        <PlayerRow key={player.playerId} player={player} />
      ))}
      {waitingList.length > 0 && (
        <Text role="heading" variant="label" style={styles.heading}>
          Waiting list
        </Text>
      )}
      {waitingList.map((player, index) => (
        <PlayerRow
          key={player.playerId}
          player={player}
          detail={`${formatOrdinal(index + 1)} in line`}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.lg, marginBottom: spacing.xs } });
