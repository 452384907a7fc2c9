import { openDatabase } from './db/openDatabase';
import type { Adapters } from './ports/adapters';
import { loadPreferences } from './preferences';
import type { Services } from './services';

type StorageAdapters = Pick<Adapters, 'clock' | 'openConnection' | 'preferenceStorage' | 'random'>;

/** Adds the migrated database and the loaded preferences to `adapters`. */
export async function openServices<Given extends StorageAdapters>(
  adapters: Given,
): Promise<Given & Pick<Services, 'database' | 'preferences'>> {
  const { clock, random } = adapters;
  const preferences = await loadPreferences(adapters.preferenceStorage);
  const database = await openDatabase({ connection: adapters.openConnection(), clock, random });
  return { ...adapters, database, preferences };
}
