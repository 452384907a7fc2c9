import type { Stage } from '@/domains/curriculum/catalogueFile';
import { curriculumLevels, type CurriculumLevel } from '@/domains/school/curriculumLevels';

/** In Infantil, `years` are cycles. */
export function createLevels(stage: Stage, years: number[]): CurriculumLevel[] {
  return curriculumLevels.filter((level) => years.some((year) => level === `${stage}-${year}`));
}

export function getCycleYears(stage: Stage, cycle: number): number[] {
  return stage === 'infantil' ? [cycle] : [2 * cycle - 1, 2 * cycle];
}

/** The variant of an Infantil curriculum that is written for one age. */
export function formatAgeVariant(age: number): string {
  return `(${age} ${age === 1 ? 'año' : 'años'})`;
}
