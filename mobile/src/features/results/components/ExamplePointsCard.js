import { countPointsDecimals, formatCount, formatPoints, LIMITS } from '@feltnight/domain/common';
import { listExamplePoints } from '@feltnight/domain/points';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Fill, IconButton, Row, Stack, Text } from '../../../components/index.js';
import { createStyles, radii, useTheme } from '../../../theme/index.js';

const MEDAL_COLORS = ['gold', 'silver', 'bronze'];

/** The points by position for a field that the user can resize, with `note` under its size. */
export function ExamplePointsCard({ pointsSystem, inputs, note }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [chosenCount, setChosenCount] = useState(null);
  const entrantCount = chosenCount ?? inputs.entrantCount;
  const rows = listExamplePoints(pointsSystem, { ...inputs, entrantCount });
  const decimalCount = countPointsDecimals(rows);
  const maxPoints = Math.max(1, ...rows.map(({ points }) => points));
  return (
    <Card>
      <Stack gap="sm">
        <Row gap="sm">
          <Fill>
            <Text role="heading" variant="heading" aria-live="polite">
              With {formatCount(entrantCount, 'player')}
            </Text>
            <Text variant="caption">{note}</Text>
          </Fill>
          <IconButton
            icon="minus"
            label="Fewer players"
            disabled={entrantCount <= LIMITS.minPlayerCount}
            onPress={() => setChosenCount(entrantCount - 1)}
          />
          <IconButton
            icon="plus"
            label="More players"
            disabled={entrantCount >= LIMITS.maxPlayerCount}
            onPress={() => setChosenCount(entrantCount + 1)}
          />
        </Row>
        {rows.map(({ finishPosition, label, points }) => (
          <Row key={label} accessible aria-label={`${label}: ${formatPoints(points)} points`}>
            <Text variant="small" weight={600} color="textSecondary" style={styles.position}>
              {label}
            </Text>
            <Fill>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * Math.max(0, points)) / maxPoints}%`,
                    backgroundColor: colors[MEDAL_COLORS[finishPosition - 1] ?? 'tableCenter'],
                  },
                ]}
              />
            </Fill>
            <Text variant="strong" align="right" isTabular style={styles.points}>
              {formatPoints(points, { decimalCount })}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  position: { minWidth: 40 },
  bar: { height: 12, borderRadius: radii.pill },
  points: { minWidth: 56 },
}));
