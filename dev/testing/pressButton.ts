import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it, and lets the promises that it starts run. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await new Promise(resolve => setImmediate(resolve));
  });
}
