import * as fc from 'fast-check';

import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture, type GradebookFixture } from '@/test/fixtures/gradebook';

import { updateAssessments } from './assessments';
import { getAverage, getRecord, YEAR_PERIOD, type Gradebook } from './gradebook';
import { getGradebookStore } from './gradebookStore';
import { buildMeeting } from './meeting';
import { unmaskedPresenter } from './presenter';
import { buildGroupReport, buildStudentReports } from './reports';
import { activityTypes } from './schema';
import { addStudentNote } from './studentNotes';

let fixture: GradebookFixture;

beforeEach(async () => {
  fixture = createGradebookFixture((await createTestServices()).database, ['Ana Gil', 'Leo Paz']);
});

function renderFirstStudentReport(): string {
  const source = fixture.getMeetingSource();
  return buildStudentReports(source, source.gradebook.structure.students.slice(0, 1)).body.markup;
}

it('leaves a classmate’s name, grade and comment out of a student report', () => {
  fixture.addActivity([80, 23]);
  updateAssessments(fixture.database, [
    { studentId: fixture.studentIds[1] ?? '', periodId: fixture.termId, comment: 'Absent often' },
  ]);
  expect(renderFirstStudentReport()).toContain('Ana Gil');
  expect(renderFirstStudentReport()).not.toMatch(/Leo Paz|2\.3|Absent often/);
});

it('leaves the teacher’s notes out of a student report', () => {
  addStudentNote(fixture.database, fixture.studentId, 'Family meeting');
  expect(renderFirstStudentReport()).not.toContain('Family meeting');
});

it.each([
  [49, true],
  [50, false],
])('with %i tenths, a student report explains the failing symbol: %s', (valueTenths, expected) => {
  fixture.addActivity([valueTenths, 20]);
  expect(renderFirstStudentReport().includes('▼ marks a grade below 5.')).toBe(expected);
});

it('escapes markup in a title', () => {
  fixture.addActivity([80], { title: '<b>&"' });
  expect(renderFirstStudentReport()).toContain('&#60;b&#62;&#38;&#34;');
});

it('gives the grid, the meeting and both reports the same averages', () => {
  const { database, groupId, studentId, termIds } = fixture;
  const store = getGradebookStore(database, groupId);
  const activityIds = termIds.flatMap((termId) =>
    activityTypes.map((type) => fixture.addActivity([], { termId, type })),
  );
  const periodIds = [...termIds, YEAR_PERIOD];
  const findAverages = (markup: string) => markup.match(/\b\d+\.\d\d\b/g) ?? [];
  const values = fc.array(fc.option(fc.integer({ min: 0, max: 100 })), {
    minLength: activityIds.length,
    maxLength: activityIds.length,
  });
  fc.assert(
    fc.property(values, (valuesTenths) => {
      store.editGrades(
        activityIds.map((activityId, index) => ({
          activityId,
          studentId,
          valueTenths: valuesTenths[index] ?? null,
        })),
      );
      const gridRecord = getRecord(store.getGradebook() as Gradebook, studentId);
      const expectedTexts = findAverages(
        periodIds
          .map((id) => unmaskedPresenter.presentAverage(getAverage(gridRecord, id)).text)
          .join(' '),
      );
      const source = fixture.getMeetingSource();
      expect(buildMeeting(source).rows[0]?.record.averages).toEqual(gridRecord.averages);
      expect(findAverages(buildGroupReport(source).body.markup.split('<tbody>')[1] ?? '')).toEqual(
        expectedTexts,
      );
      expect(findAverages(renderFirstStudentReport())).toEqual(expectedTexts);
    }),
    { seed: 20270119, numRuns: 40 },
  );
});
