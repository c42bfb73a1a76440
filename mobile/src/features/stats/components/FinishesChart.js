import { formatDate, formatOrdinal } from '@feltnight/domain/common';
import { useServerTime } from '@feltnight/state';
import { fontFamilies } from '@feltnight/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { Card, Fill, Row, Text } from '../../../components/index.js';
import { spacing, useTheme } from '../../../theme/index.js';

const CHART_HEIGHT = 190;
const MAX_POINT_COUNT = 20;
// A shorter axis would get ticks between two positions.
const MIN_WORST_POSITION = 5;

// The chart draws larger values higher, so 1st is plotted as 0, 2nd as -1, and so on.
const convertToChartValue = (finishPosition) => 1 - finishPosition;
const convertToPosition = (chartValue) => 1 - chartValue;

function buildChartTheme(colors) {
  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.textSecondary,
    mutedText: colors.textSecondary,
    series: [colors.accent],
    typography: { fontFamily: fontFamilies[500], axisLabelSize: 11 },
  };
}

/** A line through the latest of `finishes`, which are sorted newest first. 1st is at the top. */
export function FinishesChart({ finishes }) {
  const { colors } = useTheme();
  const nowMs = useServerTime();
  const [width, setWidth] = useState(0);
  const shownFinishes = finishes.slice(0, MAX_POINT_COUNT).reverse();
  const positions = shownFinishes.map(({ finishPosition }) => finishPosition);
  const worstPosition = Math.max(MIN_WORST_POSITION, ...positions);

  function formatEdgeDate(_, index) {
    const isEdge = index === 0 || index === shownFinishes.length - 1;
    return isEdge ? formatDate(shownFinishes[index].startsAt, 'dayMonth', nowMs) : '';
  }

  function renderDot({ x, y, value, dataIndex }) {
    const isWin = convertToPosition(value) === 1;
    return (
      <Circle
        key={dataIndex}
        cx={x}
        cy={y}
        r={isWin ? 6 : 3.5}
        fill={isWin ? colors.primary : colors.card}
        stroke={colors.accent}
        strokeWidth={2}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Fill>
          <Text role="heading" variant="heading">
            Your finishes
          </Text>
        </Fill>
        {finishes.length > MAX_POINT_COUNT && <Text variant="caption">Last {MAX_POINT_COUNT}</Text>}
      </Row>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={`Finishes, oldest first: ${positions.map(formatOrdinal).join(', ')}`}
            data={shownFinishes.map(({ id, finishPosition }) => ({
              id,
              value: convertToChartValue(finishPosition),
            }))}
            xKey="id"
            series={[{ yKey: 'value', strokeWidth: 2.5 }]}
            width={width}
            height={CHART_HEIGHT}
            theme={buildChartTheme(colors)}
            yDomain={[convertToChartValue(worstPosition), convertToChartValue(1)]}
            area
            areaFill={{ fromColor: colors.primary, toColor: colors.primary, fromOpacity: 0.22 }}
            showHorizontalGridLines
            labelStrategy="show"
            formatXLabel={formatEdgeDate}
            formatYLabel={(value) => formatOrdinal(convertToPosition(value))}
            renderDot={renderDot}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.sm },
});
