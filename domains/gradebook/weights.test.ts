import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture, type GradebookFixture } from '@/test/fixtures/gradebook';

import { listZeroWeightActivities } from './gradebook';
import { getWeights, setWeights, weightsFormSchema } from './weights';

let fixture: GradebookFixture;

beforeEach(async () => {
  fixture = createGradebookFixture((await createTestServices()).database);
});

it('starts a group at 50, 20, 15 and 15', () => {
  expect(getWeights(fixture.database, fixture.groupId)).toEqual({
    exam: 500,
    dailyWork: 200,
    submission: 150,
    project: 150,
  });
});

it('saves 33.4, 33.3 and 33.3', () => {
  const { weights } = weightsFormSchema.parse({
    weights: { exam: '33.4', dailyWork: '33,3', submission: '33.3', project: '' },
  });
  setWeights(fixture.database, fixture.groupId, weights);
  expect(getWeights(fixture.database, fixture.groupId)).toEqual({
    exam: 334,
    dailyWork: 333,
    submission: 333,
    project: 0,
  });
});

it('rejects weights that do not total 100', () => {
  const weights = { exam: 600, dailyWork: 300, submission: 0, project: 0 };
  expect(() => setWeights(fixture.database, fixture.groupId, weights)).toThrow(
    'Weights must total 100',
  );
});

it('lists a zero-weight activity only when it is graded', () => {
  setWeights(fixture.database, fixture.groupId, {
    exam: 1000,
    dailyWork: 0,
    submission: 0,
    project: 0,
  });
  const gradedId = fixture.addActivity([80], { type: 'project' });
  fixture.addActivity([null], { type: 'project' });
  expect(listZeroWeightActivities(fixture.load(), fixture.termId).map(({ id }) => id)).toEqual([
    gradedId,
  ]);
});
