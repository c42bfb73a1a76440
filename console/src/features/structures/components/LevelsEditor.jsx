import { calculateLevelOffsetsMin, getLevelNumber } from '@feltnight/domain/clock';
import { formatBlinds, LIMITS } from '@feltnight/domain/common';
import {
  createBreakLevel,
  describeStructureLength,
  findFallingLevelIndex,
  suggestNextLevel,
} from '@feltnight/domain/structures';
import { Button, Group, Menu, Text } from '@mantine/core';
import { mdiChevronDown, mdiCoffeeOutline, mdiPlus } from '@mdi/js';
import { useCallback, useEffect, useRef } from 'react';
import { get, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Banner, Icon } from '../../../components/index.js';
import { LevelRow } from './LevelRow.jsx';
import classes from './LevelsEditor.module.css';
import { readDraftLevels } from './readDraftLevels.js';
import { SortableLevelList } from './SortableLevelList.jsx';

const COLUMN_LABELS = ['Level', 'Minutes', 'Small blind', 'Big blind', 'Ante'];
const COMMON_DURATIONS_MIN = [5, 10, 12, 15, 20, 25, 30, 45, 60];

function formatRowLabel(levels, index, firstLevelNumber) {
  const levelCount = getLevelNumber(levels, index);
  if (levels[index].isBreak) return `Break ${index + 1 - levelCount}`;
  return `Level ${firstLevelNumber + levelCount - 1}`;
}

function joinErrorMessages(fieldErrors) {
  return Object.values(fieldErrors ?? {})
    .map((error) => error?.message)
    .join(' ');
}

function describeFallingBlinds(level) {
  return `The blinds fall to ${formatBlinds(level)} here. Check that you meant this.`;
}

function DurationMenu({ onSelect }) {
  return (
    <Menu>
      <Menu.Target>
        <Button variant="subtle" rightSection={<Icon path={mdiChevronDown} />}>
          Set all levels to
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {COMMON_DURATIONS_MIN.map((durationMin) => (
          <Menu.Item key={durationMin} onClick={() => onSelect(durationMin)}>
            {durationMin} minutes
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

/**
 * Edits the field array `name` of a react-hook-form `control`. A field that is not a number is held
 * as text. `firstLevelNumber` is shown on the first row that is not a break, and `precedingLevel`
 * is the blind level before the first row, from which a new level continues.
 */
export function LevelsEditor({ control, name, firstLevelNumber = 1, precedingLevel }) {
  const { fields, insert, move, remove, replace } = useFieldArray({ control, name });
  const values = useWatch({ control, name }) ?? [];
  const errors = get(useFormState({ control, name }).errors, name);
  const listErrorMessage = errors?.root?.message ?? errors?.message;

  // The ref keeps `insertRow` stable, so typing in one row does not re-render the others.
  const valuesRef = useRef(values);
  useEffect(() => {
    valuesRef.current = values;
  });
  const insertRow = useCallback(
    (index, isBreak) => {
      const earlierLevels = [precedingLevel, ...valuesRef.current.slice(0, index)].filter(Boolean);
      const level = isBreak ? createBreakLevel() : suggestNextLevel(earlierLevels);
      insert(index, level, { focusName: `${name}.${index}.${isBreak ? 'note' : 'smallBlind'}` });
    },
    [insert, name, precedingLevel],
  );

  function setLevelDurations(durationMin) {
    replace(values.map((level) => (level.isBreak ? level : { ...level, durationMin })));
  }

  const levels = readDraftLevels(values);
  const offsetsMin = calculateLevelOffsetsMin(levels);
  const fallingIndex = findFallingLevelIndex(levels);
  const canInsert = fields.length < LIMITS.maxLevelCount;

  return (
    <div className={classes.editor}>
      <div aria-hidden className={`${classes.header} label`}>
        {COLUMN_LABELS.map((label) => (
          <span key={label}>{label}</span>
        ))}
      </div>
      <SortableLevelList fields={fields} onMove={move}>
        {fields.map(({ id, isBreak }, index) => (
          <LevelRow
            key={id}
            control={control}
            name={name}
            id={id}
            index={index}
            label={formatRowLabel(fields, index, firstLevelNumber)}
            isBreak={isBreak}
            startMin={offsetsMin[index] ?? 0}
            errorMessage={joinErrorMessages(errors?.[index])}
            warningMessage={index === fallingIndex ? describeFallingBlinds(levels[index]) : null}
            canInsert={canInsert}
            onInsert={insertRow}
            onRemove={remove}
          />
        ))}
      </SortableLevelList>
      {listErrorMessage && (
        <Banner tone="danger" mt="xs">
          {listErrorMessage}
        </Banner>
      )}
      <Group gap="xs" mt="sm">
        <Button
          variant="light"
          leftSection={<Icon path={mdiPlus} />}
          disabled={!canInsert}
          onClick={() => insertRow(fields.length, false)}
        >
          Add level
        </Button>
        <Button
          variant="default"
          leftSection={<Icon path={mdiCoffeeOutline} />}
          disabled={!canInsert}
          onClick={() => insertRow(fields.length, true)}
        >
          Add break
        </Button>
        <DurationMenu onSelect={setLevelDurations} />
        <Text size="sm" c="dimmed" ml="auto">
          {describeStructureLength(levels)}
          {!canInsert && `. The limit is ${LIMITS.maxLevelCount} rows.`}
        </Text>
      </Group>
    </div>
  );
}
