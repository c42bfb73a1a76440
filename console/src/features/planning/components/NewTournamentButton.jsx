import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { Link } from 'react-router';
import { Icon } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';

export function NewTournamentButton({ children = 'New tournament', ...props }) {
  const path = buildClubPath(useClub().id, 'tournaments', 'new');
  return (
    <Button component={Link} to={path} leftSection={<Icon path={mdiPlus} />} {...props}>
      {children}
    </Button>
  );
}
