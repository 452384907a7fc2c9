import {
  createClassSlot,
  createPlannerFixture,
  type PlannerFixture,
} from '@/test/fixtures/planner';

import { updateLesson } from './lessons';
import { listOccurrences } from './occurrences';
import { calculatePeriodTimes, retimeSlot, schoolDaySchema, toSchoolDay } from './periods';
import { listSlots } from './schoolCalendar';
import { cancelClass, movePlansForward } from './shifting';
import { findOverlappingSlots, getTimetable, saveTimetable, slotSchema } from './timetable';

describe('saveTimetable', () => {
  let fixture: PlannerFixture;

  beforeEach(async () => {
    fixture = await createPlannerFixture();
    fixture.writePlans({
      '2027-01-14': 'Past',
      '2027-01-21': 'A',
      '2027-01-26': 'B',
      '2027-02-02': 'C',
    });
  });

  function listClasses(): string[] {
    return listOccurrences(fixture.database, {
      startDate: '2027-01-18',
      endDate: '2027-01-31',
    }).map(({ date, startTime }) => `${date} ${startTime}`);
  }

  it('keeps the old classes before the date of the change', () => {
    fixture.setWeekdays([1], '2027-01-25', '10:20');
    expect(listClasses()).toEqual(['2027-01-19 08:30', '2027-01-21 08:30', '2027-01-25 10:20']);
  });

  it('moves the plan of the n-th old class to the n-th new class', () => {
    fixture.setWeekdays([1, 3, 5], '2027-01-25');
    expect(fixture.readPlans()).toEqual([
      '2027-01-14 Past',
      '2027-01-21 A',
      '2027-01-25 B',
      '2027-01-29 C',
    ]);
  });

  it('leaves past lessons untouched when the whole year changes', () => {
    const expectedLesson = fixture.getClass('2027-01-14').lesson;
    fixture.setWeekdays([1]);
    expect(fixture.getClass('2027-01-14').lesson).toEqual(expectedLesson);
  });

  it('writes no slot when nothing changes', () => {
    const expectedSlots = listSlots(fixture.database, fixture.yearId);
    expect(fixture.setWeekdays([2, 4], '2027-01-25').result.movedCount).toBe(0);
    expect(listSlots(fixture.database, fixture.yearId)).toEqual(expectedSlots);
  });

  it('moves a pinned plan to the new time of its date', () => {
    updateLesson(fixture.database, fixture.getClass('2027-01-26').key, { isPinned: true });
    fixture.setWeekdays([2], '2027-01-25', '12:40');
    expect(listClasses().slice(2)).toEqual(['2027-01-26 12:40']);
    expect(fixture.getClass('2027-01-26').lesson).toMatchObject({ plan: 'B', isPinned: true });
  });

  it('keeps a cancellation when its slot is replaced by one at the same time', () => {
    fixture.setWeekdays([2, 4], '2027-01-25', '09:25');
    cancelClass(fixture.database, fixture.getClass('2027-01-28').key, false);
    const slots = [{ ...createClassSlot(fixture.groupId, 4, '09:25'), room: 'Lab' }];
    saveTimetable(fixture.database, fixture.yearId, { slots, periods: [] }, '2027-01-27');
    expect(fixture.getClass('2027-01-28')).toMatchObject({ room: 'Lab', isCancelled: true });
  });

  it('replaces a later change with an earlier one', () => {
    fixture.setWeekdays([1], '2027-02-01');
    fixture.setWeekdays([3], '2027-01-25');
    expect(getTimetable(fixture.database, fixture.yearId)).toMatchObject({
      slots: [{ weekday: 3 }],
      lastChangeDate: '2027-01-25',
    });
  });

  it('schedules overflowed plans when the timetable gains classes', () => {
    fixture.writePlans({ '2027-06-22': 'Last' });
    movePlansForward(fixture.database, fixture.getClass('2027-06-22').key);
    fixture.setWeekdays([1, 2, 4], '2027-06-14');
    expect(fixture.readPlans().at(-1)).toBe('2027-06-21 Last');
  });

  it('restores the classes on undo', () => {
    const expectedClasses = listClasses();
    fixture.setWeekdays([1], '2027-01-25').undo();
    expect(listClasses()).toEqual(expectedClasses);
  });
});

it('finds overlapping slots but not consecutive ones', () => {
  const slots = [
    createClassSlot('a', 1, '08:30'),
    createClassSlot('b', 1, '09:25'),
    createClassSlot('c', 1, '10:00'),
    createClassSlot('d', 2, '10:00'),
  ];
  expect(findOverlappingSlots(slots).map(({ groupId }) => groupId)).toEqual(['b', 'c']);
});

it('rejects a slot that ends before it starts', () => {
  const { error } = slotSchema.safeParse({ ...createClassSlot('a', 1), endTime: '08:00' });
  expect(error?.issues.map(({ path }) => path)).toEqual([['endTime']]);
});

describe('periods', () => {
  const typicalDay = toSchoolDay([]);

  it('are consecutive', () => {
    expect(calculatePeriodTimes(typicalDay).map(({ startTime }) => startTime)).toEqual([
      '08:30',
      '09:25',
      '10:20',
      '11:15',
      '11:45',
      '12:40',
      '13:35',
    ]);
  });

  it('must end before midnight', () => {
    expect(schoolDaySchema.safeParse({ ...typicalDay, startTime: '18:00' }).success).toBe(false);
  });

  it('carry their slots to the new times', () => {
    const newPeriods = calculatePeriodTimes({ ...typicalDay, startTime: '08:00' });
    expect(
      retimeSlot(createClassSlot('a', 1, '11:45'), calculatePeriodTimes(typicalDay), newPeriods),
    ).toMatchObject({ startTime: '11:15', endTime: '12:10' });
  });
});
