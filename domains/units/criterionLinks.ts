import type { CurriculumLevel } from '@/domains/school/curriculumLevels';
import type { Group } from '@/domains/school/schema';

import type { UnitDetails } from './queries';

export interface CriterionLinks {
  curriculumLevel: CurriculumLevel;
  criterionIds: string[];
}

export type TargetGroup = Pick<Group, 'id' | 'curriculumLevel'>;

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
