import { Anchor, Stack } from '@mantine/core';
import { Link } from 'react-router';
import { LegalLinks } from './LegalLinks.jsx';
import { Wordmark } from './Logo.jsx';
import { OfflineBar } from './OfflineBar.jsx';

/** The frame of a page outside a club: the wordmark, one column of `width`, and the legal links. */
export function CenteredPage({ width = 440, isOffline, children }) {
  return (
    <Stack mih="100dvh" gap={0}>
      <OfflineBar isOffline={isOffline} />
      <Stack
        component="main"
        flex={1}
        justify="center"
        gap="lg"
        w="100%"
        maw={width}
        mx="auto"
        p="md"
      >
        <Anchor component={Link} to="/" c="inherit" underline="never" mx="auto" my="md">
          <Wordmark size={32} />
        </Anchor>
        {children}
      </Stack>
      <LegalLinks component="footer" justify="center" p="md" />
    </Stack>
  );
}
