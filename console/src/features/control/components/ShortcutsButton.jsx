import { ActionIcon, Group, Kbd, Modal, Switch, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiKeyboardOutline } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { SHORTCUTS, useShortcuts, useShortcutSetting } from '../hooks/useShortcuts.js';
import classes from '../../../components/Rows.module.css';

export function ShortcutsButton() {
  const [isOpen, dialog] = useDisclosure();
  const [isEnabled, setIsEnabled] = useShortcutSetting();
  useShortcuts({ openHelp: dialog.open });
  return (
    <>
      <ActionIcon visibleFrom="sm" aria-label="Keyboard shortcuts" onClick={dialog.open}>
        <Icon path={mdiKeyboardOutline} size={20} />
      </ActionIcon>
      <Modal opened={isOpen} onClose={dialog.close} title="Keyboard shortcuts">
        <ul className="plain-list">
          {SHORTCUTS.map(({ name, keys, label }) => (
            <li key={name} className={classes.row}>
              <Text flex={1}>{label}</Text>
              <Group gap={4} wrap="nowrap">
                {keys.map((key) => (
                  <Kbd key={key} size="md" c="var(--color-text)">
                    {key}
                  </Kbd>
                ))}
              </Group>
            </li>
          ))}
        </ul>
        <Text size="sm" c="dimmed" my="sm">
          To move a player, press Enter on their seat, go to another with the arrow keys and press
          Enter again.
        </Text>
        <Switch
          size="md"
          label="Use single-key shortcuts"
          checked={isEnabled}
          onChange={(event) => setIsEnabled(event.currentTarget.checked)}
        />
      </Modal>
    </>
  );
}
