import { z } from 'zod';

import { toCalendarDate, toLocalDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { definePreference } from '@/core/preferences';

import { getCurrentLesson } from '../planner/occurrences';
import { listCurrentGroups, type GroupDetails } from '../school/queries';

const lastOpenedSchema = z.object({ groupId: z.string(), openedAtMs: z.number() }).nullable();

/** The group whose gradebook was opened last on this device. */
export const lastOpenedPreference = definePreference('lastOpenedGradebook', lastOpenedSchema, null);

/**
 * The group being taught at `nowMs`, unless another was opened during that lesson. Outside a lesson
 * it is the group opened last, if it belongs to the current year.
 */
export function getDefaultGroup(
  database: Database,
  nowMs: number,
  lastOpened: z.infer<typeof lastOpenedSchema>,
): GroupDetails | null {
  const groups = listCurrentGroups(database, toCalendarDate(nowMs));
  const lastGroup = groups.find(({ id }) => id === lastOpened?.groupId) ?? null;
  const lesson = getCurrentLesson(database, nowMs);
  if (!lesson?.isNow) return lastGroup;
  const { date, startTime, group } = lesson.occurrence;
  const isOpenedInLesson = (lastOpened?.openedAtMs ?? 0) >= toLocalDate(date, startTime).getTime();
  return lastGroup && isOpenedInLesson ? lastGroup : group;
}
