import { Group, Pagination } from '@mantine/core';
import { useState } from 'react';

/** Renders `children(pageItems)` above the page buttons. A new `resetKey` returns to page 1. */
export function PagedItems({ items, pageSize, resetKey, children }) {
  const [selection, setSelection] = useState({ page: 1, resetKey });
  const requestedPage = selection.resetKey === resetKey ? selection.page : 1;
  const pageCount = Math.ceil(items.length / pageSize);
  const page = Math.min(requestedPage, pageCount);
  return (
    <>
      {children(items.slice((page - 1) * pageSize, page * pageSize))}
      {pageCount > 1 && (
        <Group justify="center" mt="sm">
          <Pagination
            total={pageCount}
            value={page}
            onChange={(nextPage) => setSelection({ page: nextPage, resetKey })}
            size="lg"
            gap={4}
            siblings={0}
            getItemProps={(pageNumber) => ({ 'aria-label': `Page ${pageNumber}` })}
            getControlProps={(control) => ({ 'aria-label': `Go to ${control} page` })}
          />
        </Group>
      )}
    </>
  );
}
