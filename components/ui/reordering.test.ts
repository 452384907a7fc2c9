import { findDropIndex, getDisplacement } from './reordering';

it.each([
  [1, 19, 1],
  [1, 21, 2],
  [1, 999, 3],
  [1, -49, 1],
  [1, -51, 0],
])('an item dragged from index %d by %d drops at index %d', (fromIndex, offsetY, expectedIndex) => {
  expect(findDropIndex([100, 60, 40, 80], fromIndex, offsetY)).toBe(expectedIndex);
});

it('displaces only the items between fromIndex and toIndex', () => {
  const drag = { fromIndex: 3, toIndex: 1, extent: 60 };
  expect([0, 1, 2, 4].map((index) => getDisplacement(drag, index))).toEqual([0, 60, 60, 0]);
});
