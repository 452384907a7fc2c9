import type { Database } from '@/core/db/database';
import type { Services } from '@/core/services';
import { saveLessonProgress } from '@/domains/planner/lessons';
import { getWeekday } from '@/domains/planner/dateRanges';
import { createLessonId } from '@/domains/planner/occurrences';
import { calculatePeriodTimes, savePeriods, toSchoolDay } from '@/domains/planner/periods';
import { calendarEvents, lessons, tasks, timetableSlots } from '@/domains/planner/schema';
import type { SlotDraft } from '@/domains/planner/timetable';

import { createDemoId, demoGroupIds, demoYearId as yearId } from './ids';
import { selectText } from './selectText';

type GroupName = keyof typeof demoGroupIds;

const PERIODS = calculatePeriodTimes(toSchoolDay([]));
const NOW = '2027-01-19T10:20';

const WEEKLY_CLASSES: [weekday: number, startTime: string, group: GroupName][] = [
  [1, '08:30', 'eso2B'],
  [1, '10:20', 'eso3A'],
  [1, '11:45', 'bachillerato1A'],
  [1, '12:40', 'eso4C'],
  [2, '08:30', 'bachillerato1A'],
  [2, '10:20', 'eso2B'],
  [2, '11:45', 'eso3A'],
  [2, '12:40', 'eso4C'],
  [3, '09:25', 'eso4C'],
  [3, '11:45', 'eso2B'],
  [4, '08:30', 'eso2B'],
  [4, '09:25', 'bachillerato1A'],
  [4, '12:40', 'eso3A'],
  [4, '13:35', 'eso4C'],
  [5, '09:25', 'bachillerato1A'],
];

const UNIT_NAMES: Record<GroupName, string> = {
  eso2B: 'linearEquations',
  eso4C: 'trigonometry',
  eso3A: 'matter',
  bachillerato1A: 'kinematics',
};

function getRoom(group: GroupName): string {
  const numbers = { eso2B: 14, eso4C: 21, bachillerato1A: 30 };
  return group === 'eso3A'
    ? selectText('Lab 2', 'Laboratorio 2')
    : selectText(`Room ${numbers[group]}`, `Aula ${numbers[group]}`);
}

function getSlotId(weekday: number, startTime: string): string {
  return createDemoId(`slot:${weekday}:${startTime}`);
}

function getLessonId(date: string, startTime: string): string {
  return createLessonId(getSlotId(getWeekday(date), startTime), date);
}

function getTimes(startTime: string): { startTime: string; endTime: string } {
  const period = PERIODS.find((candidate) => candidate.startTime === startTime);
  if (!period) throw new RangeError(`no period has startTime ${startTime}`);
  return { startTime, endTime: period.endTime };
}

function listSlots(): SlotDraft[] {
  const activity = { groupId: null, title: '' };
  return [
    ...WEEKLY_CLASSES.map(([weekday, startTime, group]): SlotDraft => ({
      kind: 'class',
      groupId: demoGroupIds[group],
      title: '',
      weekday,
      ...getTimes(startTime),
      room: getRoom(group),
    })),
    {
      ...activity,
      kind: 'duty',
      weekday: 3,
      ...getTimes('10:20'),
      room: selectText('Ground floor', 'Planta baja'),
    },
    {
      ...activity,
      kind: 'duty',
      weekday: 5,
      ...getTimes('11:45'),
      room: selectText('Library', 'Biblioteca'),
    },
  ];
}

function listPlans(): [date: string, startTime: string, plan: string, homework?: string][] {
  return [
    [
      '2027-01-18',
      '08:30',
      selectText('What is an equation?', '¿Qué es una ecuación?'),
      selectText('Page 84, exercises 1 to 4', 'Página 84, ejercicios 1 a 4'),
    ],
    [
      '2027-01-18',
      '10:20',
      selectText('Mass and volume', 'Masa y volumen'),
      selectText('Bring your lab coat', 'Traer la bata'),
    ],
    ['2027-01-18', '11:45', selectText('Motion graphs', 'Gráficas del movimiento')],
    ['2027-01-18', '12:40', selectText('Similar triangles', 'Triángulos semejantes')],
    [
      '2027-01-19',
      '08:30',
      selectText('Free fall', 'Caída libre'),
      selectText('Problems 12 and 15', 'Problemas 12 y 15'),
    ],
    [
      '2027-01-19',
      '10:20',
      selectText(
        'Balance method\n1. Correct the homework (10 min)\n2. Worked examples on the board\n3. Practice in pairs',
        'Método de la balanza\n1. Corregir los deberes (10 min)\n2. Ejemplos en la pizarra\n3. Práctica por parejas',
      ),
      selectText('Page 86, exercises 7 to 12', 'Página 86, ejercicios 7 a 12'),
    ],
    ['2027-01-19', '11:45', selectText('Density practical', 'Práctica de densidad')],
    ['2027-01-20', '09:25', selectText('Sine and cosine', 'Seno y coseno')],
    ['2027-01-20', '11:45', selectText('Word problems', 'Problemas')],
    ['2027-01-21', '08:30', selectText('Brackets', 'Paréntesis')],
    ['2027-01-21', '09:25', selectText('Projectiles', 'Tiro parabólico')],
    ['2027-01-21', '12:40', selectText('Lab report', 'Informe de prácticas')],
    ['2027-01-21', '13:35', selectText('Exam', 'Examen')],
    ['2027-01-25', '08:30', selectText('Equations with fractions', 'Ecuaciones con fracciones')],
  ];
}

