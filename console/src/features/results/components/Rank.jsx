import { getColor } from '../../../theme/theme.js';
import classes from './Ranking.module.css';

const MEDALS_BY_RANK = { 1: 'gold', 2: 'silver', 3: 'bronze' };

/** Returns the style that sets `--medal-color` for `rank`, or undefined below 3rd. */
export function getMedalStyle(rank) {
  return MEDALS_BY_RANK[rank] && { '--medal-color': getColor(MEDALS_BY_RANK[rank]) };
}

export function Rank({ rank }) {
  return (
    <span className={classes.rank} data-medal={MEDALS_BY_RANK[rank]} style={getMedalStyle(rank)}>
      {rank}
    </span>
  );
}
