import {
  APPROVE_JOIN_REQUEST,
  DECLINE_JOIN_REQUEST,
  DEMOTE_MEMBER,
  PROMOTE_MEMBER,
  REINSTATE_MEMBER,
  REMOVE_MEMBER,
} from '@feltnight/api/operations';
import { formatDate, isOrganiser } from '@feltnight/domain/common';
import { useUser } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiAccountArrowDown, mdiAccountOff, mdiShieldAccount } from '@mdi/js';
import { ActionMenu, ActionMenuItem, Badge } from '../../../components/index.js';
import { useNamesakeWarning } from '../../../hooks/useNamesakeWarning.js';
import { useMemberAction } from '../useMemberAction.js';
import { PersonRow } from './PersonList.jsx';

function MemberActionButton({ operation, membership, label, variant }) {
  const action = useMemberAction(operation, membership);
  return (
    <Button
      variant={variant}
      aria-label={`${label} ${membership.displayName}`}
      loading={action.isPending}
      onClick={action.execute}
    >
      {label}
    </Button>
  );
}

export function JoinRequestRow({ person }) {
  const { clubId, userId, displayName, joinedAt } = person;
  const warning = useNamesakeWarning({ clubId, playerId: userId, displayName });
  return (
    <PersonRow displayName={displayName} detail={`Asked ${formatDate(joinedAt)}`} warning={warning}>
      <MemberActionButton
        operation={DECLINE_JOIN_REQUEST}
        membership={person}
        label="Decline"
        variant="default"
      />
      <MemberActionButton
        operation={APPROVE_JOIN_REQUEST}
        membership={person}
        label="Approve"
        variant="filled"
      />
    </PersonRow>
  );
}

export function RemovedMemberRow({ person }) {
  return (
    <PersonRow displayName={person.displayName} detail={`Joined ${formatDate(person.joinedAt)}`}>
      <MemberActionButton
        operation={REINSTATE_MEMBER}
        membership={person}
        label="Reinstate"
        variant="default"
      />
    </PersonRow>
  );
}

export function ActiveMemberRow({ person }) {
  const { displayName, joinedAt, userId } = person;
  const isOwn = userId === useUser()?.id;
  const hasOrganiserRole = isOrganiser(person);
  const roleChange = useMemberAction(hasOrganiserRole ? DEMOTE_MEMBER : PROMOTE_MEMBER, person);
  const removal = useMemberAction(REMOVE_MEMBER, person);
  return (
    <PersonRow
      displayName={displayName}
      detail={`${isOwn ? 'You · ' : ''}Joined ${formatDate(joinedAt)}`}
    >
      {hasOrganiserRole && <Badge>Organiser</Badge>}
      <ActionMenu
        label={`Manage ${displayName}`}
        isLoading={roleChange.isPending || removal.isPending}
      >
        <ActionMenuItem
          icon={hasOrganiserRole ? mdiAccountArrowDown : mdiShieldAccount}
          onClick={roleChange.execute}
        >
          {hasOrganiserRole ? 'Make player' : 'Make organiser'}
        </ActionMenuItem>
        {!isOwn && (
          <ActionMenuItem icon={mdiAccountOff} isDestructive onClick={removal.execute}>
            Remove from club
          </ActionMenuItem>
        )}
      </ActionMenu>
    </PersonRow>
  );
}
