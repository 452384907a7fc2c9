import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createScreenServices, renderComponent } from '@/test/screens/renderApp';

import { runJob, showToast } from './feedback';
import { useOverlayStore } from './overlayStore';
import { PromptSheet } from './PromptSheet';
import { ScreenFocusContext } from './ScreenFocusProvider';
import { Sheet } from './Sheet';

const onClose = jest.fn();

const renderSheets = async (element: ReactElement) =>
  renderComponent(await createScreenServices(), element);

const setConcealed = (isConcealed: boolean) => act(() => useOverlayStore.setState({ isConcealed }));

beforeEach(() => {
  onClose.mockClear();
  useOverlayStore.setState({ isConcealed: false });
});

it('presents a sheet above the sheet that contains it', async () => {
  await renderSheets(
    <Sheet title="Outer" onClose={onClose}>
      <Sheet title="Inner" onClose={onClose} />
    </Sheet>,
  );

  expect(screen.getByText('Inner')).toBeOnTheScreen();
});

it('presents a sibling sheet only after the open sheet closes', async () => {
  const createSheets = (isFirstOpen: boolean) => (
    <>
      {isFirstOpen && <Sheet title="First" onClose={onClose} />}
      <Sheet title="Second" onClose={onClose} />
    </>
  );
  await renderSheets(createSheets(true));
  expect(screen.queryByText('Second')).toBeNull();

  await screen.rerender(createSheets(false));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('presents no sheet of a screen that is not focused', async () => {
  await renderSheets(
    <ScreenFocusContext value={false}>
      <Sheet title="Covered" onClose={onClose} />
    </ScreenFocusContext>,
  );

  expect(screen.queryByText('Covered')).toBeNull();
});

it('presents a sheet that opens during the lock only after it', async () => {
  useOverlayStore.setState({ isConcealed: true });
  await renderSheets(<Sheet title="Late" onClose={onClose} />);
  expect(screen.queryByText('Late', { includeHiddenElements: true })).toBeNull();

  await setConcealed(false);

  expect(screen.getByText('Late')).toBeOnTheScreen();
});

it('keeps the text of a nested form through the lock', async () => {
  await renderSheets(
    <Sheet title="Outer" onClose={onClose}>
      <PromptSheet title="Rename" label="Name" onSubmit={jest.fn()} onClose={onClose} />
    </Sheet>,
  );
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Algebra');

  await setConcealed(true);
  expect(screen.queryByDisplayValue('Algebra')).toBeNull();
  await setConcealed(false);

  expect(screen.getByDisplayValue('Algebra')).toBeOnTheScreen();
});

it('cancels the running job, and keeps the sheet, on a close request', async () => {
  await renderSheets(<Sheet title="Export" onClose={onClose} />);
  const waitForAbort = ({ signal }: { signal: AbortSignal }) =>
    new Promise((resolve) => signal.addEventListener('abort', resolve));
  await act(() => void runJob('Exporting', waitForAbort));

  await fireEvent(screen.getByLabelText('Export'), 'requestClose');

  expect(screen.queryByText('Exporting')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

it('hides an earlier confirmation toast when a sheet opens', async () => {
  showToast({ message: 'Task added' });

  await renderSheets(<Sheet title="New task" onClose={onClose} />);

  expect(screen.queryByText('Task added')).toBeNull();
});
