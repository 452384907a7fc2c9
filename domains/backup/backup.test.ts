import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { DEVICE_ID_KEY, getLocalState } from '@/core/db/localState';
import { CancellationError, UserFacingError } from '@/core/errors';
import { getNotebook } from '@/domains/notebooks/queries';
import { restoreNotebook } from '@/domains/notebooks/repository';
import { notebooks } from '@/domains/notebooks/schema';
import { tasks } from '@/domains/planner/schema';
import { createTask, deleteTask } from '@/domains/planner/tasks';
import { groups } from '@/domains/school/schema';
import { calculateContentHash } from '@/domains/sync/content';
import { listLostValues } from '@/domains/sync/lostValues';
import { DATA_VERSION } from '@/domains/sync/recordCodec';
import { clearSyncState } from '@/domains/sync/syncState';
import { purgeRecord } from '@/domains/trash/purge';
import { byteMutationArbitrary } from '@/test/byteMutations';
import { createSyncDevice, dumpRecords, syncInOrder } from '@/test/createSyncDevice';
import {
  createGradeCell,
  createMixedData,
  createPage,
  drawStroke,
  eraseStroke,
  listStrokeColors,
  listTaskTitles,
  readGrade,
  setGrade,
} from '@/test/syncSteps';

import { isBackupDue, saveBackupTime } from './backupTime';
import { createBackup } from './createBackup';
import { openBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';

const PICKED_URI = 'file:///picked/Mi%20copia.pautabackup';
const DAY_MS = 86_400_000;

let tablet;

beforeEach(async () => {
  tablet = await createSyncDevice();
});

const createBackupBytes = async (device) => device.files.readBytes(await createBackup(device));
const listFiles = ({ files }, directoryUri) =>
  new Map([...files.entries].filter(([uri]) => uri.startsWith(directoryUri)));
const getContents = (device) => [
  dumpRecords(device),
  listFiles(device, device.files.documentDirectoryUri),
];

async function openBytes(device, bytes) {
  await device.files.writeBytes(PICKED_URI, bytes);
  return openBackup(device, PICKED_URI);
}

async function restoreBytes(device, bytes, mode = 'keepNewer') {
  await restoreBackup(device, await openBytes(device, bytes), mode);
}

async function editArchive(bytes, editEntries) {
  const entries = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(entries['backup.json']));
  await editEntries(entries, manifest);
  return zipSync({ ...entries, 'backup.json': strToU8(JSON.stringify(manifest)) });
}

