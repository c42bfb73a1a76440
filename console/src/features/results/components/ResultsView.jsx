import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { formatBuyIn, formatDate, formatNumber } from '@feltnight/domain/common';
import { calculateResultFigures } from '@feltnight/domain/standings';
import { useIsOnline, useQuery } from '@feltnight/state';
import { Anchor, Button, Grid, SimpleGrid, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPencil, mdiRestore } from '@mdi/js';
import { Link, useNavigate } from 'react-router';
import {
  Badge,
  Icon,
  PageHeader,
  Panel,
  QueryState,
  requestConfirmation,
  showError,
  StatTile,
  TournamentStateBadge,
} from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { EventLog } from '../../commands/events/EventLog.jsx';
import { buildStandingsPath } from '../buildStandingsPath.js';
import { useCommandRequest } from '../../commands/queue/useSubmitCommand.js';
import { CorrectionForm } from './CorrectionForm.jsx';
import { PodiumPanel } from './PodiumPanel.jsx';
import { ResultsTable } from './ResultsTable.jsx';

function ResultFigures({ tournament }) {
  const { entrantCount, buyInCount, rebuyCount, recordedLabel } =
    calculateResultFigures(tournament);
  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }} mb="md">
      <StatTile label="Entrants" value={formatNumber(entrantCount)} />
      <StatTile label="Buy-ins" value={formatNumber(buyInCount)} />
      <StatTile label="Rebuys" value={formatNumber(rebuyCount)} />
      {recordedLabel ? (
        <StatTile
          label="Recorded"
          value={recordedLabel}
          suffix={`${formatBuyIn(tournament)} each`}
        />
      ) : (
        <StatTile label="Buy-in" value={formatBuyIn(tournament)} />
      )}
    </SimpleGrid>
  );
}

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

function EventLogPanel({ tournament }) {
  const query = useQuery(REGISTRATIONS_QUERY, {
    clubId: tournament.clubId,
    tournamentId: tournament.id,
  });
  return (
    <Panel title="Event log">
      <QueryState query={query} skeletonHeights={[36, 36, 36]}>
        {(registrations) => <EventLog tournament={tournament} registrations={registrations} />}
      </QueryState>
    </Panel>
  );
}

/** A finished `tournament`, with its correction form and event log. */
export function ResultsView({ tournament, leagues }) {
  const { clubId, title, startsAt, results, importId } = tournament;
  const isOnline = useIsOnline();
  const [isCorrecting, correction] = useDisclosure();
  const league = leagues.find(({ id }) => id === tournament.leagueId);
  const standingsPath = buildStandingsPath(clubId, league?.id);
  return (
    <>
      <PageHeader
        title={title}
        description={[formatDate(startsAt), league?.name].filter(Boolean).join(' · ')}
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
            {!importId && <ReopenButton tournament={tournament} disabled={!isOnline} />}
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
      <ResultFigures tournament={tournament} />
      <Grid>
        <Grid.Col span={{ base: 12, lg: 7 }}>
          {isCorrecting ? (
            <CorrectionForm tournament={tournament} leagues={leagues} onClose={correction.close} />
          ) : (
            <Panel
              title="Results"
              actions={
                <Anchor component={Link} to={standingsPath} size="sm" fw={600}>
                  See the standings
                </Anchor>
              }
            >
              <ResultsTable results={results} />
            </Panel>
          )}
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <Stack>
            <PodiumPanel
              entries={results.map((result) => ({ ...result, rank: result.finishPosition }))}
            />
            <EventLogPanel tournament={tournament} />
          </Stack>
        </Grid.Col>
      </Grid>
    </>
  );
}
