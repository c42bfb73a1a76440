import { ActionIcon, Group, Text, Title } from '@mantine/core';
import { mdiChevronLeft } from '@mdi/js';
import { Link } from 'react-router';
import { usePageTitle } from '../hooks/usePageTitle.js';
import { Icon } from './Icon.jsx';
import classes from './PageHeader.module.css';

/** The page's heading, which is also the document title. `children` are its actions. */
export function PageHeader({ title, description, badge, backPath, children }) {
  usePageTitle(title);
  return (
    <Group justify="space-between" mb="md" mih={44} gap="sm">
      <Group gap="sm" wrap="nowrap" className={classes.heading}>
        {backPath && (
          <ActionIcon component={Link} to={backPath} radius="xl" aria-label="Back">
            <Icon path={mdiChevronLeft} size={22} />
          </ActionIcon>
        )}
        <div>
          <Group gap="2px 12px">
            <Title order={1} fw={800} style={{ overflowWrap: 'anywhere' }}>
              {title}
            </Title>
            {badge}
          </Group>
          {description && (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          )}
        </div>
      </Group>
      {children && (
        <Group gap="xs" className={classes.actions}>
          {children}
        </Group>
      )}
    </Group>
  );
}
