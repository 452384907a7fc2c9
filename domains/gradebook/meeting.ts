import type { CalendarDate } from '@/core/dates';

import type { Assessment } from './assessments';
import { calculateMeanOfAverages } from './averages';
import {
  getAverage,
  getPeriodActivities,
  getRecord,
  getRecordGrade,
  type Gradebook,
  type StudentRecord,
} from './gradebook';
import type { Grade } from './grades';
import { getMarkMinimum, getMarkScale, proposeMark } from './marks';
import type { Activity, Student } from './schema';
import { calculateStatistics, type GroupStatistics } from './statistics';

export interface MeetingRow {
  student: Student;
  record: StudentRecord;
  missingActivities: Activity[];
  proposedMark: string | null;
  /** The teacher's mark, or else `proposedMark`. */
  mark: string | null;
  isProposed: boolean;
  comment: string;
}

export interface Meeting {
  periodId: string;
  rows: MeetingRow[];
  /** Counts each student's `mark`. */
  statistics: GroupStatistics;
  groupAverage: number | null;
}

/** Not presented, or a submission that is past its date and neither ticked, graded nor exempt. */
function isMissing(activity: Activity, grade: Grade, today: CalendarDate): boolean {
  if (activity.guidanceOnly) return false;
  if (grade.status !== null) return grade.status === 'notPresented';
  return (
    activity.type === 'submission' &&
    activity.date < today &&
    !grade.isSubmitted &&
    grade.valueTenths === null
  );
}

export interface MeetingSource {
  gradebook: Gradebook;
  assessments: readonly Assessment[];
  periodId: string;
  today: CalendarDate;
}

export function buildMeetingRow(
  { gradebook, assessments, periodId, today }: MeetingSource,
  student: Student,
): MeetingRow {
  const { structure } = gradebook;
  const record = getRecord(gradebook, student.id);
  const assessment = assessments.find(
    (candidate) => candidate.studentId === student.id && candidate.periodId === periodId,
  );
  const proposedMark = proposeMark(
    getAverage(record, periodId),
    getMarkScale(structure.group.curriculumLevel),
  );
  return {
    student,
    record,
    missingActivities: getPeriodActivities(structure, periodId).filter((activity) =>
      isMissing(activity, getRecordGrade(record, activity.id), today),
    ),
    proposedMark,
    mark: assessment?.mark ?? proposedMark,
    isProposed: !assessment?.mark && proposedMark !== null,
    comment: assessment?.comment ?? '',
  };
}

export function buildMeeting(source: MeetingSource): Meeting {
  const { structure } = source.gradebook;
  const rows = structure.students.map((student) => buildMeetingRow(source, student));
  return {
    periodId: source.periodId,
    rows,
    statistics: calculateStatistics(
      rows.map(({ mark }) => getMarkMinimum(mark)),
      getMarkScale(structure.group.curriculumLevel),
    ),
    groupAverage: calculateMeanOfAverages(
      rows.map(({ record }) => getAverage(record, source.periodId)),
    ),
  };
}
