import { eq } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { updateActivity } from '@/domains/gradebook/activities';
import { getGrade, updateGrades } from '@/domains/gradebook/grades';

import { toRubricContent, type RubricDraft } from './form';
import { calculateRubricGrade } from './grading';
import { createRubric, deleteRubric, listRubricActivities } from './repository';
import { rubrics, rubricScores, type Rubric, type Selections } from './schema';
import { countSelections, listSelections, storeSelections } from './scores';

export type PastGradePolicy = 'keep' | 'recalculate';

/** Counts deleted activities too, since they can be restored. */
export function hasScores({ orm }: Database, rubricId: string): boolean {
  return orm
    .select()
    .from(rubricScores)
    .where(eq(rubricScores.rubricId, rubricId))
    .all()
    .some((row) => countSelections(row.selections) > 0);
}

function remapSelections({ rows, levels }: RubricDraft, selections: Selections): Selections {
  return rows.map((row) => {
    const sourceLevelIndex = selections[row.sourceIndex ?? -1] ?? -1;
    const levelIndex = levels.findIndex((level) => level.sourceIndex === sourceLevelIndex);
    return levelIndex >= 0 ? levelIndex : null;
  });
}

/** Moves an activity's selections to the new version, and returns how many grades changed. */
function migrateScores(
  database: Database,
  activityId: string,
  rubric: Rubric,
  draft: RubricDraft,
  versionId: string,
): number {
  const changes = Object.entries(listSelections(database, activityId, rubric.id)).flatMap(
    ([studentId, previous]) => {
      const address = { activityId, studentId };
      const selections = remapSelections(draft, previous);
      storeSelections(database, versionId, address, selections);
      const grade = getGrade(database, address);
      const isRubricGrade =
        !grade.status && grade.valueTenths === calculateRubricGrade(rubric, previous);
      const valueTenths = calculateRubricGrade(draft, selections);
      return isRubricGrade && valueTenths !== null ? { ...address, valueTenths } : [];
    },
  );
  return updateGrades(database, changes).length;
}

/**
 * Saves an edit. A rubric with scores becomes a new version, which its unscored activities adopt;
 * the scored ones adopt it only under the `recalculate` policy. Archived years never change.
 */
export function reviseRubric(
  database: Database,
  rubric: Rubric,
  draft: RubricDraft,
  policy: PastGradePolicy,
): { rubricId: string; changedGradeCount: number } {
  const content = toRubricContent(draft);
  return database.runTransaction((transaction) => {
    if (!hasScores(database, rubric.id)) {
      transaction.update(rubrics, rubric.id, content);
      return { rubricId: rubric.id, changedGradeCount: 0 };
    }
    const rubricId = createRubric(database, content);
    deleteRubric(database, rubric.id);
    let changedGradeCount = 0;
    for (const activity of listRubricActivities(database, rubric.id)) {
      const isScored = Object.values(listSelections(database, activity.id, rubric.id)).some(
        countSelections,
      );
      if (activity.group.year.isArchived || (isScored && policy === 'keep')) continue;
      changedGradeCount += migrateScores(database, activity.id, rubric, draft, rubricId);
      updateActivity(database, activity.id, { rubricId });
    }
    return { rubricId, changedGradeCount };
  });
}
