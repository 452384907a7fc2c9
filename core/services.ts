import { createContext, use } from 'react';

import type { Database } from './db/database';
import type { Adapters } from './ports/adapters';
import type { PreferenceStore } from './preferences';

/** The adapters, with the open database and the loaded preferences. */
export interface Services extends Adapters {
  database: Database;
  preferences: PreferenceStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useDatabase(): Database {
  return useServices().database;
}
