import { i18n } from '@/core/i18n';
import { ensureLesson } from '@/domains/planner/lessons';
import { getCurrentLesson } from '@/domains/planner/occurrences';
import { calendarEvents, lessons } from '@/domains/planner/schema';
import { createToolFixture } from '@/test/fixtures/classTools';

import { buildClassAnswers, formatClassAnswer } from './classAnswers';

const NO_CLASS = 'You have no classes left today.';
let services, database;

/** Selects the answer as CurrentClassIntent.swift does. */
function getAnswer(localDateTime: string): string | undefined {
  const timeMs = new Date(localDateTime).getTime();
  return buildClassAnswers(database, services.clock.now()).find(
    ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs,
  )?.text;
}

beforeEach(async () => {
  await i18n.changeLanguage('en');
  ({ services, database } = await createToolFixture());
});

it.each([
  ['2027-01-26T10:19', 'Your next class is Mathematics with 2º ESO B at 10:20. Location: 12.'],
  ['2027-01-26T10:20', 'You have Mathematics with 2º ESO B until 11:15. Location: 12.'],
  ['2027-01-26T11:15', NO_CLASS],
])('gives the same answer at %s as the deep link', (localDateTime, expectedAnswer) => {
  expect(getAnswer(localDateTime)).toBe(expectedAnswer);
  expect(formatClassAnswer(getCurrentLesson(database, new Date(localDateTime).getTime()))).toBe(
    expectedAnswer,
  );
});

it('answers in Spanish', async () => {
  await i18n.changeLanguage('es');
  expect(getAnswer('2027-01-19T10:30')).toBe(
    'Tienes Mathematics con 2º ESO B hasta las 11:15. Lugar: 12.',
  );
});

it('has no class on a day off', () => {
  database.runTransaction((transaction) =>
    transaction.insert(calendarEvents, {
      kind: 'holiday',
      title: 'Local holiday',
      startDate: '2027-01-26',
      endDate: '2027-01-26',
    }),
  );
  expect(getAnswer('2027-01-26T10:30')).toBe(NO_CLASS);
});

it('leaves out a cancelled class', () => {
  const lessonId = ensureLesson(
    database,
    getCurrentLesson(database, services.clock.now()).occurrence.key,
  );
  database.runTransaction((transaction) =>
    transaction.update(lessons, lessonId, { isCancelled: true }),
  );
  expect(getAnswer('2027-01-19T10:30')).toBe(NO_CLASS);
});

it('has no gap across the change to summer time', () => {
  services.clock.setTime('2027-03-20T09:00');
  const answers = buildClassAnswers(database, services.clock.now());
  expect(answers.slice(1).map(({ startMs }) => startMs)).toEqual(
    answers.slice(0, -1).map(({ endMs }) => endMs),
  );
});
