import { toLocalDate } from '@/core/dates';
import type { Transaction } from '@/core/db/transaction';
import type { Services } from '@/core/services';
import { createActivity } from '@/domains/gradebook/activities';
import { updateAssessments } from '@/domains/gradebook/assessments';
import { getGradeId, type Grade } from '@/domains/gradebook/grades';
import { grades, studentNotes, students, type ActivityType } from '@/domains/gradebook/schema';
import { setWeights } from '@/domains/gradebook/weights';

import { createDemoCriterionIds } from './criterionIds';
import { createDemoId, demoGroupIds, demoTermIds } from './ids';
import { selectText } from './selectText';
import { listDemoStudentNames } from './studentNames';

type GroupName = keyof typeof demoGroupIds;

interface DemoActivity {
  name: string;
  title: [english: string, spanish: string];
  type: ActivityType;
  date: string;
  criterionCodes?: string[];
  guidanceOnly?: boolean;
  /** Tenths of the first students. The grades of the others are generated. */
  fixedValues?: (number | null)[];
  /** Only this many students have a grade. */
  gradedCount?: number;
}

const SECOND_TERM_START = '2027-01-08';

// prettier-ignore
const ESO_2B_ACTIVITIES: DemoActivity[] = [
  { name: 'integers', title: ['Integers', 'Números enteros'], type: 'exam', date: '2026-10-08', criterionCodes: ['1.1', '1.2'] },
  { name: 'homework', title: ['Homework', 'Deberes'], type: 'dailyWork', date: '2026-10-22', criterionCodes: ['2.1'] },
  { name: 'powers', title: ['Powers and roots', 'Potencias y raíces'], type: 'exam', date: '2026-11-05', criterionCodes: ['1.3', '3.1'] },
  { name: 'problems', title: ['Problem solving', 'Problemas'], type: 'dailyWork', date: '2026-11-17', criterionCodes: ['1.2', '3.2'] },
  { name: 'poster', title: ['Primes poster', 'Mural de primos'], type: 'project', date: '2026-11-26', gradedCount: 0 },
  { name: 'decimals', title: ['Decimals', 'Decimales'], type: 'exam', date: '2026-12-10', criterionCodes: ['1.1', '2.1'] },
  { name: 'firstNotebook', title: ['Notebook', 'Cuaderno'], type: 'dailyWork', date: '2026-12-15' },
  { name: 'fractions', title: ['Fractions', 'Fracciones'], type: 'exam', date: '2027-01-12', criterionCodes: ['1.1', '1.2', '2.1'],
    fixedValues: [80, 45, 94, 62, 75, 30, 88, 55, 70, 98, 48, 66] },
  { name: 'equations', title: ['Equations', 'Ecuaciones'], type: 'exam', date: '2027-01-15', criterionCodes: ['1.3', '3.1'],
    fixedValues: [60, 38, 90, 70, 81, 42, 85], gradedCount: 7 },
  { name: 'notebook', title: ['Notebook', 'Cuaderno'], type: 'dailyWork', date: '2027-01-18', criterionCodes: ['2.1', '3.2'],
    fixedValues: [50, 60, 90, 70, 80, 50, 90, 60, 80, 100, 40, 70] },
  { name: 'warmUp', title: ['Warm-up quiz', 'Prueba inicial'], type: 'dailyWork', date: '2027-01-19', guidanceOnly: true,
    fixedValues: [0, null, 80, 50, 70, 40, 90, 60, 60, 100, 30, 70] },
];

// prettier-ignore
const OTHER_ACTIVITIES: DemoActivity[] = [
  { name: 'firstExam', title: ['Units 1 and 2', 'Temas 1 y 2'], type: 'exam', date: '2026-11-03', criterionCodes: ['1.1', '1.2'] },
  { name: 'project', title: ['Group project', 'Proyecto en grupo'], type: 'project', date: '2026-12-04', criterionCodes: ['2.1'] },
  { name: 'worksheet', title: ['Holiday worksheet', 'Ficha de Navidad'], type: 'submission', date: '2027-01-11', criterionCodes: ['1.2'] },
  { name: 'classwork', title: ['Classwork', 'Trabajo en clase'], type: 'dailyWork', date: '2027-01-14', criterionCodes: ['1.1', '2.1'] },
];

