import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { runAction, useOverlayStore } from '@/components/ui';
import { useServices } from '@/core/services';
import {
  createGradeEntry,
  type EntryScope,
  type EntryState,
  type GradeEntry,
} from '@/domains/gradebook/entry';

import { useGradebookStore } from '../GradebookProvider';

const EntryContext = createContext<GradeEntry | null>(null);

/** Holds a screen's selection, and saves the draft whenever the teacher's attention leaves it. */
export function EntryProvider({
  periodId,
  activityId,
  studentId,
  children,
}: EntryScope & { children: ReactNode }): ReactElement {
  const { lifecycle } = useServices();
  const store = useGradebookStore();
  const entry = useMemo(
    () => createGradeEntry(store, { periodId, activityId, studentId }),
    [store, periodId, activityId, studentId],
  );

  useFocusEffect(
    useCallback(() => {
      const saveDraft = (): void => runAction(entry.commitDraft);
      const unsubscribeFromLifecycle = lifecycle.subscribe(saveDraft);
      const unsubscribeFromOverlays = useOverlayStore.subscribe(saveDraft);
      return () => {
        unsubscribeFromLifecycle();
        unsubscribeFromOverlays();
        runAction(entry.closeEntry);
      };
    }, [entry, lifecycle]),
  );

  return <EntryContext value={entry}>{children}</EntryContext>;
}

export function useEntry(): GradeEntry {
  const entry = use(EntryContext);
  if (!entry) throw new Error('useEntry was called outside EntryProvider');
  return entry;
}

export function useEntryState<Result>(selector: (state: EntryState) => Result): Result {
  return useStore(useEntry().state, selector);
}
