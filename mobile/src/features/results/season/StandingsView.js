import { hasRounds } from '@feltnight/domain/season';
import { Button, EmptyState, ScreenContent } from '../../../components/index.js';
import { StandingsBoard } from '../components/StandingsBoard.js';
import { RoundGrid } from './RoundGrid.js';
import { RaceChart } from './RaceChart.js';

/** `standings` as a `table`, a `race` or a grid of `nights`. */
export function StandingsView({ viewName, onChangeView, standings, league }) {
  if (viewName !== 'race' && viewName !== 'nights') {
    return <StandingsBoard standings={standings} league={league} />;
  }
  if (!hasRounds(standings)) {
    return (
      <ScreenContent hasBottomBar>
        <EmptyState
          icon="chart-timeline-variant"
          title="Not drawn yet"
          message="Every night so far appears here with the club's next result."
        >
          <Button label="See the table" variant="secondary" onPress={() => onChangeView('table')} />
        </EmptyState>
      </ScreenContent>
    );
  }
  if (viewName === 'nights') return <RoundGrid standings={standings} league={league} />;
  return (
    <StandingsBoard
      key="race"
      standings={standings}
      league={league}
      chart={<RaceChart standings={standings} />}
    />
  );
}
