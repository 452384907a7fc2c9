import { differenceInCalendarDays } from 'date-fns';

import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '@/core/dates';

import type { YearValues } from './repository';

/** From this month on (0-based July), the year to prepare is the one that starts in September. */
const FIRST_SUMMER_MONTH = 6;
const DAYS_FROM_LAST_CLASS_TO_EASTER = 9;
const DAYS_FROM_EASTER_TO_FIRST_CLASS = 2;

/** The anonymous Gregorian algorithm (Meeus, Jones and Butcher). */
function calculateEasterSunday(year: number): CalendarDate {
  const metonicIndex = year % 19;
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const daysToFullMoon =
    (19 * metonicIndex + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const daysToSunday =
    (32 +
      2 * (century % 4) +
      2 * Math.floor(yearOfCentury / 4) -
      daysToFullMoon -
      (yearOfCentury % 4)) %
    7;
  const weekCorrection = Math.floor((metonicIndex + 11 * daysToFullMoon + 22 * daysToSunday) / 451);
  return addCalendarDays(`${year}-03-22`, daysToFullMoon + daysToSunday - 7 * weekCorrection);
}

function splitEvenly(startDate: CalendarDate, endDate: CalendarDate): YearValues['terms'] {
  const dayCount = differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate)) + 1;
  return [0, 1, 2].map((index) => ({
    startDate: addCalendarDays(startDate, Math.floor((dayCount * index) / 3)),
    endDate: addCalendarDays(startDate, Math.floor((dayCount * (index + 1)) / 3) - 1),
  }));
}

/** Three terms split by Christmas and Easter, or equal thirds when the year does not span both. */
export function proposeTerms(startDate: CalendarDate, endDate: CalendarDate): YearValues['terms'] {
  const startYear = toLocalDate(startDate).getFullYear();
  const easterSunday = calculateEasterSunday(startYear + 1);
  const terms = [
    { startDate, endDate: `${startYear}-12-22` },
    {
      startDate: `${startYear + 1}-01-08`,
      endDate: addCalendarDays(easterSunday, -DAYS_FROM_LAST_CLASS_TO_EASTER),
    },
    { startDate: addCalendarDays(easterSunday, DAYS_FROM_EASTER_TO_FIRST_CLASS), endDate },
  ];
  return terms.every((term) => term.startDate <= term.endDate)
    ? terms
    : splitEvenly(startDate, endDate);
}

/** A typical Spanish school year that starts in September of `startYear`. */
export function proposeYear(startYear: number): YearValues {
  const startDate = `${startYear}-09-09`;
  const endDate = `${startYear + 1}-06-22`;
  const name = `${startYear}–${String(startYear + 1).slice(-2)}`;
  return { name, startDate, endDate, terms: proposeTerms(startDate, endDate) };
}

/** The school year under way at `nowMs`, or the first later one that is not in `existingYears`. */
export function proposeNextYear(
  nowMs: number,
  existingYears: { endDate: CalendarDate }[] = [],
): YearValues {
  const now = toLocalDate(toCalendarDate(nowMs));
  const currentStartYear = now.getFullYear() - (now.getMonth() < FIRST_SUMMER_MONTH ? 1 : 0);
  return proposeYear(
    Math.max(
      currentStartYear,
      ...existingYears.map(({ endDate }) => toLocalDate(endDate).getFullYear()),
    ),
  );
}
