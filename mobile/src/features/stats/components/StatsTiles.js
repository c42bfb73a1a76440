import { formatNumber, formatOrdinal } from '@feltnight/domain/common';
import { sumKnockouts } from '@feltnight/domain/season';
import { calculatePlayerStats } from '@feltnight/domain/standings';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Text } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';

function Tile({ icon, label, value }) {
  const variant = useIsNarrow() ? 'title' : 'display';
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <IconTile icon={icon} size={36} />
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

/** `finishes` holds at least one finish. */
export function StatsTiles({ finishes }) {
  const stats = calculatePlayerStats(finishes.map(({ finishPosition }) => finishPosition));
  const knockoutCount = sumKnockouts(finishes);
  return (
    <View style={styles.grid}>
      <Tile icon="trending-up" label="Average finish" value={stats.averageFinish.toFixed(1)} />
      <Tile icon="trophy" label="Win rate" value={`${stats.winRate.toFixed(1)}%`} />
      <Tile icon="medal" label="Best finish" value={formatOrdinal(stats.bestFinish)} />
      <Tile
        icon="cards-playing"
        label="Tournaments played"
        value={formatNumber(stats.tournamentCount)}
      />
      {knockoutCount > 0 && (
        <>
          <Tile icon="boxing-glove" label="Knockouts" value={formatNumber(knockoutCount)} />
          <Tile
            icon="fire"
            label="Most in one night"
            value={formatNumber(Math.max(...finishes.map((finish) => sumKnockouts([finish]))))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md, borderRadius: radii.md },
  value: { marginTop: spacing.xs },
});
