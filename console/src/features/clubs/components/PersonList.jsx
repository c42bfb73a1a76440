import { Group } from '@mantine/core';
import { Banner, PagedItems, PlayerLabel } from '../../../components/index.js';
import classes from './PersonList.module.css';

const PAGE_SIZE = 25;

/** A row of a PersonList. `children` are its actions. */
export function PersonRow({ displayName, detail, warning, children }) {
  return (
    <Group component="li" aria-label={displayName} gap="xs" className={classes.row}>
      <PlayerLabel displayName={displayName} detail={detail} flex="1 1 130px" />
      <Group gap="xs" wrap="nowrap" ml="auto">
        {children}
      </Group>
      {warning && (
        <Banner tone="warning" w="100%" py="xs">
          {warning}
        </Banner>
      )}
    </Group>
  );
}

/** Renders one page of `people`, each as `<Row person />`. */
export function PersonList({ label, people, Row }) {
  return (
    <PagedItems items={people} pageSize={PAGE_SIZE}>
      {(pagePeople) => (
        <ul aria-label={label} className="plain-list">
          {pagePeople.map((person) => (
            <Row key={person.id} person={person} />
          ))}
        </ul>
      )}
    </PagedItems>
  );
}
