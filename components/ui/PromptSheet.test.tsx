import { fireEvent, screen } from '@testing-library/react-native';

import { createScreenServices, renderComponent } from '@/test/screens/renderApp';

import { PromptSheet } from './PromptSheet';

async function renderPrompt(onSubmit = jest.fn()) {
  const onClose = jest.fn();
  await renderComponent(
    await createScreenServices(),
    <PromptSheet title="Rename" label="Name" onSubmit={onSubmit} onClose={onClose} />,
  );
  return { onClose };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('rejects blank text inline', async () => {
  const onSubmit = jest.fn();
  await renderPrompt(onSubmit);
  await fireEvent.changeText(screen.getByLabelText('Name'), '   ');
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps the text and shows the cause when saving fails', async () => {
  const { onClose } = await renderPrompt(
    jest.fn(() => {
      throw new Error('database or disk is full');
    }),
  );
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Algebra');
  await pressButton('Save');

  expect(await screen.findByText(/no storage space left/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Algebra')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('asks before discarding typed text', async () => {
  const { onClose } = await renderPrompt();
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Algebra');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
