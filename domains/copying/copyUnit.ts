import { yieldToEventLoop, type JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import { throwIfAborted } from '@/core/errors';
import { copySurface } from '@/domains/ink/repository';
import { duplicateNotebook } from '@/domains/notebooks/duplication';
import { notebooks } from '@/domains/notebooks/schema';
import { purgeRecord } from '@/domains/trash/purge';
import { ensureAnnotation, listAnnotations } from '@/domains/units/annotations';
import {
  getCriterionLinks,
  selectKeptCriterionIds,
  type TargetGroup,
} from '@/domains/units/criterionLinks';
import { getUnit, listMaterials } from '@/domains/units/queries';
import { createUnit } from '@/domains/units/repository';
import { materials, units, type Material } from '@/domains/units/schema';

export interface CopyOptions extends JobOptions {
  includesAnnotations: boolean;
}

/** Returns the id of the copied notebook, which has a tombstone, or null for any other kind. */
function copyMaterial(
  database: Database,
  source: Material,
  { unitId, groupId }: { unitId: string; groupId: string },
  includesAnnotations: boolean,
): string | null {
  return database.runTransaction((transaction) => {
    const notebookId =
      source.notebookId &&
      duplicateNotebook(database, source.notebookId, { title: source.title, groupId });
    if (notebookId) transaction.softDelete(notebooks, notebookId);
    const id = transaction.insert(materials, {
      ...source,
      id: transaction.createId(),
      unitId,
      notebookId,
    });
    for (const annotation of includesAnnotations ? listAnnotations(database, source.id) : []) {
      copySurface(database, annotation.id, ensureAnnotation(transaction, id, annotation.pageIndex));
    }
    return notebookId;
  });
}

/**
 * Appends an independent copy of the unit to `group` and resolves to its id. The two share only
 * stored files, which are immutable and are kept while any row refers to them.
 *
 * Each material is one transaction. The copy keeps a tombstone until the last one, so a killed app
 * leaves no partial unit in the group. A failure or a cancellation purges it.
 */
export async function copyUnit(
  database: Database,
  sourceUnitId: string,
  group: TargetGroup,
  { includesAnnotations, signal, onProgress }: CopyOptions,
): Promise<string> {
  const source = getUnit(database, sourceUnitId);
  if (!source) throw new RangeError(`no live unit has sourceUnitId ${sourceUnitId}`);
  const sourceMaterials = listMaterials(database, sourceUnitId);
  const unitId = database.runTransaction((transaction) => {
    const id = createUnit(database, {
      groupId: group.id,
      title: source.title,
      criterionIds: selectKeptCriterionIds(getCriterionLinks(source), group),
      sourceUnitId,
    });
    transaction.softDelete(units, id);
    return id;
  });
  const notebookIds: string[] = [];
  try {
    for (const [index, material] of sourceMaterials.entries()) {
      await yieldToEventLoop();
      throwIfAborted(signal);
      const notebookId = copyMaterial(
        database,
        material,
        { unitId, groupId: group.id },
        includesAnnotations,
      );
      if (notebookId) notebookIds.push(notebookId);
      onProgress?.((index + 1) / sourceMaterials.length);
    }
    database.runTransaction((transaction) => {
      for (const id of notebookIds) transaction.restore(notebooks, id);
      transaction.restore(units, unitId);
    });
    return unitId;
  } catch (error) {
    purgeRecord(database, units, unitId);
    for (const id of notebookIds) purgeRecord(database, notebooks, id);
    throw error;
  }
}
