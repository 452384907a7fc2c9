import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { reportError } from '@/core/errorReporting';
import { useServices } from '@/core/services';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { discardStagedInk } from '@/domains/units/stagedInk';
import { canPurgeExpiredRecords } from '@/domains/sync/syncState';
import { purgeExpiredRecords } from '@/domains/trash/expiry';
import { removeUnusedFiles } from '@/domains/trash/unusedFiles';

/** Keeps the clean-up out of the start-up. */
const START_DELAY_MS = 20_000;

/** Purges expired records once a day, and removes unused files and staged ink once a launch. */
export function MaintenanceServices(): null {
  const services = useServices();
  const nowMs = useCurrentMinute();
  const canPurge = useLiveQuery(canPurgeExpiredRecords, nowMs);
  const dayIndex = Math.floor(nowMs / millisecondsInDay);

  useEffect(() => {
    if (!canPurge) return;
    return scheduleCleanUp(async () => purgeExpiredRecords(services.database));
  }, [services, canPurge, dayIndex]);
  useEffect(() => scheduleCleanUp(() => removeUnusedFiles(services)), [services]);
  useEffect(() => {
    // Not deferred, because a copy that starts later stages ink of its own.
    try {
      discardStagedInk(services.database);
    } catch (error) {
      reportError(error);
    }
  }, [services]);
  return null;
}

function scheduleCleanUp(cleanUp: () => Promise<void>): () => void {
  const timeoutId = setTimeout(() => cleanUp().catch(reportError), START_DELAY_MS);
  return () => clearTimeout(timeoutId);
}
