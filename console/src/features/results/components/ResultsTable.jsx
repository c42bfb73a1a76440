import { formatPoints } from '@feltnight/domain/common';
import { PlayerLabel } from '../../../components/index.js';
import { Rank } from './Rank.jsx';
import classes from './RankingTable.module.css';

export function ResultsTable({ results }) {
  return (
    <table aria-label="Results" className={classes.table}>
      <thead>
        <tr>
          <th className={classes.rankHeader}>Finish</th>
          <th>Player</th>
          <th className={classes.count}>Buy-ins</th>
          <th className={classes.points}>Points</th>
        </tr>
      </thead>
      <tbody>
        {results.map(({ playerId, displayName, finishPosition, buyIns, points }) => (
          <tr key={playerId}>
            <td>
              <Rank rank={finishPosition} />
            </td>
            <td>
              <PlayerLabel displayName={displayName} />
            </td>
            <td className={classes.count}>{buyIns}</td>
            <td className={classes.points}>{formatPoints(points)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
