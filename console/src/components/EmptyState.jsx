import { describeError } from '@feltnight/domain/common';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import {
  mdiAlertCircle,
  mdiCardsHeart,
  mdiCardsSpade,
  mdiLock,
  mdiRefresh,
  mdiTimerSand,
  mdiWifiOff,
} from '@mdi/js';
import classes from './EmptyState.module.css';
import { Icon } from './Icon.jsx';

const ERROR_APPEARANCES = {
  offline: { icon: mdiWifiOff, title: 'No connection' },
  timeout: { icon: mdiTimerSand, title: 'No answer yet' },
  'permission-denied': { icon: mdiLock, title: 'No access' },
};
const DEFAULT_ERROR_APPEARANCE = { icon: mdiAlertCircle, title: "That didn't load" };

/** A picture with `icon`, a title, one sentence, and the next actions as `children`. */
export function EmptyState({ icon = mdiCardsHeart, title, titleOrder = 2, message, children }) {
  return (
    <Stack align="center" gap="xs" py={48} px="md" ta="center">
      <div className={classes.picture}>
        <div className={classes.table} />
        <div className={classes.card}>
          <Icon path={mdiCardsSpade} size={38} color="onPrimary" />
        </div>
        <div className={classes.card}>
          <Icon path={icon} size={38} color="live" />
        </div>
      </div>
      <Title order={titleOrder} fz={22} fw={800}>
        {title}
      </Title>
      <Text c="dimmed" maw={420} className={classes.message}>
        {message}
      </Text>
      {children && (
        <Group justify="center" gap="xs" mt="sm">
          {children}
        </Group>
      )}
    </Stack>
  );
}

export function ErrorState({ error, onRetry, titleOrder, children }) {
  return (
    <EmptyState
      {...(ERROR_APPEARANCES[error.code] ?? DEFAULT_ERROR_APPEARANCE)}
      titleOrder={titleOrder}
      message={describeError(error)}
    >
      <Button variant="default" leftSection={<Icon path={mdiRefresh} />} onClick={onRetry}>
        Retry
      </Button>
      {children}
    </EmptyState>
  );
}
