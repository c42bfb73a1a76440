import { joinNames } from '@feltnight/domain/common';
import { formatCalendarDate } from '@feltnight/domain/planning';
import { Box, Button, Group, NativeSelect, Stack, Text } from '@mantine/core';
import { PagedItems, Panel } from '../../../components/index.js';

const PAGE_SIZE = 10;
const ADD_LABEL = 'Add as another tournament';

const TEXTS_BY_STATUS = {
  changed: {
    describeItem: ({ differences }) => `The file has different ${joinNames(differences)}.`,
    actionLabels: { skip: 'Keep what is stored', replace: 'Replace with the file', add: ADD_LABEL },
  },
  scheduled: {
    describeItem: () => 'This is still scheduled.',
    actionLabels: { replace: 'Finish it with these results', add: ADD_LABEL, skip: 'Leave it out' },
  },
  inProgress: {
    describeItem: () => 'This is being played now.',
    actionLabels: { skip: 'Leave it out', add: ADD_LABEL },
  },
};

function StoredMatch({ item, onChoose }) {
  const { describeItem, actionLabels } = TEXTS_BY_STATUS[item.status];
  const name = `${formatCalendarDate(item.tournament.date)} · ${item.stored.title}`;
  return (
    <Group gap="xs">
      <Box flex="1 1 240px" miw={0}>
        <Text fw={700} truncate>
          {name}
        </Text>
        <Text size="sm" c="dimmed">
          {describeItem(item)}
        </Text>
      </Box>
      <NativeSelect
        aria-label={name}
        flex="0 1 280px"
        data={item.actions.map((value) => ({ value, label: actionLabels[value] }))}
        value={item.action}
        onChange={(event) => onChoose({ [item.key]: event.currentTarget.value })}
      />
    </Group>
  );
}

/** Lists the file's tournaments for which the club has another one, with what to do about each. */
export function StoredMatchesPanel({ items: allItems, onChoose }) {
  const items = allItems.filter(({ status }) => status in TEXTS_BY_STATUS);
  if (items.length === 0) return null;
  const keptKeys = items
    .filter(({ status, action }) => status === 'changed' && action === 'skip')
    .map(({ key }) => key);
  const replaceAll = () => onChoose(Object.fromEntries(keptKeys.map((key) => [key, 'replace'])));
  return (
    <Panel
      title="Already in your club"
      description="Undoing this import brings back whatever it replaces."
      actions={
        keptKeys.length > 1 && (
          <Button variant="default" onClick={replaceAll}>
            Replace all {keptKeys.length}
          </Button>
        )
      }
    >
      <Stack gap="sm">
        <PagedItems items={items} pageSize={PAGE_SIZE}>
          {(pageItems) =>
            pageItems.map((item) => <StoredMatch key={item.key} item={item} onChoose={onChoose} />)
          }
        </PagedItems>
      </Stack>
    </Panel>
  );
}
