import { act, screen } from '@testing-library/react-native';

/** Presses a button twice before React renders the result of the first press, as a double tap can. */
export async function pressTwice(name: string): Promise<void> {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(async () => {
    onClick();
    onClick();
  });
}
