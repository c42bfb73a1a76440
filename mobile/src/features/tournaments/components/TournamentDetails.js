import { formatBuyIn, formatNumber, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { describeLevelDurations } from '@feltnight/domain/registration';
import { useUser } from '@feltnight/state';
import {
  Badge,
  Banner,
  ErrorBanner,
  LevelTable,
  ScreenContent,
  SectionTitle,
  Skeleton,
  StatTile,
  StatTileRow,
} from '../../../components/index.js';
import { formatWinnerNames } from '../../results/formatWinnerNames.js';
import { useRosterSummary } from '../useRosterSummary.js';
import { CalendarButton } from './CalendarButton.js';
import { PlayersCard } from './PlayersCard.js';
import { RulesCard } from './RulesCard.js';
import { TournamentHero } from './TournamentHero.js';

const STATE_NOTICES = {
  draft: { tone: 'warning', message: "Members can't see this until you publish it." },
  cancelled: { tone: 'danger', message: 'This tournament was cancelled. It gives no points.' },
};

function describeOutcome(results, userId) {
  const winnerNames = formatWinnerNames(results);
  const winnerText = winnerNames ? `${winnerNames} won.` : 'The results are in.';
  const ownResult = results.find(({ playerId }) => playerId === userId);
  if (!ownResult) return winnerText;
  const pointsText = `${formatPoints(ownResult.points)} points`;
  if (ownResult.finishPosition === 1) return `You won, for ${pointsText}.`;
  return `${winnerText} You finished ${formatOrdinal(ownResult.finishPosition)}, for ${pointsText}.`;
}

// Offline, the count that a list has stored is all there is to show.
function StoredCountTile({ tournament }) {
  const { registeredCount } = useRosterSummary(tournament);
  if (registeredCount === undefined) return null;
  return (
    <StatTileRow>
      <StatTile label="Registered" value={`${registeredCount}/${tournament.capacity}`} />
    </StatTileRow>
  );
}

function PlayersSection({ tournament, registrationsQuery: { data, error, retry } }) {
  if (data || tournament.results) {
    return <PlayersCard tournament={tournament} registrations={data} />;
  }
  if (!error) return <Skeleton rows={[120]} />;
  return (
    <>
      {tournament.state === 'scheduled' && <StoredCountTile tournament={tournament} />}
      <ErrorBanner error={error} onRetry={retry} />
    </>
  );
}

export function TournamentDetails({ tournament, registrationsQuery }) {
  const user = useUser();
  const { state, levels, results, startingStack, rebuyStack } = tournament;
  const notice = STATE_NOTICES[state];
  // An imported tournament has results but no structure.
  const hasStructure = levels?.length > 0;
  return (
    <ScreenContent hasBottomBar>
      <TournamentHero tournament={tournament} />
      {notice && <Banner {...notice} />}
      {results && (
        <Banner tone="accent" icon="trophy" message={describeOutcome(results, user.id)} />
      )}
      <StatTileRow>
        <StatTile label="Buy-in" value={formatBuyIn(tournament)} />
        {hasStructure && <StatTile label="Stack" value={formatNumber(startingStack)} />}
        {hasStructure && <StatTile label="Levels" value={describeLevelDurations(levels)} />}
      </StatTileRow>
      {!notice && (
        <PlayersSection tournament={tournament} registrationsQuery={registrationsQuery} />
      )}
      {state === 'scheduled' && <CalendarButton tournament={tournament} />}
      <RulesCard tournament={tournament} />
      {hasStructure && (
        <>
          <SectionTitle
            icon="stairs-up"
            title="Structure"
            trailing={!rebuyStack && <Badge tone="neutral" label="No rebuys" />}
          />
          <LevelTable levels={levels} />
        </>
      )}
    </ScreenContent>
  );
}
