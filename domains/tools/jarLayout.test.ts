import { calculateMarbleLayout } from './jarLayout';

const targets = [5, 10, 30, 65, 100];

it.each(targets)('places all %d marbles inside the box', (target) => {
  const { centers, diameter } = calculateMarbleLayout(target, 118, 130);
  const radius = diameter / 2 - 1e-9;
  expect(
    centers.filter(({ x, y }) => x >= radius && x <= 118 - radius && y <= 130 - radius),
  ).toHaveLength(target);
});

it.each(targets)('overlaps none of %d marbles', (target) => {
  const { centers, diameter } = calculateMarbleLayout(target, 118, 130);
  const distances = centers.flatMap((first, index) =>
    centers.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
  );
  expect(Math.min(...distances)).toBeCloseTo(diameter);
});
