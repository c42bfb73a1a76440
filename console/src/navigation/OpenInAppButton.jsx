import { Button } from '@mantine/core';
import { mdiCellphone } from '@mdi/js';
import { Icon } from '../components/index.js';
import { buildAppUrl } from './appLinks.js';

export function OpenInAppButton({ pathname }) {
  return (
    <Button component="a" href={buildAppUrl(pathname)} leftSection={<Icon path={mdiCellphone} />}>
      Open in the app
    </Button>
  );
}