describe('on a new installation', () => {
  let bytes;
  let newTablet;

  beforeEach(async () => {
    await createMixedData(tablet);
    purgeRecord(tablet.database, tasks, createTask(tablet.database, { title: 'Purged' }));
    bytes = await createBackupBytes(tablet);
    newTablet = await createSyncDevice();
  });

  it('reproduces every record and file', async () => {
    await restoreBytes(newTablet, bytes);

    expect(getContents(newTablet)).toEqual(getContents(tablet));
  });

  it('describes the file before changing anything', async () => {
    const backup = await openBytes(newTablet, bytes);

    expect(backup).toMatchObject({
      rowCounts: { groups: 2, grades: 1, strokes: 1 },
      newerRecordCount: 0,
    });
    expect(getContents(newTablet)).toEqual([[], new Map()]);
  });

  it('rebuilds the outbox, so that sync sends everything', async () => {
    const phone = await createSyncDevice(newTablet.cloud);
    await restoreBytes(newTablet, bytes);

    await syncInOrder(newTablet, phone);

    expect(getContents(phone)).toEqual(getContents(tablet));
  });

  it('leaves no temporary file', async () => {
    await restoreBytes(newTablet, bytes);

    expect(listFiles(newTablet, newTablet.files.cacheDirectoryUri).size).toBe(0);
  });

  it('changes nothing when storage fills up during the restore', async () => {
    const backup = await openBytes(newTablet, bytes);
    const { run } = newTablet.connection;
    let statementCount = 0;
    newTablet.connection.run = (sql, parameters) => {
      newTablet.storageSpace.isFull = ++statementCount > 20;
      return run(sql, parameters);
    };

    await expect(restoreBackup(newTablet, backup, 'keepNewer')).rejects.toThrow('disk is full');

    expect(getContents(newTablet)).toEqual([[], new Map()]);
  });

  it('changes nothing when the restore is cancelled', async () => {
    const backup = await openBytes(newTablet, bytes);

    await expect(
      restoreBackup(newTablet, backup, 'keepNewer', { signal: AbortSignal.abort() }),
    ).rejects.toThrow(CancellationError);

    expect(getContents(newTablet)).toEqual([[], new Map()]);
  });

  it('asks for an update when the backup is from a newer version', async () => {
    const newerBytes = await editArchive(
      bytes,
      (_, manifest) => (manifest.dataVersion = DATA_VERSION + 1),
    );

    await expect(openBytes(newTablet, newerBytes)).rejects.toThrow('Update Pauta');
  });

  it.each([
    [
      'a missing attachment',
      (entries, manifest) => delete entries[manifest.attachments[0].filePath],
    ],
    [
      'an attachment outside its directory',
      (_, manifest) => (manifest.attachments[0].filePath = 'backup.json'),
    ],
    ['an entry that leaves the archive', (entries) => (entries['../outside'] = new Uint8Array(1))],
    [
      'a row whose parent is missing',
      async (entries, manifest) => {
        const index = manifest.partHashes.findIndex((_, partIndex) =>
          strFromU8(entries[`records/${partIndex}.jsonl`]).includes('"groups"'),
        );
        entries[`records/${index}.jsonl`] = new Uint8Array();
        manifest.partHashes[index] = await calculateContentHash(tablet, new Uint8Array());
      },
    ],
  ])('rejects a backup with %s', async (_, editEntries) => {
    await expect(openBytes(newTablet, await editArchive(bytes, editEntries))).rejects.toThrow(
      'it is damaged',
    );
  });

  async function expectAllOrNothing(mutatedBytes) {
    const device = await createSyncDevice();
    const error = await restoreBytes(device, mutatedBytes).catch((reason) => reason);
    if (error) expect(error).toBeInstanceOf(UserFacingError);
    expect(getContents(device)).toEqual(error ? [[], new Map()] : getContents(tablet));
  }

  it('restores everything or nothing from a mutated archive', async () => {
    await fc.assert(
      fc.asyncProperty(byteMutationArbitrary, (mutateBytes) =>
        expectAllOrNothing(mutateBytes(bytes)),
      ),
      { seed: 11, numRuns: 60 },
    );
  });

  it('restores everything or nothing from an archive with a mutated entry', async () => {
    const entries = unzipSync(bytes);
    const pathArbitrary = fc.oneof(
      fc.constant('backup.json'),
      fc.constantFrom(...Object.keys(entries)),
    );
    await fc.assert(
      fc.asyncProperty(pathArbitrary, byteMutationArbitrary, (path, mutateBytes) =>
        expectAllOrNothing(zipSync({ ...entries, [path]: mutateBytes(entries[path]) })),
      ),
      { seed: 11, numRuns: 80 },
    );
  });
});

it('does not count rows that are hidden by a deleted parent', async () => {
  setGrade(tablet, createGradeCell(tablet), 5);
  const { id } = tablet.database.orm.select().from(groups).get();
  tablet.database.runTransaction((transaction) => transaction.softDelete(groups, id));

  const { rowCounts } = await openBytes(tablet, await createBackupBytes(tablet));

  expect(rowCounts).toEqual({ school_years: 1, terms: 1, subjects: 1 });
});

it('leaves no file behind when storage is too full for a backup', async () => {
  await createMixedData(tablet);
  tablet.storageSpace.isFull = true;

  await expect(createBackup(tablet)).rejects.toThrow('ENOSPC');

  expect(listFiles(tablet, tablet.files.cacheDirectoryUri).size).toBe(0);
});

