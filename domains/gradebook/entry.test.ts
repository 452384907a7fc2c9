import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture } from '@/test/fixtures/gradebook';

import { deleteActivity, getActivity } from './activities';
import { createColumnChanges, createGradeEntry } from './entry';
import { getGradebookStore } from './gradebookStore';
import { getGrade } from './grades';
import type { Activity, ActivityType } from './schema';

/** Two students, the first graded 6 and selected. */
async function createEntry(type: ActivityType = 'exam') {
  const fixture = createGradebookFixture((await createTestServices()).database, ['Ana', 'Leo']);
  const activityId = fixture.addActivity([60], { type });
  const store = getGradebookStore(fixture.database, fixture.groupId);
  const entry = createGradeEntry(store, { periodId: fixture.termId });
  entry.selectCell({ activityId, studentId: fixture.studentId });
  const listGrades = () =>
    fixture.studentIds.map((studentId) => getGrade(fixture.database, { activityId, studentId }));
  return {
    ...fixture,
    activityId,
    store,
    entry,
    listGrades,
    listValues: () => listGrades().map(({ valueTenths }) => valueTenths),
  };
}

it('saves the draft and moves down on Next', async () => {
  const { entry, studentIds, listValues } = await createEntry();
  entry.typeText('7');
  entry.selectNext();
  expect([listValues(), entry.state.getState().cell?.studentId]).toEqual([
    [70, null],
    studentIds[1],
  ]);
});

it('keeps the grade when Next is pressed without typing', async () => {
  const { entry, listValues } = await createEntry();
  entry.selectNext();
  expect(listValues()).toEqual([60, null]);
});

it('closes after the last student', async () => {
  const { entry } = await createEntry();
  entry.selectNext();
  entry.selectNext();
  expect(entry.state.getState().cell).toBeNull();
});

it('stays on an invalid draft and saves nothing', async () => {
  const { entry, studentId, listValues } = await createEntry();
  entry.typeText('11');
  entry.selectNext();
  expect(entry.state.getState()).toMatchObject({ cell: { studentId }, draft: '11' });
  expect(listValues()).toEqual([60, null]);
});

it('discards an invalid draft once its activity is deleted', async () => {
  const { database, entry, activityId, studentId, addActivity } = await createEntry();
  const otherCell = { activityId: addActivity([]), studentId };
  entry.typeText('11');
  deleteActivity(database, activityId);
  entry.selectCell(otherCell);
  expect(entry.state.getState()).toEqual({ cell: otherCell, draft: null });
});

it('saves a valid draft on closing', async () => {
  const { entry, listValues } = await createEntry();
  entry.typeText('8,5');
  entry.closeEntry();
  expect(listValues()).toEqual([85, null]);
});

it('clears the value with Backspace', async () => {
  const { entry, listValues } = await createEntry();
  entry.deleteCharacter();
  entry.selectNext();
  expect(listValues()).toEqual([null, null]);
});

it('ticks a submission that is graded', async () => {
  const { entry, listGrades } = await createEntry('submission');
  entry.editCell({ valueTenths: 80 });
  expect(listGrades()[0]?.isSubmitted).toBe(true);
});

it('returns to the cell of an undone edit', async () => {
  const { entry, studentId, listValues } = await createEntry();
  entry.typeText('9');
  entry.selectNext();
  entry.undoEdit();
  expect([listValues(), entry.state.getState().cell?.studentId]).toEqual([[60, null], studentId]);
});

it('moves down the activities within one student', async () => {
  const { store, termId, studentId, activityId, addActivity } = await createEntry();
  const nextActivityId = addActivity([]);
  const entry = createGradeEntry(store, { periodId: termId, studentId });
  entry.selectCell({ studentId, activityId });
  entry.selectNext();
  expect(entry.state.getState().cell).toEqual({ studentId, activityId: nextActivityId });
});

describe('filling a column', () => {
  async function fillColumn(onlyEmpty: boolean) {
    const context = await createEntry();
    const activity = getActivity(context.database, context.activityId) as Activity;
    context.store.editGrades(
      createColumnChanges(context.load(), activity, { valueTenths: 100 }, { onlyEmpty }),
    );
    return context;
  }

  it('can keep the existing grades', async () => {
    expect((await fillColumn(true)).listValues()).toEqual([60, 100]);
  });

  it('is undone in one step', async () => {
    const { store, listValues } = await fillColumn(false);
    store.undoEdit();
    expect(listValues()).toEqual([60, null]);
  });
});
