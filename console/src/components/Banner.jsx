import { describeError } from '@feltnight/domain/common';
import { Group, Text } from '@mantine/core';
import { mdiAlert, mdiAlertCircle, mdiCheckCircle, mdiInformation } from '@mdi/js';
import { getColor } from '../theme/theme.js';
import { Icon } from './Icon.jsx';

const DEFAULT_ICONS = {
  accent: mdiInformation,
  success: mdiCheckCircle,
  warning: mdiAlert,
  danger: mdiAlertCircle,
};

/** An inline notice. `tone` is a key of DEFAULT_ICONS, and `action` an element at its end. */
export function Banner({
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
  children,
  ...props
}) {
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="xs"
      wrap="nowrap"
      p="sm"
      bdrs="md"
      bg={getColor(`${tone}Tint`)}
      {...props}
    >
      <Icon path={icon} color={tone} />
      <Text component="div" size="sm" fw={500} c={getColor(tone)} flex={1} miw={0}>
        {children}
      </Text>
      {action}
    </Group>
  );
}

/** Shows the reason of a failed request. Renders nothing while `error` is null. */
export function ErrorBanner({ error, ...props }) {
  if (!error) return null;
  return (
    <Banner role="alert" tone={error.isUnconfirmed ? 'warning' : 'danger'} {...props}>
      {describeError(error)}
    </Banner>
  );
}
