import { act, render, screen } from '@testing-library/react-native';

import { showToast } from './feedback';
import { FeedbackHost } from './FeedbackHost';

it('keeps the deadline of a toast that moves to another host', async () => {
  jest.useFakeTimers();
  showToast({ message: 'Task added' });
  await render(<FeedbackHost key="root" toastPosition="bottom" />);
  await act(() => jest.advanceTimersByTime(4000));
  await screen.rerender(<FeedbackHost key="overlay" toastPosition="top" />);
  expect(screen.getByText('Task added')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(2000));

  expect(screen.queryByText('Task added')).toBeNull();
});
