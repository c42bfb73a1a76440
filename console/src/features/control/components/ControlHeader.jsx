import { Button } from '@mantine/core';
import { mdiTelevision } from '@mdi/js';
import { Link } from 'react-router';
import { Icon, PageHeader, TournamentStateBadge } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { useControl } from '../hooks/controlContext.js';
import { ConnectionBanner } from './ConnectionBanner.jsx';
import { UndoButton } from './UndoButton.jsx';

/** The title, Undo, the TV link and the connection notice. `children` are further actions. */
export function ControlHeader({ description, children }) {
  const { tournament } = useControl();
  const path = buildClubPath(tournament.clubId, 'tournaments', tournament.id);
  return (
    <>
      <PageHeader
        title={tournament.title}
        description={description}
        backPath={path}
        badge={<TournamentStateBadge state={tournament.state} />}
      >
        <UndoButton />
        <Button
          component={Link}
          to={`${path}/tv`}
          target="_blank"
          variant="default"
          leftSection={<Icon path={mdiTelevision} />}
        >
          Open TV display
        </Button>
        {children}
      </PageHeader>
      <ConnectionBanner />
    </>
  );
}
