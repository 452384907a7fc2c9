import { eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { compareText } from '@/core/text';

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
