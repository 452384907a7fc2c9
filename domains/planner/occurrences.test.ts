import { toLocalDate } from '@/core/dates';
import {
  deleteSchoolRecord,
  restoreSchoolRecord,
  setYearArchived,
} from '@/domains/school/repository';
import { addNoteMaterial, createUnit } from '@/domains/units/repository';
import { createPlannerFixture, type PlannerFixture } from '@/test/fixtures/planner';

import {
  createExtraClass,
  ensureLesson,
  getResumePoint,
  listLessonMaterials,
  saveLessonProgress,
  updateLesson,
} from './lessons';
import {
  createLessonId,
  getAdjacentOccurrences,
  getCurrentLesson,
  getOccurrence,
  listOccurrences,
} from './occurrences';
import { findNextClassAfter, getUnitProgress } from './overview';
import { lessons } from './schema';
import { cancelClass } from './shifting';

let fixture: PlannerFixture;

beforeEach(async () => {
  fixture = await createPlannerFixture();
});

function listClassDates(startDate: string, endDate: string): string[] {
  return listOccurrences(fixture.database, { startDate, endDate }).map(({ date }) => date);
}

describe('listOccurrences', () => {
  it('computes the classes without storing a row', () => {
    expect(listClassDates('2027-01-18', '2027-01-24')).toEqual(['2027-01-19', '2027-01-21']);
    expect(fixture.database.orm.select().from(lessons).all()).toEqual([]);
  });

  it('keeps a Tuesday 08:30 class in Madrid at 08:30 on 20 and 27 October 2026', () => {
    fixture.setWeekdays([2]);
    const occurrences = listOccurrences(fixture.database, {
      startDate: '2026-10-19',
      endDate: '2026-11-01',
    });

    expect(occurrences.map(({ date, startTime }) => `${date} ${startTime}`)).toEqual([
      '2026-10-20 08:30',
      '2026-10-27 08:30',
    ]);
    expect(getCurrentLesson(fixture.database, Date.parse('2026-10-20T06:30Z'))?.isNow).toBe(true);
    expect(getCurrentLesson(fixture.database, Date.parse('2026-10-27T06:30Z'))?.isNow).toBe(false);
    expect(getCurrentLesson(fixture.database, Date.parse('2026-10-27T07:30Z'))?.isNow).toBe(true);
  });

  it('skips the days between terms', () => {
    expect(listClassDates('2026-12-21', '2027-01-13')).toEqual(['2026-12-22', '2027-01-12']);
  });

  it('skips holidays', () => {
    fixture.addHoliday('2027-01-20', '2027-01-26');
    expect(listClassDates('2027-01-18', '2027-01-31')).toEqual(['2027-01-19', '2027-01-28']);
  });

  it('includes an extra class on a holiday', () => {
    fixture.addHoliday('2027-01-21');
    createExtraClass(fixture.database, {
      groupId: fixture.groupId,
      date: '2027-01-21',
      startTime: '16:00',
      endTime: '17:00',
      room: '',
    });
    expect(listClassDates('2027-01-21', '2027-01-21')).toEqual(['2027-01-21']);
  });

  it('hides the classes of a deleted subject until it is restored', () => {
    fixture.writePlans({ '2027-01-21': 'A' });
    deleteSchoolRecord(fixture.database, 'subject', fixture.subjectId);
    expect(listClassDates('2027-01-18', '2027-01-24')).toEqual([]);

    restoreSchoolRecord(fixture.database, 'subject', fixture.subjectId);
    expect(fixture.readPlans()).toEqual(['2027-01-21 A']);
  });
});

describe('ensureLesson', () => {
  it('explains that a class is gone after its slot is removed', () => {
    const { key } = fixture.getClass('2027-01-21');
    fixture.setWeekdays([1]);
    expect(() => ensureLesson(fixture.database, key)).toThrow(/no longer in the timetable/);
  });

  it('derives the id from the slot and the date', () => {
    const { key, slotId } = fixture.getClass('2027-01-21');
    expect(ensureLesson(fixture.database, key)).toBe(createLessonId(slotId ?? '', '2027-01-21'));
  });

  it('makes the occurrence reachable by its lesson id', () => {
    const { key } = fixture.getClass('2027-01-21');
    expect(getOccurrence(fixture.database, ensureLesson(fixture.database, key))?.key).toBe(key);
  });

  it.each(['unknown', 'unknown_2027-01-21', 'unknown_not-a-date'])(
    'finds no occurrence for key %s',
    (key) => {
      expect(getOccurrence(fixture.database, key)).toBeNull();
    },
  );
});

describe('getCurrentLesson', () => {
  function getCurrentAt(time: string): ReturnType<typeof getCurrentLesson> {
    return getCurrentLesson(fixture.database, toLocalDate('2027-01-19', time).getTime());
  }

  it.each([
    ['08:29', false],
    ['08:30', true],
    ['09:24', true],
    ['09:25', undefined],
  ])('at %s has isNow %s', (time, expectedIsNow) => {
    expect(getCurrentAt(time)?.isNow).toBe(expectedIsNow);
  });

  it('ignores a cancelled class', () => {
    cancelClass(fixture.database, fixture.getClass('2027-01-19').key, false);
    expect(getCurrentAt('08:45')).toBeNull();
  });

  it('ignores an archived year', () => {
    setYearArchived(fixture.database, fixture.yearId, true);
    expect(getCurrentAt('08:45')).toBeNull();
  });
});

it('steps to the adjacent lessons over a cancelled class', () => {
  cancelClass(fixture.database, fixture.getClass('2027-01-19').key, false);
  const { previous, next } = getAdjacentOccurrences(
    fixture.database,
    fixture.getClass('2027-01-21').key,
  );
  expect([previous?.date, next?.date]).toEqual(['2027-01-14', '2027-01-26']);
});

it('finds the next class after the Christmas break', () => {
  expect(findNextClassAfter(fixture.database, '2026-12-22')?.date).toBe('2027-01-12');
});

describe('a lesson with a unit', () => {
  let materialIds: string[];
  let key: string;

  beforeEach(() => {
    const { database, groupId } = fixture;
    createUnit(database, { groupId, title: 'Integers' });
    const unitId = createUnit(database, { groupId, title: 'Equations' });
    materialIds = ['One', 'Two'].map((title) =>
      addNoteMaterial(database, unitId, { title, body: '' }),
    );
    key = fixture.getClass('2027-01-19').key;
    updateLesson(database, key, { unitId });
  });

  it('uses all materials of the unit by default', () => {
    expect(listLessonMaterials(fixture.database, key).map(({ id }) => id)).toEqual(materialIds);
  });

  it('leaves out the excluded materials', () => {
    updateLesson(fixture.database, key, { excludedMaterialIds: materialIds.slice(0, 1) });
    expect(listLessonMaterials(fixture.database, key).map(({ title }) => title)).toEqual(['Two']);
  });

  it('sets the unit progress of its group', () => {
    expect(getUnitProgress(fixture.database, fixture.groupId, '2027-01-19')).toMatchObject({
      unitNumber: 2,
      unitCount: 2,
    });
  });

  it('passes its resume point to later lessons only', () => {
    const { database, getClass } = fixture;
    saveLessonProgress(database, ensureLesson(database, key), {
      status: 'done',
      resumeMaterialId: materialIds[1],
      resumePage: 4,
    });

    expect(getResumePoint(database, getClass('2027-01-21').key)).toMatchObject({
      material: { title: 'Two' },
      progress: { resumePage: 4 },
    });
    expect(getResumePoint(database, getClass('2027-01-14').key)).toBeNull();
  });
});
