import * as fc from 'fast-check';

import { createTestServices } from '@/test/createTestServices';
import { createGradebookFixture } from '@/test/fixtures/gradebook';

import { deleteActivity } from './activities';
import { getAverage, getRecord, type Gradebook } from './gradebook';
import { getGradebookStore } from './gradebookStore';
import { getGrade, updateGrades } from './grades';

async function createStore() {
  const services = await createTestServices();
  const fixture = createGradebookFixture(services.database, ['Ana', 'Leo']);
  const activityId = fixture.addActivity([60, 70]);
  const store = getGradebookStore(fixture.database, fixture.groupId);
  const getGradebook = () => store.getGradebook() as Gradebook;
  return {
    ...fixture,
    store,
    getGradebook,
    storageSpace: services.storageSpace,
    cell: { activityId, studentId: fixture.studentId },
    getFirstAverage: () => getAverage(getRecord(getGradebook(), fixture.studentId), fixture.termId),
  };
}

it('replaces only the record of the edited student', async () => {
  const { store, cell, getGradebook, studentIds } = await createStore();
  const previous = getGradebook();
  store.editGrades([{ ...cell, valueTenths: 90 }]);
  expect(
    studentIds.filter((id) => getRecord(getGradebook(), id) !== getRecord(previous, id)),
  ).toEqual([cell.studentId]);
});

it('reloads after a write that bypasses it', async () => {
  const { database, cell, getFirstAverage } = await createStore();
  getFirstAverage();
  updateGrades(database, [{ ...cell, valueTenths: 30 }]);
  expect(getFirstAverage()).toBe(300);
});

it('drops the grades of a deleted activity from the average', async () => {
  const { database, cell, getFirstAverage } = await createStore();
  deleteActivity(database, cell.activityId);
  expect(getFirstAverage()).toBeNull();
});

it.each(['notPresented', 'exempt'] as const)('excludes a cell marked %s', async (status) => {
  const { store, cell, addActivity, getFirstAverage } = await createStore();
  addActivity([90]);
  store.editGrades([{ ...cell, status }]);
  expect(getFirstAverage()).toBe(900);
});

it('restores the value when a status is undone', async () => {
  const { database, store, cell } = await createStore();
  store.editGrades([{ ...cell, status: 'exempt' }]);
  store.undoEdit();
  expect(getGrade(database, cell)).toMatchObject({ valueTenths: 60, status: null });
});

it('keeps a later comment when an earlier value is undone', async () => {
  const { database, store, cell } = await createStore();
  const revertEdit = store.editGrades([{ ...cell, valueTenths: 90 }]);
  store.editGrades([{ ...cell, comment: 'Retake' }]);
  revertEdit?.();
  expect(getGrade(database, cell)).toMatchObject({ valueTenths: 60, comment: 'Retake' });
});

it('does not undo over a grade that was written elsewhere', async () => {
  const { database, store, cell } = await createStore();
  store.editGrades([{ ...cell, valueTenths: 90 }]);
  updateGrades(database, [{ ...cell, valueTenths: 30 }]);
  store.undoEdit();
  expect(getGrade(database, cell).valueTenths).toBe(30);
});

it('keeps its undo history when another cell is written elsewhere', async () => {
  const { database, store, cell, addActivity } = await createStore();
  store.editGrades([{ ...cell, valueTenths: 90 }]);
  addActivity([30]);
  store.undoEdit();
  expect(getGrade(database, cell).valueTenths).toBe(60);
});

it('has nothing to undo in a deleted activity', async () => {
  const { database, store, cell } = await createStore();
  store.editGrades([{ ...cell, valueTenths: null }]);
  deleteActivity(database, cell.activityId);
  expect(store.canUndo()).toBe(false);
});

it('records no edit that changes nothing', async () => {
  const { store, cell } = await createStore();
  store.editGrades([{ ...cell, valueTenths: 60 }]);
  expect(store.canUndo()).toBe(false);
});

it.each([-1, 101, 7.5])('rejects valueTenths %d', async (valueTenths) => {
  const { store, cell } = await createStore();
  expect(() => store.editGrades([{ ...cell, valueTenths }])).toThrow(RangeError);
});

it('keeps the saved grade when storage is full', async () => {
  const { store, cell, storageSpace, getFirstAverage } = await createStore();
  storageSpace.isFull = true;
  expect(() => store.editGrades([{ ...cell, valueTenths: 90 }])).toThrow();
  expect(getFirstAverage()).toBe(600);
});

it('has the averages of a fresh load after any sequence of edits and undos', async () => {
  const { store, cell, studentIds, termIds, addActivity, getGradebook, load } = await createStore();
  const activityIds = [
    cell.activityId,
    addActivity([], { type: 'project' }),
    addActivity([], { termId: termIds[1] }),
  ];
  const address = fc.record({
    activityId: fc.constantFrom(...activityIds),
    studentId: fc.constantFrom(...studentIds),
  });
  const content = fc.oneof(
    fc.record({ valueTenths: fc.option(fc.integer({ min: 0, max: 100 })) }),
    fc.constant({ status: 'exempt' as const }),
  );
  const listAverages = (gradebook: Gradebook) =>
    studentIds.map((id) => getRecord(gradebook, id).averages);
  fc.assert(
    fc.property(address, content, fc.boolean(), (cellAddress, change, isUndone) => {
      store.editGrades([{ ...cellAddress, ...change }]);
      if (isUndone) store.undoEdit();
      expect(listAverages(getGradebook())).toEqual(listAverages(load()));
    }),
    { seed: 20270119, numRuns: 150 },
  );
});
