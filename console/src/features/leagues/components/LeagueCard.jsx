import { DELETE_LEAGUE } from '@feltnight/api/operations';
import { STANDINGS_QUERY } from '@feltnight/api/queries';
import { formatCount } from '@feltnight/domain/common';
import {
  describeChampions,
  describeLeagueSeason,
  describeSeasonRules,
  listChampions,
} from '@feltnight/domain/standings';
import { useLeaguePhase, useQuery } from '@feltnight/state';
import { Box, Button, Center, Group, Skeleton, Stack, Text, Title } from '@mantine/core';
import { mdiDelete, mdiPencil, mdiPodiumGold } from '@mdi/js';
import { Link } from 'react-router';
import {
  ActionMenu,
  ActionMenuItem,
  Badge,
  Icon,
  Panel,
  requestConfirmation,
  showOutcome,
} from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';
import { buildStandingsPath } from '../../results/buildStandingsPath.js';
import { RankedList } from '../../results/components/RankedList.jsx';

const LEADER_COUNT = 5;
const LEADERS_MIN_HEIGHT = 120;

const PHASE_BADGES = {
  upcoming: { tone: 'accent', children: 'Upcoming' },
  current: { tone: 'success', children: 'In season' },
  ended: { tone: 'neutral', children: 'Ended' },
};

function LeagueLeaders({ league, phase }) {
  const query = useQuery(STANDINGS_QUERY, { clubId: league.clubId, leagueId: league.id });
  if (query.isLoading) return <Skeleton h={LEADERS_MIN_HEIGHT} flex="1 0 auto" radius="md" />;

  const rows = query.data?.rows ?? [];
  if (rows.length === 0) {
    return (
      <Center mih={LEADERS_MIN_HEIGHT} flex={1} p="md" bdrs="md" bg={getColor('raised')}>
        <Text size="sm" c="dimmed" ta="center">
          {query.error
            ? "The standings didn't load."
            : 'No results yet. Choose this league when you plan a tournament.'}
        </Text>
      </Center>
    );
  }
  const champions = phase === 'ended' ? listChampions(rows) : [];
  return (
    <Box flex={1} p="sm" bdrs="md" bg={getColor('raised')}>
      <Text
        size="sm"
        fw={600}
        mb="sm"
        c={getColor(champions.length > 0 ? 'accent' : 'textSecondary')}
      >
        {champions.length > 0
          ? describeChampions(champions, league)
          : `After ${formatCount(query.data.tournamentCount, 'tournament')}`}
      </Text>
      <RankedList entries={rows.slice(0, LEADER_COUNT)} />
    </Box>
  );
}

export function LeagueCard({ league, onEdit }) {
  const deleteRequest = useClubOperation(DELETE_LEAGUE);
  const phase = useLeaguePhase(league);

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
        <div>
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
            {describeSeasonRules(league).join(' · ')}
          </Text>
        </div>
        <LeagueLeaders league={league} phase={phase} />
        <Group gap="xs">
          <Button
            component={Link}
            to={buildStandingsPath(league.clubId, league.id)}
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
