import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture, type GradebookFixture } from '@/test/fixtures/gradebook';

import { buildOutcomes, calculateOutcomeGrade, linkActivities, type Outcomes } from './attainment';
import { getPeriodActivities, getRecord } from './gradebook';

const specificCompetence = { id: 'competence1', code: '1', text: 'Solve problems' };
const criteria = [
  {
    id: 'first',
    code: '1.1',
    text: 'Interpret',
    competenceCodes: ['STEM1', 'STEM2'],
    specificCompetence,
  },
  {
    id: 'second',
    code: '1.2',
    text: 'Apply',
    competenceCodes: ['STEM1', 'CD2'],
    specificCompetence,
  },
  { id: 'third', code: '2.1', text: 'Check', competenceCodes: [], specificCompetence: null },
];

let fixture: GradebookFixture;

beforeEach(async () => {
  fixture = createGradebookFixture((await createTestServices()).database);
});

function calculateGrades(
  kind: keyof Outcomes,
  criterionIdsByRubric: Record<string, string[]> = {},
) {
  const gradebook = fixture.load();
  const links = linkActivities(
    getPeriodActivities(gradebook.structure, fixture.termId),
    criterionIdsByRubric,
  );
  const outcomes = buildOutcomes(
    criteria.filter(({ id }) => links.has(id)),
    links,
  );
  const { grades } = getRecord(gradebook, fixture.studentId);
  return Object.fromEntries(
    outcomes[kind].map((outcome) => [outcome.code, calculateOutcomeGrade(outcome, grades)]),
  );
}

it('grades a criterion with the unweighted mean of its activities', () => {
  fixture.addActivity([80], { criterionIds: ['first'] });
  fixture.addActivity([50], { criterionIds: ['first'], type: 'dailyWork' });
  expect(calculateGrades('criteria')).toEqual({ '1.1': 650 });
});

it('excludes guidanceOnly activities', () => {
  fixture.addActivity([80], { criterionIds: ['first'] });
  fixture.addActivity([0], { criterionIds: ['first'], guidanceOnly: true });
  expect(calculateGrades('criteria')).toEqual({ '1.1': 800 });
});

it('counts a criterion of the rubric once, even when the activity links it too', () => {
  fixture.addActivity([90], { criterionIds: ['first'], rubricId: 'rubric' });
  fixture.addActivity([50], { criterionIds: ['first'] });
  expect(calculateGrades('criteria', { rubric: ['first', 'second'] })).toEqual({
    '1.1': 700,
    '1.2': 900,
  });
});

describe('with criteria graded 7 (two activities) and 4', () => {
  beforeEach(() => {
    fixture.addActivity([80], { criterionIds: ['first'] });
    fixture.addActivity([60], { criterionIds: ['first'] });
    fixture.addActivity([40], { criterionIds: ['second'] });
  });

  it('grades a specific competence with the mean of its criteria', () => {
    expect(calculateGrades('specificCompetences')).toEqual({ 'SC 1': 550 });
  });

  it('grades the eight key competences through the descriptors', () => {
    expect(calculateGrades('keyCompetences')).toEqual({
      CCL: null,
      CP: null,
      STEM: 550,
      CD: 400,
      CPSAA: null,
      CC: null,
      CE: null,
      CCEC: null,
    });
  });
});

it('has no key competences without descriptors', () => {
  fixture.addActivity([80], { criterionIds: ['third'] });
  expect(calculateGrades('keyCompetences')).toEqual({});
});
