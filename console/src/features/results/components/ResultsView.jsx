import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { formatDate, joinDisplayNames } from '@feltnight/domain/common';
import { describePointsMultiplier } from '@feltnight/domain/planning';
import { describeFormulaFailures, listWinners } from '@feltnight/domain/tournament';
import { useIsOnline, useQuery } from '@feltnight/state';
import { Anchor, Button, Grid, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPencil, mdiRestore } from '@mdi/js';
import { Link, useNavigate } from 'react-router';
import {
  Badge,
  Banner,
  Icon,
  PageHeader,
  Panel,
  QueryState,
  requestConfirmation,
  showError,
  TournamentStateBadge,
} from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { EventLog } from '../../commands/events/EventLog.jsx';
import { buildStandingsPath } from '../buildStandingsPath.js';
import { useCommandRequest } from '../../commands/queue/useSubmitCommand.js';
import { ShareResultsButton } from '../sharing/ShareButtons.jsx';
import { CorrectionForm } from '../entry/CorrectionForm.jsx';
import { PodiumPanel } from './PodiumPanel.jsx';
import { ResultFigures } from './ResultFigures.jsx';
import { ResultsTable } from './ResultsTable.jsx';

function ReopenButton({ tournament, disabled }) {
  const navigate = useNavigate();
  const request = useCommandRequest(tournament, 'Tournament reopened');

  async function reopenTournament() {
    const isConfirmed = await requestConfirmation({
      title: `Reopen ${tournament.title}?`,
      message:
        'The last players return to their table with the clock paused. Its points leave the standings until you finish it again.',
      confirmLabel: 'Reopen tournament',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSuccess, error } = await request.execute({ type: 'reopenTournament' });
    if (isSuccess) navigate(buildClubPath(tournament.clubId, 'tournaments', tournament.id, 'run'));
    else if (error) showError(error);
  }

  return (
    <Button
      variant="default"
      leftSection={<Icon path={mdiRestore} />}
      disabled={disabled}
      loading={request.isPending}
      onClick={reopenTournament}
    >
      Reopen
    </Button>
  );
}

function ResultPanels({ tournament, league, registrationsQuery }) {
  const { clubId, results } = tournament;
  const formulaFailures = describeFormulaFailures(tournament);
  return (
    <Stack>
      {formulaFailures && (
        <Banner tone="warning">
          {formulaFailures} They got 0 for their position. Select their points to adjust them.
        </Banner>
      )}
      <ResultFigures tournament={tournament} />
      <Grid>
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <Panel
            title="Results"
            description="Select a player's points to see their parts or adjust them."
            actions={
              <Anchor
                component={Link}
                to={buildStandingsPath(clubId, league?.id)}
                size="sm"
                fw={600}
              >
                See the standings
              </Anchor>
            }
          >
            <ResultsTable tournament={tournament} />
          </Panel>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <Stack>
            <PodiumPanel
              entries={results.map((result) => ({ ...result, rank: result.finishPosition }))}
            />
            <Panel title="Event log">
              <QueryState query={registrationsQuery} skeletonHeights={[36, 36, 36]}>
                {(registrations) => (
                  <EventLog tournament={tournament} registrations={registrations} />
                )}
              </QueryState>
            </Panel>
          </Stack>
        </Grid.Col>
      </Grid>
    </Stack>
  );
}

/** A finished `tournament`, with its correction form and event log. */
export function ResultsView({ tournament, leagues }) {
  const { clubId, title, startsAt, importId, survivorCount } = tournament;
  const winners = listWinners(tournament.results);
  const isOnline = useIsOnline();
  const [isCorrecting, correction] = useDisclosure();
  const league = leagues.find(({ id }) => id === tournament.leagueId);
  const registrationsQuery = useQuery(REGISTRATIONS_QUERY, { clubId, tournamentId: tournament.id });
  return (
    <>
      <PageHeader
        title={title}
        description={[
          formatDate(startsAt),
          league?.name,
          describePointsMultiplier(tournament),
          winners.length > 1 && `Won by ${joinDisplayNames(winners)}`,
        ]
          .filter(Boolean)
          .join(' · ')}
        badge={
          importId ? (
            <Badge tone="neutral">Imported</Badge>
          ) : (
            <TournamentStateBadge state="finished" />
          )
        }
        backPath={buildClubPath(clubId, 'tournaments', tournament.id)}
      >
        {!isCorrecting && (
          <>
            <ShareResultsButton tournament={tournament} />
            {survivorCount > 0 && <ReopenButton tournament={tournament} disabled={!isOnline} />}
            <Button
              leftSection={<Icon path={mdiPencil} />}
              disabled={!isOnline}
              onClick={correction.open}
            >
              Correct results
            </Button>
          </>
        )}
      </PageHeader>
      {isCorrecting ? (
        <CorrectionForm
          tournament={tournament}
          registrations={registrationsQuery.data ?? []}
          leagues={leagues}
          onClose={correction.close}
        />
      ) : (
        <ResultPanels
          tournament={tournament}
          league={league}
          registrationsQuery={registrationsQuery}
        />
      )}
    </>
  );
}
