import { ActionIcon, Menu } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';
import { getColor } from '../theme/theme.js';
import { Icon } from './Icon.jsx';

/** A "more" button that opens its `ActionMenuItem` children. */
export function ActionMenu({ label, isLoading, children }) {
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon aria-label={label} loading={isLoading}>
          <Icon path={mdiDotsHorizontal} size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}

export function ActionMenuItem({ icon, isDestructive, ...props }) {
  return (
    <Menu.Item
      mih={44}
      fw={600}
      c={isDestructive ? getColor('danger') : undefined}
      leftSection={<Icon path={icon} />}
      {...props}
    />
  );
}
