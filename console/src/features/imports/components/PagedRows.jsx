import { Button, Stack } from '@mantine/core';
import { useState } from 'react';

const PAGE_SIZE = 25;

/** Renders `children(visibleItems)` and a button that shows more of `items`. */
export function PagedRows({ items, children }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Stack gap="sm">
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button variant="default" onClick={() => setVisibleCount(visibleCount * 2)}>
          Show more
        </Button>
      )}
    </Stack>
  );
}
