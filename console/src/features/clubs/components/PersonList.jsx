import { Group, Pagination } from '@mantine/core';
import { useState } from 'react';
import { PlayerLabel } from '../../../components/index.js';
import classes from './PersonList.module.css';

const PAGE_SIZE = 25;

/** A row of a PersonList. `children` are its actions. */
export function PersonRow({ displayName, detail, children }) {
  return (
    <Group component="li" aria-label={displayName} gap="xs" className={classes.row}>
      <PlayerLabel displayName={displayName} detail={detail} flex="1 1 130px" />
      <Group gap="xs" wrap="nowrap" ml="auto">
        {children}
      </Group>
    </Group>
  );
}

/** Renders one page of `people`, each as `<Row person />`. */
export function PersonList({ label, people, Row }) {
  const [requestedPage, setRequestedPage] = useState(1);
  const pageCount = Math.ceil(people.length / PAGE_SIZE);
  const page = Math.min(requestedPage, pageCount);
  return (
    <>
      <ul aria-label={label} className={classes.list}>
        {people.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((person) => (
          <Row key={person.id} person={person} />
        ))}
      </ul>
      {pageCount > 1 && (
        <Group justify="center" mt="sm">
          <Pagination
            total={pageCount}
            value={page}
            onChange={setRequestedPage}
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
