import { ActionIcon, Group, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { Icon } from '../../../components/index.js';

/** A read-only field with `url` and its copy button. `children` are further buttons. */
export function CopyableLink({ url, children, ...inputProps }) {
  const clipboard = useClipboard();
  const renderInputRow = (input) => (
    <Group gap="xs" wrap="nowrap">
      <div style={{ flex: 1, minWidth: 0 }}>{input}</div>
      <ActionIcon
        aria-label={clipboard.copied ? 'Copied' : 'Copy link'}
        onClick={() => clipboard.copy(url)}
      >
        <Icon path={clipboard.copied ? mdiCheck : mdiContentCopy} />
      </ActionIcon>
      {children}
    </Group>
  );
  return (
    <TextInput
      readOnly
      value={url}
      error={clipboard.error && 'Copying is blocked here. Select the link and copy it.'}
      inputContainer={renderInputRow}
      onFocus={(event) => event.currentTarget.select()}
      {...inputProps}
    />
  );
}
