import { CancellationError } from '@/core/errors';
import { showGuide } from '@/domains/ink/liveInk';
import { createFakeClock } from '@/test/fakes/device';

import { createCheckpoint } from './scheduling';

it('lets pending events run once a step has taken half a frame', async () => {
  const clock = createFakeClock();
  const awaitCheckpoint = createCheckpoint(clock);
  const handleEvent = jest.fn();
  setTimeout(handleEvent, 0);

  await awaitCheckpoint();
  expect(handleEvent).not.toHaveBeenCalled();
  clock.advance(8);
  await awaitCheckpoint();
  expect(handleEvent).toHaveBeenCalled();
});

it('waits until the pen has stopped moving', async () => {
  jest.useFakeTimers();
  const awaitCheckpoint = createCheckpoint(createFakeClock());
  const runNextStep = jest.fn();
  showGuide('page', 'M0 0');
  void awaitCheckpoint().then(runNextStep);

  for (let sampleIndex = 1; sampleIndex < 20; sampleIndex++) {
    await jest.advanceTimersByTimeAsync(100);
    showGuide('page', `M0 ${sampleIndex}`);
  }
  expect(runNextStep).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(runNextStep).toHaveBeenCalled();
  jest.useRealTimers();
});

it('throws once the signal is aborted', async () => {
  await expect(createCheckpoint(createFakeClock(), AbortSignal.abort())()).rejects.toThrow(
    CancellationError,
  );
});
