import { millisecondsInDay } from 'date-fns/constants';

import { purgedRecords } from '@/core/db/schema';
import { getAttachmentUri } from '@/core/files';
import { demoGroupIds, demoSubjectIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { exams } from '@/domains/exams/schema';
import { getNotebook } from '@/domains/notebooks/queries';
import { createNotebook } from '@/domains/notebooks/repository';
import { getGroup } from '@/domains/school/queries';
import { groups, subjects } from '@/domains/school/schema';
import { materials, units } from '@/domains/units/schema';
import { createTestServices } from '@/test/createTestServices';

import { purgeExpiredRecords } from './expiry';
import { purgeRecord } from './purge';
import { listTrashItems, purgeTrashItems, restoreRecord } from './repository';
import { purgeWithFiles, removeUnusedFiles } from './unusedFiles';

const FILE_PATH = 'attachments/worksheet.pdf';
const groupId = demoGroupIds.eso2B;

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
  await seedSchool(services);
  await services.files.writeBytes(getAttachmentUri(services.files, FILE_PATH), new Uint8Array(3));
});

const softDelete = (table, id) =>
  database.runTransaction((transaction) => transaction.softDelete(table, id));
const hasFile = () => services.files.getSize(getAttachmentUri(services.files, FILE_PATH)) !== null;

function insertMaterial(materialGroupId) {
  return database.runTransaction((transaction) => {
    const unitId = transaction.insert(units, {
      groupId: materialGroupId,
      title: 'Unit',
      sortKey: 'a0',
    });
    return transaction.insert(materials, {
      unitId,
      kind: 'pdf',
      title: 'Worksheet',
      sortKey: 'a0',
      filePath: FILE_PATH,
    });
  });
}

function checkDaily(dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    services.clock.advance(millisecondsInDay);
    purgeExpiredRecords(database);
  }
}

it('does not purge an item that was restored after it was listed', () => {
  softDelete(groups, groupId);
  const items = listTrashItems(database);
  restoreRecord(database, groups, groupId);
  purgeTrashItems(database, items);
  expect(getGroup(database, groupId)).not.toBeNull();
});

it('lists a deleted exam', () => {
  const examId = database.runTransaction((transaction) =>
    transaction.insert(exams, { title: 'Fractions', heading: '', instructions: '', createdAt: 0 }),
  );
  softDelete(exams, examId);
  expect(listTrashItems(database)).toMatchObject([{ kind: 'exam', title: 'Fractions' }]);
});

it('lists a deleted group with its subject', () => {
  softDelete(groups, groupId);
  expect(listTrashItems(database)).toMatchObject([
    { kind: 'group', title: '2º ESO B', parentTitle: 'Mathematics' },
  ]);
});

it('restores the deleted ancestors of a restored row', () => {
  softDelete(groups, groupId);
  softDelete(subjects, demoSubjectIds.mathematics);
  restoreRecord(database, groups, groupId);
  expect(getGroup(database, groupId)).not.toBeNull();
});

it('keeps the ids of a purged row and of its descendants', () => {
  const materialId = insertMaterial(groupId);
  purgeRecord(database, groups, groupId);

  const purgedIds = database.orm
    .select()
    .from(purgedRecords)
    .all()
    .map(({ recordId }) => recordId);
  expect(purgedIds).toEqual(expect.arrayContaining([groupId, materialId]));
  expect(database.orm.select().from(materials).all()).toEqual([]);
});

it('unlinks a notebook from its purged group', () => {
  const notebookId = createNotebook(database, { title: 'Notes', groupId });
  purgeRecord(database, groups, groupId);
  expect(getNotebook(database, notebookId)).toMatchObject({ groupId: null });
});

it('removes a file with the last row that references it', async () => {
  insertMaterial(groupId);
  insertMaterial(demoGroupIds.eso4C);

  await purgeWithFiles(services, () => purgeRecord(database, groups, groupId));
  expect(hasFile()).toBe(true);
  await purgeWithFiles(services, () => purgeRecord(database, groups, demoGroupIds.eso4C));
  expect(hasFile()).toBe(false);
});

it('removes an unreferenced file at the second launch only', async () => {
  await removeUnusedFiles(services);
  expect(hasFile()).toBe(true);
  await removeUnusedFiles(services);
  expect(hasFile()).toBe(false);
});

it('keeps the file of a tombstoned row', async () => {
  softDelete(materials, insertMaterial(groupId));
  await removeUnusedFiles(services);
  await removeUnusedFiles(services);
  expect(hasFile()).toBe(true);
});

it('purges a row once it has been deleted for over 30 days', () => {
  purgeExpiredRecords(database);
  softDelete(groups, groupId);

  checkDaily(30);
  expect(listTrashItems(database)).toHaveLength(1);
  checkDaily(1);
  expect(listTrashItems(database)).toEqual([]);
});

it('keeps a deleted row for 30 days after the latest change inside it', () => {
  purgeExpiredRecords(database);
  softDelete(groups, groupId);
  checkDaily(29);
  insertMaterial(groupId);

  checkDaily(30);
  expect(listTrashItems(database)).toHaveLength(1);
  checkDaily(1);
  expect(listTrashItems(database)).toEqual([]);
});

it('keeps a row whose deletedAt comes from a clock that is a year behind', () => {
  checkDaily(40);
  database.runTransaction((transaction) =>
    transaction.update(groups, groupId, { deletedAt: transaction.nowMs - 365 * millisecondsInDay }),
  );

  checkDaily(1);
  expect(listTrashItems(database)).toHaveLength(1);
});

it('purges nothing after the clock jumps a year forward', () => {
  checkDaily(40);
  softDelete(groups, groupId);
  services.clock.advance(365 * millisecondsInDay);

  checkDaily(5);
  expect(listTrashItems(database)).toHaveLength(1);
});
