import {
  FORMULA_FUNCTIONS,
  FORMULA_VARIABLES,
  inspectFormula,
  listUnknownNames,
} from '@feltnight/domain/points';
import { Button, Group, Stack, Text, Textarea, Tooltip } from '@mantine/core';
import { useDeferredValue, useMemo, useRef } from 'react';
import { flushSync } from 'react-dom';
import { useController } from 'react-hook-form';
import { Banner } from '../../components/index.js';
import { Disclosure } from './Disclosure.jsx';
import classes from './FormulaField.module.css';
import { UnknownNames } from './UnknownNames.jsx';

const EXCERPT_RADIUS = 20;

/** Shows the text around `characterIndex`, which a click selects in the field. */
function ErrorExcerpt({ expression, characterIndex, onSelect }) {
  const startIndex = Math.max(0, characterIndex - EXCERPT_RADIUS);
  const endIndex = characterIndex + EXCERPT_RADIUS;
  return (
    <button
      type="button"
      aria-label="Go to the mistake"
      className={`plain-button ${classes.excerpt}`}
      onClick={onSelect}
    >
      {startIndex > 0 && '…'}
      {expression.slice(startIndex, characterIndex)}
      <mark>{expression[characterIndex] ?? ' '}</mark>
      {expression.slice(characterIndex + 1, endIndex)}
      {endIndex < expression.length && '…'}
    </button>
  );
}

function InsertButtons({ label, items, onInsert }) {
  return (
    <Group role="group" aria-label={label} gap={6}>
      {items.map(({ name, usage, meaning }) => (
        <Tooltip
          key={name}
          label={usage ? `${usage}: ${meaning}` : meaning}
          events={{ hover: true, focus: true, touch: true }}
        >
          <Button
            size="sm"
            px="sm"
            variant={usage ? 'default' : 'light'}
            onClick={() => (usage ? onInsert(`${name}(`, ')') : onInsert(name, ''))}
          >
            {name}
          </Button>
        </Tooltip>
      ))}
    </Group>
  );
}

export function FormulaField({ control }) {
  const { field, fieldState } = useController({ control, name: 'pointsSystem.expression' });
  const inputRef = useRef(null);
  const expression = useDeferredValue(field.value);
  const { error, warning } = useMemo(
    () => (expression.trim() ? inspectFormula(expression) : {}),
    [expression],
  );
  const unknownNames = useMemo(() => listUnknownNames(expression), [expression]);
  const characterIndex = error?.context.characterIndex;

  function selectRange(startIndex, endIndex) {
    inputRef.current.focus();
    inputRef.current.setSelectionRange(startIndex, endIndex);
  }

  function insertText(textBeforeCursor, textAfterCursor) {
    const { value, selectionStart, selectionEnd } = inputRef.current;
    const head = value.slice(0, selectionStart) + textBeforeCursor;
    flushSync(() => field.onChange(head + textAfterCursor + value.slice(selectionEnd)));
    selectRange(head.length, head.length);
  }

  return (
    <Stack gap="xs">
      <Textarea
        {...field}
        ref={(element) => {
          field.ref(element);
          inputRef.current = element;
        }}
        label="Points for a position"
        placeholder="e.g. entrants - position + 1"
        rows={3}
        resize="vertical"
        spellCheck={false}
        autoCapitalize="off"
        classNames={{ input: classes.formula }}
        error={error?.userMessage ?? fieldState.error?.message}
      />
      {unknownNames.length > 0 ? (
        <UnknownNames expression={field.value} names={unknownNames} onChange={field.onChange} />
      ) : (
        characterIndex !== undefined && (
          <ErrorExcerpt
            expression={expression}
            characterIndex={characterIndex}
            onSelect={() => selectRange(characterIndex, characterIndex + 1)}
          />
        )
      )}
      {warning && <Banner tone="warning">{warning} Check that you mean it.</Banner>}
      <InsertButtons label="Insert a name" items={FORMULA_VARIABLES} onInsert={insertText} />
      <Disclosure label="Functions and operators">
        <InsertButtons label="Insert a function" items={FORMULA_FUNCTIONS} onInsert={insertText} />
        <Text size="sm" c="dimmed">
          Use + - * / % and ^ for a power. Compare with == != &lt; &gt; &lt;= &gt;=, and join with
          and, or, not. [10, 7, 5][position] picks from a list, and is 0 beyond its end.
        </Text>
      </Disclosure>
    </Stack>
  );
}
