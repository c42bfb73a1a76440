import { formatDate, isOrganiser } from '@feltnight/domain';
import { useUser } from '@feltnight/state';
import { ActionIcon, Button, Menu } from '@mantine/core';
import { mdiAccountArrowDown, mdiAccountOff, mdiDotsHorizontal, mdiShieldAccount } from '@mdi/js';
import { Badge, Icon } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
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
  return (
    <PersonRow displayName={person.displayName} detail={`Asked ${formatDate(person.joinedAt)}`}>
      <MemberActionButton
        operation="declineJoinRequest"
        membership={person}
        label="Decline"
        variant="default"
      />
      <MemberActionButton
        operation="approveJoinRequest"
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
        operation="reinstateMember"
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
  const roleChange = useMemberAction(hasOrganiserRole ? 'demoteMember' : 'promoteMember', person);
  const removal = useMemberAction('removeMember', person);
  return (
    <PersonRow
      displayName={displayName}
      detail={`${isOwn ? 'You · ' : ''}Joined ${formatDate(joinedAt)}`}
    >
      {hasOrganiserRole && <Badge>Organiser</Badge>}
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon
            aria-label={`Manage ${displayName}`}
            loading={roleChange.isPending || removal.isPending}
          >
            <Icon path={mdiDotsHorizontal} size={20} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            mih={44}
            leftSection={<Icon path={hasOrganiserRole ? mdiAccountArrowDown : mdiShieldAccount} />}
            onClick={roleChange.execute}
          >
            {hasOrganiserRole ? 'Make player' : 'Make organiser'}
          </Menu.Item>
          {!isOwn && (
            <Menu.Item
              mih={44}
              c={getColor('danger')}
              leftSection={<Icon path={mdiAccountOff} />}
              onClick={removal.execute}
            >
              Remove from club
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
    </PersonRow>
  );
}
