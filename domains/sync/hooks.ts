import { useStore } from 'zustand';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getAttachmentUri } from '@/core/files';
import { useServices } from '@/core/services';

import { getSyncController, type SyncActivity, type SyncController } from './controller';
import { hasUnmergedRecords, type SyncReport } from './engine';
import { hasPendingChanges } from './outbox';
import { getSyncState } from './syncState';

export type SyncPhase = 'paused' | 'syncing' | 'pending' | 'incomplete' | 'synced';

export function useSyncController(): SyncController {
  return getSyncController(useServices());
}

/** Re-renders only when the selected value changes, and not at each step of a run. */
export function useSyncActivity<Value>(selectValue: (activity: SyncActivity) => Value): Value {
  return useStore(useSyncController().activity, selectValue);
}

function isIncomplete(report: SyncReport): boolean {
  return hasUnmergedRecords(report) || report.missingAttachmentCount > 0;
}

/** Returns null while sync is off. */
export function useSyncPhase(): SyncPhase | null {
  const state = useLiveQuery(getSyncState);
  const isPending = useLiveQuery(hasPendingChanges);
  return useSyncActivity(({ pauseReason, progress, report }) => {
    if (!state) return null;
    if (pauseReason) return 'paused';
    if (progress || state.lastSyncAt === null) return 'syncing';
    if (isPending) return 'pending';
    return report && isIncomplete(report) ? 'incomplete' : 'synced';
  });
}

export function useIsFirstSyncRunning(): boolean {
  const state = useLiveQuery(getSyncState);
  return useSyncPhase() === 'syncing' && state?.lastSyncAt === null;
}

/** Whether the file of a row is on this device. It updates when sync delivers the file. */
export function useAttachmentState(filePath: string | null): 'present' | 'waiting' | 'missing' {
  const { files } = useServices();
  useSyncActivity(({ downloadCount }) => downloadCount);
  const isSyncOn = useLiveQuery(getSyncState) !== null;
  if (filePath && files.getSize(getAttachmentUri(files, filePath)) !== null) return 'present';
  return filePath && isSyncOn ? 'waiting' : 'missing';
}
