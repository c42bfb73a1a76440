import { formatBuyInTotal, formatPoints } from '@feltnight/domain/common';
import { summarizeEntries } from '@feltnight/domain/tournament';
import { Button, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { mdiCrown } from '@mdi/js';
import { Link } from 'react-router';
import { Avatar, Icon, Panel, requestConfirmation, StatTile } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';
import { TopFinishersPanel } from '../../results/components/TopFinishersPanel.jsx';
import { useControl } from '../hooks/controlContext.js';
import { ControlHeader } from './ControlHeader.jsx';
import { LatestEventsPanel } from './LatestEventsPanel.jsx';

function WinnerPanel() {
  const { tournament, undoableEvents, isConnected, sendCommand } = useControl();
  const [winner] = tournament.results;
  const canReopen = undoableEvents.length === 0 && !tournament.importId;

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
        <Avatar displayName={winner.displayName} size={88} />
        <Title order={2} fz={40} fw={800} mt="xs" style={{ overflowWrap: 'anywhere' }}>
          {winner.displayName} wins
        </Title>
        <Text c="dimmed">{formatPoints(winner.points)} points</Text>
        <Group justify="center" gap="xs" mt="md">
          <Button
            component={Link}
            to={buildClubPath(tournament.clubId, 'tournaments', tournament.id, 'results')}
          >
            See the results
          </Button>
          {canReopen && (
            <Button variant="default" disabled={!isConnected} onClick={undoFinish}>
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
          <StatTile label="Entrants" value={tournament.results.length} />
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
