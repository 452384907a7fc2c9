import type { Database } from '@/core/db/database';

import { getGroup, listTerms, type GroupDetails } from '../school/queries';
import type { Term } from '../school/schema';
import { listActivities } from './activities';
import { calculateMeanOfAverages, calculateTermAverage } from './averages';
import { EMPTY_GRADE, listGrades, type Grade, type GradesByActivity } from './grades';
import type { Activity, Student } from './schema';
import { listStudents } from './students';
import { getWeights, type Weights } from './weights';

/** A period is a term, identified by its id, or the whole year. */
export const YEAR_PERIOD = 'year';

/** Everything in a gradebook that editing a cell leaves unchanged. */
export interface GradebookStructure {
  group: GroupDetails;
  terms: Term[];
  weights: Weights;
  /** In list order, without the withdrawn. */
  students: Student[];
  withdrawnStudents: Student[];
  activitiesByPeriod: ReadonlyMap<string, Activity[]>;
}

export interface StudentRecord {
  grades: GradesByActivity;
  /** Hundredths by period id. The year's is the final average. */
  averages: Readonly<Record<string, number | null>>;
}

/** The one source of the averages in the grid, the meeting, the reports and the exports. */
export interface Gradebook {
  structure: GradebookStructure;
  /** By student id. */
  records: ReadonlyMap<string, StudentRecord>;
}

const NO_ACTIVITIES: Activity[] = [];
const EMPTY_RECORD: StudentRecord = { grades: new Map(), averages: {} };

export function getPeriodActivities(structure: GradebookStructure, periodId: string): Activity[] {
  return structure.activitiesByPeriod.get(periodId) ?? NO_ACTIVITIES;
}

export function getRecord({ records }: Gradebook, studentId: string): StudentRecord {
  return records.get(studentId) ?? EMPTY_RECORD;
}

export function getRecordGrade(record: StudentRecord, activityId: string): Grade {
  return record.grades.get(activityId) ?? EMPTY_GRADE;
}

export function getAverage(record: StudentRecord, periodId: string): number | null {
  return record.averages[periodId] ?? null;
}

export function createRecord(
  structure: GradebookStructure,
  grades: GradesByActivity,
): StudentRecord {
  const termAverages = Object.fromEntries(
    structure.terms.map(({ id }) => [
      id,
      calculateTermAverage(getPeriodActivities(structure, id), grades, structure.weights),
    ]),
  );
  const finalAverage = calculateMeanOfAverages(Object.values(termAverages));
  return { grades, averages: { ...termAverages, [YEAR_PERIOD]: finalAverage } };
}

/** Null when the group is deleted or unknown. */
export function loadGradebook(database: Database, groupId: string): Gradebook | null {
  const group = getGroup(database, groupId);
  if (!group) return null;
  const terms = listTerms(database, group.year.id);
  const allStudents = listStudents(database, groupId);
  const activities = listActivities(database, groupId);
  const structure: GradebookStructure = {
    group,
    terms,
    weights: getWeights(database, groupId),
    students: allStudents.filter((student) => !student.isWithdrawn),
    withdrawnStudents: allStudents.filter((student) => student.isWithdrawn),
    activitiesByPeriod: new Map([
      [YEAR_PERIOD, activities],
      ...terms.map(({ id }) => [id, activities.filter(({ termId }) => termId === id)] as const),
    ]),
  };

  const gradesByStudent = new Map(allStudents.map(({ id }) => [id, new Map<string, Grade>()]));
  for (const grade of listGrades(database, groupId))
    gradesByStudent.get(grade.studentId)?.set(grade.activityId, grade);
  const records = new Map(
    [...gradesByStudent].map(([studentId, grades]) => [studentId, createRecord(structure, grades)]),
  );
  return { structure, records };
}

/** The active students with a value or a status in the activity. */
export function countCompletedCells(gradebook: Gradebook, activityId: string): number {
  return gradebook.structure.students.filter(({ id }) => {
    const { valueTenths, status } = getRecordGrade(getRecord(gradebook, id), activityId);
    return valueTenths !== null || status !== null;
  }).length;
}

/** The graded activities that affect no average because their type has a weight of 0. */
export function listZeroWeightActivities(gradebook: Gradebook, periodId: string): Activity[] {
  const { structure } = gradebook;
  return getPeriodActivities(structure, periodId).filter(
    (activity) =>
      !activity.guidanceOnly &&
      structure.weights[activity.type] === 0 &&
      structure.students.some(
        ({ id }) => getRecordGrade(getRecord(gradebook, id), activity.id).valueTenths !== null,
      ),
  );
}
