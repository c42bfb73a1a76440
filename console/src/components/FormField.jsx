import { TextInput } from '@mantine/core';
import { useController } from 'react-hook-form';

/** Binds a Mantine input `component` to the field `name` of a react-hook-form `control`. */
export function FormField({ control, name, component: Input = TextInput, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input {...field} value={field.value ?? ''} error={fieldState.error?.message} {...props} />
  );
}
