import { sortByDisplayName } from '@feltnight/domain/common';
import { Checkbox, SimpleGrid } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { memo } from 'react';
import { useProgressiveList } from '../../../hooks/useProgressiveList.js';

const INITIAL_ROW_COUNT = 48;
const CHECKBOX_STYLES = {
  body: { alignItems: 'center' },
  labelWrapper: { flex: 1 },
  label: { paddingBlock: 10, fontWeight: 600, overflowWrap: 'anywhere' },
};

const PlayerCheckbox = memo(function PlayerCheckbox({ playerId, onChange, ...props }) {
  return (
    <Checkbox
      styles={CHECKBOX_STYLES}
      onChange={(event) => onChange(playerId, event.currentTarget.checked)}
      {...props}
    />
  );
});

/** A checkbox for each of `players`. Calls `onChange(playerId, isChecked)`. */
export function PlayerChecklist({ players, checkedIds, onChange }) {
  const renderedPlayers = useProgressiveList(sortByDisplayName(players), INITIAL_ROW_COUNT);
  // It keeps its identity, so that a tick renders only its own checkbox.
  const handleChange = useCallbackRef(onChange);
  return (
    <SimpleGrid cols={2} spacing="xs" verticalSpacing={0}>
      {renderedPlayers.map(({ playerId, displayName }) => (
        <PlayerCheckbox
          key={playerId}
          playerId={playerId}
          label={displayName}
          checked={checkedIds.includes(playerId)}
          onChange={handleChange}
        />
      ))}
    </SimpleGrid>
  );
}
