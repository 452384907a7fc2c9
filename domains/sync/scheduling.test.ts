import { CancellationError } from '@/core/errors';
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

it('throws once the signal is aborted', async () => {
  await expect(createCheckpoint(createFakeClock(), AbortSignal.abort())()).rejects.toThrow(
    CancellationError,
  );
});
