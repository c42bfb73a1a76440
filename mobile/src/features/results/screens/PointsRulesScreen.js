import { CLUB_QUERY, LEAGUES_QUERY } from '@feltnight/api/queries';
import { formatNumber } from '@feltnight/domain/common';
import {
  describePointsSystem,
  listUsedVariables,
  selectPointsSystem,
} from '@feltnight/domain/points';
import { buildUsualInputs, describeSeasonRules } from '@feltnight/domain/standings';
import { combineQueries, useQuery } from '@feltnight/state';
import { StyleSheet } from 'react-native';
import {
  Card,
  Fill,
  HeroCard,
  HeroTitle,
  Icon,
  QueryState,
  Row,
  Screen,
  ScreenContent,
  ScreenHeader,
  SectionTitle,
  Stack,
  Text,
} from '../../../components/index.js';
import { ExamplePointsCard } from '../components/ExamplePointsCard.js';
import { useHistory } from '../useHistory.js';
import { useTournamentResults } from '../useTournamentResults.js';

const EXTRA_RULE =
  'A special night can be worth more. The organiser can give a bonus or a penalty, with a reason.';
const TIE_BREAK_RULE = 'Players level on points are ranked by wins, then by best finish.';

function RuleList({ rules }) {
  return (
    <Card>
      <Stack>
        {rules.map((rule) => (
          <Row key={rule} gap="sm" style={styles.rule}>
            <Icon name="check" size={20} color="accent" />
            <Fill>
              <Text>{rule}</Text>
            </Fill>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

function FormulaCard({ expression }) {
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="strong" selectable>
          {expression}
        </Text>
        {listUsedVariables(expression).map(({ name, meaning }) => (
          <Text key={name} variant="small" color="textSecondary">
            {name}: {meaning}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

/** `tournaments` are finished ones, newest first, from which the usual field is taken. */
function PointsRules({ pointsSystem, league, tournaments }) {
  const { name, description, rules } = describePointsSystem(pointsSystem);
  const isCustom = pointsSystem.type === 'custom';
  const usesBuyIn =
    isCustom &&
    listUsedVariables(pointsSystem.expression).some((variable) =>
      ['buyIn', 'cost'].includes(variable.name),
    );
  const inputs = buildUsualInputs(tournaments);
  const seasonRules = league ? describeSeasonRules(league).map((rule) => `${rule}.`) : [];
  return (
    <ScreenContent>
      <HeroCard>
        <HeroTitle title={name} />
        <Text color="onDark">{description}</Text>
      </HeroCard>
      <RuleList rules={[...rules, EXTRA_RULE]} />
      <ExamplePointsCard
        pointsSystem={pointsSystem}
        inputs={inputs}
        note={`On a normal night, with no knockouts${usesBuyIn ? ` and one buy-in of ${formatNumber(inputs.buyIn)}` : ''}`}
      />
      <SectionTitle icon="podium-gold" title={league?.name ?? 'The table'} />
      <RuleList rules={[...seasonRules, TIE_BREAK_RULE]} />
      {isCustom && (
        <>
          <SectionTitle icon="function-variant" title="The formula" />
          <FormulaCard expression={pointsSystem.expression} />
        </>
      )}
    </ScreenContent>
  );
}

/** Today's rules of a club or a league, or with `tournamentId` those that scored that tournament. */
export function PointsRulesScreen({ route }) {
  const { clubId, leagueId, tournamentId } = route.params;
  const tournamentQuery = useTournamentResults({ clubId, tournamentId });
  const tournament = tournamentQuery.data;
  const history = useHistory(clubId).data ?? [];
  const query = combineQueries(
    useQuery(CLUB_QUERY, { clubId }),
    useQuery(LEAGUES_QUERY, { clubId }),
    ...(tournamentId ? [tournamentQuery] : []),
  );

  function renderRules([club, leagues]) {
    const league = leagues.find(({ id }) => id === (tournament?.leagueId ?? leagueId)) ?? null;
    return (
      <PointsRules
        pointsSystem={tournament?.pointsSystem ?? selectPointsSystem(club, league)}
        league={league}
        tournaments={tournament?.results ? [tournament] : history}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="How points are earned"
        subtitle={tournament?.title ?? query.data?.[0].name}
      />
      <QueryState query={query} skeletonRows={[130, 120, 320]}>
        {renderRules}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ rule: { alignItems: 'flex-start' } });
