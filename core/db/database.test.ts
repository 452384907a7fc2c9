import { schoolYears, subjects } from '@/domains/school/schema';
import { createTestServices } from '@/test/createTestServices';

import { isStorageFullError } from '../errors';
import { outbox } from './schema';

const year = { name: '2026–27', startDate: '2026-09-09', endDate: '2027-06-22' };

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
});

const insertYear = () =>
  database.runTransaction((transaction) => transaction.insert(schoolYears, year));
const renameYear = (id, name) =>
  database.runTransaction((transaction) => transaction.update(schoolYears, id, { name }));
const getYear = () => database.orm.select().from(schoolYears).get();

it('keeps one outbox entry per row, in order of the latest change', () => {
  const firstId = insertYear();
  const secondId = insertYear();
  renameYear(firstId, 'Renamed');

  const entries = database.orm.select().from(outbox).orderBy(outbox.sequence).all();
  expect(entries.map((entry) => entry.recordId)).toEqual([secondId, firstId]);
});

it('advances hlcTimestamp when the wall clock runs backwards', () => {
  const id = insertYear();
  const firstTimestamp = getYear().hlcTimestamp;
  services.clock.setTime('2020-01-01T00:00');
  renameYear(id, 'Renamed');

  expect(getYear().hlcTimestamp > firstTimestamp).toBe(true);
});

it('adds only the version of another device to baseHlcTimestamps', () => {
  const id = insertYear();
  const remoteTimestamp = '01700000000000-0000-0000000000aa';
  database.orm.update(schoolYears).set({ hlcTimestamp: remoteTimestamp }).run();
  renameYear(id, 'First');
  renameYear(id, 'Second');

  expect(getYear().baseHlcTimestamps).toBe(remoteTimestamp);
});

it('rolls back every write when a foreign key fails', () => {
  const insertOrphan = () =>
    database.runTransaction((transaction) => {
      transaction.insert(schoolYears, year);
      transaction.insert(subjects, {
        yearId: 'missing',
        name: 'Music',
        color: 'blue',
        icon: 'music',
      });
    });

  expect(insertOrphan).toThrow('FOREIGN KEY');
  expect(getYear()).toBeUndefined();
});

it('rejects asynchronous work', () => {
  expect(() => database.runTransaction(async () => insertYear())).toThrow('must be synchronous');
  expect(getYear()).toBeUndefined();
});

it('reports full storage and keeps the stored value', () => {
  const id = insertYear();
  services.storageSpace.isFull = true;

  expect.assertions(2);
  try {
    renameYear(id, 'Renamed');
  } catch (error) {
    expect(isStorageFullError(error)).toBe(true);
  }
  expect(getYear().name).toBe(year.name);
});

it('changes the revision of the written tables only', () => {
  const yearTableNames = database.trackReads(getYear).tableNames;
  const subjectTableNames = database.trackReads(() =>
    database.orm.select().from(subjects).all(),
  ).tableNames;
  insertYear();

  expect(database.getRevision(yearTableNames)).toBe(1);
  expect(database.getRevision(subjectTableNames)).toBe(0);
});
