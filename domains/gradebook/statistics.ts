import { isFailing } from './averages';
import type { MarkScale } from './marks';

export interface GroupStatistics {
  /** Students with a result. */
  gradedCount: number;
  passCount: number;
  /** Rounded to a whole percent; null when `gradedCount` is 0. */
  passPercent: number | null;
  distribution: { mark: string; studentCount: number; isFailing: boolean }[];
}

/** Counts the results, in hundredths, that fall in each step of `scale`. Nulls are left out. */
export function calculateStatistics(
  resultsHundredths: readonly (number | null)[],
  scale: MarkScale,
): GroupStatistics {
  const results = resultsHundredths.filter((result) => result !== null);
  const distribution = scale.map(({ mark, minimumHundredths }, index) => {
    const limitHundredths = scale[index + 1]?.minimumHundredths ?? Infinity;
    let studentCount = 0;
    for (const result of results)
      if (result >= minimumHundredths && result < limitHundredths) studentCount++;
    return { mark, studentCount, isFailing: isFailing(minimumHundredths) };
  });
  const gradedCount = results.length;
  const passCount = distribution.reduce(
    (sum, step) => sum + (step.isFailing ? 0 : step.studentCount),
    0,
  );
  const passPercent = gradedCount === 0 ? null : Math.round((passCount * 100) / gradedCount);
  return { gradedCount, passCount, passPercent, distribution };
}
