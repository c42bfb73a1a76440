import { Box, Center, SimpleGrid, Text, VisuallyHidden } from '@mantine/core';
import { mdiCheck, mdiChevronRight } from '@mdi/js';
import { Link } from 'react-router';
import { Icon, Panel } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';
import classes from './FirstSteps.module.css';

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
      message: 'Pick a date and a blind structure. Members see it in the app.',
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
      <SimpleGrid cols={{ base: 1, lg: 3 }} spacing="sm">
        {steps.map(({ title, message, path, isDone }, index) => (
          <Link key={title} to={buildClubPath(club.id, path)} className={classes.step}>
            <Center
              w={32}
              h={32}
              flex="none"
              bdrs="50%"
              fw={700}
              bg={getColor(isDone ? 'successTint' : 'primary')}
              c={getColor(isDone ? 'success' : 'onPrimary')}
            >
              {isDone ? <Icon path={mdiCheck} /> : index + 1}
            </Center>
            <Box flex={1}>
              <Text fw={700}>
                {title}
                {isDone && <VisuallyHidden> (done)</VisuallyHidden>}
              </Text>
              <Text size="sm" c="dimmed">
                {message}
              </Text>
            </Box>
            <Icon path={mdiChevronRight} size={22} color="textSecondary" />
          </Link>
        ))}
      </SimpleGrid>
    </Panel>
  );
}