function createStudentId(groupName: GroupName, listNumber: number): string {
  return createDemoId(`student:${groupName}:${listNumber}`);
}

/** A repeatable grade near the student's usual level, with an occasional absence. */
function generateGrade(activity: DemoActivity, studentIndex: number, seed: number): Partial<Grade> {
  const usualLevel =
    [70, 44, 90, 66, 78, 38, 87, 57, 74, 96, 46, 67, 82, 61][
      (studentIndex + Math.floor(seed / 100)) % 14
    ] ?? 60;
  const variation = ((studentIndex * 37 + seed * 53 + studentIndex * seed * 7) % 25) - 12;
  if (variation === -12 && usualLevel < 70) return { status: 'notPresented' };
  const valueTenths = Math.min(100, usualLevel + variation);
  if (activity.type === 'dailyWork') return { valueTenths: Math.round(valueTenths / 5) * 5 };
  if (activity.type === 'submission')
    return usualLevel < 45 ? {} : { valueTenths, isSubmitted: true };
  return { valueTenths };
}

function seedGroup(
  database: Services['database'],
  transaction: Transaction,
  groupName: GroupName,
  groupIndex: number,
): void {
  const groupId = demoGroupIds[groupName];
  const studentIds = transaction.insertMany(
    students,
    listDemoStudentNames(groupIndex).map((displayName, index) => ({
      id: createStudentId(groupName, index + 1),
      groupId,
      displayName,
      listNumber: index + 1,
    })),
  );
  (groupName === 'eso2B' ? ESO_2B_ACTIVITIES : OTHER_ACTIVITIES).forEach(
    (activity, activityIndex) => {
      const { type, date, guidanceOnly, fixedValues = [] } = activity;
      const activityId = createActivity(database, {
        id: createDemoId(`activity:${groupName}:${activity.name}`),
        groupId,
        termId: demoTermIds[date < SECOND_TERM_START ? 0 : 1],
        title: selectText(...activity.title),
        type,
        date,
        guidanceOnly,
        criterionIds: createDemoCriterionIds(groupName, ...(activity.criterionCodes ?? [])),
      });
      const rows = studentIds.slice(0, activity.gradedCount).map((studentId, index) => ({
        id: getGradeId({ activityId, studentId }),
        activityId,
        studentId,
        ...(index < fixedValues.length
          ? { valueTenths: fixedValues[index] }
          : generateGrade(activity, index, groupIndex * 300 + activityIndex)),
      }));
      transaction.insertMany(grades, rows);
    },
  );
}

export async function seedGradebook({ database }: Pick<Services, 'database'>): Promise<void> {
  database.runTransaction((transaction) => {
    const groupNames: GroupName[] = ['eso2B', 'eso4C', 'eso3A', 'bachillerato1A'];
    groupNames.forEach((groupName, index) => seedGroup(database, transaction, groupName, index));
    setWeights(database, demoGroupIds.eso2B, {
      exam: 600,
      dailyWork: 400,
      submission: 0,
      project: 0,
    });

    const studentId = createStudentId('eso2B', 2);
    transaction.insert(studentNotes, {
      studentId,
      createdAt: toLocalDate('2027-01-14', '13:30').getTime(),
      text: selectText(
        'Met the family. Extra practice on Tuesdays; review after the next exam.',
        'Reunión con la familia. Refuerzo los martes; revisar tras el próximo examen.',
      ),
    });
    updateAssessments(database, [
      { studentId: createStudentId('eso2B', 1), periodId: demoTermIds[1], mark: 'BI' },
      {
        studentId,
        periodId: demoTermIds[1],
        mark: 'SU',
        comment: selectText(
          'Improving steadily since the extra practice began.',
          'Mejora desde que empezó el refuerzo.',
        ),
      },
      { studentId: createStudentId('eso2B', 3), periodId: demoTermIds[1], mark: 'SB' },
    ]);
  });
}
