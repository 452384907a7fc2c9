import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Columns } from './Columns';
import { PromptSheet } from './PromptSheet';

const setWindowWidth = (width: number) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));

it('keeps the state of its children when the window widens', async () => {
  await setWindowWidth(390);
  const form = <PromptSheet title="Rename" label="Name" onSubmit={jest.fn()} onClose={jest.fn()} />;
  await render(<Columns start={form} end={null} />);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Algebra');

  await setWindowWidth(844);

  expect(screen.getByDisplayValue('Algebra')).toBeOnTheScreen();
});
