import * as fc from 'fast-check';

import {
  calculateMeanOfAverages,
  calculateTermAverage,
  isFailing,
  type AveragedActivity,
} from './averages';
import { EMPTY_GRADE } from './grades';
import { activityTypes, type ActivityType } from './schema';
import type { Weights } from './weights';

type Cell = [type: ActivityType, valueTenths: number | null, guidanceOnly?: boolean];

const NO_WEIGHTS: Weights = { exam: 0, dailyWork: 0, submission: 0, project: 0 };

function calculateAverage(cells: Cell[], weights: Partial<Weights>): number | null {
  const activities: AveragedActivity[] = cells.map(([type, , guidanceOnly = false], index) => ({
    id: String(index),
    type,
    guidanceOnly,
  }));
  const grades = new Map(
    cells.map(([, valueTenths], index) => [String(index), { ...EMPTY_GRADE, valueTenths }]),
  );
  return calculateTermAverage(activities, grades, { ...NO_WEIGHTS, ...weights });
}

it('weights the mean of each type', () => {
  expect(
    calculateAverage(
      [
        ['exam', 80],
        ['exam', 60],
        ['dailyWork', 50],
      ],
      { exam: 600, dailyWork: 400 },
    ),
  ).toBe(620);
});

it('excludes guidanceOnly activities', () => {
  expect(
    calculateAverage(
      [
        ['exam', 80],
        ['exam', 0, true],
      ],
      { exam: 1000 },
    ),
  ).toBe(800);
});

it('excludes an empty cell instead of counting it as 0', () => {
  expect(
    calculateAverage(
      [
        ['exam', 80],
        ['exam', null],
      ],
      { exam: 1000 },
    ),
  ).toBe(800);
});

it('counts a grade of 0', () => {
  expect(
    calculateAverage(
      [
        ['exam', 80],
        ['exam', 0],
      ],
      { exam: 1000 },
    ),
  ).toBe(400);
});

it('divides by the weights of the graded types only', () => {
  expect(
    calculateAverage(
      [
        ['exam', 70],
        ['project', null],
      ],
      { exam: 600, project: 400 },
    ),
  ).toBe(700);
});

it('rounds exactly 4.995 up to a passing 5.00', () => {
  const average = calculateAverage(
    [
      ['exam', 41],
      ['exam', 58],
      ['dailyWork', 51],
    ],
    { exam: 700, dailyWork: 300 },
  );
  expect([average, isFailing(average)]).toEqual([500, false]);
});

it('has no average without grades', () => {
  expect(calculateAverage([['exam', null]], { exam: 1000 })).toBeNull();
});

it('has no average when only zero-weight types are graded', () => {
  expect(calculateAverage([['project', 90]], { exam: 1000 })).toBeNull();
});

it('takes the final average over the graded terms only', () => {
  expect(calculateMeanOfAverages([499, 500, null])).toBe(500);
});

/** Independent of `fractions.ts`: scales every grade by a multiple of all possible counts, then searches. */
function calculateReferenceAverage(cells: Cell[], weights: Weights): number | null {
  const commonMultiple = Array.from({ length: cells.length }, (_, index) =>
    BigInt(index + 1),
  ).reduce((product, factor) => product * factor, 1n);
  const countedCells = cells.filter(
    ([, valueTenths, guidanceOnly]) => valueTenths !== null && !guidanceOnly,
  );
  let weightedHundredths = 0n;
  let totalWeight = 0n;
  for (const [type, valueTenths] of countedCells) {
    const typeCount = countedCells.filter(([otherType]) => otherType === type).length;
    const cellWeight = (BigInt(weights[type]) * commonMultiple) / BigInt(typeCount);
    weightedHundredths += cellWeight * BigInt(Number(valueTenths) * 10);
    totalWeight += cellWeight;
  }
  if (totalWeight === 0n) return null;
  let hundredths = 0;
  while (BigInt(2 * hundredths + 1) * totalWeight <= 2n * weightedHundredths) hundredths++;
  return hundredths;
}

it('equals an independent exact calculation', () => {
  const cell = fc.tuple(
    fc.constantFrom(...activityTypes),
    fc.option(fc.integer({ min: 0, max: 100 })),
    fc.constantFrom(false, false, false, true),
  );
  const weight = fc.oneof(
    fc.integer({ min: 0, max: 1000 }),
    fc.constantFrom(0, 250, 300, 500, 700),
  );
  const weights = fc.record({
    exam: weight,
    dailyWork: weight,
    submission: weight,
    project: weight,
  });
  fc.assert(
    fc.property(
      fc.array(cell, { maxLength: 60, size: 'medium' }),
      weights,
      (cells, typeWeights) => {
        expect(calculateAverage(cells, typeWeights)).toBe(
          calculateReferenceAverage(cells, typeWeights),
        );
      },
    ),
    { seed: 20270119, numRuns: 2000 },
  );
});
