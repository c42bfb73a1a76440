import {
  convertToBigBlinds,
  formatBuyInTotal,
  formatNumber,
  summarizeEntrants,
} from '@feltnight/domain';
import { useClockLevel } from '@feltnight/state';
import { StatTile } from '../../../components/index.js';
import { useControl } from '../hooks/controlContext.js';
import classes from './ControlLayout.module.css';

export function EntrantStats() {
  const { tournament, registrations } = useControl();
  const { blindLevel } = useClockLevel(tournament);
  const summary = summarizeEntrants(tournament, registrations);
  return (
    <div className={classes.stats}>
      <StatTile label="Players" value={`${summary.remainingCount}/${summary.entrantCount}`} />
      <StatTile
        label="Average stack"
        value={formatNumber(summary.averageStack)}
        suffix={`${formatNumber(convertToBigBlinds(summary.averageStack, blindLevel))}\u00a0BB`}
      />
      <StatTile label="Total chips" value={formatNumber(summary.totalChips)} />
      <StatTile label="Buy-ins" value={formatBuyInTotal(tournament, summary.buyInCount)} />
    </div>
  );
}
