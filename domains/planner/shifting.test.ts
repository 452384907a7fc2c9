import * as fc from 'fast-check';

import { addCalendarDays } from '@/core/dates';
import { createGroup } from '@/domains/school/repository';
import { createUnit } from '@/domains/units/repository';
import { createPlannerFixture, type PlannerFixture } from '@/test/fixtures/planner';

import { createExtraClass, ensureLesson, setLessonStatus, updateLesson } from './lessons';
import { getOccurrence, listGroupOccurrences } from './occurrences';
import { lessons } from './schema';
import {
  cancelClass,
  copyPlan,
  listPlansWithoutClass,
  movePlansForward,
  schedulePlan,
} from './shifting';
import { createTask, getTask } from './tasks';

let fixture: PlannerFixture;

function moveFrom(date: string): ReturnType<typeof movePlansForward> {
  return movePlansForward(fixture.database, fixture.getClass(date).key);
}

describe('with plans A, B and C in consecutive classes', () => {
  const ORIGINAL_PLANS = ['2027-01-21 A', '2027-01-26 B', '2027-01-28 C'];
  const SHIFTED_PLANS = ['2027-01-26 A', '2027-01-28 B', '2027-02-02 C'];

  beforeEach(async () => {
    fixture = await createPlannerFixture();
    fixture.writePlans({ '2027-01-21': 'A', '2027-01-26': 'B', '2027-01-28': 'C' });
  });

  it('moves each plan to the next class', () => {
    expect(moveFrom('2027-01-21').result).toEqual({ movedCount: 3, overflowCount: 0 });
    expect(fixture.readPlans()).toEqual(SHIFTED_PLANS);
  });

  it('leaves earlier plans in place', () => {
    moveFrom('2027-01-26');
    expect(fixture.readPlans()).toEqual(['2027-01-21 A', '2027-01-28 B', '2027-02-02 C']);
  });

  it('moves the homework, the unit and the task links with the plan', () => {
    const { database, groupId, getClass } = fixture;
    const unitId = createUnit(database, { groupId, title: 'Equations' });
    const { key } = getClass('2027-01-21');
    updateLesson(database, key, { homework: 'Page 4', unitId });
    const taskId = createTask(database, { title: 'Print', lessonKey: key });

    moveFrom('2027-01-21');

    expect(getClass('2027-01-21').lesson).toMatchObject({ homework: '', unitId: null });
    expect(getClass('2027-01-26').lesson).toMatchObject({ homework: 'Page 4', unitId });
    expect(getTask(database, taskId)?.lesson?.date).toBe('2027-01-26');
  });

  it('skips days off', () => {
    fixture.addHoliday('2027-02-01', '2027-02-05');
    moveFrom('2027-01-21');
    expect(fixture.readPlans().at(-1)).toBe('2027-02-09 C');
  });

  it('skips a pinned lesson', () => {
    updateLesson(fixture.database, fixture.getClass('2027-01-26').key, { isPinned: true });
    moveFrom('2027-01-21');
    expect(fixture.readPlans()).toEqual(['2027-01-26 B', '2027-01-28 A', '2027-02-02 C']);
  });

  it('skips a lesson that was taught', () => {
    setLessonStatus(fixture.database, fixture.getClass('2027-01-26').key, 'done');
    moveFrom('2027-01-21');
    expect(fixture.readPlans()).toContain('2027-01-26 B');
  });

  it('restores the plans and the task links on undo', () => {
    const taskId = createTask(fixture.database, {
      title: 'Print',
      lessonKey: fixture.getClass('2027-01-28').key,
    });
    moveFrom('2027-01-21').undo();
    expect(fixture.readPlans()).toEqual(ORIGINAL_PLANS);
    expect(getTask(fixture.database, taskId)?.lesson?.date).toBe('2027-01-28');
  });

  it('starts an empty lesson in a class whose row an undo removed', () => {
    moveFrom('2027-01-21').undo();
    ensureLesson(fixture.database, fixture.getClass('2027-02-02').key);
    expect(fixture.readPlans()).toEqual(ORIGINAL_PLANS);
  });

  it('changes nothing when storage is full', () => {
    fixture.services.storageSpace.isFull = true;
    expect(() => moveFrom('2027-01-21')).toThrow();
    expect(fixture.readPlans()).toEqual(ORIGINAL_PLANS);
  });

  it('moves the plans past a cancelled class', () => {
    cancelClass(fixture.database, fixture.getClass('2027-01-21').key, true);
    expect(fixture.readPlans()).toEqual(SHIFTED_PLANS);
  });

  it('keeps the plan in a cancelled class on request', () => {
    cancelClass(fixture.database, fixture.getClass('2027-01-21').key, false);
    expect(fixture.readPlans()).toEqual(ORIGINAL_PLANS);
  });

  it('moves the plans past a new holiday', () => {
    fixture.addHoliday('2027-01-21');
    expect(fixture.readPlans()).toEqual(SHIFTED_PLANS);
  });

  it('removes the holiday and restores the plans on undo', () => {
    fixture.addHoliday('2027-01-21').undo();
    expect(fixture.readPlans()).toEqual(ORIGINAL_PLANS);
    expect(fixture.getClass('2027-01-21').isOnDayOff).toBe(false);
  });

  it('lists a plan left on a holiday as without a class', () => {
    fixture.addHoliday('2027-01-21', '2027-01-21', false);
    expect(
      listPlansWithoutClass(fixture.database, fixture.groupId).map(({ plan }) => plan),
    ).toEqual(['A']);
  });

  it('appends a copied plan to the text of the target', () => {
    const { database, subjectId, getClass } = fixture;
    const groupId = createGroup(database, subjectId, {
      name: '2º ESO C',
      curriculumLevel: 'eso-2',
    });
    const lessonId = createExtraClass(database, {
      groupId,
      date: '2027-01-22',
      startTime: '09:00',
      endTime: '10:00',
      room: '',
    });
    updateLesson(database, lessonId, { plan: 'Existing' });

    copyPlan(database, getClass('2027-01-21').lesson!, getOccurrence(database, lessonId)!);

    expect(getOccurrence(database, lessonId)?.lesson?.plan).toBe('Existing\n\nA');
  });
});

