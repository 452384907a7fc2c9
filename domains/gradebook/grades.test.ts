import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture } from '@/test/fixtures/gradebook';

import { EMPTY_GRADE, getGrade, updateGrades, writeGrades } from './grades';
import type { ActivityType } from './schema';

async function createCell(type: ActivityType) {
  const { database, studentId, addActivity } = createGradebookFixture(
    (await createTestServices()).database,
  );
  const cell = { activityId: addActivity([], { type }), studentId };
  return { database, cell, readGrade: () => getGrade(database, cell) };
}

it.each([
  ['submission', true],
  ['exam', false],
] as const)('a value in a %s leaves isSubmitted %s', async (type, expected) => {
  const { database, cell, readGrade } = await createCell(type);
  updateGrades(database, [{ ...cell, valueTenths: 70 }]);
  expect(readGrade().isSubmitted).toBe(expected);
});

it('clears isSubmitted with the status notPresented', async () => {
  const { database, cell, readGrade } = await createCell('submission');
  updateGrades(database, [{ ...cell, valueTenths: 70 }]);
  updateGrades(database, [{ ...cell, status: 'notPresented' }]);
  expect(readGrade().isSubmitted).toBe(false);
});

it('restores a graded submission that was not ticked', async () => {
  const { database, cell, readGrade } = await createCell('submission');
  writeGrades(database, [{ ...cell, valueTenths: 70 }]);
  writeGrades(database, updateGrades(database, [{ ...cell, valueTenths: null }]));
  expect(readGrade()).toEqual({ ...EMPTY_GRADE, valueTenths: 70 });
});

it('combines two changes to one new cell', async () => {
  const { database, cell, readGrade } = await createCell('exam');
  updateGrades(database, [
    { ...cell, valueTenths: 70 },
    { ...cell, comment: 'Retake' },
  ]);
  expect(readGrade()).toEqual({ ...EMPTY_GRADE, valueTenths: 70, comment: 'Retake' });
});
