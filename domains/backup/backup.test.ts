import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { CancellationError, UserFacingError } from '@/core/errors';
import { tasks } from '@/domains/planner/schema';
import { createTask } from '@/domains/planner/tasks';
import { groups } from '@/domains/school/schema';
import { calculateContentHash } from '@/domains/sync/content';
import { DATA_VERSION } from '@/domains/sync/recordCodec';
import { purgeRecord } from '@/domains/trash/purge';
import { createBackupBytes, openBytes, restoreBytes } from '@/test/backupSteps';
import { byteMutationArbitrary } from '@/test/byteMutations';
import { createSyncDevice, dumpRecords, syncInOrder } from '@/test/createSyncDevice';
import { createGradeCell, createMixedData, setGrade } from '@/test/syncSteps';

import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

let tablet;

beforeEach(async () => {
  tablet = await createSyncDevice();
});

const listFiles = ({ files }, directoryUri) =>
  new Map([...files.entries].filter(([uri]) => uri.startsWith(directoryUri)));
const getContents = (device) => [
  dumpRecords(device),
  listFiles(device, device.files.documentDirectoryUri),
];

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

  it('removes the ink that it has written when the restore is cancelled midway', async () => {
    const backup = await openBytes(newTablet, bytes);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(restoreBackup(newTablet, backup, 'keepNewer', options)).rejects.toThrow(
      CancellationError,
    );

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

  expect(rowCounts).toEqual({ school_years: 1, terms: 3, subjects: 1 });
});

it('leaves no file behind when storage is too full for a backup', async () => {
  await createMixedData(tablet);
  tablet.storageSpace.isFull = true;

  await expect(createBackup(tablet)).rejects.toThrow('ENOSPC');

  expect(listFiles(tablet, tablet.files.cacheDirectoryUri).size).toBe(0);
});
