import { describeError } from '@feltnight/domain/common';
import { formatTown, TOWN_DATA_CREDIT } from '@feltnight/domain/towns';
import { useTownSearch } from '@feltnight/state';
import { Combobox, Text, TextInput, useCombobox } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useController } from 'react-hook-form';
import { Icon } from '../../../components/index.js';

function describeEmptySearch({ error, isSearching }) {
  if (isSearching) return 'Searching…';
  return error
    ? describeError(error)
    : 'Not on the list. Keep this name and set the location below.';
}

/** The form's `town`. `onSelect` receives a listed town, and `onEdit` fires when the text changes. */
export function TownField({ control, onSelect, onEdit }) {
  const { field, fieldState } = useController({ control, name: 'town' });
  const combobox = useCombobox({ onDropdownClose: () => combobox.resetSelectedOption() });
  const search = useTownSearch(combobox.dropdownOpened ? field.value : '');

  function handleChange(event) {
    field.onChange(event);
    onEdit();
    combobox.openDropdown();
    combobox.resetSelectedOption();
  }

  function selectTown(label) {
    const town = search.towns.find((candidate) => formatTown(candidate) === label);
    field.onChange(town.name);
    onSelect(town);
    combobox.closeDropdown();
  }

  return (
    <Combobox store={combobox} onOptionSubmit={selectTown}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          {...field}
          role="combobox"
          label="Town"
          placeholder="Search for a town"
          leftSection={<Icon path={mdiMagnify} />}
          error={fieldState.error?.message}
          onChange={handleChange}
          onBlur={() => {
            field.onBlur();
            combobox.closeDropdown();
          }}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={!search.isActive}>
        <Combobox.Options aria-label="Matching towns" mah={264} style={{ overflowY: 'auto' }}>
          {search.towns.map((town) => (
            <Combobox.Option
              key={formatTown(town)}
              value={formatTown(town)}
              aria-label={formatTown(town)}
              fz="md"
              py="xs"
            >
              <b>{town.name}</b>, {town.area}
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {search.towns.length === 0 && (
          <Combobox.Empty>{describeEmptySearch(search)}</Combobox.Empty>
        )}
        <Combobox.Footer>
          <Text size="xs" c="dimmed">
            {TOWN_DATA_CREDIT}
          </Text>
        </Combobox.Footer>
      </Combobox.Dropdown>
    </Combobox>
  );
}
