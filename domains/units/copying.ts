import type { Database } from '@/core/db/database';
import { copySurface } from '@/domains/ink/repository';
import { duplicateNotebook } from '@/domains/notebooks/duplication';
import type { CurriculumLevel } from '@/domains/school/curriculumLevels';
import type { Group } from '@/domains/school/schema';

import { ensureAnnotation, listAnnotations } from './annotations';
import { getUnit, listMaterials, type UnitDetails } from './queries';
import { addMaterial, createUnit } from './repository';

export interface CopyOptions {
  includesAnnotations: boolean;
}

export interface CriterionLinks {
  curriculumLevel: CurriculumLevel;
  criterionIds: string[];
}

type TargetGroup = Pick<Group, 'id' | 'curriculumLevel'>;

export function getCriterionLinks({ criterionIds, group }: UnitDetails): CriterionLinks {
  return { criterionIds, curriculumLevel: group.curriculumLevel };
}

/** Criteria belong to one level, so their links survive only in a group of that level. */
export function selectKeptCriterionIds(links: CriterionLinks, group: TargetGroup): string[] {
  return links.curriculumLevel === group.curriculumLevel ? links.criterionIds : [];
}

export function dropsCriteria(links: CriterionLinks, group: TargetGroup): boolean {
  return selectKeptCriterionIds(links, group).length < links.criterionIds.length;
}

/**
 * Appends an independent copy of the unit to `group` and returns its id. The two share only stored
 * files, which are immutable and are kept while any row refers to them.
 */
export function copyUnit(
  database: Database,
  sourceUnitId: string,
  group: TargetGroup,
  { includesAnnotations }: CopyOptions,
): string {
  const source = getUnit(database, sourceUnitId);
  if (!source) throw new RangeError(`no live unit has sourceUnitId ${sourceUnitId}`);
  return database.runTransaction((transaction) => {
    const unitId = createUnit(database, {
      groupId: group.id,
      title: source.title,
      criterionIds: selectKeptCriterionIds(getCriterionLinks(source), group),
      sourceUnitId,
    });
    for (const material of listMaterials(database, sourceUnitId)) {
      const { title } = material;
      const notebookId =
        material.notebookId &&
        duplicateNotebook(database, material.notebookId, { title, groupId: group.id });
      const id = transaction.createId();
      addMaterial(database, unitId, { ...material, id, notebookId });
      if (!includesAnnotations) continue;
      for (const annotation of listAnnotations(database, material.id)) {
        copySurface(
          database,
          annotation.id,
          ensureAnnotation(transaction, id, annotation.pageIndex),
        );
      }
    }
    return unitId;
  });
}
