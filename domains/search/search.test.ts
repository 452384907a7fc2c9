import { assert, constantFrom, property, string } from 'fast-check';

import { createTextMatcher } from '@/core/text';
import { demoGroupIds, demoSubjectIds, demoYearId } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { createTask } from '@/domains/planner/tasks';
import { lessons } from '@/domains/planner/schema';
import { createSubject, createYear } from '@/domains/school/repository';
import { subjects } from '@/domains/school/schema';
import { proposeYear } from '@/domains/school/yearProposal';
import { createUnit } from '@/domains/units/repository';
import { createTestServices } from '@/test/createTestServices';

import { searchRecords } from './search';

let database;

beforeEach(async () => {
  const services = await createTestServices();
  await seedSchool(services);
  database = services.database;
});

const searchTitles = (query, yearId = demoYearId) =>
  searchRecords(database, query, yearId).map(({ title }) => title);

const insertLesson = (plan) =>
  database.runTransaction((transaction) =>
    transaction.insert(lessons, { groupId: demoGroupIds.eso2B, date: '2027-01-19', plan }),
  );

it.each(['evaluacion', 'EVALUACIÓN', 'muñoz evalua', 'munoz'])(
  'ignores case, accents and word order in %s',
  (query) => {
    createTask(database, { title: 'Evaluación de Muñoz' });
    expect(searchTitles(query)).toEqual(['Evaluación de Muñoz']);
  },
);

it('finds text stored with combining accents', () => {
  createTask(database, { title: 'Evaluación'.normalize('NFD') });
  expect(searchTitles('evaluación')).toHaveLength(1);
});

it('returns the matching line of a lesson plan', () => {
  insertLesson('1. Homework\n2. The balance method');
  expect(searchTitles('balance')).toEqual(['2. The balance method']);
});

it('finds a subject in a year that has no groups', () => {
  const yearId = createYear(database, proposeYear(2027));
  createSubject(database, yearId, { name: 'Música', color: 'rose', icon: 'music' });
  expect(searchTitles('musica', yearId)).toEqual(['Música']);
});

it('finds a unit with its group', () => {
  createUnit(database, { groupId: demoGroupIds.eso2B, title: 'Fractions' });
  expect(searchRecords(database, 'frac', demoYearId)).toMatchObject([
    { kind: 'unit', title: 'Fractions', group: { name: '2º ESO B' } },
  ]);
});

it('omits the lessons of a deleted subject', () => {
  insertLesson('Fractions');
  database.runTransaction((transaction) =>
    transaction.softDelete(subjects, demoSubjectIds.mathematics),
  );
  expect(searchTitles('fractions')).toEqual([]);
});

it('omits the lessons of other years unless yearId is null', () => {
  insertLesson('Fractions');
  expect(searchTitles('fractions', 'another-year')).toEqual([]);
  expect(searchTitles('fractions', null)).toEqual(['Fractions']);
});

it('agrees with createTextMatcher on queries with pattern characters', () => {
  const titles = ['a*ñ', '[Á]', '100% ^n', "n'a?", 'a-n', 'a\\n_'];
  for (const title of titles) createTask(database, { title });
  const queries = string({ unit: constantFrom(..."aÁñn*?[]^-%_'\\"), minLength: 1, maxLength: 3 });

  assert(
    property(queries, (query) => {
      const results = searchRecords(database, query, demoYearId).filter(
        ({ kind }) => kind === 'task',
      );
      expect(results.map(({ title }) => title).sort()).toEqual(
        titles.filter(createTextMatcher(query)).sort(),
      );
    }),
    { seed: 1, numRuns: 80 },
  );
});
