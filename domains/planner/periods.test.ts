import {
  createClassSlot,
  createPlannerFixture,
  type PlannerFixture,
} from '@/test/fixtures/planner';

import { getAgenda } from './agenda';
import { getWeekRange } from './dateRanges';
import { calculatePeriodTimes, retimeSlot, schoolDaySchema, toSchoolDay } from './periods';
import { getTimetable, saveTimetable } from './timetable';

const typicalDay = toSchoolDay([]);

describe('periods', () => {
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

describe('a change of the periods from 25 January', () => {
  let fixture: PlannerFixture;

  function saveDayStart(startTime: string, validFrom: string | null, validUntil?: string) {
    const periods = calculatePeriodTimes({ ...typicalDay, startTime });
    return saveTimetable(
      fixture.database,
      fixture.yearId,
      { slots: [], periods },
      validFrom,
      validUntil,
    );
  }

  function getDayStart(date: string): string | undefined {
    return getAgenda(fixture.database, getWeekRange(date)).periods[0]?.startTime;
  }

  function listChangeDates(): (string | null)[] {
    return getTimetable(fixture.database, fixture.yearId).versions.map(
      ({ validFrom }) => validFrom,
    );
  }

  beforeEach(async () => {
    fixture = await createPlannerFixture();
    saveDayStart('08:30', null);
    saveDayStart('09:00', '2027-01-25');
  });

  it('applies only to the weeks from that date', () => {
    expect(['2026-09-22', '2027-01-22', '2027-01-25'].map(getDayStart)).toEqual([
      '08:30',
      '08:30',
      '09:00',
    ]);
  });

  it('starts a version of the timetable', () => {
    expect(listChangeDates()).toEqual([null, '2027-01-25']);
  });

  it('survives a correction of the version before it', () => {
    saveDayStart('08:00', null, '2027-01-24');
    expect(['2026-09-22', '2027-01-25'].map(getDayStart)).toEqual(['08:00', '09:00']);
  });

  it('resumes after a change that has validUntil', () => {
    saveDayStart('08:00', '2027-02-01', '2027-02-07');
    expect(['2027-02-01', '2027-02-08'].map(getDayStart)).toEqual(['08:00', '09:00']);
  });

  it('is replaced by a change of the whole year', () => {
    saveDayStart('08:00', null);
    expect(listChangeDates()).toEqual([null]);
  });

  it('returns when its replacement is undone', () => {
    saveDayStart('08:00', null).undo();
    expect(['2026-09-22', '2027-01-25'].map(getDayStart)).toEqual(['08:30', '09:00']);
  });
});
