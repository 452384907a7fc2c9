import { findDropIndex, getAutoScrollSpeed, getDisplacement } from './reordering';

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

it.each([
  [350, 50, 0],
  [560, 50, 0.4],
  [700, 50, 0.8],
  [140, -50, -0.4],
  [560, -50, 0],
])(
  'a pointer at %d, dragged by %d, scrolls at %d dp per ms',
  (absoluteY, translationY, expectedSpeed) => {
    expect(getAutoScrollSpeed({ absoluteY, translationY }, { top: 100, height: 500 })).toBeCloseTo(
      expectedSpeed,
    );
  },
);
