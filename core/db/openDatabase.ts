import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from '@/drizzle/migrations';

import { createDatabase, type Database, type DatabaseOptions } from './database';

/** Configures the connection and applies pending migrations. A failed migration changes nothing. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  options.connection.selectArrays('pragma journal_mode = wal', []);
  options.connection.run('pragma foreign_keys = on', []);
  const database = createDatabase(options);
  await migrate(database.orm, migrations);
  return database;
}
