import { useSyncExternalStore } from 'react';

import { useServices } from '@/core/services';
import { subscribeToCrashLog } from '@/domains/system/crashReports';

/** The text of the crash log, or null while crash reports are off. */
export function useCrashLog(): string | null {
  return useSyncExternalStore(subscribeToCrashLog, useServices().crashLogFile.read);
}
