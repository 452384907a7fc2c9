import { createTestServices } from '@/test/createTestServices';

import { syncedTables } from './tables';

it('has no table that is neither synced nor declared local', async () => {
  const { connection } = await createTestServices();
  const syncedNames = [...syncedTables.map(({ name }) => name), 'purged_records'];

  const undeclaredNames = connection
    .selectArrays("select name from sqlite_schema where type = 'table'", [])
    .flat()
    .filter((name) => !syncedNames.includes(name) && !/^(local_|sqlite_|__drizzle)/.test(name));

  expect(undeclaredNames).toEqual([]);
});

it('syncs no table that is declared local', () => {
  expect(syncedTables.filter(({ name }) => name.startsWith('local_'))).toEqual([]);
});

it('has no unique index that two devices could both fill', async () => {
  const { connection } = await createTestServices();

  const uniqueIndexes = syncedTables.flatMap(({ name }) =>
    connection.selectArrays(
      `select name from pragma_index_list(?) where "unique" and origin <> 'pk'`,
      [name],
    ),
  );

  expect(uniqueIndexes).toEqual([]);
});

it('orders every table after its parents', () => {
  const names = syncedTables.map(({ name }) => name);

  const misplacedTables = syncedTables.filter(({ parents }, index) =>
    parents.some(({ parentTableName }) => names.indexOf(parentTableName) > index),
  );

  expect(misplacedTables.map(({ name }) => name)).toEqual([]);
});
