import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { getGrade, updateGrades, writeGrades, type CellAddress } from '@/domains/gradebook/grades';

import { calculateRubricGrade } from './grading';
import { rubricScores, type Rubric, type Selections } from './schema';

/** The stored selections of an activity for one rubric, by student id. */
export function listSelections(
  { orm }: Database,
  activityId: string,
  rubricId: string,
): Record<string, Selections> {
  const rows = orm
    .select()
    .from(rubricScores)
    .where(
      and(
        eq(rubricScores.activityId, activityId),
        eq(rubricScores.rubricId, rubricId),
        isNull(rubricScores.deletedAt),
      ),
    )
    .all();
  return Object.fromEntries(rows.map((row) => [row.studentId, row.selections]));
}

export function countSelections(selections: Selections = []): number {
  return selections.filter((levelIndex) => levelIndex !== null).length;
}

/** Stores the selections without changing the grade. */
export function storeSelections(
  database: Database,
  rubricId: string,
  address: CellAddress,
  selections: Selections,
): void {
  const id = createDeterministicId('rubricScore', address.activityId, address.studentId, rubricId);
  database.runTransaction((transaction) =>
    transaction.upsert(rubricScores, id, { ...address, rubricId, selections }),
  );
}

/**
 * Selects a level in one row, or clears the row with null, and returns a function that undoes it. A
 * complete rubric sets the grade; an incomplete one clears only a grade that the rubric had set.
 */
export function selectLevel(
  database: Database,
  rubric: Rubric,
  address: CellAddress,
  rowIndex: number,
  levelIndex: number | null,
): () => void {
  const previous = listSelections(database, address.activityId, rubric.id)[address.studentId] ?? [];
  const selections = rubric.rows.map((_, index) =>
    index === rowIndex ? levelIndex : (previous[index] ?? null),
  );
  const valueTenths = calculateRubricGrade(rubric, selections);
  const isRubricGrade =
    getGrade(database, address).valueTenths === calculateRubricGrade(rubric, previous);

  const inverseChanges = database.runTransaction(() => {
    storeSelections(database, rubric.id, address, selections);
    return updateGrades(
      database,
      valueTenths !== null || isRubricGrade ? [{ ...address, valueTenths }] : [],
    );
  });
  return () =>
    database.runTransaction(() => {
      storeSelections(database, rubric.id, address, previous);
      writeGrades(database, inverseChanges);
    });
}
