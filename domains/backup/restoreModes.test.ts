import { DEVICE_ID_KEY, getLocalState } from '@/core/db/localState';
import { discardStagedInk } from '@/domains/units/stagedInk';
import { getNotebook } from '@/domains/notebooks/queries';
import { restoreNotebook, updateNotebook } from '@/domains/notebooks/repository';
import { notebooks } from '@/domains/notebooks/schema';
import { createTask, deleteTask } from '@/domains/planner/tasks';
import { listLostValues } from '@/domains/sync/lostValues';
import { listPurgeConflicts, restorePurgeConflict } from '@/domains/sync/purgeConflicts';
import { purgeRecord } from '@/domains/trash/purge';
import { ensureAnnotation } from '@/domains/units/annotations';
import { createBackupBytes, openBytes, restoreBytes } from '@/test/backupSteps';
import { createSyncDevice, syncInOrder } from '@/test/createSyncDevice';
import {
  attachVideo,
  createGradeCell,
  createPage,
  drawStroke,
  eraseStroke,
  listStrokeColors,
  listTaskTitles,
  readGrade,
  setGrade,
} from '@/test/syncSteps';

import { restoreBackup } from './restoreBackup';

let tablet;

beforeEach(async () => {
  tablet = await createSyncDevice();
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

  it('keeps the ink on a material that a revert moves to Recently deleted', async () => {
    const { materialId } = await attachVideo(tablet, new Uint8Array(1));
    const surfaceId = tablet.database.runTransaction((transaction) =>
      ensureAnnotation(transaction, materialId, 0),
    );
    drawStroke(tablet, surfaceId, 'blue');

    await restoreBytes(tablet, bytes, 'revert');

    expect(listStrokeColors(tablet, surfaceId)).toEqual(['blue']);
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

it('keeps a copy of the pages of a notebook that was renamed after the backup purged it', async () => {
  const phone = await createSyncDevice(tablet.cloud);
  const { notebookId, pageId } = createPage(tablet);
  drawStroke(tablet, pageId, 'black');
  await syncInOrder(tablet, phone);
  purgeRecord(phone.database, notebooks, notebookId);
  tablet.clock.advance(1000);
  updateNotebook(tablet.database, notebookId, { title: 'Renamed' });

  await restoreBytes(tablet, await createBackupBytes(phone));
  for (const conflict of listPurgeConflicts(tablet.database))
    restorePurgeConflict(tablet.database, conflict);

  expect(listStrokeColors(tablet, pageId)).toEqual(['black']);
});

it('keeps the ink of a page that sync delivers after a failed restore left it staged', async () => {
  const phone = await createSyncDevice(tablet.cloud);
  const { pageId } = createPage(phone);
  drawStroke(phone, pageId, 'black');
  const backup = await openBytes(tablet, await createBackupBytes(phone));
  // Unlike the fake's full storage, this also fails the deletion of the staged ink.
  const runTransaction = jest.spyOn(tablet.database, 'runTransaction');
  function fillStorage() {
    runTransaction.mockImplementation(() => {
      throw new Error('database or disk is full');
    });
  }
  await expect(
    restoreBackup(tablet, backup, 'keepNewer', { onProgress: fillStorage }),
  ).rejects.toThrow('full');
  runTransaction.mockRestore();
  await syncInOrder(phone, tablet);

  discardStagedInk(tablet.database);

  expect(listStrokeColors(tablet, pageId)).toEqual(['black']);
});
