import { DELETE_CLUB } from '@feltnight/api/operations';
import { isSameClubName } from '@feltnight/domain/clubs';
import { isOrganiser } from '@feltnight/domain/common';
import { useApi, useMemberships, useReauthenticatedRequest } from '@feltnight/state';
import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { mdiAccountGroup, mdiDownload, mdiForum, mdiPodiumGold } from '@mdi/js';
import { useEffect, useState } from 'react';
import { Link, Navigate, useLocation, useNavigate, useParams } from 'react-router';
import {
  CenteredPage,
  ErrorBanner,
  Icon,
  PageHeader,
  Panel,
  PendingQueryPage,
  showSuccess,
} from '../../../components/index.js';
import { useConfirmedQuery } from '../../../hooks/useConfirmedQuery.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { EffectsPanel } from '../../auth/components/EffectsPanel.jsx';
import { ReauthenticationPanel } from '../../auth/components/ReauthenticationPanel.jsx';

const EFFECTS = [
  {
    icon: mdiPodiumGold,
    text: "Every tournament, result and league table is erased, also from players' own stats.",
  },
  { icon: mdiForum, text: 'The chat, guests, blind structures and house rules are erased.' },
  {
    icon: mdiAccountGroup,
    text: 'Every member loses the club at once. Their accounts and other clubs stay.',
  },
];

function ExportOffer({ clubId }) {
  return (
    <Panel aria-label="Export">
      <Group justify="space-between" gap="sm">
        <Text size="sm" c="dimmed" flex="1 1 240px">
          Want to keep the results? An export can be imported into a new club.
        </Text>
        <Button
          component={Link}
          to={buildClubPath(clubId, 'import')}
          variant="default"
          leftSection={<Icon path={mdiDownload} />}
        >
          Export first
        </Button>
      </Group>
    </Panel>
  );
}

function NameConfirmation({ clubName, request }) {
  const [typedName, setTypedName] = useState('');

  function submitForm(event) {
    event.preventDefault();
    request.execute();
  }

  return (
    <Panel title="This can't be undone">
      <Stack component="form" gap="sm" onSubmit={submitForm}>
        <TextInput
          label="Type the club's name to confirm"
          description={clubName}
          autoComplete="off"
          value={typedName}
          onChange={(event) => setTypedName(event.currentTarget.value)}
        />
        <ErrorBanner error={request.error} />
        <Button
          type="submit"
          variant="danger"
          disabled={!isSameClubName(typedName, clubName)}
          loading={request.isPending}
        >
          Delete this club
        </Button>
      </Stack>
    </Panel>
  );
}

function DeletionSteps({ membership: { clubId, clubName }, onSend }) {
  const api = useApi();
  const { pathname } = useLocation();
  const request = useReauthenticatedRequest(() => {
    onSend();
    return api.executeOperation(DELETE_CLUB, { clubId, clubName });
  });
  return (
    <CenteredPage width={620}>
      <div>
        <PageHeader title={`Delete ${clubName}`} backPath={buildClubPath(clubId, 'settings')} />
        <Stack gap="sm">
          <EffectsPanel effects={EFFECTS} />
          <ExportOffer clubId={clubId} />
          {request.needsReauthentication ? (
            <ReauthenticationPanel
              request={request}
              linkPurpose="deleteClub"
              returnPath={pathname}
            />
          ) : (
            <NameConfirmation clubName={clubName} request={request} />
          )}
        </Stack>
      </div>
    </CenteredPage>
  );
}

/** It is outside `ClubGate`, which would replace it as soon as the membership is deleted. */
export function DeleteClubPage() {
  const { clubId } = useParams();
  const navigate = useNavigate();
  const memberships = useConfirmedQuery(useMemberships());
  const membership = memberships.data?.find((candidate) => candidate.clubId === clubId);
  const [isSent, setIsSent] = useState(false);

  // The data shows the outcome, also when the response is lost.
  const isDeleted = isSent && Boolean(memberships.data) && !membership;
  useEffect(() => {
    if (!isDeleted) return;
    showSuccess('The club has been deleted.');
    navigate('/', { replace: true });
  }, [isDeleted, navigate]);

  if (!memberships.data || isDeleted) return <PendingQueryPage query={memberships} />;
  if (!isOrganiser(membership)) return <Navigate to={buildClubPath(clubId)} replace />;
  return <DeletionSteps membership={membership} onSend={() => setIsSent(true)} />;
}
