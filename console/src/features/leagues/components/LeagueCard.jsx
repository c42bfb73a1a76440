import {
  describeLeagueSeason,
  formatCount,
  formatPoints,
  getLeaguePhase,
  listLeagueChampions,
} from '@feltnight/domain';
import { useQuery, useServerTime } from '@feltnight/state';
import { Box, Button, Group, Skeleton, Stack, Text, Title } from '@mantine/core';
import { mdiDelete, mdiPencil, mdiPodiumGold } from '@mdi/js';
import { Link } from 'react-router';
import {
  ActionMenu,
  ActionMenuItem,
  Badge,
  Icon,
  Panel,
  PlayerLabel,
  requestConfirmation,
  showOutcome,
} from '../../../components/index.js';
import { buildClubPath, useClubOperation } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';

const PHASE_BADGES = {
  upcoming: { tone: 'accent', children: 'Upcoming' },
  current: { tone: 'success', children: 'In season' },
  ended: { tone: 'neutral', children: 'Ended' },
};

function describeCountedResults({ countedResultCount }) {
  if (!countedResultCount) return 'Every result counts';
  return countedResultCount === 1
    ? 'Best result counts'
    : `Best ${countedResultCount} results count`;
}

function LeagueLeader({ league }) {
  const nowMs = useServerTime();
  const openTournaments = useQuery('openTournaments', { clubId: league.clubId }).data;
  const query = useQuery('standings', { clubId: league.clubId, leagueId: league.id });
  if (query.isLoading) return <Skeleton h={62} radius="md" />;
  const leaders = query.data?.rows.filter(({ rank }) => rank === 1) ?? [];
  const hasChampion = listLeagueChampions(league, leaders, { openTournaments, nowMs }).length > 0;
  return (
    <Group h={62} px="sm" bdrs="md" bg={getColor('raised')} wrap="nowrap" justify="space-between">
      {leaders.length === 0 ? (
        <Text size="sm" c="dimmed">
          {query.error ? "The standings didn't load." : 'No results yet.'}
        </Text>
      ) : (
        <>
          <PlayerLabel
            displayName={leaders.map(({ displayName }) => displayName).join(', ')}
            detail={`${hasChampion ? 'Champion' : 'Leading'} after ${formatCount(query.data.tournamentCount, 'tournament')}`}
          />
          <Text fw={700} c={getColor('accent')} flex="none">
            {formatPoints(leaders[0].points)} pts
          </Text>
        </>
      )}
    </Group>
  );
}

export function LeagueCard({ league, today, onEdit }) {
  const deleteRequest = useClubOperation('deleteLeague');
  const phase = getLeaguePhase(league, today);

  async function deleteLeague() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${league.name}?`,
      message: 'A league can be deleted only while no tournament belongs to it.',
      confirmLabel: 'Delete league',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await deleteRequest.execute({ leagueId: league.id });
    showOutcome(outcome, `${league.name} deleted.`);
  }

  return (
    <Panel component="article" aria-label={league.name}>
      <Stack h="100%" gap="sm">
        <Box flex={1}>
          <Group justify="space-between" align="flex-start" wrap="nowrap" gap="xs">
            <Title order={2} style={{ overflowWrap: 'anywhere' }}>
              {league.name}
            </Title>
            <Badge {...PHASE_BADGES[phase]} />
          </Group>
          <Text size="sm" c="dimmed">
            {describeLeagueSeason(league)}
          </Text>
          <Text size="sm" c="dimmed">
            {describeCountedResults(league)}
          </Text>
        </Box>
        <LeagueLeader league={league} />
        <Group gap="xs">
          <Button
            component={Link}
            to={`${buildClubPath(league.clubId, 'standings')}?league=${league.id}`}
            variant="default"
            flex={1}
            leftSection={<Icon path={mdiPodiumGold} />}
          >
            Standings
          </Button>
          <ActionMenu label={`More actions for ${league.name}`} isLoading={deleteRequest.isPending}>
            <ActionMenuItem icon={mdiPencil} onClick={onEdit}>
              Edit
            </ActionMenuItem>
            <ActionMenuItem icon={mdiDelete} isDestructive onClick={deleteLeague}>
              Delete
            </ActionMenuItem>
          </ActionMenu>
        </Group>
      </Stack>
    </Panel>
  );
}
