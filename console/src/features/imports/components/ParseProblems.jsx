import { formatCount } from '@feltnight/domain/common';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useEffect, useRef } from 'react';
import { Badge, Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { formatCalendarDate } from '../formatCalendarDate.js';

const MAX_SHOWN_ERROR_COUNT = 50;

/** Takes the focus when it mounts, because it appears above the form and may be out of view. */
function ProblemPanel({ borderColor, ...props }) {
  const ref = useRef(null);
  useEffect(() => ref.current.focus(), []);
  return (
    <Panel
      ref={ref}
      tabIndex={-1}
      bd={`1px solid ${getColor(borderColor)}`}
      style={{ outline: 'none', scrollMarginTop: 72 }}
      {...props}
    />
  );
}

export function DateOrderQuestion({ ambiguousDate, onChoose }) {
  return (
    <ProblemPanel
      borderColor="accentBorder"
      title={`Which day is ${ambiguousDate.text}?`}
      description="Your answer applies to every date in the file."
    >
      <Group gap="xs">
        <Button variant="light" onClick={() => onChoose('dayFirst')}>
          {formatCalendarDate(ambiguousDate.dayFirst)} (day first)
        </Button>
        <Button variant="light" onClick={() => onChoose('monthFirst')}>
          {formatCalendarDate(ambiguousDate.monthFirst)} (month first)
        </Button>
      </Group>
    </ProblemPanel>
  );
}

export function RowErrors({ sourceName, errors }) {
  const hiddenCount = errors.length - MAX_SHOWN_ERROR_COUNT;
  return (
    <ProblemPanel
      borderColor="danger"
      title={`${formatCount(errors.length, 'row')} to fix in ${sourceName}`}
      description="Nothing was imported. Fix the rows and try again."
    >
      <Stack role="alert" gap="xs">
        {errors.slice(0, MAX_SHOWN_ERROR_COUNT).map(({ rowNumber, message }) => (
          <Group key={rowNumber} gap="sm" wrap="nowrap" align="flex-start">
            <Badge tone="danger">Row {rowNumber}</Badge>
            <Text style={{ overflowWrap: 'anywhere' }}>{message}</Text>
          </Group>
        ))}
        {hiddenCount > 0 && <Text c="dimmed">And {formatCount(hiddenCount, 'more row')}.</Text>}
      </Stack>
    </ProblemPanel>
  );
}
