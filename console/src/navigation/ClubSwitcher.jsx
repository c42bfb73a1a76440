import { isOrganiser } from '@feltnight/domain/common';
import { useMemberships } from '@feltnight/state';
import { Button, Menu, Text } from '@mantine/core';
import { mdiChevronDown, mdiPlus } from '@mdi/js';
import { Link } from 'react-router';
import { Icon } from '../components/index.js';
import { buildClubPath, useClub } from './clubContext.js';

export function ClubSwitcher() {
  const club = useClub();
  const memberships = useMemberships().activeMemberships.filter(isOrganiser);
  return (
    <Menu width="target">
      <Menu.Target>
        <Button
          variant="default"
          flex="none"
          px="sm"
          justify="space-between"
          rightSection={<Icon path={mdiChevronDown} />}
        >
          <Text span inherit truncate lh={1.5}>
            {club.name}
          </Text>
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {memberships.map(({ clubId, clubName }) => (
          <Menu.Item key={clubId} component={Link} to={buildClubPath(clubId)}>
            {clubName}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item component={Link} to="/clubs/new" leftSection={<Icon path={mdiPlus} />}>
          Create a club
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
