import '@mantine/charts/styles.css';
import {
  formatAmount,
  formatCount,
  formatNumber,
  getDeviceTimeZone,
  HOUR_MS,
} from '@feltnight/domain/common';
import { buildBuyInTimeline, formatRecordedAmount } from '@feltnight/domain/overview';
import { useServerTime } from '@feltnight/state';
import { BarChart } from '@mantine/charts';
import { ColorSwatch, Group, SegmentedControl } from '@mantine/core';
import { useMemo, useState } from 'react';
import { ChartTooltip, Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';

const COUNT_SERIES = [
  { name: 'entrantCount', label: 'Entrants', color: getColor('primary') },
  { name: 'rebuyCount', label: 'Rebuys', color: getColor('success') },
];
const AMOUNT_SERIES = [{ name: 'amount', label: 'Recorded amount', color: getColor('primary') }];

function PointTooltip({ point, currencies }) {
  if (!point) return null;
  return (
    <ChartTooltip
      title={point.title}
      lines={[
        point.tournamentCount !== 1 && formatCount(point.tournamentCount, 'tournament'),
        `${formatCount(point.entrantCount, 'entrant')}, ${formatCount(point.rebuyCount, 'rebuy')}`,
        point.addOnCount > 0 && formatCount(point.addOnCount, 'add-on'),
        ...currencies.map((currency) => formatRecordedAmount(point, currency)),
      ]}
    />
  );
}

/** Plots counts, or the amounts of one of `currencies`, over time. */
export function FigureChart({ tournaments, currencies }) {
  const nowMs = useServerTime(HOUR_MS);
  const [selectedMetric, setSelectedMetric] = useState('count');
  const currency = currencies.includes(selectedMetric) ? selectedMetric : null;
  const { interval, points } = useMemo(
    () => buildBuyInTimeline(tournaments, getDeviceTimeZone(), nowMs),
    [tournaments, nowMs],
  );
  const series = currency ? AMOUNT_SERIES : COUNT_SERIES;
  const title = `${currency ? 'Recorded amounts' : 'Buy-ins'} by ${interval}`;
  const metricOptions = [
    { value: 'count', label: 'Count' },
    ...currencies.map((code) => ({ value: code, label: currencies.length > 1 ? code : 'Amount' })),
  ];

  return (
    <Panel
      title={title}
      actions={
        currencies.length > 0 && (
          <SegmentedControl
            aria-label="Figure to plot"
            data={metricOptions}
            value={currency ?? 'count'}
            onChange={setSelectedMetric}
          />
        )
      }
    >
      <div role="img" aria-label={`${title}. The breakdown below lists the same figures.`}>
        <BarChart
          h={220}
          type="stacked"
          // Two tournaments can share a label, so the axis is keyed by index.
          data={points.map((point, index) => ({
            ...point,
            index,
            amount: point.amountsByCurrency[currency] ?? 0,
          }))}
          dataKey="index"
          series={series}
          maxBarWidth={44}
          barChartProps={{ margin: { top: 8, left: 10 } }}
          accessibilityLayer={false}
          gridColor={getColor('border')}
          textColor={getColor('textSecondary')}
          xAxisProps={{
            tickFormatter: (index) => points[index]?.label ?? '',
            minTickGap: 16,
            interval: 'equidistantPreserveStart',
          }}
          yAxisProps={{
            allowDecimals: false,
            width: 'auto',
            tickFormatter: (value) =>
              currency ? formatAmount(value, currency) : formatNumber(value),
          }}
          tooltipProps={{
            content: ({ label }) => <PointTooltip point={points[label]} currencies={currencies} />,
          }}
        />
      </div>
      <Group justify="center" mt="xs" fz="sm" c="dimmed">
        {series.map(({ label, color }) => (
          <Group key={label} gap={6}>
            <ColorSwatch color={color} size={10} withShadow={false} />
            {label}
          </Group>
        ))}
      </Group>
    </Panel>
  );
}
