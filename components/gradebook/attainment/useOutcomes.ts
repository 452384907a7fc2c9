import { useMemo } from 'react';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCriteria } from '@/domains/curriculum/hooks';
import { buildOutcomes, linkActivities, type Outcomes } from '@/domains/gradebook/attainment';
import { getPeriodActivities } from '@/domains/gradebook/gradebook';
import { listRubricCriterionIds } from '@/domains/rubrics/repository';

import { useStructure } from '../GradebookProvider';

/** The criteria and competences that the period's activities assess. */
export function useOutcomes(periodId: string): { outcomes: Outcomes; isLoading: boolean } {
  const activities = getPeriodActivities(useStructure(), periodId);
  const criterionIdsByRubric = useLiveQuery(listRubricCriterionIds);
  const links = useMemo(
    () => linkActivities(activities, criterionIdsByRubric),
    [activities, criterionIdsByRubric],
  );
  const { criteria, isLoading } = useCriteria([...links.keys()]);
  return { outcomes: useMemo(() => buildOutcomes(criteria, links), [criteria, links]), isLoading };
}
