import { runJob } from '@/components/ui';
import { throwIfAborted } from '@/core/errors';

/** Long enough for the progress dialog to be drawn before the thread blocks. */
const DIALOG_DELAY_MS = 50;

/** Runs one long synchronous transaction behind the progress dialog. It cannot stop midway. */
export function runTransactionJob<Result>(
  title: string,
  work: () => Result,
): Promise<Result | undefined> {
  return runJob(title, async ({ signal }) => {
    await new Promise((resolve) => setTimeout(resolve, DIALOG_DELAY_MS));
    throwIfAborted(signal);
    return work();
  });
}
