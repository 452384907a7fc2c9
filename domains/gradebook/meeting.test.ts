import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture, type GradebookFixture } from '@/test/fixtures/gradebook';

import { updateAssessments } from './assessments';
import { YEAR_PERIOD } from './gradebook';
import { updateGrades, type Grade } from './grades';
import { buildMeeting } from './meeting';

let fixture: GradebookFixture;

beforeEach(async () => {
  fixture = createGradebookFixture((await createTestServices()).database, ['Ana', 'Leo', 'Noa']);
});

function getFirstRow(periodId?: string) {
  return buildMeeting(fixture.getMeetingSource(periodId)).rows[0];
}

function setFirstMark(mark: string) {
  return updateAssessments(fixture.database, [
    { studentId: fixture.studentId, periodId: fixture.termId, mark },
  ]);
}

it('proposes NT for exactly 7.00', () => {
  fixture.addActivity([69]);
  fixture.addActivity([71]);
  expect(getFirstRow()).toMatchObject({ mark: 'NT', isProposed: true });
});

it('proposes the final mark from the mean of the graded terms', () => {
  fixture.addActivity([40]);
  fixture.addActivity([80], { termId: fixture.termIds[1] });
  expect(getFirstRow(YEAR_PERIOD)).toMatchObject({
    mark: 'BI',
    record: { averages: { [YEAR_PERIOD]: 600 } },
  });
});

it('keeps the teacher’s mark when the average changes', () => {
  setFirstMark('SU');
  fixture.addActivity([100]);
  expect(getFirstRow()).toMatchObject({ mark: 'SU', proposedMark: 'SB', isProposed: false });
});

it('keeps the mark when a comment is saved', () => {
  setFirstMark('SU');
  updateAssessments(fixture.database, [
    { studentId: fixture.studentId, periodId: fixture.termId, comment: 'Improving' },
  ]);
  expect(getFirstRow()).toMatchObject({ mark: 'SU', comment: 'Improving' });
});

it('returns to the proposal when a mark is undone', () => {
  fixture.addActivity([100]);
  updateAssessments(fixture.database, setFirstMark('SU'));
  expect(getFirstRow()).toMatchObject({ mark: 'SB', isProposed: true });
});

it('counts the pass rate by official mark, over the students who have one', () => {
  fixture.addActivity([45, 30, null]);
  setFirstMark('SU');
  expect(buildMeeting(fixture.getMeetingSource()).statistics).toMatchObject({
    gradedCount: 2,
    passCount: 1,
    passPercent: 50,
  });
});

it.each<[string, Parameters<GradebookFixture['addActivity']>[1], Partial<Grade>, number]>([
  ['an exam not presented', {}, { status: 'notPresented' }, 1],
  ['an exam not marked yet', {}, {}, 0],
  ['an overdue submission', { type: 'submission' }, {}, 1],
  ['a submission that is not due', { type: 'submission', date: '2026-12-15' }, {}, 0],
  ['a ticked submission', { type: 'submission' }, { isSubmitted: true }, 0],
  ['an exempt submission', { type: 'submission' }, { status: 'exempt' }, 0],
  ['a guidanceOnly submission', { type: 'submission', guidanceOnly: true }, {}, 0],
])('counts the missing work of %s', (_, options, change, expectedCount) => {
  updateGrades(fixture.database, [
    { activityId: fixture.addActivity([], options), studentId: fixture.studentId, ...change },
  ]);
  expect(getFirstRow()?.missingActivities).toHaveLength(expectedCount);
});
