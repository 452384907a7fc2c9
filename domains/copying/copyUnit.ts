import type { JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import { copySurface } from '@/domains/ink/repository';
import { commitWithInk, type NewSurface } from '@/domains/units/stagedInk';
import { createAnnotationId, listAnnotations } from '@/domains/units/annotations';
import {
  getCriterionLinks,
  selectKeptCriterionIds,
  type TargetGroup,
} from '@/domains/units/criterionLinks';
import { getUnit, listMaterials, type UnitDetails } from '@/domains/units/queries';
import { createUnit } from '@/domains/units/repository';
import { annotations, materials, type Annotation, type Material } from '@/domains/units/schema';

import { insertNotebookCopy, prepareNotebookCopy, type NotebookCopy } from './copyNotebook';

export interface CopyOptions extends JobOptions {
  includesAnnotations: boolean;
}

/** The rows of a copy, under new ids and not yet stored. */
interface UnitCopy {
  source: UnitDetails;
  materials: Material[];
  notebooks: NotebookCopy[];
  annotations: Annotation[];
  surfaces: NewSurface[];
}

export function prepareUnitCopy(
  database: Database,
  unitId: string,
  { includesAnnotations }: CopyOptions,
): UnitCopy {
  const source = getUnit(database, unitId);
  if (!source) throw new RangeError(`no live unit has unitId ${unitId}`);
  const copy: UnitCopy = { source, materials: [], notebooks: [], annotations: [], surfaces: [] };
  return database.runTransaction(({ createId }) => {
    for (const material of listMaterials(database, unitId)) {
      const materialId = createId();
      const notebookCopy = material.notebookId
        ? prepareNotebookCopy(database, material.notebookId)
        : null;
      const notebookId = notebookCopy?.notebook.id ?? null;
      copy.materials.push({ ...material, id: materialId, notebookId });
      if (notebookCopy) {
        copy.notebooks.push(notebookCopy);
        copy.surfaces.push(...notebookCopy.surfaces);
      }
      for (const annotation of includesAnnotations ? listAnnotations(database, material.id) : []) {
        const id = createAnnotationId(materialId, annotation.pageIndex);
        copy.annotations.push({ ...annotation, id, materialId });
        copy.surfaces.push({ id, writeInk: () => copySurface(database, annotation.id, id) });
      }
    }
    return copy;
  });
}

export function insertUnitCopy(database: Database, copy: UnitCopy, group: TargetGroup): string {
  const { source } = copy;
  return database.runTransaction((transaction) => {
    const unitId = createUnit(database, {
      groupId: group.id,
      title: source.title,
      criterionIds: selectKeptCriterionIds(getCriterionLinks(source), group),
      sourceUnitId: source.id,
    });
    for (const notebookCopy of copy.notebooks) {
      insertNotebookCopy(transaction, notebookCopy, { groupId: group.id });
    }
    transaction.insertMany(
      materials,
      copy.materials.map((material) => ({ ...material, unitId })),
    );
    transaction.insertMany(annotations, copy.annotations);
    return unitId;
  });
}

/**
 * Appends an independent copy of the unit to `group` and resolves to its id. The two share only
 * stored files, which are immutable and are kept while any row refers to them.
 */
export function copyUnit(
  database: Database,
  unitId: string,
  group: TargetGroup,
  options: CopyOptions,
): Promise<string> {
  const copy = prepareUnitCopy(database, unitId, options);
  return commitWithInk(
    database,
    copy.surfaces,
    () => insertUnitCopy(database, copy, group),
    options,
  );
}
