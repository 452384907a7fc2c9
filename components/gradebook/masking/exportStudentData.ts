import { runJob } from '@/components/ui';
import type { JobOptions } from '@/core/async';
import { i18n } from '@/core/i18n';
import { getProjectionMode, useDisplayStore } from '@/core/projectionMode';

const t = i18n.getFixedT(null, 'gradebook');

function waitUntilProjectionStops({ signal }: Required<JobOptions>): Promise<boolean> {
  return new Promise((resolve) => {
    function settleWait(): void {
      unsubscribe();
      resolve(!signal.aborted);
    }
    const unsubscribe = useDisplayStore.subscribe(() => {
      if (getProjectionMode() === 'none') settleWait();
    });
    signal.addEventListener('abort', settleWait);
  });
}

/**
 * Creates a file of student data behind a progress dialog, and passes its URI to `openPreview` (the
 * share sheet or the print dialog) once nothing is being projected.
 */
export async function exportStudentData(
  createFile: (options: Required<JobOptions>) => Promise<string>,
  openPreview: (uri: string) => Promise<void>,
): Promise<void> {
  const uri = await runJob(t('masking.preparingFile'), createFile);
  if (uri === undefined) return;
  const canOpen =
    getProjectionMode() === 'none' ||
    (await runJob(t('masking.waitingForProjection'), waitUntilProjectionStops));
  if (canOpen) await openPreview(uri);
}
