// Covers the tables and columns that the demo year leaves empty.
import { runSync } from '@/domains/sync/engine';
import { syncedTables } from '@/domains/sync/tables';

import { createBackupBytes, restoreBytes } from '../backupSteps';
import { createSyncDevice } from '../createSyncDevice';

function createSampleValue(key, column) {
  if (key === 'surfaceId') return 'pages';
  if (key === 'filePath') return 'attachments/sample.jpg';
  if (column.getSQLType() === 'blob') return Uint8Array.of(0, 128, 255);
  return (
    column.enumValues?.at(-1) ??
    { string: 'Año\n"2"', number: 7, boolean: true, json: [{ score: 0.1 }] }[column.dataType]
  );
}

/** One row per table, with every column set. Each row's id is the name of its table. */
async function createDeviceWithEveryTable() {
  const device = await createSyncDevice();
  device.database.runTransaction((transaction) => {
    for (const { name, table, valueColumns, parents } of syncedTables) {
      const values = Object.entries(valueColumns).map(([key, column]) => [
        key,
        createSampleValue(key, column),
      ]);
      const references = parents.map(({ columnKey, parentTableName }) => [
        columnKey,
        parentTableName,
      ]);
      transaction.insert(table, { ...Object.fromEntries([...values, ...references]), id: name });
    }
  });
  return device;
}

const readTables = ({ connection }) =>
  syncedTables.map(({ name }) => connection.selectObjects(`select * from "${name}"`, []));

it('reproduces every column of every table through sync', async () => {
  const tablet = await createDeviceWithEveryTable();
  const phone = await createSyncDevice(tablet.cloud);

  await runSync(tablet);
  await runSync(phone);

  expect(readTables(phone)).toEqual(readTables(tablet));
});

it('reproduces every column of every table through a backup', async () => {
  const tablet = await createDeviceWithEveryTable();
  const newTablet = await createSyncDevice();

  await restoreBytes(newTablet, await createBackupBytes(tablet));

  expect(readTables(newTablet)).toEqual(readTables(tablet));
});
