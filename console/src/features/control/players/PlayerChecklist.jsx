import { sortByDisplayName } from '@feltnight/domain/common';
import { Checkbox, SimpleGrid } from '@mantine/core';

const CHECKBOX_STYLES = {
  body: { alignItems: 'center' },
  labelWrapper: { flex: 1 },
  label: { paddingBlock: 10, fontWeight: 600, overflowWrap: 'anywhere' },
};

/** A checkbox for each of `players`. Calls `onChange(playerId, isChecked)`. */
export function PlayerChecklist({ players, checkedIds, onChange }) {
  return (
    <SimpleGrid cols={2} spacing="xs" verticalSpacing={0}>
      {sortByDisplayName(players).map(({ playerId, displayName }) => (
        <Checkbox
          key={playerId}
          label={displayName}
          checked={checkedIds.includes(playerId)}
          onChange={(event) => onChange(playerId, event.currentTarget.checked)}
          styles={CHECKBOX_STYLES}
        />
      ))}
    </SimpleGrid>
  );
}
