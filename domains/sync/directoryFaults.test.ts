import * as fc from 'fast-check';

import { createTask, updateTask } from '@/domains/planner/tasks';
import { byteMutationArbitrary } from '@/test/byteMutations';
import { createSyncDevice, dumpRecords, syncInOrder } from '@/test/createSyncDevice';
import { createFakeCloud } from '@/test/fakes/sync/cloud';
import { createMixedData, listTaskTitles } from '@/test/syncSteps';

import { calculateContentHash } from './content';
import { runSync } from './engine';
import { countPendingChanges } from './outbox';
import { DATA_VERSION } from './recordCodec';

let tablet;
let phone;
let cloudFiles;

beforeEach(async () => {
  tablet = await createSyncDevice();
  phone = await createSyncDevice(tablet.cloud);
  cloudFiles = tablet.cloud.files;
});

const readCloudRecords = () =>
  [...cloudFiles.values()].map((bytes) => JSON.parse(Buffer.from(bytes).toString()));

/** Writes a record file whose name matches its content, as another app version could. */
async function writeRecordFile(record, dataVersion = DATA_VERSION) {
  const bytes = Buffer.from(JSON.stringify(record));
  const contentHash = await calculateContentHash(tablet, bytes);
  const name = `v${dataVersion}.record.${record.tableName}.${record.id}.${record.hlcTimestamp}.${contentHash}.json`;
  cloudFiles.set(name, bytes);
  return name;
}

async function publishTask() {
  createTask(tablet.database, { title: 'Task' });
  await runSync(tablet);
  return readCloudRecords()[0];
}

it('deletes nothing when the directory is emptied, and fills it again', async () => {
  await createMixedData(tablet);
  await runSync(tablet);
  const expectedRecords = dumpRecords(tablet);
  cloudFiles.clear();

  await syncInOrder(tablet, phone);

  expect(dumpRecords(tablet)).toEqual(expectedRecords);
  expect(dumpRecords(phone)).toEqual(expectedRecords);
});

it.each(['unavailable', 'accessLost', 'refused'])(
  'queues writes while the store is %s and replays them in order',
  async (failure) => {
    const titles = Array.from({ length: 30 }, (_, index) => `Task ${index}`);
    for (const title of titles) createTask(tablet.database, { title });
    tablet.syncStore.failure = failure;
    await expect(runSync(tablet)).rejects.toMatchObject({ failure });
    expect(countPendingChanges(tablet.database)).toBe(30);

    tablet.syncStore.failure = null;
    await runSync(tablet);

    expect(readCloudRecords().map(({ values }) => values.title)).toEqual(titles);
    expect(countPendingChanges(tablet.database)).toBe(0);
  },
);

it('removes its own partial file after the record has changed again', async () => {
  const taskId = createTask(tablet.database, { title: 'First' });
  tablet.syncStore.failure = 'refused';
  await expect(runSync(tablet)).rejects.toThrow('quota');
  tablet.syncStore.failure = null;
  updateTask(tablet.database, taskId, { title: 'Second' });

  await runSync(tablet);

  expect(readCloudRecords()).toMatchObject([{ values: { title: 'Second' } }]);
});

it('keeps the superseded file while its successor does not read back whole', async () => {
  const { id } = await publishTask();
  updateTask(tablet.database, id, { title: 'Edited' });
  const { write } = tablet.replica;
  tablet.replica.write = (name, bytes) => write(name, bytes.subarray(1));

  await expect(runSync(tablet)).rejects.toThrow('does not read back whole');

  expect(readCloudRecords()).toMatchObject([{ values: { title: 'Task' } }]);
});

it('imports a file that exists only as a conflict copy', async () => {
  await publishTask();
  const [name] = cloudFiles.keys();
  tablet.cloud.createConflictCopy(name);
  cloudFiles.delete(name);

  await runSync(phone);

  expect(listTaskTitles(phone)).toEqual(['Task']);
});

it('removes a conflict copy that duplicates its original', async () => {
  await publishTask();
  const [name] = cloudFiles.keys();
  tablet.cloud.createConflictCopy(name);

  await runSync(tablet);

  expect([...cloudFiles.keys()]).toEqual([name]);
});

it('leaves foreign files alone', async () => {
  cloudFiles.set('.DS_Store', new Uint8Array(1)).set('v1.notes.txt', new Uint8Array(1));

  expect(await runSync(tablet)).toMatchObject({ damagedNames: [], hasNewerFiles: false });
  expect(cloudFiles.size).toBe(2);
});

it('preserves and reports a file from a newer version, even after a later local edit', async () => {
  const record = await publishTask();
  const newerName = await writeRecordFile(
    { ...record, values: { ...record.values, priority: 1 } },
    DATA_VERSION + 1,
  );
  updateTask(tablet.database, record.id, { title: 'Edited' });

  expect(await runSync(tablet)).toMatchObject({ hasNewerFiles: true, damagedNames: [] });
  expect(cloudFiles.has(newerName)).toBe(true);
});

it('accepts a record that lacks an optional column', async () => {
  const { values, ...record } = await publishTask();
  cloudFiles.clear();
  await writeRecordFile({
    ...record,
    values: { title: 'From an older app', createdAt: values.createdAt },
  });

  await runSync(phone);

  expect(listTaskTitles(phone)).toEqual(['From an older app']);
});

it.each([
  ['a value of the wrong type', { values: { title: 7, createdAt: 1 } }],
  ['a missing required column', { values: { createdAt: 1 } }],
  ['a local table', { tableName: 'local_state', values: { key: 'deviceId', value: 'x' } }],
  ['a timestamp that no edit could follow', { hlcTimestamp: '99999999999999-zzzz-a' }],
  [
    'a filePath outside the attachments',
    {
      tableName: 'materials',
      values: {
        unitId: 'a',
        kind: 'pdf',
        title: 'A',
        sortKey: 'a0',
        filePath: 'attachments/../SQLite/pauta.db',
      },
    },
  ],
])('rejects a record with %s', async (_, changes) => {
  const record = await publishTask();
  cloudFiles.clear();
  const name = await writeRecordFile({ ...record, ...changes });

  expect(await runSync(phone)).toMatchObject({ damagedNames: [name] });
  expect(dumpRecords(phone)).toEqual([]);
});

it('skips, reports and retries a file with any mutation', async () => {
  await createMixedData(tablet);
  await runSync(tablet);
  const expectedRecords = dumpRecords(tablet);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...[...cloudFiles.keys()].sort()),
      byteMutationArbitrary,
      async (name, mutateBytes) => {
        const cloud = createFakeCloud(
          new Map(cloudFiles).set(name, mutateBytes(cloudFiles.get(name))),
        );
        const device = await createSyncDevice(cloud);

        expect(await runSync(device)).toMatchObject({ damagedNames: [name] });
        expect(expectedRecords).toEqual(expect.arrayContaining(dumpRecords(device)));

        cloud.files.set(name, cloudFiles.get(name));
        expect(await runSync(device)).toMatchObject({
          damagedNames: [],
          missingAttachmentCount: 0,
        });
        expect(dumpRecords(device)).toEqual(expectedRecords);
      },
    ),
    { seed: 11, numRuns: 60 },
  );
});
