import {
  CANCELLED_TOURNAMENTS_QUERY,
  DRAFT_TOURNAMENTS_QUERY,
  FINISHED_TOURNAMENTS_QUERY,
  LEAGUES_QUERY,
  OPEN_TOURNAMENTS_QUERY,
} from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { splitScheduledTournaments } from '@feltnight/domain/registration';
import { combineQueries, usePagedQuery, useQuery, useServerTime } from '@feltnight/state';
import { Button, SegmentedControl, Stack } from '@mantine/core';
import {
  mdiCalendarPlus,
  mdiCalendarRemove,
  mdiFlagCheckered,
  mdiFormatListNumbered,
} from '@mdi/js';
import { Link, useSearchParams } from 'react-router';
import {
  EmptyState,
  Icon,
  LoadMoreButton,
  PageHeader,
  Panel,
  QueryState,
} from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { NewTournamentButton } from '../components/NewTournamentButton.jsx';
import { TournamentList } from '../components/TournamentList.jsx';

const PAGE_SIZE = 20;
const SKELETON_HEIGHTS = [130, 280];

const VIEW_OPTIONS = [
  { value: 'planned', label: 'Planned' },
  { value: 'finished', label: 'Finished' },
  { value: 'cancelled', label: 'Cancelled' },
];

const PAST_VIEWS = {
  finished: {
    listQuery: FINISHED_TOURNAMENTS_QUERY,
    icon: mdiFlagCheckered,
    title: 'No finished tournaments',
    message: 'A tournament moves here, with its results, as soon as it ends.',
  },
  cancelled: {
    listQuery: CANCELLED_TOURNAMENTS_QUERY,
    icon: mdiCalendarRemove,
    title: 'No cancelled tournaments',
    message: 'A tournament that you cancel is kept here.',
  },
};

function PlannedTournaments({ clubId, leagues }) {
  const query = combineQueries(
    useQuery(OPEN_TOURNAMENTS_QUERY, { clubId }),
    useQuery(DRAFT_TOURNAMENTS_QUERY, { clubId }),
  );
  const nowMs = useServerTime();

  function renderSections([open, drafts]) {
    const { upcoming, overdue } = splitScheduledTournaments(open, nowMs);
    const sections = [
      { title: 'Live now', tournaments: open.filter(isInProgress) },
      {
        title: 'Overdue',
        description:
          'These were never started. Open one to enter its result, move it or cancel it.',
        tournaments: overdue,
      },
      { title: 'Upcoming', tournaments: upcoming },
      { title: 'Drafts', description: 'Only organisers see these.', tournaments: drafts },
    ].filter(({ tournaments }) => tournaments.length > 0);

    if (sections.length === 0) {
      return (
        <EmptyState
          icon={mdiCalendarPlus}
          title="Nothing planned"
          message="Publish a tournament and your members can register from their phones."
        >
          <NewTournamentButton variant="light">Plan a tournament</NewTournamentButton>
        </EmptyState>
      );
    }
    return sections.map(({ title, description, tournaments }) => (
      <Panel key={title} title={title} description={description} pb={6}>
        <TournamentList tournaments={tournaments} leagues={leagues} />
      </Panel>
    ));
  }

  return (
    <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {renderSections}
    </QueryState>
  );
}

function PastTournaments({ clubId, leagues, view: { listQuery, ...emptyState } }) {
  const query = usePagedQuery(
    listQuery,
    { clubId },
    { orderField: 'startsAt', pageSize: PAGE_SIZE },
  );

  function renderList(tournaments) {
    if (tournaments.length === 0) return <EmptyState {...emptyState} />;
    return (
      <>
        <Panel py={6}>
          <TournamentList tournaments={tournaments} leagues={leagues} />
        </Panel>
        <LoadMoreButton query={query}>Show older</LoadMoreButton>
      </>
    );
  }

  return (
    <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {renderList}
    </QueryState>
  );
}

export function TournamentsPage() {
  const clubId = useClub().id;
  const leagues = useQuery(LEAGUES_QUERY, { clubId }).data;
  const [searchParams, setSearchParams] = useSearchParams();
  const view = VIEW_OPTIONS.find(({ value }) => value === searchParams.get('view'))?.value;

  return (
    <>
      <PageHeader title="Tournaments">
        <Button
          component={Link}
          to={buildClubPath(clubId, 'tournaments', 'enter-result')}
          variant="default"
          leftSection={<Icon path={mdiFormatListNumbered} />}
        >
          Enter a result
        </Button>
        <NewTournamentButton />
      </PageHeader>
      <Stack gap="sm">
        <SegmentedControl
          aria-label="Tournaments to show"
          size="md"
          maw={400}
          data={VIEW_OPTIONS}
          value={view ?? 'planned'}
          onChange={(value) => setSearchParams({ view: value }, { replace: true })}
        />
        {PAST_VIEWS[view] ? (
          <PastTournaments clubId={clubId} leagues={leagues} view={PAST_VIEWS[view]} />
        ) : (
          <PlannedTournaments clubId={clubId} leagues={leagues} />
        )}
      </Stack>
    </>
  );
}
