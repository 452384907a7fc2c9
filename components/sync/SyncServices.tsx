import { useEffect } from 'react';

import { useSyncController } from '@/domains/sync/hooks';

/** Keeps sync running while the app is open. */
export function SyncServices(): null {
  const controller = useSyncController();
  useEffect(() => controller.start(), [controller]);
  return null;
}
