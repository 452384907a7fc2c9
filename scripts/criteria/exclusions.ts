import excludedCriteria from './excludedCriteria.json';
import type { Source } from './sourceFiles';

/** True for a row that differs from the gazette. `rowId` is its identifier in the source file. */
export function isExcludedRow({ path }: Source, rowId: string): boolean {
  return (excludedCriteria as Record<string, string[]>)[path]?.includes(rowId) ?? false;
}
