import { updateNotebook } from '@/domains/notebooks/repository';
import { getNotebook } from '@/domains/notebooks/queries';
import { notebooks, pages } from '@/domains/notebooks/schema';
import { groups } from '@/domains/school/schema';
import { purgeExpiredRecords } from '@/domains/trash/expiry';
import { purgeRecord } from '@/domains/trash/purge';
import { listTrashItems, restoreRecord } from '@/domains/trash/repository';
import { removeUnusedFiles } from '@/domains/trash/unusedFiles';
import { addNoteMaterial } from '@/domains/units/repository';
import { units } from '@/domains/units/schema';
import { createSyncDevice, dumpRecords, syncInOrder } from '@/test/createSyncDevice';
import {
  attachVideo,
  createGradeCell,
  createPage,
  drawStroke,
  eraseStroke,
  listStrokeColors,
  readGrade,
  setGrade,
} from '@/test/syncSteps';

import { runSync } from './engine';
import { discardPurgeConflict, listPurgeConflicts, restorePurgeConflict } from './purgeConflicts';

const DAY_MS = 86_400_000;

let tablet;
let phone;
let notebookId;
let pageId;

beforeEach(async () => {
  tablet = await createSyncDevice();
  phone = await createSyncDevice(tablet.cloud);
  ({ notebookId, pageId } = createPage(tablet));
  drawStroke(tablet, pageId, 'black');
  await syncInOrder(tablet, phone);
});

const listConflictNames = ({ database }) => listPurgeConflicts(database).map(({ names }) => names);
const softDelete = ({ database }, table, id) =>
  database.runTransaction((transaction) => transaction.softDelete(table, id));

async function purgeOnPhone(table, id) {
  purgeRecord(phone.database, table, id);
  await syncInOrder(phone, tablet, phone);
}

async function restoreOnTablet() {
  restorePurgeConflict(tablet.database, listPurgeConflicts(tablet.database)[0]);
  await syncInOrder(tablet, phone);
}

describe('with unsent ink in a notebook that another device purges', () => {
  beforeEach(async () => {
    drawStroke(tablet, pageId, 'red');
    await purgeOnPhone(notebooks, notebookId);
  });

  it('applies the purge on both devices', () => {
    expect(getNotebook(tablet.database, notebookId)).toBeNull();
    expect(dumpRecords(tablet)).toEqual(dumpRecords(phone));
  });

  it('lists one conflict, on the device that held the ink', () => {
    expect([listConflictNames(tablet), listConflictNames(phone)]).toEqual([[['Equations']], []]);
  });

  it('restores the whole notebook on both devices', async () => {
    await restoreOnTablet();

    expect(getNotebook(phone.database, notebookId)).not.toBeNull();
    expect(listStrokeColors(phone, pageId)).toEqual(['black', 'red']);
    expect(dumpRecords(tablet)).toEqual(dumpRecords(phone));
    expect(listConflictNames(tablet)).toEqual([]);
  });

  it('leaves no content after the conflict is discarded', () => {
    discardPurgeConflict(tablet.database, listPurgeConflicts(tablet.database)[0]);

    expect(
      tablet.connection.selectArrays('select * from local_purge_conflict_records', []),
    ).toEqual([]);
  });

  it('removes the conflict after 30 days', () => {
    const conflictCounts = Array.from({ length: 32 }, () => {
      purgeExpiredRecords(tablet.database);
      tablet.clock.advance(DAY_MS);
      return listPurgeConflicts(tablet.database).length;
    });

    expect(conflictCounts.slice(-2)).toEqual([1, 0]);
  });
});

describe('lists no conflict', () => {
  it('when the purging device had received every change', async () => {
    await purgeOnPhone(notebooks, notebookId);

    expect(listConflictNames(tablet)).toEqual([]);
  });

  it('on a device that is only behind', async () => {
    updateNotebook(phone.database, notebookId, { title: 'Renamed' });
    eraseStroke(phone, pageId, 'black');

    await purgeOnPhone(notebooks, notebookId);

    expect(listConflictNames(tablet)).toEqual([]);
  });

  it('when the only unsent change is a deletion', async () => {
    softDelete(tablet, notebooks, notebookId);

    await purgeOnPhone(notebooks, notebookId);

    expect(listConflictNames(tablet)).toEqual([]);
  });

  it('when the files of the purge arrive one by one, in reverse order', async () => {
    tablet.replica.setDelayed(true);
    purgeRecord(phone.database, notebooks, notebookId);
    await runSync(phone);

    for (const name of tablet.replica.listUnsettledNames().reverse()) {
      tablet.replica.transferFile(name);
      await runSync(tablet);
    }

    expect([getNotebook(tablet.database, notebookId), listConflictNames(tablet)]).toEqual([
      null,
      [],
    ]);
  });
});

it('restores a grade that was sent after the purging device last synced', async () => {
  const cell = createGradeCell(tablet);
  await syncInOrder(tablet, phone);
  setGrade(tablet, cell, 9);
  await runSync(tablet);
  await purgeOnPhone(groups, phone.database.orm.select().from(groups).get().id);

  await restoreOnTablet();

  expect(readGrade(phone, cell)).toBe(9);
});

it('restores the pages of a notebook that was taken out of the trash after its purge', async () => {
  softDelete(phone, notebooks, notebookId);
  await syncInOrder(phone, tablet);
  purgeRecord(phone.database, notebooks, notebookId);
  tablet.clock.advance(1000);
  restoreRecord(tablet.database, notebooks, notebookId);
  await syncInOrder(tablet, phone, tablet);

  await restoreOnTablet();

  expect(listStrokeColors(phone, pageId)).toEqual(['black']);
});

it('takes the restored row out of the trash', async () => {
  softDelete(tablet, notebooks, notebookId);
  drawStroke(tablet, pageId, 'red');
  await purgeOnPhone(notebooks, notebookId);

  await restoreOnTablet();

  expect(listTrashItems(phone.database)).toEqual([]);
});

it('restores a page whose notebook was purged later', async () => {
  drawStroke(tablet, pageId, 'red');
  await purgeOnPhone(pages, pageId);
  await purgeOnPhone(notebooks, notebookId);

  await restoreOnTablet();

  expect(listStrokeColors(phone, pageId)).toEqual(['black', 'red']);
});

it('keeps the files of a conflict, and sends them again after it is restored', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const { unitId, uri } = await attachVideo(tablet, bytes);
  await syncInOrder(tablet, phone);
  addNoteMaterial(tablet.database, unitId, { title: 'Unsent note', body: '' });
  await purgeOnPhone(units, unitId);
  for (const device of [tablet, tablet, phone, phone]) await removeUnusedFiles(device);

  await restoreOnTablet();

  expect(await phone.files.readBytes(uri)).toEqual(bytes);
});
