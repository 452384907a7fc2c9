import type { Database } from '@/core/db/database';
import type { Criterion } from '@/domains/curriculum/repository';
import { rubricFormSchema, toFormValues } from '@/domains/rubrics/form';
import { listRubrics } from '@/domains/rubrics/repository';
import type { Rubric, RubricContent } from '@/domains/rubrics/schema';

import type { ImportedRubric } from './extractRubric';

/** Links each row to the one of `criteria` that has its code. */
export function createRubricContent(
  title: string,
  imported: ImportedRubric,
  criteria: Criterion[],
): RubricContent {
  return {
    title: title.trim(),
    levels: imported.levels,
    rows: imported.rows.map(({ title: rowTitle, weight, criterionCode, descriptors }) => ({
      title: rowTitle,
      weight,
      criterionId: criteria.find(({ code }) => code === criterionCode)?.id ?? null,
      descriptors,
    })),
  };
}

/** Applies the rubric editor's rules to the levels and rows. */
export function hasValidGrid(content: RubricContent): boolean {
  return rubricFormSchema.omit({ title: true }).safeParse(toFormValues(content)).success;
}

export function findIdenticalRubric(database: Database, content: RubricContent): Rubric | null {
  const serialize = ({ title, levels, rows }: RubricContent): string =>
    JSON.stringify([title, levels, rows]);
  return listRubrics(database).find((rubric) => serialize(rubric) === serialize(content)) ?? null;
}
