import { Anchor, Center, Paper, SimpleGrid, Text, VisuallyHidden } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { Link } from 'react-router';
import { Icon, Panel } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';

function listSteps(club, [firstTournament]) {
  return [
    {
      title: 'Invite your players',
      message: `They join in the Feltnight app with the code ${club.joinCode}.`,
      path: 'members',
      isDone: club.memberCount > 1,
    },
    {
      title: 'Publish a tournament',
      message: 'Pick a date and a blind structure. Members are notified.',
      path: 'tournaments/new',
      isDone: Boolean(firstTournament),
    },
    {
      title: 'Run the night',
      message: 'Start the clock and record knockouts. Points and standings follow.',
      path: firstTournament ? `tournaments/${firstTournament.id}/run` : 'tournaments',
      isDone: false,
    },
  ];
}

/** Guides a club that has no finished tournament yet. */
export function FirstSteps({ openTournaments }) {
  const club = useClub();
  const steps = listSteps(club, openTournaments);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Panel title="First steps" description={`${doneCount} of ${steps.length} done`}>
      <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="sm">
        {steps.map(({ title, message, path, isDone }, index) => (
          <Paper key={title} p="md" bg={getColor('raised')}>
            <Center
              w={32}
              h={32}
              mb="xs"
              bdrs="50%"
              fw={700}
              bg={getColor(isDone ? 'successTint' : 'primary')}
              c={getColor(isDone ? 'success' : 'onPrimary')}
            >
              {isDone ? <Icon path={mdiCheck} /> : index + 1}
            </Center>
            <Anchor component={Link} to={buildClubPath(club.id, path)} fw={700}>
              {title}
              {isDone && <VisuallyHidden> (done)</VisuallyHidden>}
            </Anchor>
            <Text size="sm" c="dimmed">
              {message}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
    </Panel>
  );
}