function seedLessons(database: Database): void {
  const rows = listPlans().flatMap(([date, startTime, plan, homework = '']) =>
    WEEKLY_CLASSES.filter((entry) => entry[0] === getWeekday(date) && entry[1] === startTime).map(
      ([weekday, , group]) => ({
        id: getLessonId(date, startTime),
        groupId: demoGroupIds[group],
        slotId: getSlotId(weekday, startTime),
        unitId: createDemoId(`unit:${UNIT_NAMES[group]}`),
        room: getRoom(group),
        date,
        ...getTimes(startTime),
        plan,
        homework,
      }),
    ),
  );
  database.runTransaction((transaction) => {
    transaction.insertMany(lessons, rows);
    transaction.update(lessons, getLessonId('2027-01-21', '13:35'), { isPinned: true });
  });
  for (const { id, date, startTime } of rows) {
    if (`${date}T${startTime}` < NOW) saveLessonProgress(database, id, { status: 'done' });
  }
  saveLessonProgress(database, getLessonId('2027-01-18', '08:30'), {
    status: 'done',
    resumeMaterialId: createDemoId('material:balanceMethod'),
    resumePage: 4,
  });
  saveLessonProgress(database, getLessonId('2027-01-18', '10:20'), {
    status: 'done',
    note: selectText(
      'Go over the units of volume again',
      'Volver a repasar las unidades de volumen',
    ),
  });
}

function seedEvents(database: Database): void {
  const onDate = (date: string) => ({ startDate: date, endDate: date });
  database.runTransaction((transaction) =>
    transaction.insertMany(calendarEvents, [
      {
        kind: 'meeting',
        title: selectText('Department meeting', 'Reunión de departamento'),
        ...onDate('2027-01-19'),
        startTime: '16:30',
        endTime: '17:15',
        location: selectText('Staff room', 'Sala de profesores'),
      },
      {
        kind: 'meeting',
        title: selectText('Family meeting', 'Reunión con familia'),
        ...onDate('2027-01-20'),
        ...getTimes('13:35'),
        location: selectText('Office 2', 'Despacho 2'),
      },
      {
        kind: 'holiday',
        title: selectText('Local holiday', 'Fiesta local'),
        ...onDate('2027-01-22'),
      },
      {
        kind: 'holiday',
        title: selectText('Carnival', 'Carnaval'),
        startDate: '2027-02-08',
        endDate: '2027-02-09',
      },
      {
        kind: 'termDate',
        title: selectText('Peace Day', 'Día de la Paz'),
        ...onDate('2027-01-29'),
      },
      {
        kind: 'termDate',
        title: selectText('Grades due', 'Entrega de notas'),
        ...onDate('2027-03-12'),
      },
    ]),
  );
}

function seedTasks(database: Database): void {
  database.runTransaction((transaction) => {
    const createdAt = transaction.nowMs;
    transaction.insertMany(
      tasks,
      [
        {
          title: selectText('Mark the fractions exam', 'Corregir el examen de fracciones'),
          dueDate: '2027-01-18',
        },
        {
          title: selectText('Print lab worksheets', 'Imprimir los guiones de prácticas'),
          dueDate: '2027-01-19',
        },
        {
          title: selectText('Book the computer room', 'Reservar el aula de informática'),
          dueDate: '2027-01-22',
        },
        {
          title: selectText('Collect the trip forms', 'Recoger las autorizaciones'),
          lessonId: getLessonId('2027-01-19', '10:20'),
        },
        {
          title: selectText('Order graph paper', 'Pedir papel milimetrado'),
          completedAt: createdAt,
        },
      ].map((task) => ({ ...task, createdAt })),
    );
  });
}

export async function seedPlanner({ database }: Pick<Services, 'database'>): Promise<void> {
  database.runTransaction((transaction) => {
    savePeriods(database, yearId, PERIODS);
    transaction.insertMany(
      timetableSlots,
      listSlots().map((slot) => ({ ...slot, yearId, id: getSlotId(slot.weekday, slot.startTime) })),
    );
    seedLessons(database);
    seedEvents(database);
    seedTasks(database);
  });
}
