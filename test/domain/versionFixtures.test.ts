import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import initSqlJs from 'sql.js';

import { openBackup } from '@/domains/backup/openBackup';
import { restoreBackup } from '@/domains/backup/restoreBackup';
import { getGroup } from '@/domains/school/queries';
import { runSync } from '@/domains/sync/engine';
import { DATA_VERSION } from '@/domains/sync/recordCodec';
import { getUnit, listMaterials } from '@/domains/units/queries';
import { importStagedUnit } from '@/domains/units/unitFile/importing';
import { stageUnitFile } from '@/domains/units/unitFile/staging';

import { createSyncDevice, dumpRecords } from '../createSyncDevice';
import { createTestServices } from '../createTestServices';
import { cachePickedFile } from '../fakes/documents';
import { createSqlJsConnection } from '../fakes/sqlJsConnection';
import { createFakeCloud } from '../fakes/sync/cloud';
import { insertSchool } from '../fixtures/school';
import {
  getAttachmentSizes,
  summarizeUnit,
  VERSION_FIXTURES_DIRECTORY,
  versionFixtureNames,
} from '../versionFixtures';

const versionNames = readdirSync(VERSION_FIXTURES_DIRECTORY);

it('has fixtures of the current data version', () => {
  expect(versionNames).toContain(`v${DATA_VERSION}`);
});

describe.each(versionNames)('files written by %s', (versionName) => {
  const directory = `${VERSION_FIXTURES_DIRECTORY}/${versionName}`;
  const readFixture = (path) => new Uint8Array(readFileSync(`${directory}/${path}`));
  const pickFixture = async ({ files }, name) =>
    (await cachePickedFile(files, name, readFixture(name))).uri;
  const expected = JSON.parse(
    readFileSync(`${directory}/${versionFixtureNames.expectation}`, 'utf8'),
  );

  /** A later version may add columns and tables. */
  function expectEveryRecord(services) {
    const indexRecords = (records) =>
      Object.fromEntries(records.map((record) => [`${record.tableName}/${record.id}`, record]));
    expect(indexRecords(dumpRecords(services).map((line) => JSON.parse(line)))).toMatchObject(
      indexRecords(expected.records),
    );
  }

  it('opens the database', async () => {
    const database = new (await initSqlJs()).Database(
      gunzipSync(readFixture(versionFixtureNames.database)),
    );

    expectEveryRecord(await createTestServices(createSqlJsConnection(database, { isFull: false })));
  });

  it('restores the backup', async () => {
    const device = await createSyncDevice();

    await restoreBackup(
      device,
      await openBackup(device, await pickFixture(device, versionFixtureNames.backup)),
      'keepNewer',
    );

    expectEveryRecord(device);
    expect(getAttachmentSizes(device)).toEqual(expected.attachmentSizes);
  });

  it('imports the sync directory', async () => {
    const { syncDirectory } = versionFixtureNames;
    const names = readdirSync(`${directory}/${syncDirectory}`);
    const device = await createSyncDevice(
      createFakeCloud(
        new Map(names.map((name) => [name, readFixture(`${syncDirectory}/${name}`)])),
      ),
    );

    await runSync(device);

    expectEveryRecord(device);
    expect(getAttachmentSizes(device)).toEqual(expected.attachmentSizes);
  });

  it('imports the unit file', async () => {
    const services = await createTestServices();
    const { database } = services;
    const stagedUnit = await stageUnitFile(
      services,
      await pickFixture(services, versionFixtureNames.unitFile),
    );

    const unitId = await importStagedUnit(
      services,
      stagedUnit,
      getGroup(database, insertSchool(database).groupId),
    );

    expect(
      summarizeUnit(services, getUnit(database, unitId).title, listMaterials(database, unitId)),
    ).toEqual(expected.unit);
  });
});
