import { eq } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { updateActivity } from '@/domains/gradebook/activities';
import { getGrade, updateGrades, writeGrades, type GradeChange } from '@/domains/gradebook/grades';

import { toRubricContent, type RubricDraft } from './form';
import { calculateRubricGrade } from './grading';
import {
  createRubric,
  deleteRubric,
  listRubricActivities,
  restoreRubric,
  updateRubric,
} from './repository';
import { rubricScores, type Rubric, type Selections } from './schema';
import { countSelections, listSelections, storeSelections } from './scores';

export type PastGradePolicy = 'keep' | 'recalculate';

interface Revision {
  /** A new id when the rubric had scores. */
  rubricId: string;
  changedGradeCount: number;
  undo: () => void;
}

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

/** Moves an activity's selections to the new version, and returns the inverse of its grade changes. */
function migrateScores(
  database: Database,
  activityId: string,
  rubric: Rubric,
  draft: RubricDraft,
  versionId: string,
): GradeChange[] {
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
  return updateGrades(database, changes);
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
): Revision {
  const content = toRubricContent(draft);
  if (!hasScores(database, rubric.id)) {
    const { id, title, levels, rows } = rubric;
    updateRubric(database, id, content);
    return {
      rubricId: id,
      changedGradeCount: 0,
      undo: () => updateRubric(database, id, { title, levels, rows }),
    };
  }
  const adoptingActivities = listRubricActivities(database, rubric.id).filter(({ id, group }) => {
    const isScored = Object.values(listSelections(database, id, rubric.id)).some(countSelections);
    return !group.year.isArchived && (!isScored || policy === 'recalculate');
  });
  function assignRubric(rubricId: string): void {
    for (const { id } of adoptingActivities) updateActivity(database, id, { rubricId });
  }
  return database.runTransaction(() => {
    const rubricId = createRubric(database, content);
    deleteRubric(database, rubric.id);
    const inverseChanges = adoptingActivities.flatMap(({ id }) =>
      migrateScores(database, id, rubric, draft, rubricId),
    );
    assignRubric(rubricId);
    const undo = (): void =>
      database.runTransaction(() => {
        writeGrades(database, inverseChanges);
        assignRubric(rubric.id);
        restoreRubric(database, rubric.id);
        deleteRubric(database, rubricId);
      });
    return { rubricId, changedGradeCount: inverseChanges.length, undo };
  });
}
