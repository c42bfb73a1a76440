import { TextInput } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { Icon } from './Icon.jsx';

/** A search field whose `label` is also its placeholder. `onChange` receives the text. */
export function SearchInput({ label, onChange, ...props }) {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Icon path={mdiMagnify} />}
      onChange={(event) => onChange(event.currentTarget.value)}
      {...props}
    />
  );
}
