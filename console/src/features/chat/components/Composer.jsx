import { useComposer, useIsOnline } from '@feltnight/state';
import { ActionIcon, Group, Text, Textarea } from '@mantine/core';
import { mdiSend } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import classes from './Chat.module.css';

export function Composer({ clubId, onSend }) {
  const isOnline = useIsOnline();
  const { draft, counterLabel, isTooLong, canSend, changeDraft, sendDraft } = useComposer(clubId);

  function handleSubmit(event) {
    event.preventDefault();
    if (!canSend) return;
    sendDraft();
    onSend();
  }

  // Enter also confirms a character in an input method, which must not send the message.
  function handleKeyDown(event) {
    if (event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing) {
      handleSubmit(event);
    }
  }

  return (
    <form className={classes.composer} onSubmit={handleSubmit}>
      <Group gap="xs" align="flex-end" wrap="nowrap">
        <Textarea
          autosize
          flex={1}
          maxRows={6}
          aria-label="Message"
          placeholder={isOnline ? 'Message the club' : 'Reconnect to send'}
          value={draft}
          error={isTooLong}
          onChange={(event) => changeDraft(event.currentTarget.value)}
          onKeyDown={handleKeyDown}
        />
        <ActionIcon
          type="submit"
          variant="filled"
          radius="xl"
          aria-label="Send"
          disabled={!canSend}
        >
          <Icon path={mdiSend} size={20} />
        </ActionIcon>
      </Group>
      <Group justify="space-between" mt={4} gap="xs">
        <Text size="xs" c="dimmed" visibleFrom="md">
          Enter sends. Shift + Enter starts a new line.
        </Text>
        <Text
          size="xs"
          ml="auto"
          className="tabular"
          c={getColor(isTooLong ? 'danger' : 'textSecondary')}
        >
          {counterLabel}
        </Text>
      </Group>
    </form>
  );
}