describe('at the end of the year', () => {
  beforeEach(async () => {
    fixture = await createPlannerFixture();
    fixture.writePlans({ '2027-06-17': 'A', '2027-06-22': 'B' });
  });

  it('keeps the plans that overflow, in order', () => {
    expect(moveFrom('2027-06-17').result.overflowCount).toBe(1);
    moveFrom('2027-06-17');
    expect(fixture.readPlans()).toEqual(['none A', 'none B']);
  });

  it('moves an unscheduled plan to a free class', () => {
    moveFrom('2027-06-17');
    const [lesson] = listPlansWithoutClass(fixture.database, fixture.groupId);
    schedulePlan(fixture.database, lesson!, fixture.getClass('2027-06-15'));
    expect(fixture.readPlans()).toEqual(['2027-06-15 B', '2027-06-22 A']);
  });
});

describe('any sequence of shifts', () => {
  const FIRST_DATE = '2027-01-20';
  const SHORT_YEAR = {
    name: 'Short',
    startDate: FIRST_DATE,
    endDate: '2027-02-28',
    terms: [
      { startDate: FIRST_DATE, endDate: '2027-01-31' },
      { startDate: '2027-02-03', endDate: '2027-02-14' },
      { startDate: '2027-02-15', endDate: '2027-02-28' },
    ],
  };
  const classStatesArbitrary = fc.array(
    fc.constantFrom('plan', 'plan', 'plan', 'empty', 'pinned'),
    { minLength: 10, maxLength: 10 },
  );
  const operationArbitrary = fc.record({
    type: fc.constantFrom(
      'move',
      'cancelAndMove',
      'cancel',
      'holidayAndMove',
      'holiday',
      'timetable',
    ),
    dayOffset: fc.nat(39),
    weekdays: fc.subarray([1, 2, 3, 4, 5]),
  });
  type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  async function createPlannedGroup(classStates: string[]): Promise<void> {
    fixture = await createPlannerFixture(undefined, SHORT_YEAR);
    listGroupOccurrences(fixture.database, fixture.groupId).forEach(({ key }, index) => {
      const state = classStates[index];
      if (state !== 'empty')
        updateLesson(fixture.database, key, {
          plan: `${state}-${index}`,
          isPinned: state === 'pinned',
        });
    });
  }

  function runOperation({ type, dayOffset, weekdays }: Operation): (() => void) | undefined {
    const { database, groupId } = fixture;
    const date = addCalendarDays(FIRST_DATE, dayOffset);
    if (type === 'timetable') return fixture.setWeekdays(weekdays, date).undo;
    if (type.startsWith('holiday'))
      return fixture.addHoliday(date, addCalendarDays(date, 2), type === 'holidayAndMove').undo;
    const occurrence = listGroupOccurrences(database, groupId).find(
      (candidate) => candidate.date >= date && !candidate.lesson?.isPinned,
    );
    if (!occurrence) return undefined;
    return (
      type === 'move'
        ? movePlansForward(database, occurrence.key)
        : cancelClass(database, occurrence.key, type === 'cancelAndMove')
    ).undo;
  }

  function readMovablePlans(): string[] {
    return fixture.readPlans().flatMap((entry) => entry.match(/plan-\d+/) ?? []);
  }

  function readPinnedPlans(): string[] {
    return fixture.readPlans().filter((entry) => entry.includes('pinned'));
  }

  it('never loses or reorders a plan, and never moves a pinned one', async () => {
    const property = fc.asyncProperty(
      classStatesArbitrary,
      fc.array(operationArbitrary, { minLength: 1, maxLength: 6 }),
      async (classStates, operations) => {
        await createPlannedGroup(classStates);
        const [expectedMovablePlans, expectedPinnedPlans] = [readMovablePlans(), readPinnedPlans()];
        for (const operation of operations) {
          runOperation(operation);
          expect(readMovablePlans()).toEqual(expectedMovablePlans);
          expect(readPinnedPlans()).toEqual(expectedPinnedPlans);
        }
      },
    );
    await fc.assert(property, { seed: 20270119, numRuns: 60 });
  });

  it('is reverted by the undo of each step', async () => {
    const property = fc.asyncProperty(
      classStatesArbitrary,
      fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }),
      async (classStates, operations) => {
        await createPlannedGroup(classStates);
        const readRows = () =>
          fixture.database.orm
            .select()
            .from(lessons)
            .all()
            .filter(({ deletedAt }) => deletedAt === null)
            .map(({ id, plan, isCancelled, isPinned }) => ({ id, plan, isCancelled, isPinned }));
        const expectedRows = readRows();
        for (const undo of operations.map(runOperation).reverse()) undo?.();
        expect(readRows()).toEqual(expectedRows);
      },
    );
    await fc.assert(property, { seed: 20270119, numRuns: 25 });
  });
});
