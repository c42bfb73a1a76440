import { useServices } from '@feltnight/state';
import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiApple, mdiCellphone, mdiGooglePlay } from '@mdi/js';
import { Icon } from '../components/index.js';
import { buildAppUrl } from './appLinks.js';

const STORES = [
  { platform: 'ios', label: 'App Store', icon: mdiApple },
  { platform: 'android', label: 'Google Play', icon: mdiGooglePlay },
];

export function OpenInAppButton({ pathname }) {
  return (
    <Button component="a" href={buildAppUrl(pathname)} leftSection={<Icon path={mdiCellphone} />}>
      Open in the app
    </Button>
  );
}

/** Links to each store whose address is set. */
export function StoreButtons() {
  const { storeUrls } = useServices();
  const stores = STORES.filter(({ platform }) => storeUrls[platform]);
  return (
    <Stack gap="xs">
      <Text size="sm" c="dimmed" ta="center">
        New to Feltnight? Get the free app, then open this link again.
      </Text>
      {stores.length > 0 && (
        <Group gap="xs" grow>
          {stores.map(({ platform, label, icon }) => (
            <Button
              key={platform}
              component="a"
              href={storeUrls[platform]}
              variant="default"
              px="xs"
              leftSection={<Icon path={icon} />}
            >
              {label}
            </Button>
          ))}
        </Group>
      )}
    </Stack>
  );
}
