import { createTestServices } from '@/test/createTestServices';

import { inferCurriculumLevel } from './curriculumLevels';
import { proposeGroupName } from './groupNames';
import { getCurrentYear, listTerms } from './queries';
import { createYear, setYearArchived, updateYear, yearSchema, type YearValues } from './repository';
import { inferSubjectIconName } from './subjectIconNames';
import { proposeNextYear, proposeTerms, proposeYear } from './yearProposal';

function changeTerm(offset: number, changes: Partial<YearValues['terms'][number]>): YearValues {
  const year = proposeYear(2026);
  return {
    ...year,
    terms: year.terms.map((term, index) => (index === offset ? { ...term, ...changes } : term)),
  };
}

describe('yearSchema', () => {
  it.each([
    [
      'a term that starts before the year',
      changeTerm(0, { startDate: '2026-09-01' }),
      'terms.0.startDate',
    ],
    [
      'a term that ends after the year',
      changeTerm(2, { endDate: '2027-07-01' }),
      'terms.2.endDate',
    ],
    ['terms that share a day', changeTerm(1, { startDate: '2026-12-22' }), 'terms.1.startDate'],
    [
      'a term that ends before it starts',
      changeTerm(1, { endDate: '2027-01-07' }),
      'terms.1.endDate',
    ],
    [
      'a year that ends before it starts',
      { ...proposeYear(2026), endDate: '2026-06-22' },
      'endDate',
    ],
    ['a year longer than 18 months', { ...proposeYear(2026), endDate: '2028-06-22' }, 'endDate'],
  ])('rejects %s', (_description, values, expectedPath) => {
    expect(yearSchema.safeParse(values).error?.issues.map(({ path }) => path.join('.'))).toEqual([
      expectedPath,
    ]);
  });
});

describe('proposals', () => {
  it.each([
    [2025, '2026-03-27', '2026-04-07'],
    [2026, '2027-03-19', '2027-03-30'],
    [2027, '2028-04-07', '2028-04-18'],
  ])(
    'put the Easter break of year %i between %s and %s',
    (startYear, expectedEnd, expectedStart) => {
      expect(proposeYear(startYear).terms).toMatchObject([
        {},
        { endDate: expectedEnd },
        { startDate: expectedStart },
      ]);
    },
  );

  it('split a year without Christmas into thirds', () => {
    expect(proposeTerms('2027-04-01', '2027-06-29').map(({ startDate }) => startDate)).toEqual([
      '2027-04-01',
      '2027-05-01',
      '2027-05-31',
    ]);
  });

  it.each([
    ['2027-06-30', '2026–27'],
    ['2027-07-01', '2027–28'],
  ])('on %s name the year %s', (date, expectedName) => {
    expect(proposeNextYear(Date.parse(`${date}T12:00`)).name).toBe(expectedName);
  });

  it('follow the latest existing year', () => {
    expect(proposeNextYear(Date.parse('2027-01-19T12:00'), [proposeYear(2026)]).name).toBe(
      '2027–28',
    );
  });
});

it('keeps the term ids when the year is edited', async () => {
  const { database } = await createTestServices();
  const yearId = createYear(database, proposeYear(2026));
  const expectedIds = listTerms(database, yearId).map(({ id }) => id);

  updateYear(database, yearId, changeTerm(0, { endDate: '2026-12-18' }));

  expect(listTerms(database, yearId)).toMatchObject([
    { id: expectedIds[0], endDate: '2026-12-18' },
    { id: expectedIds[1] },
    { id: expectedIds[2] },
  ]);
});

it('never makes an archived year the current one', async () => {
  const { database } = await createTestServices();
  setYearArchived(database, createYear(database, proposeYear(2026)), true);
  expect(getCurrentYear(database, '2027-01-19')).toBeNull();
});

it.each([
  ['2º ESO B', 'eso-2'],
  ['1.º de Bachillerato', 'bachillerato-1'],
  ['5 Primaria A', 'primaria-5'],
  ['5º ESO', undefined],
  ['Tutoría', undefined],
])('infers from the name %s the level %s', (name, expectedLevel) => {
  expect(inferCurriculumLevel(name)).toBe(expectedLevel);
});

it.each([
  ['Matemáticas Aplicadas a las Ciencias Sociales', 'math'],
  ['Física y Química', 'flask'],
  ['Ed. Física', 'sport'],
  ['Lengua Castellana y Literatura', 'writing'],
  ['Lengua Extranjera', 'language'],
  ['Geografía e Historia', 'world'],
  ['Oratoria', 'book'],
])('infers from the subject name %s the icon %s', (name, expectedIconName) => {
  expect(inferSubjectIconName(name)).toBe(expectedIconName);
});

it.each([
  ['2º ESO A', '2º ESO B'],
  ['3ºC', '3ºD'],
  ['4º ESO', ''],
  ['', ''],
])('proposes after the group %j the name %j', (previousName, expectedName) => {
  expect(proposeGroupName(previousName)).toBe(expectedName);
});
