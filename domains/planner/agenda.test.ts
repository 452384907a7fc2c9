import { i18n } from '@/core/i18n';
import { buildDocumentHtml } from '@/core/print/pdf';
import {
  createEventValues,
  createPlannerFixture,
  type PlannerFixture,
} from '@/test/fixtures/planner';

import {
  formatDayOff,
  formatDaysRange,
  formatWeekdayInSentence,
  getAgenda,
  hasOverlap,
  joinDaysOff,
  selectVisibleDays,
  type AgendaDay,
} from './agenda';
import { getMonthGridRange, getWeekRange } from './dateRanges';
import { saveEvent } from './events';
import { assignColumns, createTimeAxis } from './gridLayout';
import { buildWeekDocument } from './weekDocument';

describe('getAgenda', () => {
  let fixture: PlannerFixture;

  beforeEach(async () => {
    fixture = await createPlannerFixture();
  });

  function listVisibleDays(date: string): AgendaDay[] {
    return selectVisibleDays(getAgenda(fixture.database, getWeekRange(date)).days);
  }

  it('hides an unused weekend', () => {
    expect(formatDaysRange(listVisibleDays('2027-01-19'))).toBe('18–22 January');
  });

  it('joins the days of one holiday, but not those of the next', () => {
    const holiday = { kind: 'holiday', title: 'Carnival' } as const;
    saveEvent(
      fixture.database,
      createEventValues({ ...holiday, startDate: '2027-01-20', endDate: '2027-01-21' }),
    );
    saveEvent(
      fixture.database,
      createEventValues({ ...holiday, startDate: '2027-01-22', endDate: '2027-01-22' }),
    );

    const spans = joinDaysOff(listVisibleDays('2027-01-19'));

    expect(spans.map(({ days }) => days.map(({ weekday }) => weekday))).toEqual([
      [1],
      [2],
      [3, 4],
      [5],
    ]);
  });

  it('shows a Saturday that has a meeting', () => {
    saveEvent(fixture.database, createEventValues({ kind: 'meeting', startDate: '2027-01-23' }));
    expect(listVisibleDays('2027-01-19').map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('marks the first day of a term', () => {
    expect(listVisibleDays('2027-01-08').at(-1)?.markers).toEqual([{ title: 'Term 2 starts' }]);
  });

  it('says when classes resume on a day between terms', () => {
    const [monday] = listVisibleDays('2027-01-04');
    expect(formatDayOff(monday!.dayOff!)).toBe('Term 2 starts on 8 January');
  });

  it('reports a plan that stays on a day off', () => {
    fixture.writePlans({ '2027-01-21': 'A' });
    fixture.addHoliday('2027-01-21', '2027-01-21', false);
    expect(getAgenda(fixture.database, getWeekRange('2027-01-19')).displacedClasses).toMatchObject([
      { date: '2027-01-21' },
    ]);
  });

  it('flags a class and a meeting that overlap', () => {
    saveEvent(
      fixture.database,
      createEventValues({ kind: 'meeting', startDate: '2027-01-19', startTime: '09:00' }),
    );
    const tuesday = listVisibleDays('2027-01-19')[1]!;
    expect(tuesday.items.map((item) => hasOverlap(item, tuesday))).toEqual([true, true]);
  });

  it('prints a plan as text, not as markup', () => {
    fixture.writePlans({ '2027-01-21': '<script>x < 3</script>' });
    expect(buildDocumentHtml(buildWeekDocument(fixture.database, '2027-01-19'))).toContain(
      '&#60;script&#62;x &#60; 3',
    );
  });
});

it('covers a month with whole weeks', () => {
  expect(getMonthGridRange('2026-10-15')).toEqual({
    startDate: '2026-09-28',
    endDate: '2026-11-01',
  });
});

it('collapses the unused hours of the time axis', () => {
  const axis = createTimeAxis([
    { startTime: '08:00', endTime: '09:00' },
    { startTime: '16:00', endTime: '16:30' },
  ]);
  expect(['08:30', '09:00', '16:00', '16:30'].map(axis.getOffset)).toEqual([30, 60, 72, 102]);
});

it('splits only overlapping items into columns', () => {
  const items = [
    ['08:00', '10:00'],
    ['08:30', '09:00'],
    ['09:00', '09:30'],
    ['10:00', '11:00'],
  ].map(([startTime = '', endTime = '']) => ({ startTime, endTime }));
  expect(
    assignColumns(items).map(({ columnIndex, columnCount }) => [columnIndex, columnCount]),
  ).toEqual([
    [0, 2],
    [1, 2],
    [1, 2],
    [0, 1],
  ]);
});

describe('formatWeekdayInSentence', () => {
  afterEach(() => i18n.changeLanguage('en'));

  it.each([
    ['en', 'Wednesday'],
    ['es', 'miércoles'],
  ])('follows the capitalization of the language %s', async (language, expectedName) => {
    await i18n.changeLanguage(language);
    expect(formatWeekdayInSentence(3)).toBe(expectedName);
  });
});
