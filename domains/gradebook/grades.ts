import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';

import { MAX_GRADE_TENTHS } from './decimals';
import { activities, grades } from './schema';

export interface CellAddress {
  activityId: string;
  studentId: string;
}

/** The content of one cell. */
export type Grade = Pick<
  typeof grades.$inferSelect,
  'valueTenths' | 'status' | 'isSubmitted' | 'comment'
>;

export type GradeChange = CellAddress & Partial<Grade>;

/** One student's cells, by activity id. */
export type GradesByActivity = ReadonlyMap<string, Grade>;

export const EMPTY_GRADE: Grade = {
  valueTenths: null,
  status: null,
  isSubmitted: false,
  comment: '',
};

const gradeColumns = {
  valueTenths: grades.valueTenths,
  status: grades.status,
  isSubmitted: grades.isSubmitted,
  comment: grades.comment,
};

export function getGradeId({ activityId, studentId }: CellAddress): string {
  return createDeterministicId('grade', activityId, studentId);
}

export function getGrade({ orm }: Database, address: CellAddress): Grade {
  const isCell = and(eq(grades.id, getGradeId(address)), isNull(grades.deletedAt));
  return orm.select(gradeColumns).from(grades).where(isCell).get() ?? EMPTY_GRADE;
}

/** The stored cells of the group's activities, including those of withdrawn students. */
export function listGrades({ orm }: Database, groupId: string): (CellAddress & Grade)[] {
  return orm
    .select({ activityId: grades.activityId, studentId: grades.studentId, ...gradeColumns })
    .from(grades)
    .innerJoin(activities, eq(activities.id, grades.activityId))
    .where(
      and(eq(activities.groupId, groupId), isNull(activities.deletedAt), isNull(grades.deletedAt)),
    )
    .all();
}

export function listChangedKeys(previous: Grade, next: Grade): (keyof Grade)[] {
  return (Object.keys(EMPTY_GRADE) as (keyof Grade)[]).filter((key) => previous[key] !== next[key]);
}

/** A value and a status exclude each other: the one that `change` sets clears the other. */
function applyChange(previous: Grade, change: Partial<Grade>): Grade {
  const grade = { ...previous, ...change };
  if (change.status) return { ...grade, valueTenths: null };
  if (grade.valueTenths === null) return grade;
  if (
    !Number.isInteger(grade.valueTenths) ||
    grade.valueTenths < 0 ||
    grade.valueTenths > MAX_GRADE_TENTHS
  ) {
    throw new RangeError(
      `valueTenths ${grade.valueTenths} is not an integer from 0 to ${MAX_GRADE_TENTHS}`,
    );
  }
  return { ...grade, status: null };
}

function listDistinct(changes: readonly GradeChange[], key: keyof CellAddress): string[] {
  return [...new Set(changes.map((change) => change[key]))];
}

/** The existing rows of the changed cells, by id. One with a tombstone is empty. */
function loadStoredGrades({ orm }: Database, changes: readonly GradeChange[]): Map<string, Grade> {
  const rows = orm
    .select({ id: grades.id, deletedAt: grades.deletedAt, ...gradeColumns })
    .from(grades)
    .where(
      and(
        inArray(grades.activityId, listDistinct(changes, 'activityId')),
        inArray(grades.studentId, listDistinct(changes, 'studentId')),
      ),
    )
    .all();
  return new Map(
    rows.map(({ id, deletedAt, ...grade }) => [id, deletedAt === null ? grade : EMPTY_GRADE]),
  );
}

/**
 * Applies the changes exactly as given, atomically, and returns the changes that undo them. Undo
 * calls it directly; any other edit goes through `updateGrades`.
 */
export function writeGrades(database: Database, changes: readonly GradeChange[]): GradeChange[] {
  return database.runTransaction((transaction) => {
    const storedGrades = loadStoredGrades(database, changes);
    const changedCells = new Map<string, CellAddress & Grade>();
    const inverseChanges: GradeChange[] = [];
    for (const { activityId, studentId, ...change } of changes) {
      const address = { activityId, studentId };
      const id = getGradeId(address);
      const previous = changedCells.get(id) ?? storedGrades.get(id) ?? EMPTY_GRADE;
      const next = applyChange(previous, change);
      const changedKeys = listChangedKeys(previous, next);
      if (changedKeys.length === 0) continue;
      changedCells.set(id, { ...address, ...next });
      inverseChanges.push({
        ...address,
        ...Object.fromEntries(changedKeys.map((key) => [key, previous[key]])),
      });
    }

    // An import or a filled column creates many rows, which are inserted in batches.
    const newRows = [];
    for (const [id, cell] of changedCells) {
      if (storedGrades.has(id)) transaction.upsert(grades, id, cell);
      else newRows.push({ id, ...cell });
    }
    transaction.insertMany(grades, newRows);
    return inverseChanges.reverse();
  });
}

function applySubmissionRule(change: GradeChange): GradeChange {
  if (change.status === 'notPresented') return { ...change, isSubmitted: false };
  return typeof change.valueTenths === 'number' ? { ...change, isSubmitted: true } : change;
}

/**
 * Applies the changes atomically, and returns the changes that undo them through `writeGrades`. In
 * a submission, a value also sets `isSubmitted`, and the status `notPresented` clears it.
 */
export function updateGrades(database: Database, changes: readonly GradeChange[]): GradeChange[] {
  const submissions = database.orm
    .select({ id: activities.id })
    .from(activities)
    .where(
      and(
        inArray(activities.id, listDistinct(changes, 'activityId')),
        eq(activities.type, 'submission'),
      ),
    )
    .all();
  const submissionIds = new Set(submissions.map(({ id }) => id));
  return writeGrades(
    database,
    changes.map((change) =>
      submissionIds.has(change.activityId) ? applySubmissionRule(change) : change,
    ),
  );
}
