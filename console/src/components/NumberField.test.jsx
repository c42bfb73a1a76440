import { MantineProvider } from '@mantine/core';
import { render, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { useForm } from 'react-hook-form';
import { expect, test, vi } from 'vitest';
import { NumberField } from './NumberField.jsx';

function StackForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({ defaultValues: { stack: '' } });
  return (
    <form onSubmit={handleSubmit(({ stack }) => onSubmit(stack))}>
      <NumberField control={control} name="stack" label="Stack" />
    </form>
  );
}

async function typeStack(text) {
  const onSubmit = vi.fn();
  render(<StackForm onSubmit={onSubmit} />, { wrapper: MantineProvider });
  await userEvent.type(screen.getByLabelText('Stack'), text);
  return onSubmit;
}

test.each(['10.000', '10,000', '10 000'])('holds "%s" as ten thousand', async (text) => {
  expect(await typeStack(`${text}{Enter}`)).toHaveBeenCalledWith(10_000);
});

test('shows how it read the number on blur', async () => {
  await typeStack('10.000{Tab}');
  expect(screen.getByLabelText('Stack')).toHaveValue('10,000');
});

test('keeps text that is not a whole number as typed', async () => {
  await typeStack('0,25{Tab}');
  expect(screen.getByLabelText('Stack')).toHaveValue('0,25');
});
