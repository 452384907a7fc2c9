import { findCellIndex, getAutoScrollStep } from './pageGrid';

const metrics = { cellCount: 10, columnCount: 3, columnPitch: 100, rowPitch: 150 };

it('finds the cell under a position', () => {
  expect(findCellIndex(metrics, 250, 160)).toBe(5);
});

it('clamps a position beside or above the grid to the nearest cell', () => {
  expect([findCellIndex(metrics, -40, -40), findCellIndex(metrics, 900, 0)]).toEqual([0, 2]);
});

it('scrolls towards the nearer edge, and not in the middle', () => {
  expect([10, 300, 590].map((y) => Math.sign(getAutoScrollStep(y, 600)))).toEqual([-1, 0, 1]);
});
