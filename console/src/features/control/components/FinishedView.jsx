import {
  formatBuyInTotal,
  formatPoints,
  joinDisplayNames,
  joinNames,
} from '@feltnight/domain/common';
import { countEntrants, listWinners, summarizeEntries } from '@feltnight/domain/tournament';
import { Button, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { mdiCrown } from '@mdi/js';
import { Link } from 'react-router';
import { Avatar, Icon, Panel, requestConfirmation, StatTile } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';
import { TopFinishersPanel } from '../../results/components/TopFinishersPanel.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useIsPending } from '../hooks/useIsPending.js';
import { ControlHeader } from './ControlHeader.jsx';
import { LatestEventsPanel } from './LatestEventsPanel.jsx';

// An imported tournament may not list its winner.
function describeWinners(winners) {
  if (winners.length === 0) return 'Finished';
  return `${joinDisplayNames(winners)} ${winners.length > 1 ? 'share the win' : 'wins'}`;
}

function WinnerPanel() {
  const { tournament, undoableEvents, isConnected, sendCommand } = useControl();
  const isReopening = useIsPending('reopenTournament');
  const winners = listWinners(tournament.results);
  const pointsLabels = new Set(winners.map(({ points }) => formatPoints(points)));
  const canReopen = undoableEvents.length === 0 && tournament.survivorCount > 0;

  async function undoFinish() {
    const isConfirmed = await requestConfirmation({
      title: `Reopen ${tournament.title}?`,
      message: 'Play goes on, and its points leave the standings until you finish it again.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed) sendCommand({ type: 'reopenTournament' });
  }

  return (
    <Panel
      py={40}
      bd={`1px solid ${getColor('accentBorder')}`}
      bg={`radial-gradient(circle at 50% 0, ${getColor('accentTint')}, ${getColor('card')} 70%)`}
    >
      <Stack align="center" gap={4} ta="center">
        <Icon path={mdiCrown} size={44} color="gold" />
        <Group justify="center" gap="xs">
          {winners.map(({ playerId, displayName }) => (
            <Avatar key={playerId} displayName={displayName} size={winners.length > 2 ? 64 : 88} />
          ))}
        </Group>
        <Title
          order={2}
          fz={{ base: 32, sm: 40 }}
          fw={800}
          mt="xs"
          style={{ overflowWrap: 'anywhere' }}
        >
          {describeWinners(winners)}
        </Title>
        {winners.length > 0 && (
          <Text c="dimmed">
            {joinNames([...pointsLabels])} points
            {winners.length > 1 && pointsLabels.size === 1 && ' each'}
          </Text>
        )}
        <Group justify="center" gap="xs" mt="md">
          <Button
            component={Link}
            to={buildClubPath(tournament.clubId, 'tournaments', tournament.id, 'results')}
          >
            See the results
          </Button>
          {canReopen && (
            <Button
              variant="default"
              disabled={!isConnected}
              loading={isReopening}
              onClick={undoFinish}
            >
              Undo: finish
            </Button>
          )}
        </Group>
      </Stack>
    </Panel>
  );
}

export function FinishedView() {
  const { tournament } = useControl();
  const summary = summarizeEntries(tournament, tournament.results);
  return (
    <>
      <ControlHeader />
      <Stack>
        <WinnerPanel />
        <SimpleGrid cols={2}>
          <StatTile label="Entrants" value={countEntrants(tournament.results, tournament)} />
          <StatTile label="Buy-ins" value={formatBuyInTotal(tournament, summary)} />
        </SimpleGrid>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <TopFinishersPanel results={tournament.results} />
          <LatestEventsPanel />
        </SimpleGrid>
      </Stack>
    </>
  );
}
