import { describeRankChange } from '@feltnight/domain/standings';
import { mdiArrowDownBold, mdiArrowUpBold } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import classes from './RankingTable.module.css';

export function RankChange({ rankChange }) {
  if (rankChange === 0) return null;
  return (
    <span
      role="img"
      aria-label={describeRankChange(rankChange)}
      className={classes.rankChange}
      data-up={rankChange > 0 || undefined}
    >
      <Icon path={rankChange > 0 ? mdiArrowUpBold : mdiArrowDownBold} size={13} />
      {Math.abs(rankChange)}
    </span>
  );
}
