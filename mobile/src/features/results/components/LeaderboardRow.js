import { formatPoints } from '@feltnight/domain/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, ListRow, Row, Text } from '../../../components/index.js';
import { describeEntry } from './describeEntry.js';
import { RankChange } from './RankChange.js';

export const LeaderboardRow = memo(function LeaderboardRow({ entry, isOwn, onSelect }) {
  return (
    <ListRow
      accessible
      aria-label={describeEntry(entry)}
      leading={
        <Row gap="sm">
          <Text variant="strong" color="textSecondary" align="center" isTabular style={styles.rank}>
            {entry.rank}
          </Text>
          <Avatar displayName={entry.displayName} />
        </Row>
      }
      title={entry.displayName}
      titleColor={isOwn ? 'accent' : undefined}
      subtitle={entry.detail}
      subtitleLineCount={2}
      trailing={
        <View style={styles.score}>
          <Text variant="heading" isTabular>
            {formatPoints(entry.points)}
          </Text>
          <RankChange rankChange={entry.rankChange} />
        </View>
      }
      onPress={onSelect && (() => onSelect(entry.playerId))}
    />
  );
});

const styles = StyleSheet.create({ rank: { minWidth: 22 }, score: { alignItems: 'flex-end' } });
