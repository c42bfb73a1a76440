import {
  CLUB_SUMMARY_PAGES_QUERY,
  LEAGUES_QUERY,
  OPEN_TOURNAMENTS_QUERY,
} from '@feltnight/api/queries';
import { combineQueries, useQuery } from '@feltnight/state';
import { Button, Stack } from '@mantine/core';
import { mdiChartBar } from '@mdi/js';
import { Link } from 'react-router';
import { EmptyState, PageHeader, Panel, QueryState } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { NewTournamentButton } from '../../planning/components/NewTournamentButton.jsx';
import { BuyInFigures } from '../components/BuyInFigures.jsx';
import { FirstSteps } from '../components/FirstSteps.jsx';
import { NextTournament } from '../components/NextTournament.jsx';
import { PendingRequests } from '../components/PendingRequests.jsx';
import classes from './OverviewPage.module.css';

export function OverviewPage() {
  const clubId = useClub().id;
  const tournamentsQuery = useQuery(OPEN_TOURNAMENTS_QUERY, { clubId });
  const figuresQuery = combineQueries(
    useQuery(CLUB_SUMMARY_PAGES_QUERY, { clubId }),
    useQuery(LEAGUES_QUERY, { clubId }),
  );

  function renderFigures([pages, leagues]) {
    if (pages.length > 0) return <BuyInFigures pages={pages} leagues={leagues} />;
    return (
      <>
        <FirstSteps openTournaments={tournamentsQuery.data ?? []} />
        <Panel py={0}>
          <EmptyState
            icon={mdiChartBar}
            title="No buy-in figures yet"
            message="They appear after your first tournament, or straight away if you bring your past seasons."
          >
            <Button component={Link} to={buildClubPath(clubId, 'import')} variant="default">
              Import past results
            </Button>
          </EmptyState>
        </Panel>
      </>
    );
  }

  return (
    <>
      <PageHeader title="Overview">
        <NewTournamentButton variant="default" />
      </PageHeader>
      <Stack gap="sm">
        <div className={classes.top}>
          <NextTournament query={tournamentsQuery} />
          <PendingRequests />
        </div>
        <QueryState query={figuresQuery} skeletonHeights={[[84, 84, 84, 84, 84], 320, 320]}>
          {renderFigures}
        </QueryState>
      </Stack>
    </>
  );
}
