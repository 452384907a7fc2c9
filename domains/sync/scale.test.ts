import { tasks } from '@/domains/planner/schema';
import { createSyncDevice } from '@/test/createSyncDevice';
import { createNodeSqliteConnection } from '@/test/fakes/nodeSqliteConnection';
import { createGradeCell, createMixedData, setGrade } from '@/test/syncSteps';

import { runSync } from './engine';

const RECORD_COUNT = 20_000;

let device;
let cell;

beforeAll(async () => {
  device = await createSyncDevice(undefined, createNodeSqliteConnection());
  await createMixedData(device);
  cell = createGradeCell(device);
  setGrade(device, cell, 5);
  const rows = Array.from({ length: RECORD_COUNT }, (_, index) => ({
    title: `Task ${index}`,
    createdAt: index,
  }));
  device.database.runTransaction((transaction) => transaction.insertMany(tasks, rows));
  await runSync(device);
});

beforeEach(() => device.syncStore.resetCallCounts());

it('needs one list and no read for an idle sync of 20,000 records', async () => {
  await runSync(device);

  expect(device.cloud.files.size).toBeGreaterThan(RECORD_COUNT);
  expect(device.syncStore.callCounts).toEqual({ list: 1, read: 0, write: 0, remove: 0 });
});

it('needs one write for one grade among 20,000 records', async () => {
  setGrade(device, cell, 6);

  await runSync(device);

  expect(device.syncStore.callCounts).toEqual({ list: 1, read: 1, write: 1, remove: 1 });
});
