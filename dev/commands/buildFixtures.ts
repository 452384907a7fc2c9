// Usage: npm run build:fixtures
// Writes a small database, backup, sync directory and unit file of the current data version. Run it
// for a release, and never for a version that has been released.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { gzipSync } from 'node:zlib';

import { getAttachmentUri } from '@/core/files';
import { createBackup } from '@/domains/backup/createBackup';
import { listParentKeys } from '@/domains/backup/openBackup';
import { tasks } from '@/domains/planner/schema';
import { createTask } from '@/domains/planner/tasks';
import { runSync } from '@/domains/sync/engine';
import { getRecordKey } from '@/domains/sync/fileNames';
import { mergeRecords } from '@/domains/sync/merge';
import { rebuildOutbox } from '@/domains/sync/outbox';
import { DATA_VERSION, type SyncRecord } from '@/domains/sync/recordCodec';
import { iterateRecords } from '@/domains/sync/recordStorage';
import { SURFACE_TABLE_NAMES } from '@/domains/sync/tables';
import { purgeRecord } from '@/domains/trash/purge';
import { listReferencedFilePaths } from '@/domains/trash/unusedFiles';
import { getUnit, listMaterials } from '@/domains/units/queries';
import { exportUnitFile } from '@/domains/units/unitFile/exporting';
import { createSyncDevice, dumpRecords, type SyncDevice } from '@/test/createSyncDevice';
import { createNodeSqliteConnection } from '@/test/fakes/nodeSqliteConnection';
import {
  getAttachmentSizes,
  summarizeUnit,
  VERSION_FIXTURES_DIRECTORY,
  versionFixtureNames,
} from '@/test/versionFixtures';

import { seedDemo } from '../demo';
import { createDemoId } from '../demo/ids';

const ROWS_PER_TABLE = 2;
const UNIT_ID = createDemoId('unit:linearEquations');

function listDependencyKeys(record: SyncRecord): string[] {
  const surfaceId = record.values?.surfaceId;
  return typeof surfaceId === 'string'
    ? SURFACE_TABLE_NAMES.map((tableName) => getRecordKey(tableName, surfaceId))
    : listParentKeys(record, { isRequiredOnly: false });
}

/** The first rows of each table and the materials of one unit, with the rows that they depend on. */
function selectSample(demo: SyncDevice): SyncRecord[] {
  const tables = [...iterateRecords(demo.database.orm, Number.MAX_SAFE_INTEGER)];
  const recordsByKey = new Map(
    tables.flat().map((record) => [getRecordKey(record.tableName, record.id), record]),
  );
  const sample = new Set([
    ...tables.flatMap((records) => records.slice(0, ROWS_PER_TABLE)),
    ...tables
      .flat()
      .filter(({ tableName, values }) => tableName === 'materials' && values?.unitId === UNIT_ID),
  ]);
  // A set also iterates over the entries that are added meanwhile.
  for (const record of sample) {
    for (const key of listDependencyKeys(record)) sample.add(recordsByKey.get(key) ?? record);
  }
  return tables.flat().filter((record) => sample.has(record));
}

async function createSampleDevice(demo: SyncDevice): Promise<SyncDevice> {
  const device = await createSyncDevice(undefined, createNodeSqliteConnection());
  const { database, files } = device;
  mergeRecords(database, selectSample(demo));
  purgeRecord(database, tasks, createTask(database, { title: 'Purged' }));
  database.runTransaction(({ orm }) => rebuildOutbox(orm));
  for (const filePath of listReferencedFilePaths(database)) {
    const uri = getAttachmentUri(files, filePath);
    await files.writeBytes(uri, await demo.files.readBytes(uri));
  }
  await runSync(device);
  return device;
}

function exportDatabase({ connection }: SyncDevice): Uint8Array {
  const directory = mkdtempSync(`${tmpdir()}/pauta-`);
  try {
    connection.run('vacuum into ?', [`${directory}/pauta.db`]);
    return readFileSync(`${directory}/pauta.db`);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

async function buildFixtures(): Promise<void> {
  const demo = await createSyncDevice();
  await seedDemo(demo);
  const device = await createSampleDevice(demo);
  const unit = getUnit(demo.database, UNIT_ID);
  if (!unit) throw new Error(`the demo data has no unit with id ${UNIT_ID}`);
  const materials = listMaterials(demo.database, UNIT_ID).filter(({ kind }) => kind !== 'notebook');
  const unitFileUri = await exportUnitFile(demo, { unit, materials, includesAnnotations: true });
  const expectation = {
    records: dumpRecords(device).map((line) => JSON.parse(line)),
    attachmentSizes: getAttachmentSizes(device),
    unit: summarizeUnit(demo, unit.title, materials),
  };

  const outputDirectory = `${VERSION_FIXTURES_DIRECTORY}/v${DATA_VERSION}`;
  const writeOutput = (path: string, content: Uint8Array | string): void =>
    writeFileSync(`${outputDirectory}/${path}`, content);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(`${outputDirectory}/${versionFixtureNames.syncDirectory}`, { recursive: true });
  for (const [name, bytes] of device.cloud.files)
    writeOutput(`${versionFixtureNames.syncDirectory}/${name}`, bytes);
  writeOutput(versionFixtureNames.database, gzipSync(exportDatabase(device)));
  writeOutput(versionFixtureNames.backup, await device.files.readBytes(await createBackup(device)));
  writeOutput(versionFixtureNames.unitFile, await demo.files.readBytes(unitFileUri));
  writeOutput(versionFixtureNames.expectation, JSON.stringify(expectation));
  console.log(`Wrote ${expectation.records.length} records to ${outputDirectory}`);
}

void buildFixtures();
