import { STANDINGS_QUERY } from '@feltnight/api/queries';
import { formatCount } from '@feltnight/domain/common';
import { describePointsSystem } from '@feltnight/domain/points';
import {
  describeChampions,
  describeLeagueSeason,
  describeSeasonRules,
  listChampions,
} from '@feltnight/domain/standings';
import { useLeaguePhase, useQuery } from '@feltnight/state';
import { Box, Button, Center, Group, Skeleton, Stack, Text, Title } from '@mantine/core';
import { mdiPodiumGold } from '@mdi/js';
import { Link } from 'react-router';
import { Badge, Banner, Icon, Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { buildStandingsPath } from '../../results/buildStandingsPath.js';
import { RankedList } from '../../results/components/RankedList.jsx';
import { LeagueMenu } from './LeagueMenu.jsx';

const LEADER_COUNT = 5;
const LEADERS_MIN_HEIGHT = 120;

const PHASE_BADGES = {
  upcoming: { tone: 'accent', children: 'Upcoming' },
  current: { tone: 'success', children: 'In season' },
  ended: { tone: 'neutral', children: 'Ended' },
};

const SEASON_ACTIONS = {
  current: { kind: 'close', label: 'Close season' },
  ended: { kind: 'next', label: 'Next season' },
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

/** `onOpenDialog(kind)` opens the `edit`, `recalculate`, `close` or `next` dialog. */
export function LeagueCard({ league, today, onOpenDialog }) {
  const phase = useLeaguePhase(league);
  const seasonAction = SEASON_ACTIONS[phase];
  const rules = describeSeasonRules(league);
  if (league.pointsSystem) rules.push(describePointsSystem(league.pointsSystem).name);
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
            {rules.join(' · ')}
          </Text>
        </div>
        {league.recalculation?.isComplete === false && (
          <Banner tone="warning">
            A recalculation has not finished. If this stays, recalculate again or undo it.
          </Banner>
        )}
        <LeagueLeaders league={league} phase={phase} />
        <Group gap="xs">
          <Button
            component={Link}
            to={buildStandingsPath(league.clubId, league.id)}
            variant="default"
            flex={1}
            px="xs"
            miw="fit-content"
            leftSection={<Icon path={mdiPodiumGold} />}
          >
            Standings
          </Button>
          {seasonAction && (
            <Button
              variant="default"
              flex={1}
              px="xs"
              miw="fit-content"
              onClick={() => onOpenDialog(seasonAction.kind)}
            >
              {seasonAction.label}
            </Button>
          )}
          <LeagueMenu league={league} today={today} onOpenDialog={onOpenDialog} />
        </Group>
      </Stack>
    </Panel>
  );
}
