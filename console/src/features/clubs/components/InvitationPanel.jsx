import { ROTATE_JOIN_CODE } from '@feltnight/api/operations';
import { buildInvitationUrl, describeJoinPolicy } from '@feltnight/domain/clubs';
import { useServices } from '@feltnight/state';
import { Button, Stack } from '@mantine/core';
import { mdiAutorenew } from '@mdi/js';
import {
  Icon,
  Panel,
  requestConfirmation,
  showError,
  showSuccess,
} from '../../../components/index.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { CopyableLink } from './CopyableLink.jsx';
import { InvitationCard } from './InvitationCard.jsx';

export function InvitationPanel() {
  const club = useClub();
  const url = buildInvitationUrl(useServices().webUrl, club.joinCode);
  const rotation = useClubOperation(ROTATE_JOIN_CODE);

  async function rotateJoinCode() {
    const isConfirmed = await requestConfirmation({
      title: `Replace the code ${club.joinCode}?`,
      message: 'Its link and QR code stop working too. Members and pending requests stay.',
      confirmLabel: 'Replace code',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSuccess, value, error } = await rotation.execute();
    if (isSuccess) showSuccess(`The new code is ${value.joinCode}.`);
    if (error) showError(error);
  }

  return (
    <Panel title="Invite players" description={describeJoinPolicy(club)}>
      <Stack gap="xs">
        <InvitationCard joinCode={club.joinCode} />
        <CopyableLink label="Invitation link" url={url} />
        <Button
          variant="subtle"
          leftSection={<Icon path={mdiAutorenew} />}
          loading={rotation.isPending}
          onClick={rotateJoinCode}
        >
          New code
        </Button>
      </Stack>
    </Panel>
  );
}
