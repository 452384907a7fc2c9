import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { compareText } from '@/core/text';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { activities, type Activity } from '@/domains/gradebook/schema';
import { getGroup, type GroupDetails } from '@/domains/school/queries';

import { rubrics, type Rubric, type RubricContent } from './schema';

export function listRubrics({ orm }: Database): Rubric[] {
  return orm
    .select()
    .from(rubrics)
    .where(isNull(rubrics.deletedAt))
    .all()
    .sort((first, second) => compareText(first.title, second.title));
}

/** Includes a deleted rubric, which the activities that use it still need. */
export function getRubric({ orm }: Database, rubricId: string): Rubric | null {
  return orm.select().from(rubrics).where(eq(rubrics.id, rubricId)).get() ?? null;
}

/** The criteria of each rubric's rows, by rubric id. They count as linked to its activities. */
export function listRubricCriterionIds({ orm }: Database): Record<string, string[]> {
  return Object.fromEntries(
    orm
      .select()
      .from(rubrics)
      .all()
      .map(({ id, rows }) => [id, [...new Set(rows.flatMap((row) => row.criterionId ?? []))]]),
  );
}

export function createRubric(database: Database, content: RubricContent & { id?: string }): string {
  return database.runTransaction((transaction) => transaction.insert(rubrics, content));
}

/** Only for a rubric without scores. `reviseRubric` handles any other. */
export function updateRubric(database: Database, rubricId: string, content: RubricContent): void {
  database.runTransaction((transaction) => transaction.update(rubrics, rubricId, content));
}

export function duplicateRubric(
  database: Database,
  { levels, rows }: Rubric,
  title: string,
): string {
  return createRubric(database, { title: title.slice(0, MAX_TITLE_LENGTH), levels, rows });
}

/** Removes the rubric from the list. Its activities keep using it. */
export function deleteRubric(database: Database, rubricId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(rubrics, rubricId));
}

export function restoreRubric(database: Database, rubricId: string): void {
  database.runTransaction((transaction) => transaction.restore(rubrics, rubricId));
}

export function listRubricActivities(
  database: Database,
  rubricId: string,
): (Activity & { group: GroupDetails })[] {
  return database.orm
    .select()
    .from(activities)
    .where(and(eq(activities.rubricId, rubricId), isNull(activities.deletedAt)))
    .orderBy(activities.date)
    .all()
    .flatMap((activity) => {
      const group = getGroup(database, activity.groupId);
      return group ? { ...activity, group } : [];
    });
}
