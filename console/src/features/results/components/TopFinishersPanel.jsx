import { Panel } from '../../../components/index.js';
import { RankedList } from './RankedList.jsx';

const LISTED_RESULT_COUNT = 5;

export function TopFinishersPanel({ results }) {
  const entries = results
    .filter(({ finishPosition }, index) => index < LISTED_RESULT_COUNT || finishPosition === 1)
    .map((result) => ({ ...result, rank: result.finishPosition }));
  return (
    <Panel title="Top finishers">
      <RankedList entries={entries} />
    </Panel>
  );
}
