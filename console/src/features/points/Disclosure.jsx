import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiChevronDown, mdiChevronRight } from '@mdi/js';
import { Icon } from '../../components/index.js';

/** Collapses `children` behind a button, unless `isInitiallyOpen` or `isForcedOpen`. */
export function Disclosure({ label, isInitiallyOpen = false, isForcedOpen = false, children }) {
  const [isExpanded, { toggle }] = useDisclosure(isInitiallyOpen);
  const isOpen = isExpanded || isForcedOpen;
  return (
    <Stack gap="xs">
      <Button
        variant="subtle"
        justify="flex-start"
        px="xs"
        aria-expanded={isOpen}
        leftSection={<Icon path={isOpen ? mdiChevronDown : mdiChevronRight} />}
        onClick={toggle}
      >
        {label}
      </Button>
      {isOpen && children}
    </Stack>
  );
}
