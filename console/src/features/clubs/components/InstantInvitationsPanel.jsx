import { CREATE_INVITATION, REVOKE_INVITATION } from '@feltnight/api/operations';
import { INVITATIONS_QUERY } from '@feltnight/api/queries';
import {
  buildInvitationPath,
  INVITATION_LIFETIMES,
  listOpenInvitations,
} from '@feltnight/domain/clubs';
import { formatCount, formatDate } from '@feltnight/domain/common';
import { useApi, useQuery, useServerTime, useServices } from '@feltnight/state';
import { ActionIcon, Button, Group, NativeSelect, Stack } from '@mantine/core';
import { mdiLinkOff, mdiLinkPlus } from '@mdi/js';
import { useState } from 'react';
import {
  ErrorBanner,
  Icon,
  Panel,
  QueryState,
  requestConfirmation,
  showOutcome,
} from '../../../components/index.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { CopyableLink } from './CopyableLink.jsx';

const DEFAULT_DAY_COUNT = 7;
const LIFETIME_OPTIONS = INVITATION_LIFETIMES.map(({ dayCount, label }) => ({
  value: String(dayCount),
  label,
}));

function InvitationLink({ invitation: { id, expiresAt, joinCount }, nowMs }) {
  const { webUrl } = useServices();
  const revocation = useClubOperation(REVOKE_INVITATION);

  async function revokeInvitation() {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this link?',
      message: 'It stops working at once. Players who already joined with it stay.',
      confirmLabel: 'Revoke link',
      isDestructive: true,
    });
    if (isConfirmed) showOutcome(await revocation.execute({ invitationId: id }), 'Link revoked.');
  }

  return (
    <CopyableLink
      url={webUrl + buildInvitationPath(id)}
      label={`Until ${formatDate(expiresAt, 'dateTime', nowMs)}`}
      description={joinCount ? `${formatCount(joinCount, 'player')} joined` : 'Not used yet'}
    >
      <ActionIcon aria-label="Revoke" loading={revocation.isPending} onClick={revokeInvitation}>
        <Icon path={mdiLinkOff} color="danger" />
      </ActionIcon>
    </CopyableLink>
  );
}

function NewInvitationControls() {
  const api = useApi();
  const request = useClubOperation(CREATE_INVITATION);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  // Kept until the server confirms it, so that a retry creates no second link.
  const [invitationId, setInvitationId] = useState(api.generateId);

  async function createInvitation() {
    const { isSuccess } = await request.execute({ invitationId, dayCount });
    if (isSuccess) setInvitationId(api.generateId());
  }

  return (
    <>
      <Group gap="xs" align="flex-end" grow>
        <NativeSelect
          label="Valid for"
          data={LIFETIME_OPTIONS}
          value={dayCount}
          onChange={(event) => setDayCount(Number(event.currentTarget.value))}
        />
        <Button
          variant="light"
          px="xs"
          leftSection={<Icon path={mdiLinkPlus} />}
          loading={request.isPending}
          onClick={createInvitation}
        >
          Create link
        </Button>
      </Group>
      <ErrorBanner error={request.error} />
    </>
  );
}

export function InstantInvitationsPanel() {
  const query = useQuery(INVITATIONS_QUERY, { clubId: useClub().id });
  const nowMs = useServerTime();
  return (
    <Panel
      title="Links without approval"
      description="Whoever has one joins straight away, until it expires or you revoke it."
    >
      <Stack gap="sm">
        <QueryState query={query} skeletonHeights={[44]}>
          {(invitations) =>
            listOpenInvitations(invitations, nowMs).map((invitation) => (
              <InvitationLink key={invitation.id} invitation={invitation} nowMs={nowMs} />
            ))
          }
        </QueryState>
        <NewInvitationControls />
      </Stack>
    </Panel>
  );
}
