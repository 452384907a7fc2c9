import {
  calculateMean,
  calculateWeightedMean,
  createFraction,
  roundToHundredths,
  type Fraction,
} from './fractions';
import type { GradesByActivity } from './grades';
import { activityTypes, type Activity, type ActivityType } from './schema';
import type { Weights } from './weights';

const PASS_HUNDREDTHS = 500;

export type AveragedActivity = Pick<Activity, 'id' | 'type' | 'guidanceOnly'>;

/** The part of one activity type in a term average. */
interface TypeBreakdown {
  type: ActivityType;
  weightTenths: number;
  activityCount: number;
  valuesTenths: number[];
  mean: Fraction | null;
}

export function isFailing(hundredths: number | null): boolean {
  return hundredths !== null && hundredths < PASS_HUNDREDTHS;
}

/** The grades that count: those with a value, in activities that are not `guidanceOnly`. */
export function listCountedValues(
  activities: readonly AveragedActivity[],
  grades: GradesByActivity,
): number[] {
  const valuesTenths: number[] = [];
  for (const { id, guidanceOnly } of activities) {
    const valueTenths = grades.get(id)?.valueTenths ?? null;
    if (!guidanceOnly && valueTenths !== null) valuesTenths.push(valueTenths);
  }
  return valuesTenths;
}

export function calculateGradeMean(valuesTenths: readonly number[]): Fraction | null {
  if (valuesTenths.length === 0) return null;
  return createFraction(
    valuesTenths.reduce((sum, value) => sum + value, 0),
    valuesTenths.length,
  );
}

export function calculateBreakdown(
  activities: readonly AveragedActivity[],
  grades: GradesByActivity,
  weights: Weights,
): TypeBreakdown[] {
  return activityTypes.map((type) => {
    const typeActivities = activities.filter(
      (activity) => activity.type === type && !activity.guidanceOnly,
    );
    const valuesTenths = listCountedValues(typeActivities, grades);
    return {
      type,
      weightTenths: weights[type],
      activityCount: typeActivities.length,
      valuesTenths,
      mean: calculateGradeMean(valuesTenths),
    };
  });
}

/**
 * Σ (weight × mean of the type) ÷ Σ weights of the types that have grades, in hundredths. Null when
 * no type with a positive weight has a grade.
 */
export function calculateTermAverage(
  activities: readonly AveragedActivity[],
  grades: GradesByActivity,
  weights: Weights,
): number | null {
  const gradedTypes = calculateBreakdown(activities, grades, weights).flatMap(
    ({ mean, weightTenths }) => (mean ? [{ value: mean, weight: weightTenths }] : []),
  );
  return roundToHundredths(calculateWeightedMean(gradedTypes));
}

/** The mean of the rounded averages that exist, in hundredths: the final or the group's average. */
export function calculateMeanOfAverages(
  averagesHundredths: readonly (number | null)[],
): number | null {
  const averages = averagesHundredths.filter((average) => average !== null);
  return roundToHundredths(calculateMean(averages.map((average) => createFraction(average, 10))));
}
