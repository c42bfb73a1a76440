import { getMinorUnitDigits } from '@feltnight/domain/common';
import { TextInput } from '@mantine/core';
import { FormField } from './FormField.jsx';
import { useNumberInput } from './useNumberInput.js';

/** A controlled number input for use outside a form. See `useNumberInput` for its props. */
export function NumberTextInput({ maxDecimalCount, minDecimalCount, isSigned, ...props }) {
  const inputProps = useNumberInput({ ...props, maxDecimalCount, minDecimalCount, isSigned });
  return <TextInput {...props} {...inputProps} />;
}

/** A `FormField` for a number. It takes whole numbers unless `maxDecimalCount` is given. */
export function NumberField(props) {
  return <FormField component={NumberTextInput} {...props} />;
}

/** A `NumberTextInput` for an amount in major units of `currency`. */
export function AmountInput({ currency, ...props }) {
  const digits = getMinorUnitDigits(currency);
  return <NumberTextInput maxDecimalCount={digits} minDecimalCount={digits} {...props} />;
}

export function AmountField(props) {
  return <FormField component={AmountInput} {...props} />;
}
