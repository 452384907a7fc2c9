import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';

import { assessments, students } from './schema';

export type Assessment = Pick<
  typeof assessments.$inferSelect,
  'studentId' | 'periodId' | 'mark' | 'comment'
>;

export type AssessmentChange = Pick<Assessment, 'studentId' | 'periodId'> & Partial<Assessment>;

export function listAssessments({ orm }: Database, groupId: string): Assessment[] {
  const { studentId, periodId, mark, comment } = assessments;
  return orm
    .select({ studentId, periodId, mark, comment })
    .from(assessments)
    .innerJoin(students, eq(students.id, assessments.studentId))
    .where(and(eq(students.groupId, groupId), isNull(assessments.deletedAt)))
    .all();
}

/** Applies the changes atomically, and returns the changes that undo them. */
export function updateAssessments(
  database: Database,
  changes: readonly AssessmentChange[],
): AssessmentChange[] {
  return database.runTransaction((transaction) =>
    changes.map((change) => {
      const id = createDeterministicId('assessment', change.studentId, change.periodId);
      const previous = transaction.orm
        .select()
        .from(assessments)
        .where(eq(assessments.id, id))
        .get();
      transaction.upsert(assessments, id, change);
      return { ...change, mark: previous?.mark ?? null, comment: previous?.comment ?? '' };
    }),
  );
}
