import { useState } from 'react';
import { BottomSheet } from './BottomSheet.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { SegmentedControl } from './SegmentedControl.js';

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
    if (segmentValue !== null && hasChoice && (value !== null || !shownOption)) {
      setIsSheetVisible(true);
    } else {
      onChange(segmentValue);
    }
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
              trailing={option.value === value && <Icon name="check-circle" color="accent" />}
              onPress={() => selectOption(option)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
