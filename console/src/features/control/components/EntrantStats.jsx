import { formatBuyInTotal, formatNumber } from '@feltnight/domain/common';
import { convertToBigBlinds, summarizeEntries } from '@feltnight/domain/tournament';
import { useClockLevel } from '@feltnight/state';
import { StatTile } from '../../../components/index.js';
import { useControl } from '../hooks/controlContext.js';
import classes from './ControlLayout.module.css';

const MIN_DENSE_CHIP_COUNT = 10_000_000;

export function EntrantStats() {
  const { tournament, registrations } = useControl();
  const { blindLevel } = useClockLevel(tournament);
  const summary = summarizeEntries(tournament, registrations);
  const isDense = summary.totalChips >= MIN_DENSE_CHIP_COUNT;
  return (
    <div className={classes.stats}>
      <StatTile
        isDense={isDense}
        label="Players"
        value={`${summary.remainingCount}/${summary.entrantCount}`}
      />
      <StatTile
        isDense={isDense}
        label="Average stack"
        value={formatNumber(summary.averageStack)}
        suffix={`${formatNumber(convertToBigBlinds(summary.averageStack, blindLevel))}\u00a0BB`}
      />
      <StatTile isDense={isDense} label="Total chips" value={formatNumber(summary.totalChips)} />
      <StatTile isDense={isDense} label="Buy-ins" value={formatBuyInTotal(tournament, summary)} />
    </div>
  );
}