describe('with work that is newer than the backup', () => {
  let phone;
  let bytes;
  let cell;
  let page;

  beforeEach(async () => {
    phone = await createSyncDevice(tablet.cloud);
    cell = createGradeCell(tablet);
    page = createPage(tablet);
    setGrade(tablet, cell, 5);
    drawStroke(tablet, page.pageId, 'black');
    const taskId = createTask(tablet.database, { title: 'Old task' });
    bytes = await createBackupBytes(tablet);
    setGrade(tablet, cell, 9);
    eraseStroke(tablet, page.pageId, 'black');
    drawStroke(tablet, page.pageId, 'red');
    deleteTask(tablet.database, taskId);
    createTask(tablet.database, { title: 'New task' });
    await syncInOrder(tablet, phone);
  });

  const getWork = (device) => [
    readGrade(device, cell),
    listStrokeColors(device, page.pageId),
    listTaskTitles(device),
  ];

  it('counts that work', async () => {
    expect(await openBytes(tablet, bytes)).toMatchObject({ newerRecordCount: 5 });
  });

  it('keeps it by default', async () => {
    await restoreBytes(tablet, bytes);

    expect(getWork(tablet)).toEqual([9, ['red'], ['New task']]);
  });

  it('keeps it on other devices when a replacement tablet restores the backup and syncs', async () => {
    const newTablet = await createSyncDevice(tablet.cloud);
    await restoreBytes(newTablet, bytes);

    await syncInOrder(newTablet, phone);

    for (const device of [newTablet, phone])
      expect(getWork(device)).toEqual([9, ['red'], ['New task']]);
  });

  it('undoes it on every device when asked to revert', async () => {
    await restoreBytes(tablet, bytes, 'revert');

    await syncInOrder(tablet, phone);

    for (const device of [tablet, phone])
      expect(getWork(device)).toEqual([5, ['black'], ['Old task']]);
  });

  it('keeps a reverted value as a lost value', async () => {
    await restoreBytes(tablet, bytes, 'revert');

    expect(listLostValues(tablet.database, tablet.clock.now())).toMatchObject([
      { values: { valueTenths: 90 } },
    ]);
  });

  it('moves a notebook added since to Recently deleted, with its ink', async () => {
    const { notebookId, pageId } = createPage(tablet);
    drawStroke(tablet, pageId, 'blue');

    await restoreBytes(tablet, bytes, 'revert');

    expect(getNotebook(tablet.database, notebookId)).toBeNull();
    restoreNotebook(tablet.database, notebookId);
    expect(listStrokeColors(tablet, pageId)).toEqual(['blue']);
  });

  it('brings a purged notebook back on every device when asked to revert', async () => {
    purgeRecord(tablet.database, notebooks, page.notebookId);
    await syncInOrder(tablet, phone, tablet);

    await restoreBytes(tablet, bytes, 'revert');
    await syncInOrder(tablet, phone);

    for (const device of [tablet, phone])
      expect(listStrokeColors(device, page.pageId)).toEqual(['black']);
  });

  it('gives the installation a new device id', async () => {
    const oldDeviceId = getLocalState(tablet.database.orm, DEVICE_ID_KEY);

    await restoreBytes(tablet, bytes);
    setGrade(tablet, cell, 7);

    expect([null, oldDeviceId]).not.toContain(getLocalState(tablet.database.orm, DEVICE_ID_KEY));
  });
});

describe('reminder', () => {
  const isDueAfter = (dayCount) =>
    isBackupDue(tablet.database, tablet.clock.now() + dayCount * DAY_MS);

  beforeEach(() => {
    createPage(tablet);
  });

  it('never shows while sync is on', () => {
    expect(isDueAfter(100)).toBe(false);
  });

  it('shows when work is over 30 days old and has no backup', () => {
    clearSyncState(tablet.database);

    expect([isDueAfter(30), isDueAfter(31)]).toEqual([false, true]);
  });

  it('counts from the last backup', () => {
    clearSyncState(tablet.database);
    saveBackupTime(tablet.database, tablet.clock.now() + 20 * DAY_MS);

    expect([isDueAfter(50), isDueAfter(51)]).toEqual([false, true]);
  });
});
