import { useMemo, useSyncExternalStore } from 'react';

import { useDatabase } from '../services';
import type { Database } from './database';

/** Caches the result of `query` until a commit changes one of the tables that it read. */
function createSnapshotGetter<Result>(database: Database, query: () => Result): () => Result {
  let cache: { result: Result; tableNames: string[]; revision: number } | undefined;
  return () => {
    if (!cache || cache.revision !== database.getRevision(cache.tableNames)) {
      const { result, tableNames } = database.trackReads(query);
      cache = { result, tableNames, revision: database.getRevision(tableNames) };
    }
    return cache.result;
  };
}

/**
 * Returns `query(database, ...parameters)` and re-renders when a table that it read changes.
 * `query` must be a module-level function, and `parameters` are compared as JSON.
 */
export function useLiveQuery<Parameters extends unknown[], Result>(
  query: (database: Database, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const database = useDatabase();
  const parametersKey = JSON.stringify(parameters);
  const getSnapshot = useMemo(
    () => createSnapshotGetter(database, () => query(database, ...parameters)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- parametersKey stands for parameters
    [database, query, parametersKey],
  );
  return useSyncExternalStore(database.subscribe, getSnapshot);
}
