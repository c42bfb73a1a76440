import { ACTIVE_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { describeError, sortByDisplayName } from '@feltnight/domain/common';
import { useApi, useMemberships, useProfile, useQueries, useRequest } from '@feltnight/state';
import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  OptionGroup,
  useToast,
} from '../../../components/index.js';

// A profile stores only ids, so the names come from the clubs that the user is in.
function useBlockedMembers() {
  const blockedUserIds = useProfile().data?.blockedUserIds ?? [];
  const { activeMemberships } = useMemberships();
  const queries = useQueries(
    ACTIVE_MEMBERSHIPS_QUERY,
    blockedUserIds.length > 0 ? activeMemberships.map(({ clubId }) => ({ clubId })) : [],
  );
  const members = queries.flatMap(({ data }) => data ?? []);
  const fallbackName = queries.every(({ data }) => data) ? 'Former member' : 'Member';
  return sortByDisplayName(
    blockedUserIds.map(
      (userId) =>
        members.find((member) => member.userId === userId) ?? { userId, displayName: fallbackName },
    ),
  );
}

function BlockedMemberRow({ member: { userId, displayName } }) {
  const api = useApi();
  const showToast = useToast();
  const request = useRequest(() => api.unblockUser(userId));

  async function unblockMember() {
    const { error } = await request.execute();
    if (error) showToast(describeError(error), 'danger');
  }

  return (
    <ListRow
      leading={<Avatar displayName={displayName} />}
      title={displayName}
      subtitle="Messages hidden"
      trailing={
        <Button
          isCompact
          variant="secondary"
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          onPress={unblockMember}
        />
      }
    />
  );
}

export function BlockedMembers() {
  const blockedMembers = useBlockedMembers();
  if (blockedMembers.length === 0) return null;
  return (
    <OptionGroup title="Blocked members">
      <ListCard>
        {blockedMembers.map((member) => (
          <BlockedMemberRow key={member.userId} member={member} />
        ))}
      </ListCard>
    </OptionGroup>
  );
}
