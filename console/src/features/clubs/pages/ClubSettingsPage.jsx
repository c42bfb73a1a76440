import { UPDATE_CLUB } from '@feltnight/api/operations';
import { PageHeader, showSuccess } from '../../../components/index.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { buildClubValues } from '../clubFormValues.js';
import { ClubForm } from '../components/ClubForm.jsx';

export function ClubSettingsPage() {
  const club = useClub();
  const request = useClubOperation(UPDATE_CLUB);
  return (
    <>
      <PageHeader title="Club settings" />
      <ClubForm
        values={buildClubValues(club)}
        request={request}
        submitLabel="Save changes"
        pointsDescription="A change applies to tournaments started afterwards."
        onSaved={() => showSuccess('Club settings saved.')}
      />
    </>
  );
}
