import { Button } from '@mantine/core';
import { mdiTelevision } from '@mdi/js';
import { Link } from 'react-router';
import { Icon, PageHeader, TournamentStateBadge } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { PairDisplayButton } from '../../display/components/PairDisplayButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { ConnectionBanner } from './ConnectionBanner.jsx';
import { UndoButton } from './UndoButton.jsx';

/** The title and the TV actions, between `firstAction` and the further actions `children`. */
export function TitleBar({ description, firstAction, children }) {
  const { tournament } = useControl();
  const path = buildClubPath(tournament.clubId, 'tournaments', tournament.id);
  return (
    <PageHeader
      title={tournament.title}
      description={description}
      backPath={path}
      badge={<TournamentStateBadge state={tournament.state} />}
    >
      {firstAction}
      <Button
        component={Link}
        to={`${path}/tv`}
        target="_blank"
        variant="default"
        leftSection={<Icon path={mdiTelevision} />}
      >
        Open TV display
      </Button>
      <PairDisplayButton tournament={tournament} />
      {children}
    </PageHeader>
  );
}

/** A TitleBar with Undo and the connection notice. */
export function ControlHeader(props) {
  return (
    <>
      <TitleBar firstAction={<UndoButton maw={290} />} {...props} />
      <ConnectionBanner />
    </>
  );
}
