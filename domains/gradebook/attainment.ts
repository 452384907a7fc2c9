import { i18n } from '@/core/i18n';
import { compareText } from '@/core/text';

import { getKeyCompetence, keyCompetences } from '../curriculum/keyCompetences';
import type { Criterion } from '../curriculum/repository';
import { calculateGradeMean, listCountedValues } from './averages';
import { calculateMean, roundToHundredths } from './fractions';
import type { GradesByActivity } from './grades';
import type { Activity } from './schema';

type AssessedCriterion = Pick<
  Criterion,
  'id' | 'code' | 'text' | 'competenceCodes' | 'specificCompetence'
>;

/** A criterion, or a competence with its criteria. */
export interface Outcome {
  id: string;
  code: string;
  text: string;
  /** The linked activities of each criterion. A criterion's outcome has one entry. */
  activitiesByCriterion: Activity[][];
}

export interface Outcomes {
  criteria: Outcome[];
  specificCompetences: Outcome[];
  /** All eight, or none when no criterion has descriptors. */
  keyCompetences: Outcome[];
}

/** The activities that count, by the id of each criterion linked to them or to their rubric. */
export function linkActivities(
  activities: readonly Activity[],
  criterionIdsByRubric: Record<string, string[]>,
): Map<string, Activity[]> {
  const links = new Map<string, Activity[]>();
  for (const activity of activities.filter(({ guidanceOnly }) => !guidanceOnly)) {
    const rubricCriterionIds = criterionIdsByRubric[activity.rubricId ?? ''] ?? [];
    for (const id of new Set([...activity.criterionIds, ...rubricCriterionIds]))
      links.set(id, [...(links.get(id) ?? []), activity]);
  }
  return links;
}

export function buildOutcomes(
  criteria: readonly AssessedCriterion[],
  links: ReadonlyMap<string, Activity[]>,
): Outcomes {
  function listActivities(isMember: (criterion: AssessedCriterion) => boolean): Activity[][] {
    return criteria.filter(isMember).map(({ id }) => links.get(id) ?? []);
  }
  function sortByCode(outcomes: Outcome[]): Outcome[] {
    return outcomes.sort((first, second) => compareText(first.code, second.code));
  }

  const competencesById = new Map(
    criteria.flatMap(({ specificCompetence: competence }) =>
      competence ? [[competence.id, competence] as const] : [],
    ),
  );
  const keyOutcomes = keyCompetences.map((code) => ({
    id: code,
    code,
    text: i18n.t(`curriculum:keyCompetence.${code}`),
    activitiesByCriterion: listActivities(({ competenceCodes }) =>
      competenceCodes.map(getKeyCompetence).includes(code),
    ),
  }));
  return {
    criteria: sortByCode(
      criteria.map(({ id, code, text }) => ({
        id,
        code,
        text,
        activitiesByCriterion: [links.get(id) ?? []],
      })),
    ),
    specificCompetences: sortByCode(
      [...competencesById.values()].map(({ id, code, text }) => ({
        id,
        code: i18n.t('gradebook:attainment.specificCode', { code }),
        text,
        activitiesByCriterion: listActivities(
          ({ specificCompetence }) => specificCompetence?.id === id,
        ),
      })),
    ),
    keyCompetences: keyOutcomes.some(
      ({ activitiesByCriterion }) => activitiesByCriterion.length > 0,
    )
      ? keyOutcomes
      : [],
  };
}

/** The mean of the outcome's graded criteria, each the mean of its activities, in hundredths. */
export function calculateOutcomeGrade(
  { activitiesByCriterion }: Outcome,
  grades: GradesByActivity,
): number | null {
  const criterionGrades = activitiesByCriterion.map((activities) =>
    calculateGradeMean(listCountedValues(activities, grades)),
  );
  return roundToHundredths(calculateMean(criterionGrades.filter((grade) => grade !== null)));
}
