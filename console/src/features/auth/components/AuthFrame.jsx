import { Stack, Text, Title } from '@mantine/core';
import { CenteredPage, Logo, Panel } from '../../../components/index.js';
import { usePageTitle } from '../../../hooks/usePageTitle.js';
import { getColor } from '../../../theme/theme.js';
import classes from './AuthFrame.module.css';

/** One card under the wordmark. A network `error` shows the Offline bar. */
export function AuthFrame({ title, message, error, children }) {
  usePageTitle(title);
  return (
    <CenteredPage width={460} isOffline={error?.code === 'offline'}>
      <Panel p={0} style={{ overflow: 'hidden' }}>
        <div className={classes.header}>
          <div className={classes.watermark}>
            <Logo size={168} />
          </div>
          <Stack gap={4} pos="relative">
            <Title order={1} fw={800}>
              {title}
            </Title>
            <Text c={getColor('onDarkSecondary')} maw={320} style={{ overflowWrap: 'anywhere' }}>
              {message}
            </Text>
          </Stack>
        </div>
        <Stack p={24}>{children}</Stack>
      </Panel>
    </CenteredPage>
  );
}
