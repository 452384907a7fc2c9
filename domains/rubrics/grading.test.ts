import * as fc from 'fast-check';

import { createDecimalTextSchema } from './decimalText';
import { createDefaultFormValues, rubricFormSchema } from './form';
import { calculateRubricGrade } from './grading';
import type { RubricContent } from './schema';

function createContent(scores: number[], weights: (number | null)[]): RubricContent {
  return {
    title: 'Rubric',
    levels: scores.map((score) => ({ label: String(score), score })),
    rows: weights.map((weight) => ({ title: 'Row', weight, criterionId: null, descriptors: [] })),
  };
}

it('is 10 × the mean of score ÷ top score when rows have no weight', () => {
  expect(calculateRubricGrade(createContent([4, 3, 2, 1], [null, null]), [0, 2])).toBe(75);
});

it('weights the rows', () => {
  expect(calculateRubricGrade(createContent([4, 1], [70, 30]), [1, 0])).toBe(48);
});

it('finds the top score at any level index', () => {
  expect(calculateRubricGrade(createContent([0, 5, 2.5], [null]), [2])).toBe(50);
});

it('is null while a row has no level', () => {
  expect(calculateRubricGrade(createContent([4, 1], [null, null]), [0, null])).toBeNull();
});

it('is the exact value rounded half up to tenths', () => {
  const hundredths = fc.integer({ min: 1, max: 10_000 });
  const rowsArbitrary = fc.array(fc.record({ weight: hundredths, levelIndex: fc.nat(2) }), {
    minLength: 1,
    maxLength: 12,
  });
  fc.assert(
    fc.property(
      fc.array(hundredths, { minLength: 3, maxLength: 3 }),
      rowsArbitrary,
      (scores, rows) => {
        const content = createContent(
          scores.map((score) => score / 100),
          rows.map(({ weight }) => weight / 100),
        );
        const tenths = BigInt(
          calculateRubricGrade(
            content,
            rows.map(({ levelIndex }) => levelIndex),
          ) ?? -1,
        );
        const earned = rows.reduce(
          (sum, row) => sum + BigInt(row.weight * (scores[row.levelIndex] ?? 0)),
          0n,
        );
        const maximum = rows.reduce(
          (sum, row) => sum + BigInt(row.weight * Math.max(...scores)),
          0n,
        );
        expect(200n * earned).toBeGreaterThanOrEqual((2n * tenths - 1n) * maximum);
        expect(200n * earned).toBeLessThan((2n * tenths + 1n) * maximum);
      },
    ),
    { seed: 20270119 },
  );
});

it.each([
  ['0,25', 0.25],
  ['1.5', 1.5],
  [' 3 ', 3],
  [',5', 0.5],
  ['1,234', undefined],
  ['-1', undefined],
  ['101', undefined],
  ['', undefined],
])('parses the decimal text "%s" as %s', (text, expectedValue) => {
  expect(createDecimalTextSchema(0, 100).safeParse(text).data).toBe(expectedValue);
});

it('rejects a form whose levels all score 0', () => {
  const values = createDefaultFormValues();
  const result = rubricFormSchema.safeParse({
    title: 'Rubric',
    levels: values.levels.map((level) => ({ ...level, score: '0' })),
    rows: values.rows.map((row) => ({ ...row, title: 'Row' })),
  });
  expect(result.error?.issues).toMatchObject([{ path: ['levels', 0, 'score'] }]);
});
