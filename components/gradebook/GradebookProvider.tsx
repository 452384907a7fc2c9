import { createContext, use, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { MissingState } from '@/components/ui';
import { toCalendarDate, type CalendarDate } from '@/core/dates';
import { useDatabase, useServices } from '@/core/services';
import {
  getRecord,
  YEAR_PERIOD,
  type Gradebook,
  type GradebookStructure,
  type StudentRecord,
} from '@/domains/gradebook/gradebook';
import { getGradebookStore, type GradebookStore } from '@/domains/gradebook/gradebookStore';
import { findTermForDate } from '@/domains/school/queries';

import { StudentDataGuard } from './masking/StudentDataGuard';

const GradebookContext = createContext<GradebookStore | null>(null);

/** The only way for a screen to read a gradebook, so every such screen has a `StudentDataGuard`. */
export function GradebookProvider({
  groupId,
  children,
}: {
  groupId: string;
  children: ReactNode;
}): ReactElement {
  const store = getGradebookStore(useDatabase(), groupId);
  const hasGradebook = useSyncExternalStore(store.subscribe, () => store.getGradebook() !== null);
  if (!hasGradebook) return <MissingState />;
  return (
    <StudentDataGuard>
      <GradebookContext key={groupId} value={store}>
        {children}
      </GradebookContext>
    </StudentDataGuard>
  );
}

export function useGradebookStore(): GradebookStore {
  const store = use(GradebookContext);
  if (!store) throw new Error('useGradebookStore was called outside GradebookProvider');
  return store;
}

/** Re-renders only when the result of `selector` changes identity. */
export function useGradebookSelector<Result>(selector: (gradebook: Gradebook) => Result): Result {
  const store = useGradebookStore();
  return useSyncExternalStore(store.subscribe, () => {
    const gradebook = store.getGradebook();
    if (!gradebook) throw new Error('gradebook is null: its group was deleted');
    return selector(gradebook);
  });
}

/** Re-renders on every edit: for summaries, not for rows. */
export function useGradebook(): Gradebook {
  return useGradebookSelector((gradebook) => gradebook);
}

export function useStructure(): GradebookStructure {
  return useGradebookSelector(({ structure }) => structure);
}

export function useRecord(studentId: string): StudentRecord {
  return useGradebookSelector((gradebook) => getRecord(gradebook, studentId));
}

export function useIsReadOnly(): boolean {
  return useStructure().group.year.isArchived;
}

export function useToday(): CalendarDate {
  return toCalendarDate(useServices().clock.now());
}

/** `requestedPeriodId` when it is a period of this group, or else the current term. */
export function usePeriodId(requestedPeriodId = ''): string {
  const { terms, activitiesByPeriod } = useStructure();
  const currentTerm = findTermForDate(terms, useToday());
  return activitiesByPeriod.has(requestedPeriodId)
    ? requestedPeriodId
    : (currentTerm?.id ?? YEAR_PERIOD);
}
