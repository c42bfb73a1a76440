import { UPDATE_CLUB } from '@feltnight/api/operations';
import { PENDING_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { buildClubValues } from '@feltnight/domain/clubs';
import { formatCount } from '@feltnight/domain/common';
import { useQuery } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiDeleteOutline } from '@mdi/js';
import { Link } from 'react-router';
import { Icon, PageHeader, requestConfirmation, showSuccess } from '../../../components/index.js';
import { buildClubPath, useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { ClubForm } from '../components/ClubForm.jsx';

function requestPublicConfirmation(clubName, requestCount) {
  const requestNotice =
    requestCount > 0 ? ` This also approves ${formatCount(requestCount, 'request')} to join.` : '';
  return requestConfirmation({
    title: `Make ${clubName} public?`,
    message: `Anyone can then join without approval and read the whole chat, earlier messages too, and the venue notes of every tournament, with any home address in them.${requestNotice}`,
    confirmLabel: 'Make public',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function ClubSettingsPage() {
  const club = useClub();
  const request = useClubOperation(UPDATE_CLUB);
  const requestCount = useQuery(PENDING_MEMBERSHIPS_QUERY, { clubId: club.id }).data?.length;

  function confirmSave({ visibility }) {
    const isMadePublic = club.visibility === 'private' && visibility === 'public';
    return !isMadePublic || requestPublicConfirmation(club.name, requestCount);
  }

  return (
    <>
      <PageHeader title="Club settings">
        <Button
          component={Link}
          to={buildClubPath(club.id, 'delete')}
          variant="default"
          leftSection={<Icon path={mdiDeleteOutline} color="danger" />}
        >
          Delete club
        </Button>
      </PageHeader>
      <ClubForm
        isStored
        values={buildClubValues(club)}
        request={request}
        submitLabel="Save changes"
        pointsDescription="A change applies to tournaments started afterwards."
        confirmSave={confirmSave}
        onSaved={() => showSuccess('Club settings saved.')}
      />
    </>
  );
}
