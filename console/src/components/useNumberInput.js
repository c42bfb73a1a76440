import { hasAtMostDecimals, parseNumber } from '@feltnight/domain/common';
import { useState } from 'react';

function formatValue(value, minDecimalCount) {
  if (typeof value !== 'number') return value ?? '';
  return value.toLocaleString('en-US', {
    minimumFractionDigits: Number.isInteger(value) ? 0 : minDecimalCount,
    maximumFractionDigits: 10,
  });
}

/**
 * Returns the props of a text input that edits a number. `onChange` receives a number, or the
 * typed text while that is not a number with at most `maxDecimalCount` decimals, so that the
 * form's schema can report the error. On blur the number is shown as the app prints it.
 */
export function useNumberInput({
  value,
  onChange,
  onBlur,
  maxDecimalCount = 0,
  minDecimalCount = 0,
  isSigned = false,
}) {
  const [draft, setDraft] = useState(null);
  const unsignedInputMode = maxDecimalCount > 0 ? 'decimal' : 'numeric';

  return {
    value: draft && draft.value === value ? draft.text : formatValue(value, minDecimalCount),
    // The numeric keypads of iOS have no minus sign.
    inputMode: isSigned ? 'text' : unsignedInputMode,
    autoComplete: 'off',
    onChange({ target: { value: text } }) {
      const number = parseNumber(text, { maxDecimalCount });
      const nextValue = hasAtMostDecimals(number, maxDecimalCount) ? number : text;
      setDraft({ text, value: nextValue });
      onChange(nextValue);
    },
    onBlur(event) {
      setDraft(null);
      onBlur?.(event);
    },
  };
}
