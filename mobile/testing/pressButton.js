import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button `name`, presses it, and flushes the promises that the press starts. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
