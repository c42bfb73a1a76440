import { useState } from 'react';
import { BottomSheet } from './BottomSheet.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { SegmentedControl } from './SegmentedControl.js';

function RadioIcon({ isChecked }) {
  if (isChecked) return <Icon name="check-circle" size={24} color="accent" />;
  return <Icon name="circle-outline" size={24} color="textSecondary" />;
}

/**
 * Two segments: `allLabel`, whose value is null, and one of `options`, which a sheet lists when
 * there are several. `options` are `{ value, label, description }`. While `value` is null, the
 * second segment offers `suggestedOption`, or reads `title` without one.
 */
export function ScopePicker({ title, allLabel, options, suggestedOption, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const shownOption = options.find((option) => option.value === value) ?? suggestedOption;
  const hasChoice = options.length > 1;
  const optionSegment = {
    value: shownOption?.value,
    label: shownOption?.label ?? title,
    icon: hasChoice ? 'chevron-down' : undefined,
  };

  function handleSegmentChange(segmentValue) {
    const isAllSegment = segmentValue === null;
    const isSuggestion = value === null && Boolean(suggestedOption);
    if (isAllSegment || isSuggestion || !hasChoice) onChange(segmentValue);
    else setIsSheetVisible(true);
  }

  function selectOption(option) {
    setIsSheetVisible(false);
    onChange(option.value);
  }

  return (
    <>
      <SegmentedControl
        options={[{ value: null, label: allLabel }, optionSegment]}
        value={value}
        onChange={handleSegmentChange}
      />
      {isSheetVisible && (
        <BottomSheet title={title} onClose={() => setIsSheetVisible(false)}>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={<RadioIcon isChecked={option.value === value} />}
              onPress={() => selectOption(option)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
