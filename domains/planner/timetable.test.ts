import { array, assert, asyncProperty, nat, option, record, subarray } from 'fast-check';

import { addCalendarDays } from '@/core/dates';
import {
  createClassSlot,
  createPlannerFixture,
  type PlannerFixture,
} from '@/test/fixtures/planner';

import { updateLesson } from './lessons';
import { listOccurrences } from './occurrences';
import { listSlots } from './schoolCalendar';
import { cancelClass, movePlansForward } from './shifting';
import {
  findOverlappingSlots,
  getTimetable,
  listReplacedChangeDates,
  saveTimetable,
  slotSchema,
} from './timetable';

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

  it('counts no plan as moved when only the room changes', () => {
    const slots = [2, 4].map((weekday) => ({
      ...createClassSlot(fixture.groupId, weekday),
      room: 'Lab',
    }));
    const { result } = saveTimetable(
      fixture.database,
      fixture.yearId,
      { slots, periods: [] },
      '2027-01-25',
    );
    expect(result.movedCount).toBe(0);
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

describe('a change scheduled for a later date', () => {
  let fixture: PlannerFixture;

  beforeEach(async () => {
    fixture = await createPlannerFixture();
    fixture.setWeekdays([1, 4], '2027-03-01');
  });

  function saveWeekdays(
    weekdays: number[],
    validFrom: string | null,
    validUntil: string | null,
  ): void {
    const slots = weekdays.map((weekday) => createClassSlot(fixture.groupId, weekday));
    saveTimetable(fixture.database, fixture.yearId, { slots, periods: [] }, validFrom, validUntil);
  }

  /** `validFrom weekdays` of each version. */
  function readVersions(): string[] {
    return getTimetable(fixture.database, fixture.yearId).versions.map(
      ({ validFrom, slots }) => `${validFrom} ${slots.map(({ weekday }) => weekday).sort()}`,
    );
  }

  it('survives an earlier change that removes a slot they share', () => {
    saveWeekdays([3], '2027-01-25', '2027-02-28');
    expect(readVersions()).toEqual(['null 2,4', '2027-01-25 3', '2027-03-01 1,4']);
  });

  it('survives a correction from the start of the year', () => {
    saveWeekdays([3, 4], null, '2027-02-28');
    expect(readVersions()).toEqual(['null 3,4', '2027-03-01 1,4']);
  });

  it('keeps its plans when an earlier change keeps the number of classes', () => {
    fixture.writePlans({ '2027-01-28': 'A', '2027-03-04': 'B' });
    saveWeekdays([2, 5], '2027-01-25', '2027-02-28');
    expect(fixture.readPlans()).toEqual(['2027-01-29 A', '2027-03-04 B']);
  });

  it('is replaced by a change without validUntil', () => {
    saveWeekdays([3], '2027-01-25', null);
    expect(readVersions()).toEqual(['null 2,4', '2027-01-25 3']);
  });

  it('merges with an earlier change to the same slots', () => {
    saveWeekdays([1, 4], '2027-01-25', '2027-02-28');
    expect(readVersions()).toEqual(['null 2,4', '2027-01-25 1,4']);
  });

  it.each([
    [null, ['2027-03-01']],
    ['2027-02-28', []],
  ])('with validUntil %s, is reported as replaced on %j', (validUntil, expectedDates) => {
    const { versions } = getTimetable(fixture.database, fixture.yearId);
    expect(
      listReplacedChangeDates(versions, versions[0]!, { validFrom: '2027-01-25', validUntil }),
    ).toEqual(expectedDates);
  });

  it('never loses or reorders a plan over any sequence of changes', async () => {
    const change = record({
      weekdays: subarray([1, 2, 3, 4, 5]),
      startOffset: nat(40),
      dayCount: option(nat(40)),
    });
    await assert(
      asyncProperty(array(change, { minLength: 1, maxLength: 3 }), async (changes) => {
        fixture = await createPlannerFixture();
        fixture.writePlans({ '2027-01-21': 'A', '2027-02-02': 'B', '2027-03-04': 'C' });
        for (const { weekdays, startOffset, dayCount } of changes) {
          const validFrom = addCalendarDays('2027-01-20', startOffset);
          saveWeekdays(
            weekdays,
            validFrom,
            dayCount === null ? null : addCalendarDays(validFrom, dayCount),
          );
        }
        expect(fixture.readPlans().map((entry) => entry.at(-1))).toEqual(['A', 'B', 'C']);
      }),
      { seed: 1, numRuns: 20 },
    );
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
