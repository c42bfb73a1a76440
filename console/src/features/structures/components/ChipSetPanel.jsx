import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPokerChip } from '@mdi/js';
import { Icon, Panel, PokerChip } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { ChipSetDialog } from './ChipSetDialog.jsx';

/** The club's chips, or one line that offers to describe them. */
export function ChipSetPanel() {
  const { chipSet = [] } = useClub();
  const [isDialogOpen, dialog] = useDisclosure();
  const hasChips = chipSet.length > 0;
  return (
    <Panel aria-label="Chips" mt="sm">
      <Group justify="space-between" gap="sm">
        {hasChips ? (
          <Group gap="xs">
            {chipSet.map((chip) => (
              <PokerChip key={chip.value} chip={chip} size={56} />
            ))}
          </Group>
        ) : (
          <Text size="sm" c="dimmed">
            Add your chip set, so that generated blinds fit it and the TV shows colour-ups.
          </Text>
        )}
        <Button variant="default" leftSection={<Icon path={mdiPokerChip} />} onClick={dialog.open}>
          {hasChips ? 'Edit chips' : 'Set up chips'}
        </Button>
      </Group>
      {isDialogOpen && <ChipSetDialog onClose={dialog.close} />}
    </Panel>
  );
}
