import { generateKeyBetween } from 'fractional-indexing';

/**
 * Returns the fractional index that places a row at `index` among `siblings`, which are ordered by
 * `sortKey` and exclude the row itself.
 */
export function createSortKeyAt(siblings: readonly { sortKey: string }[], index: number): string {
  const previousKey = siblings[index - 1]?.sortKey ?? null;
  // Two devices can generate the same key; the upper bound must be strictly greater.
  const next = siblings.slice(index).find(({ sortKey }) => sortKey !== previousKey);
  return generateKeyBetween(previousKey, next?.sortKey ?? null);
}

export function createLastSortKey(siblings: readonly { sortKey: string }[]): string {
  return createSortKeyAt(siblings, siblings.length);
}
