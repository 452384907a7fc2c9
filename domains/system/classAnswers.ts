import {
  addCalendarDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
  type TimeOfDay,
} from '@/core/dates';
import type { Database } from '@/core/db/database';
import { i18n } from '@/core/i18n';
import type { ClassAnswer } from '@/core/ports/system';
import { containsTime, listDates } from '@/domains/planner/dateRanges';
import {
  listOccurrences,
  type CurrentLesson,
  type Occurrence,
} from '@/domains/planner/occurrences';

const ANSWERED_DAY_COUNT = 28;

const t = i18n.getFixedT(null, 'system');

/** The sentence that Siri says and that the deep link shows. */
export function formatClassAnswer(current: CurrentLesson | null): string {
  if (!current) return t('currentClass.none');
  const { group, room, startTime, endTime } = current.occurrence;
  const names = { subject: group.subject.name, group: group.name };
  const sentence = current.isNow
    ? t('currentClass.now', { ...names, time: endTime })
    : t('currentClass.next', { ...names, time: startTime });
  return room ? `${sentence} ${t('currentClass.room', { room })}` : sentence;
}

/** The answer can change only where a class starts or ends. */
function buildDayAnswers(date: CalendarDate, occurrences: Occurrence[]): ClassAnswer[] {
  const times: TimeOfDay[] = [
    ...new Set(['00:00', ...occurrences.flatMap(({ startTime, endTime }) => [startTime, endTime])]),
  ].sort();
  return times.map((time, index) => {
    const occurrence = occurrences.find(({ endTime }) => time < endTime);
    const nextTime = times[index + 1];
    return {
      startMs: toLocalDate(date, time).getTime(),
      endMs: (nextTime
        ? toLocalDate(date, nextTime)
        : toLocalDate(addCalendarDays(date, 1))
      ).getTime(),
      text: formatClassAnswer(
        occurrence ? { occurrence, isNow: containsTime(occurrence, time) } : null,
      ),
    };
  });
}

/** Covers every instant of four weeks from today. Days off and cancelled classes have no class. */
export function buildClassAnswers(database: Database, nowMs: number): ClassAnswer[] {
  const startDate = toCalendarDate(nowMs);
  const range = { startDate, endDate: addCalendarDays(startDate, ANSWERED_DAY_COUNT - 1) };
  const occurrences = listOccurrences(database, range).filter(
    ({ group }) => !group.year.isArchived,
  );
  return listDates(range).flatMap((date) =>
    buildDayAnswers(
      date,
      occurrences.filter((occurrence) => occurrence.date === date),
    ),
  );
}
