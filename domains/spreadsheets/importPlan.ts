import type { CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { normalizeText } from '@/core/text';
import { listGroupCriteria } from '@/domains/curriculum/repository';
import { createActivity, deleteActivity, proposeSchedule } from '@/domains/gradebook/activities';
import {
  getPeriodActivities,
  getRecord,
  getRecordGrade,
  YEAR_PERIOD,
} from '@/domains/gradebook/gradebook';
import type { Gradebook, GradebookStructure } from '@/domains/gradebook/gradebook';
import { updateGrades, writeGrades } from '@/domains/gradebook/grades';
import type { Activity } from '@/domains/gradebook/schema';
import { addStudents, deleteStudents, setListNumbers } from '@/domains/gradebook/students';
import { findTermForDate } from '@/domains/school/queries';

import type { ImportedTable } from './extractTable';
import type { ImportedGrade } from './gradeValues';
import type { GradeColumn } from './mapping';
import { matchStudents, type MatchAnswers, type StudentMatch } from './matchStudents';

export interface ColumnTarget {
  column: GradeColumn;
  /** Null when the import creates the activity, in the term `termId`. */
  activity: Activity | null;
  termId: string | undefined;
}

export interface PlannedGrade {
  match: StudentMatch;
  target: ColumnTarget;
  grade: ImportedGrade;
  /** The different grade that it overwrites. */
  previous: ImportedGrade | null;
}

/** Everything that an import would change. */
export interface ImportPlan {
  structure: GradebookStructure;
  today: CalendarDate;
  matches: StudentMatch[];
  targets: ColumnTarget[];
  /** Only the cells that change. */
  grades: PlannedGrade[];
}

/** A title matches within the column's term. Without one it matches in any, the current term first. */
function findTargets(
  structure: GradebookStructure,
  columns: GradeColumn[],
  today: CalendarDate,
): ColumnTarget[] {
  const activities = getPeriodActivities(structure, YEAR_PERIOD);
  const currentTermId = findTermForDate(structure.terms, today)?.id;
  const usedIds = new Set(columns.map((column) => column.activityId));
  return columns.map((column) => {
    const columnTermId = structure.terms.find(({ index }) => index === column.termIndex)?.id;
    const termId = columnTermId ?? currentTermId;
    if (column.activityId !== undefined) {
      return {
        column,
        termId,
        activity: activities.find(({ id }) => id === column.activityId) ?? null,
      };
    }
    const namesakes = activities.filter(
      ({ id, title }) => !usedIds.has(id) && normalizeText(title) === normalizeText(column.title),
    );
    const activity =
      namesakes.find((namesake) => namesake.termId === termId) ??
      (columnTermId ? null : (namesakes[0] ?? null));
    usedIds.add(activity?.id);
    return { column, termId, activity };
  });
}

export function planImport(
  gradebook: Gradebook,
  table: ImportedTable,
  answers: MatchAnswers,
  today: CalendarDate,
): ImportPlan {
  const { structure } = gradebook;
  const matches = matchStudents(
    table.students,
    [...structure.students, ...structure.withdrawnStudents],
    answers,
  );
  const targets = findTargets(structure, table.columns, today);
  const grades = matches.flatMap((match) =>
    targets.flatMap((target, index) => {
      const grade = match.imported.grades[index];
      const stored = getRecordGrade(
        getRecord(gradebook, match.student?.id ?? ''),
        target.activity?.id ?? '',
      );
      if (!grade || (grade.valueTenths === stored.valueTenths && grade.status === stored.status))
        return [];
      return {
        match,
        target,
        grade,
        previous: stored.valueTenths === null && stored.status === null ? null : stored,
      };
    }),
  );
  return { structure, today, matches, targets, grades };
}

export function countChanges({
  matches,
  targets,
  grades,
}: ImportPlan): Record<'students' | 'activities' | 'grades', number> {
  return {
    students: matches.filter(({ student }) => student === null).length,
    activities: targets.filter(({ activity }) => !activity).length,
    grades: grades.length,
  };
}

/** New students keep the file's list numbers or, when one of those is in use, follow the list. */
export function getNewListNumbers({ structure, matches }: ImportPlan): Map<StudentMatch, number> {
  const newMatches = matches.filter(({ student }) => student === null);
  const usedNumbers = [...structure.students, ...structure.withdrawnStudents].map(
    ({ listNumber }) => listNumber,
  );
  const hasConflict = newMatches.some(({ imported }) => usedNumbers.includes(imported.listNumber));
  return new Map(
    newMatches.map((match, index) => [
      match,
      hasConflict ? Math.max(...usedNumbers) + index + 1 : match.imported.listNumber,
    ]),
  );
}

function createStudents(database: Database, plan: ImportPlan): Map<StudentMatch, string> {
  const entries = [...getNewListNumbers(plan)];
  const studentIds = addStudents(
    database,
    plan.structure.group.id,
    entries.map(([match]) => match.imported.displayName),
  );
  const positions = entries.map(([match, listNumber], index) => ({
    match,
    listNumber,
    id: studentIds[index] ?? '',
  }));
  setListNumbers(database, positions);
  return new Map(positions.map(({ match, id }) => [match, id]));
}

/** An activity whose title is the code of one of the group's criteria is linked to it. */
function createActivities(
  database: Database,
  { structure, targets, today }: ImportPlan,
): Map<ColumnTarget, string> {
  const criteria = listGroupCriteria(database, structure.group.id);
  const newTargets = targets.filter(({ activity }) => !activity);
  return new Map(
    newTargets.map((target) => {
      const { title, type, guidanceOnly } = target.column;
      const activityId = createActivity(database, {
        ...proposeSchedule(structure.terms, today, target.termId),
        groupId: structure.group.id,
        title,
        type,
        guidanceOnly,
        criterionIds: criteria.filter(({ code }) => code === title).map(({ id }) => id),
      });
      return [target, activityId];
    }),
  );
}

/** Applies the plan in one transaction, and returns the function that undoes it. */
export function applyImport(database: Database, plan: ImportPlan): () => void {
  const ambiguousMatch = plan.matches.find(({ student }) => student === undefined);
  if (ambiguousMatch)
    throw new Error(`rowNumber ${ambiguousMatch.imported.rowNumber} has an ambiguous match`);
  return database.runTransaction(() => {
    const newStudentIds = createStudents(database, plan);
    const newActivityIds = createActivities(database, plan);
    const inverseChanges = updateGrades(
      database,
      plan.grades.map(({ match, target, grade }) => ({
        studentId: match.student?.id ?? newStudentIds.get(match) ?? '',
        activityId: target.activity?.id ?? newActivityIds.get(target) ?? '',
        ...grade,
      })),
    );
    return () =>
      database.runTransaction(() => {
        writeGrades(database, inverseChanges);
        for (const activityId of newActivityIds.values()) deleteActivity(database, activityId);
        deleteStudents(database, [...newStudentIds.values()]);
      });
  });
}
