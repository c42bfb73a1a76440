import { isInProgress } from '@feltnight/domain/clock';
import { isPlanned, isTournamentEditable } from '@feltnight/domain/planning';
import { Button } from '@mantine/core';
import {
  mdiCalendarRemove,
  mdiContentCopy,
  mdiDelete,
  mdiFormatListNumbered,
  mdiPencil,
  mdiPlay,
  mdiPodiumGold,
  mdiSend,
} from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import { ActionMenu, ActionMenuItem, Icon } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { CancelDialog, DeleteDraftDialog, PublishDialog } from './TournamentActionDialog.jsx';

const DIALOGS = { publish: PublishDialog, cancel: CancelDialog, delete: DeleteDraftDialog };

function LinkButton({ icon, ...props }) {
  return <Button component={Link} leftSection={<Icon path={icon} />} {...props} />;
}

export function TournamentActions({ tournament }) {
  const { id, clubId, state } = tournament;
  const [dialogName, setDialogName] = useState(null);
  const Dialog = DIALOGS[dialogName];
  const listPath = buildClubPath(clubId, 'tournaments');
  const isOpen = state === 'scheduled' || isInProgress(tournament);

  return (
    <>
      {isTournamentEditable(tournament) && (
        <LinkButton to={`${listPath}/${id}/edit`} icon={mdiPencil} variant="default">
          Edit
        </LinkButton>
      )}
      {state === 'draft' && (
        <Button leftSection={<Icon path={mdiSend} />} onClick={() => setDialogName('publish')}>
          Publish
        </Button>
      )}
      {isOpen && (
        <LinkButton to={`${listPath}/${id}/run`} icon={mdiPlay}>
          Run night
        </LinkButton>
      )}
      {state === 'finished' && (
        <LinkButton to={`${listPath}/${id}/results`} icon={mdiPodiumGold}>
          Results
        </LinkButton>
      )}
      {isPlanned(tournament) && (
        <ActionMenu label="More actions">
          <ActionMenuItem component={Link} to={`${listPath}/new?copy=${id}`} icon={mdiContentCopy}>
            Duplicate a week later
          </ActionMenuItem>
          {isTournamentEditable(tournament) && (
            <ActionMenuItem
              component={Link}
              to={`${listPath}/${id}/enter-result`}
              icon={mdiFormatListNumbered}
            >
              Enter its result by hand
            </ActionMenuItem>
          )}
          {(isOpen || state === 'draft') && (
            <ActionMenuItem
              icon={mdiCalendarRemove}
              isDestructive
              onClick={() => setDialogName('cancel')}
            >
              Cancel tournament
            </ActionMenuItem>
          )}
          {state === 'draft' && (
            <ActionMenuItem icon={mdiDelete} isDestructive onClick={() => setDialogName('delete')}>
              Delete draft
            </ActionMenuItem>
          )}
        </ActionMenu>
      )}
      {Dialog && <Dialog tournament={tournament} onClose={() => setDialogName(null)} />}
    </>
  );
}
