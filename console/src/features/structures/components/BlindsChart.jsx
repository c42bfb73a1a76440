import '@mantine/charts/styles.css';
import { calculateLevelOffsetsMin, getLevelNumber } from '@feltnight/domain/clock';
import { createRange, formatBlinds, formatNumber } from '@feltnight/domain/common';
import { calculateTotalDurationMin, formatRunningTime } from '@feltnight/domain/structures';
import { AreaChart } from '@mantine/charts';
import { Text } from '@mantine/core';
import { ReferenceArea } from 'recharts';
import { ChartTooltip } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';

const MAX_TIME_TICK_COUNT = 6;

function listTimeTicks(totalMin) {
  const stepMin = Math.ceil(totalMin / MAX_TIME_TICK_COUNT / 30) * 30 || 30;
  return createRange(Math.floor(totalMin / stepMin) + 1).map((index) => index * stepMin);
}

/** Returns the powers of ten from below the smallest of `values` to the largest or above. */
function listLogTicks(values) {
  const minExponent = Math.ceil(Math.log10(Math.min(...values))) - 1;
  const maxExponent = Math.ceil(Math.log10(Math.max(...values)));
  return createRange(maxExponent - minExponent + 1, minExponent).map((exponent) => 10 ** exponent);
}

function renderTooltip({ payload }) {
  const point = payload?.[0]?.payload;
  if (!point) return null;
  return (
    <ChartTooltip
      title={`Level ${point.levelNumber}`}
      lines={[formatBlinds(point), point.ante > 0 && `Ante ${formatNumber(point.ante)}`]}
    />
  );
}

/** Plots the big blind over the running time, on a logarithmic scale. Breaks are shaded. */
export function BlindsChart({ levels, height = 240 }) {
  const offsetsMin = calculateLevelOffsetsMin(levels);
  const rows = levels.map((level, index) => ({
    ...level,
    startMin: offsetsMin[index],
    levelNumber: getLevelNumber(levels, index),
  }));
  const points = rows.filter(({ isBreak, bigBlind }) => !isBreak && bigBlind > 0);
  if (points.length === 0) return <Text c="dimmed">Add a level to see the blinds rise.</Text>;

  const totalMin = calculateTotalDurationMin(levels);
  const lastPoint = points.at(-1);
  const blindTicks = listLogTicks(points.map(({ bigBlind }) => bigBlind));
  const description = `Blinds go from ${formatBlinds(points[0])} to ${formatBlinds(lastPoint)}`;

  return (
    <div role="img" aria-label={description}>
      <AreaChart
        h={height}
        data={[...points, { ...lastPoint, startMin: totalMin }]}
        dataKey="startMin"
        series={[{ name: 'bigBlind', color: getColor('accent') }]}
        curveType="stepAfter"
        withDots={false}
        areaChartProps={{ margin: { top: 8, left: 16 } }}
        accessibilityLayer={false}
        gridColor={getColor('border')}
        textColor={getColor('textSecondary')}
        xAxisProps={{
          type: 'number',
          domain: [0, totalMin],
          ticks: listTimeTicks(totalMin),
          tickFormatter: formatRunningTime,
        }}
        yAxisProps={{
          scale: 'log',
          domain: [blindTicks[0], blindTicks.at(-1)],
          ticks: blindTicks,
          tickFormatter: formatNumber,
          width: 'auto',
        }}
        tooltipProps={{ content: renderTooltip }}
      >
        {rows.map(
          ({ isBreak, startMin, durationMin }, index) =>
            isBreak && (
              <ReferenceArea
                key={index}
                x1={startMin}
                x2={startMin + durationMin}
                fill={getColor('textSecondary')}
                fillOpacity={0.18}
              />
            ),
        )}
      </AreaChart>
    </div>
  );
}
