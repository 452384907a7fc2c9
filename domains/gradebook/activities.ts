import { and, asc, eq, isNull, max } from 'drizzle-orm';
import { z } from 'zod';

import type { CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import { titleSchema } from '@/core/validation';

import { findTermForDate } from '../school/queries';
import type { Term } from '../school/schema';
import { activities, activityTypes, type Activity } from './schema';

const requiredIdSchema = z.string().min(1, { error: () => i18n.t('form.required') });

export const activityFormSchema = z.object({
  groupId: requiredIdSchema,
  termId: requiredIdSchema,
  title: titleSchema,
  type: z.enum(activityTypes),
  date: z.iso.date(),
  guidanceOnly: z.boolean(),
  criterionIds: z.array(z.string()),
  rubricId: z.string().nullable(),
});

export type ActivityValues = z.infer<typeof activityFormSchema>;

type NewActivity = Pick<ActivityValues, 'groupId' | 'termId' | 'title' | 'type' | 'date'> &
  Partial<Pick<Activity, 'id' | 'guidanceOnly' | 'criterionIds' | 'rubricId'>>;

/** The term and date of a new activity: `date`, or the nearest day of the term `termId`. */
export function proposeSchedule(
  terms: Term[],
  date: CalendarDate,
  termId?: string,
): Pick<ActivityValues, 'termId' | 'date'> {
  const currentTerm = findTermForDate(terms, date);
  const term = terms.find(({ id }) => id === termId) ?? currentTerm;
  if (!term || term === currentTerm) return { termId: term?.id ?? '', date };
  return { termId: term.id, date: date < term.startDate ? term.startDate : term.endDate };
}

/** By date, and within a date in order of creation. */
export function listActivities({ orm }: Database, groupId: string): Activity[] {
  return orm
    .select()
    .from(activities)
    .where(and(eq(activities.groupId, groupId), isNull(activities.deletedAt)))
    .orderBy(asc(activities.date), asc(activities.createdAt), asc(activities.id))
    .all();
}

export function getActivity({ orm }: Database, activityId: string): Activity | null {
  return (
    orm
      .select()
      .from(activities)
      .where(and(eq(activities.id, activityId), isNull(activities.deletedAt)))
      .get() ?? null
  );
}

export function createActivity(database: Database, values: NewActivity): string {
  return database.runTransaction((transaction) => {
    const latest = transaction.orm
      .select({ createdAt: max(activities.createdAt) })
      .from(activities)
      .where(eq(activities.groupId, values.groupId))
      .get();
    // Strictly increasing, so that activities created in one transaction keep their order.
    const createdAt = Math.max(transaction.nowMs, (latest?.createdAt ?? 0) + 1);
    return transaction.insert(activities, {
      criterionIds: [],
      ...values,
      createdAt,
    });
  });
}

export function updateActivity(
  database: Database,
  activityId: string,
  changes: Partial<Omit<NewActivity, 'id'>>,
): void {
  database.runTransaction((transaction) => transaction.update(activities, activityId, changes));
}

export function deleteActivity(database: Database, activityId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(activities, activityId));
}

export function restoreActivity(database: Database, activityId: string): void {
  database.runTransaction((transaction) => transaction.restore(activities, activityId));
}
