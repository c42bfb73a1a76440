import { PAIR_DISPLAY } from '@feltnight/api/operations';
import { OPEN_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { formatDate, isOrganiser } from '@feltnight/domain/common';
import {
  combineQueries,
  useApi,
  useMemberships,
  useQueries,
  useRequest,
  useServerTime,
} from '@feltnight/state';
import { Button, NativeSelect, Stack, Text, Title } from '@mantine/core';
import { mdiTelevision } from '@mdi/js';
import { useState } from 'react';
import { Link, useNavigate, useParams } from 'react-router';
import {
  CenteredPage,
  ErrorBanner,
  MessagePage,
  Panel,
  PendingQueryPage,
  showSuccess,
} from '../../../components/index.js';
import { usePageTitle } from '../../../hooks/usePageTitle.js';
import { buildClubPath } from '../../../navigation/clubContext.js';

function sortByTimeDistance(tournaments, nowMs) {
  const getDistanceMs = (tournament) =>
    isInProgress(tournament) ? 0 : Math.abs(tournament.startsAt - nowMs);
  return [...tournaments].sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
}

function PairingForm({ tournaments, nowMs }) {
  const { code } = useParams();
  const api = useApi();
  const navigate = useNavigate();
  const [selectedId, setSelectedId] = useState(tournaments[0].id);
  const { id: tournamentId, clubId } =
    tournaments.find(({ id }) => id === selectedId) ?? tournaments[0];
  const request = useRequest(() =>
    api.executeOperation(PAIR_DISPLAY, { clubId, tournamentId, code }),
  );
  usePageTitle('Pair a TV');

  async function pairDisplay() {
    const { isSuccess } = await request.execute();
    if (!isSuccess) return;
    showSuccess('TV paired.');
    navigate(buildClubPath(clubId, 'tournaments', tournamentId, 'run'), { replace: true });
  }

  return (
    <CenteredPage>
      <Panel p="lg">
        <Stack gap="md">
          <Title order={1}>Pair this TV?</Title>
          <Text c="dimmed">
            Go ahead only if the TV in front of you shows{' '}
            <Text span fw={700} c="bright">
              {code}
            </Text>
            . For a day it can then show this tournament and its league table, and nothing else.
          </Text>
          <NativeSelect
            label="Tournament"
            value={tournamentId}
            data={tournaments.map(({ id, title, startsAt }) => ({
              value: id,
              label: `${title} · ${formatDate(startsAt, 'dayMonth', nowMs)}`,
            }))}
            onChange={(event) => setSelectedId(event.currentTarget.value)}
          />
          <ErrorBanner error={request.error} />
          <Button loading={request.isPending} onClick={pairDisplay}>
            Pair TV
          </Button>
        </Stack>
      </Panel>
    </CenteredPage>
  );
}

/** The target of a TV's QR code. */
export function ConfirmPairingPage() {
  const memberships = useMemberships();
  const tournamentQueries = useQueries(
    OPEN_TOURNAMENTS_QUERY,
    memberships.activeMemberships.filter(isOrganiser).map(({ clubId }) => ({ clubId })),
  );
  const query = combineQueries(memberships, ...tournamentQueries);
  const nowMs = useServerTime();
  if (!query.data) return <PendingQueryPage query={query} />;
  const tournaments = tournamentQueries.flatMap(({ data }) => data);
  if (tournaments.length > 0) {
    return <PairingForm tournaments={sortByTimeDistance(tournaments, nowMs)} nowMs={nowMs} />;
  }
  return (
    <MessagePage
      icon={mdiTelevision}
      title="Nothing to show yet"
      message="Only an organiser can pair a TV, with a published tournament of their club."
    >
      <Button component={Link} to="/">
        Go to my clubs
      </Button>
    </MessagePage>
  );
}
