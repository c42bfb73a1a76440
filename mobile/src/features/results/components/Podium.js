import { capitalizeText, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Avatar, Icon, Row, Text, Touchable } from '../../../components/index.js';
import { radii, spacing, useTheme } from '../../../theme/index.js';
import { describeEntry, describePointsButton } from './describeEntry.js';
import { RankChange } from './RankChange.js';

const MAX_SHORT_NAME_LENGTH = 10;
const MAX_WORD_LENGTH = 13;
const APPEARANCES_BY_RANK = {
  1: { medal: 'gold', avatarSize: 66, blockHeight: 92 },
  2: { medal: 'silver', avatarSize: 52, blockHeight: 72 },
  3: { medal: 'bronze', avatarSize: 52, blockHeight: 60 },
};

function FadingFill({ color }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.26} />
          <Stop offset="1" stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function getNameProps(displayName) {
  const longestWordLength = Math.max(...displayName.split(' ').map((word) => word.length));
  // On a third line, a word that is wider than the column would break instead of ending in "…".
  if (longestWordLength > MAX_WORD_LENGTH) return { size: 12, numberOfLines: 2 };
  if (longestWordLength > MAX_SHORT_NAME_LENGTH) return { size: 12, numberOfLines: 3 };
  return { size: displayName.length > MAX_SHORT_NAME_LENGTH ? 14 : 16, numberOfLines: 3 };
}

function PodiumColumn({ entry, decimalCount, isOwn, onOpenPlayer, onSelectPoints }) {
  const { colors } = useTheme();
  const { medal, avatarSize, blockHeight } = APPEARANCES_BY_RANK[entry.rank];
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={describeEntry(entry)}
        style={styles.player}
        onPress={() => onOpenPlayer(entry)}
      >
        {entry.rank === 1 && <Icon name="crown" size={24} color="gold" />}
        <View style={[styles.ring, { borderColor: colors[medal] }]}>
          <Avatar displayName={entry.displayName} size={avatarSize} />
        </View>
        <Text
          variant="strong"
          {...getNameProps(entry.displayName)}
          color={isOwn ? 'accent' : 'text'}
          align="center"
          maxFontSizeMultiplier={1.15}
          style={styles.name}
        >
          {entry.displayName}
        </Text>
        <Row gap="xs" style={styles.detail}>
          <Text variant="caption" align="center">
            {capitalizeText(entry.shortDetail ?? '')}
          </Text>
          <RankChange rankChange={entry.rankChange} />
        </Row>
        {entry.podiumNote && (
          <Text variant="caption" align="center" numberOfLines={2}>
            {capitalizeText(entry.podiumNote)}
          </Text>
        )}
      </Touchable>
      <Touchable
        aria-label={describePointsButton(entry)}
        style={[styles.block, { minHeight: blockHeight, borderColor: colors[medal] }]}
        onPress={() => onSelectPoints(entry)}
      >
        <FadingFill color={colors[medal]} />
        <Text variant="title">{formatOrdinal(entry.rank)}</Text>
        <Text variant="caption" weight={700} color="text">
          {formatPoints(entry.points, { decimalCount })} pts
        </Text>
      </Touchable>
    </View>
  );
}

/** Shows up to three sorted `entries`, with the first in the middle. */
export const Podium = memo(function Podium({ entries, ownPlayerId, ...columnProps }) {
  const [first, second, third] = entries;
  return (
    <View style={styles.podium}>
      {[second, first, third].filter(Boolean).map((entry) => (
        <PodiumColumn
          key={entry.playerId}
          entry={entry}
          isOwn={entry.playerId === ownPlayerId}
          {...columnProps}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  column: { flex: 1, minWidth: 0, maxWidth: 160 },
  player: { alignItems: 'center' },
  name: { alignSelf: 'stretch' },
  ring: { marginBottom: spacing.xs, padding: 3, borderRadius: radii.pill, borderWidth: 2 },
  detail: { flexWrap: 'wrap', justifyContent: 'center' },
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderTopWidth: 3,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
});
