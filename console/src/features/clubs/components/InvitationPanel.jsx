import { ROTATE_JOIN_CODE } from '@feltnight/api/operations';
import { buildInvitationUrl, describeJoinPolicy } from '@feltnight/domain/clubs';
import { useServices } from '@feltnight/state';
import { Button, Stack, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiAutorenew, mdiCheck, mdiContentCopy } from '@mdi/js';
import {
  Icon,
  Panel,
  requestConfirmation,
  showError,
  showSuccess,
} from '../../../components/index.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { InvitationCard } from './InvitationCard.jsx';

export function InvitationPanel() {
  const club = useClub();
  const url = buildInvitationUrl(useServices().webUrl, club.joinCode);
  const clipboard = useClipboard();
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
        <TextInput
          readOnly
          label="Invitation link"
          value={url}
          error={clipboard.error && 'Copying is blocked here. Select the link and copy it.'}
          onFocus={(event) => event.currentTarget.select()}
        />
        <Button
          variant="light"
          leftSection={<Icon path={clipboard.copied ? mdiCheck : mdiContentCopy} />}
          onClick={() => clipboard.copy(url)}
        >
          {clipboard.copied ? 'Copied' : 'Copy link'}
        </Button>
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
