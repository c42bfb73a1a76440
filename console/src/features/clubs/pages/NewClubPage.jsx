import { CREATE_CLUB } from '@feltnight/api/operations';
import { useApi, useMemberships, useRequest } from '@feltnight/state';
import { useState } from 'react';
import { Navigate } from 'react-router';
import { CenteredPage, PageHeader, SkeletonRows } from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { buildNewClubValues } from '../clubFormValues.js';
import { ClubForm } from '../components/ClubForm.jsx';

export function NewClubPage() {
  const api = useApi();
  const clubId = useDocumentId();
  const [values] = useState(buildNewClubValues);
  const [isCreated, setIsCreated] = useState(false);
  const request = useRequest((settings) =>
    api.executeOperation(CREATE_CLUB, { clubId, ...settings }),
  );
  // The club's pages refuse the user until the listener delivers the new membership.
  const { activeMemberships, isStale } = useMemberships();
  const hasMembership = activeMemberships.some((membership) => membership.clubId === clubId);
  if (isCreated && (hasMembership || isStale))
    return <Navigate to={buildClubPath(clubId)} replace />;

  return (
    <CenteredPage width={1160}>
      <div>
        <PageHeader
          title="Create a club"
          description="You'll be its first organiser. Everything here can be changed later."
          backPath="/"
        />
        {isCreated ? (
          <SkeletonRows />
        ) : (
          <ClubForm
            values={values}
            request={request}
            submitLabel="Create club"
            pointsDescription="How finishing positions turn into standings."
            onSaved={() => setIsCreated(true)}
          />
        )}
      </div>
    </CenteredPage>
  );
}
