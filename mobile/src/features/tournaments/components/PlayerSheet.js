import { formatOrdinal } from '@feltnight/domain/common';
import { useUser } from '@feltnight/state';
import { SectionList, StyleSheet } from 'react-native';
import { Avatar, Badge, BottomSheet, ListRow, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';

// Enough to fill the tallest sheet, so that it opens at its final height.
const INITIAL_ROW_COUNT = 20;

function PlayerRow({ player: { playerId, displayName }, detail, onPress }) {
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
      onPress={onPress}
    />
  );
}

function renderSectionHeader({ section }) {
  if (!section.isWaitingList || section.data.length === 0) return null;
  return (
    <Text role="heading" variant="label" style={styles.heading}>
      Waiting list
    </Text>
  );
}

export function PlayerSheet({ clubId, title, players, waitingList, onClose }) {
  const openPlayer = useOpenPlayer(clubId);

  function selectPlayer(player) {
    onClose();
    openPlayer(player);
  }

  function renderPlayer({ item, index, section }) {
    const detail = section.isWaitingList && `${formatOrdinal(index + 1)} in line`;
    return <PlayerRow player={item} detail={detail} onPress={() => selectPlayer(item)} />;
  }

  return (
    <BottomSheet title={title} hasOwnList onClose={onClose}>
      <SectionList
        sections={[{ data: players }, { data: waitingList, isWaitingList: true }]}
        keyExtractor={({ playerId }) => playerId}
        renderItem={renderPlayer}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        initialNumToRender={INITIAL_ROW_COUNT}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.lg, marginBottom: spacing.xs } });
