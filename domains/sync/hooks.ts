import { useStore } from 'zustand';

import type { Database } from '@/core/db/database';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getAttachmentUri } from '@/core/files';
import { useServices } from '@/core/services';

import { getSyncController, type SyncActivity, type SyncController } from './controller';
import { hasUnmergedRecords, type SyncReport } from './engine';
import { countPendingChanges } from './outbox';
import { getSyncState, type SyncState } from './syncState';

export type SyncPhase = 'paused' | 'syncing' | 'pending' | 'incomplete' | 'synced';

export interface SyncSummary extends SyncActivity, SyncState {
  phase: SyncPhase;
  pendingCount: number;
}

export function useSyncController(): SyncController {
  return getSyncController(useServices());
}

/** The outbox is not counted while sync is off, when it holds every row. */
function getStoredSummary(database: Database): (SyncState & { pendingCount: number }) | null {
  const state = getSyncState(database);
  return state && { ...state, pendingCount: countPendingChanges(database) };
}

function isIncomplete(report: SyncReport): boolean {
  return hasUnmergedRecords(report) || report.missingAttachmentCount > 0;
}

function selectPhase(summary: Omit<SyncSummary, 'phase'>): SyncPhase {
  if (summary.pauseReason) return 'paused';
  if (summary.progress || summary.lastSyncAt === null) return 'syncing';
  if (summary.pendingCount > 0) return 'pending';
  return summary.report && isIncomplete(summary.report) ? 'incomplete' : 'synced';
}

/** Returns null while sync is off. */
export function useSyncSummary(): SyncSummary | null {
  const activity = useStore(useSyncController().activity);
  const storedSummary = useLiveQuery(getStoredSummary);
  if (!storedSummary) return null;
  const summary = { ...activity, ...storedSummary };
  return { ...summary, phase: selectPhase(summary) };
}

/** Whether the file of a row is on this device. It updates when sync delivers the file. */
export function useAttachmentState(filePath: string | null): 'present' | 'waiting' | 'missing' {
  const { files } = useServices();
  useStore(useSyncController().activity, (activity) => activity.downloadCount);
  const isSyncOn = useLiveQuery(getSyncState) !== null;
  if (filePath && files.getSize(getAttachmentUri(files, filePath)) !== null) return 'present';
  return filePath && isSyncOn ? 'waiting' : 'missing';
}
