import { and, asc, count, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';
import { compareText, normalizeText } from '@/core/text';
import { MAX_TITLE_LENGTH } from '@/core/validation';

import { listGroups, type GroupDetails } from '../school/queries';
import { students, type Student } from './schema';

const t = i18n.getFixedT(null, 'gradebook');

export const MAX_STUDENT_COUNT = 200;

/** A list number or bullet before a name: `1.`, `2)`, `3<tab>`, `-`. */
const LIST_MARKER_PATTERN = /^\s*(?:\d+\s*[.)-]*|[-•*])\s*/;

/** Reads one name per line, without list markers and blank lines. */
export function parseStudentNames(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').replace(/\s+/g, ' ').trim())
    .filter((name) => name !== '');
}

export const studentListFormSchema = z.object({
  names: z
    .string()
    .transform(parseStudentNames)
    .refine((names) => names.length > 0, { error: () => t('students.namesRequired') })
    .refine((names) => names.every((name) => name.length <= MAX_TITLE_LENGTH), {
      error: () => t('students.nameTooLong'),
    }),
});

/** The `names` that repeat one of `existingNames` or an earlier name, ignoring case and accents. */
export function findDuplicateNames(
  names: readonly string[],
  existingNames: readonly string[],
): string[] {
  const seenNames = new Set(existingNames.map(normalizeText));
  return names.filter((name) => {
    const isDuplicate = seenNames.has(normalizeText(name));
    seenNames.add(normalizeText(name));
    return isDuplicate;
  });
}

/** In list order, including the withdrawn. */
export function listStudents({ orm }: Database, groupId: string): Student[] {
  return orm
    .select()
    .from(students)
    .where(and(eq(students.groupId, groupId), isNull(students.deletedAt)))
    .orderBy(asc(students.listNumber), asc(students.id))
    .all();
}

export function listActiveStudents(database: Database, groupId: string): Student[] {
  return listStudents(database, groupId).filter((student) => !student.isWithdrawn);
}

/** Counts the active students, by group id. A group without any has no entry. */
export function countStudentsByGroup({ orm }: Database): Record<string, number> {
  const rows = orm
    .select({ groupId: students.groupId, studentCount: count() })
    .from(students)
    .where(and(isNull(students.deletedAt), eq(students.isWithdrawn, false)))
    .groupBy(students.groupId)
    .all();
  return Object.fromEntries(rows.map(({ groupId, studentCount }) => [groupId, studentCount]));
}

/** The groups, of every year, whose list can be copied. */
export function listGroupsWithStudents(database: Database): GroupDetails[] {
  const studentCounts = countStudentsByGroup(database);
  return listGroups(database).filter(({ id }) => id in studentCounts);
}

export function getStudent({ orm }: Database, studentId: string): Student | null {
  return (
    orm
      .select()
      .from(students)
      .where(and(eq(students.id, studentId), isNull(students.deletedAt)))
      .get() ?? null
  );
}

/** Appends the students to the list, and returns their ids. */
export function addStudents(
  database: Database,
  groupId: string,
  names: readonly string[],
): string[] {
  const existingStudents = listStudents(database, groupId);
  const activeCount = existingStudents.filter((student) => !student.isWithdrawn).length;
  if (activeCount + names.length > MAX_STUDENT_COUNT) {
    throw new UserFacingError(t('students.tooMany', { maxCount: MAX_STUDENT_COUNT }));
  }
  const lastListNumber = existingStudents.at(-1)?.listNumber ?? 0;
  return database.runTransaction((transaction) =>
    transaction.insertMany(
      students,
      names.map((displayName, index) => ({
        groupId,
        displayName,
        listNumber: lastListNumber + index + 1,
      })),
    ),
  );
}

export function updateStudent(
  database: Database,
  studentId: string,
  changes: Partial<Pick<Student, 'displayName' | 'isWithdrawn'>>,
): void {
  database.runTransaction((transaction) => transaction.update(students, studentId, changes));
}

export function deleteStudents(database: Database, studentIds: readonly string[]): void {
  database.runTransaction((transaction) => {
    for (const studentId of studentIds) transaction.softDelete(students, studentId);
  });
}

export function restoreStudent(database: Database, studentId: string): void {
  database.runTransaction((transaction) => transaction.restore(students, studentId));
}

type ListPosition = Pick<Student, 'id' | 'listNumber'>;

export function setListNumbers(database: Database, positions: readonly ListPosition[]): void {
  database.runTransaction((transaction) => {
    for (const { id, listNumber } of positions) transaction.update(students, id, { listNumber });
  });
}

/** Numbers the students in Spanish collation, the withdrawn last. Returns the previous numbers. */
export function renumberStudents(database: Database, groupId: string): ListPosition[] {
  const sortedStudents = listStudents(database, groupId).sort(
    (first, second) =>
      Number(first.isWithdrawn) - Number(second.isWithdrawn) ||
      compareText(first.displayName, second.displayName),
  );
  setListNumbers(
    database,
    sortedStudents.map(({ id }, index) => ({ id, listNumber: index + 1 })),
  );
  return sortedStudents;
}
