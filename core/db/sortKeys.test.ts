import { array, assert, nat, property } from 'fast-check';

import { createSortKeyAt } from './sortKeys';

it('keeps the keys ordered after any sequence of insertions', () => {
  assert(
    property(array(nat(), { maxLength: 60 }), (positions) => {
      const rows = [];
      for (const position of positions) {
        const index = position % (rows.length + 1);
        rows.splice(index, 0, { sortKey: createSortKeyAt(rows, index) });
      }
      const keys = rows.map(({ sortKey }) => sortKey);
      expect([...new Set(keys)].sort()).toEqual(keys);
    }),
    { seed: 1 },
  );
});

it('inserts after two rows that share a key', () => {
  const sortKey = createSortKeyAt([{ sortKey: 'a0' }, { sortKey: 'a0' }, { sortKey: 'a1' }], 1);
  expect(sortKey > 'a0' && sortKey < 'a1').toBe(true);
});
