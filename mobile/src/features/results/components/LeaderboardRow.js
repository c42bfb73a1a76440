import { capitalizeText, formatPoints } from '@feltnight/domain/common';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, ListRow, Row, Text, Touchable } from '../../../components/index.js';
import { describeEntry, describePointsButton } from './describeEntry.js';
import { RankChange } from './RankChange.js';

export const LeaderboardRow = memo(function LeaderboardRow({
  entry,
  decimalCount,
  isOwn,
  nameLineCount = 2,
  onOpenPlayer,
  onSelectPoints,
}) {
  return (
    <Row gap="xs">
      <ListRow
        aria-label={describeEntry(entry)}
        style={styles.player}
        leading={
          <Row gap="sm">
            <Text
              variant="strong"
              color="textSecondary"
              align="center"
              isTabular
              style={styles.rank}
            >
              {entry.rank}
            </Text>
            <Avatar displayName={entry.displayName} />
          </Row>
        }
        title={entry.displayName}
        titleColor={isOwn ? 'accent' : undefined}
        titleLineCount={nameLineCount}
        subtitle={entry.detail.split('\n').map(capitalizeText).join('\n')}
        subtitleLineCount={3}
        onPress={() => onOpenPlayer(entry)}
      />
      <Touchable
        aria-label={describePointsButton(entry)}
        style={styles.score}
        onPress={() => onSelectPoints(entry)}
      >
        <Text variant="heading" isTabular>
          {formatPoints(entry.points, { decimalCount })}
        </Text>
        <RankChange rankChange={entry.rankChange} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  player: { flex: 1 },
  rank: { minWidth: 22 },
  score: { minWidth: 48, alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center' },
});
