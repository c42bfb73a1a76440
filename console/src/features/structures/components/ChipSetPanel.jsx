import { Box, Button, Group, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPokerChip } from '@mdi/js';
import { Icon, Panel, PokerChip } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { ChipSetDialog } from './ChipSetDialog.jsx';

export function ChipSetPanel() {
  const { chipSet = [] } = useClub();
  const [isDialogOpen, dialog] = useDisclosure();
  return (
    <Panel aria-label="Chips" mt="sm">
      <Group gap="sm">
        <Box flex="1 1 240px">
          <Title order={2}>Your chips</Title>
          <Text size="sm" c="dimmed">
            Generated blinds fit your chip set, and the TV shows its colour-ups.
          </Text>
        </Box>
        {chipSet.map((chip) => (
          <PokerChip key={chip.value} chip={chip} size={56} />
        ))}
        <Button variant="default" leftSection={<Icon path={mdiPokerChip} />} onClick={dialog.open}>
          {chipSet.length > 0 ? 'Edit chips' : 'Set up chips'}
        </Button>
      </Group>
      {isDialogOpen && <ChipSetDialog onClose={dialog.close} />}
    </Panel>
  );
}
