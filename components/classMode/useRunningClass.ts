import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { getRunningClass } from '@/domains/classMode/classSession';
import type { Occurrence } from '@/domains/planner/occurrences';

export function useRunningClass(): Occurrence | null {
  return useLiveQuery(getRunningClass, toCalendarDate(useCurrentMinute()));
}
