import { MAX_GRADE_TENTHS } from '@/domains/gradebook/decimals';

import { toHundredths } from './decimalText';
import type { RubricContent, RubricRow, Selections } from './schema';

function getWeightHundredths(row: RubricRow): number {
  return toHundredths(row.weight ?? 1);
}

function sumWeights(rows: RubricRow[]): number {
  return rows.reduce((sum, row) => sum + getWeightHundredths(row), 0);
}

/** The row's share of the grade, as a whole percentage. */
export function calculateRowPercent(rows: RubricRow[], row: RubricRow): number {
  return Math.round((100 * getWeightHundredths(row)) / sumWeights(rows));
}

/**
 * 10 × the weighted mean of score ÷ top score, in tenths, calculated in integers and rounded half
 * up. Null until every row has a level.
 */
export function calculateRubricGrade(
  { levels, rows }: RubricContent,
  selections: Selections,
): number | null {
  const scores = levels.map((level) => toHundredths(level.score));
  let weightedSum = 0;
  for (const [rowIndex, row] of rows.entries()) {
    const score = scores[selections[rowIndex] ?? -1];
    if (score === undefined) return null;
    weightedSum += getWeightHundredths(row) * score;
  }
  const maximumSum = sumWeights(rows) * Math.max(...scores);
  if (maximumSum <= 0) return null;
  return Math.floor((2 * MAX_GRADE_TENTHS * weightedSum + maximumSum) / (2 * maximumSum));
}
