import { LIST_UNREACHABLE_MEMBERS } from '@feltnight/api/operations';
import { sortByDisplayName } from '@feltnight/domain/common';
import { Button, Modal, Stack, Text } from '@mantine/core';
import { mdiEmailOffOutline } from '@mdi/js';
import { useState } from 'react';
import { Banner, Icon, PagedItems, PlayerLabel, showError } from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';

const PAGE_SIZE = 10;
const REASON_LABELS = { unconfirmed: 'Address not confirmed', unsubscribed: 'E-mail switched off' };

function UnreachableMembers({ members }) {
  if (members.length === 0)
    return <Banner tone="success">Every member gets news by e-mail.</Banner>;
  return (
    <>
      <Text c="dimmed">
        These members may miss a change until they next open the app. Tell them yourself if it is
        urgent. Guests are never told.
      </Text>
      <PagedItems items={sortByDisplayName(members)} pageSize={PAGE_SIZE}>
        {(pageMembers) => (
          <Stack component="ul" aria-label="Members without e-mail" className="plain-list" gap="xs">
            {pageMembers.map(({ userId, displayName, reason }) => (
              <li key={userId}>
                <PlayerLabel displayName={displayName} detail={REASON_LABELS[reason]} />
              </li>
            ))}
          </Stack>
        )}
      </PagedItems>
    </>
  );
}

/** The list costs a read for each member, so it loads only on request. */
export function UnreachableMembersButton(props) {
  const request = useClubOperation(LIST_UNREACHABLE_MEMBERS);
  const [members, setMembers] = useState(null);

  async function loadMembers() {
    const { isSuccess, value, error } = await request.execute();
    if (isSuccess) setMembers(value);
    else if (error) showError(error);
  }

  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={mdiEmailOffOutline} />}
        loading={request.isPending}
        onClick={loadMembers}
        {...props}
      >
        Who gets no e-mail
      </Button>
      <Modal opened={members !== null} onClose={() => setMembers(null)} title="Who gets no e-mail">
        <Stack>{members && <UnreachableMembers members={members} />}</Stack>
      </Modal>
    </>
  );
}
