import type { Database } from '@/core/db/database';
import { createLastSortKey, createSortKeyAt } from '@/core/db/sortKeys';
import type { RowValues } from '@/core/db/transaction';
import { getNotebook } from '@/domains/notebooks/queries';
import { notebooks } from '@/domains/notebooks/schema';

import { listMaterials, listUnits } from './queries';
import { materials, units, type Material, type Unit } from './schema';

type NewUnit = Omit<RowValues<typeof units>, 'sortKey'> & { id?: string };

export type NewMaterial = Omit<RowValues<typeof materials>, 'sortKey' | 'unitId'> & { id?: string };

/** Appends a unit to its group and returns its id. */
export function createUnit(database: Database, unit: NewUnit): string {
  const sortKey = createLastSortKey(listUnits(database, unit.groupId));
  return database.runTransaction((transaction) => transaction.insert(units, { ...unit, sortKey }));
}

export function updateUnit(
  database: Database,
  unitId: string,
  changes: Partial<Pick<Unit, 'title' | 'criterionIds'>>,
): void {
  database.runTransaction((transaction) => transaction.update(units, unitId, changes));
}

export function reorderUnit(database: Database, unit: Unit, toIndex: number): void {
  const siblings = listUnits(database, unit.groupId).filter(({ id }) => id !== unit.id);
  const sortKey = createSortKeyAt(siblings, toIndex);
  database.runTransaction((transaction) => transaction.update(units, unit.id, { sortKey }));
}

export function deleteUnit(database: Database, unitId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(units, unitId));
}

export function restoreUnit(database: Database, unitId: string): void {
  database.runTransaction((transaction) => transaction.restore(units, unitId));
}

/** Appends a material to the unit and returns its id. */
export function addMaterial(database: Database, unitId: string, material: NewMaterial): string {
  const sortKey = createLastSortKey(listMaterials(database, unitId));
  return database.runTransaction((transaction) =>
    transaction.insert(materials, { ...material, unitId, sortKey }),
  );
}

export function addNoteMaterial(
  database: Database,
  unitId: string,
  note: { title: string; body: string },
): string {
  return addMaterial(database, unitId, { kind: 'note', ...note });
}

export function addNotebookMaterial(
  database: Database,
  unitId: string,
  notebookId: string,
): string {
  const notebook = getNotebook(database, notebookId);
  if (!notebook) throw new RangeError(`no live notebook has notebookId ${notebookId}`);
  return addMaterial(database, unitId, { kind: 'notebook', title: notebook.title, notebookId });
}

export function updateMaterial(
  database: Database,
  materialId: string,
  changes: Partial<Pick<Material, 'title' | 'url' | 'body'>>,
): void {
  database.runTransaction((transaction) => transaction.update(materials, materialId, changes));
}

/** Renaming a notebook material renames the notebook. */
export function renameMaterial(database: Database, material: Material, title: string): void {
  database.runTransaction((transaction) => {
    transaction.update(materials, material.id, { title });
    if (material.notebookId) transaction.update(notebooks, material.notebookId, { title });
  });
}

export function reorderMaterial(database: Database, material: Material, toIndex: number): void {
  const siblings = listMaterials(database, material.unitId).filter(({ id }) => id !== material.id);
  const sortKey = createSortKeyAt(siblings, toIndex);
  database.runTransaction((transaction) => transaction.update(materials, material.id, { sortKey }));
}

/** Moves a material, with its annotations, to the end of another unit. */
export function moveMaterialToUnit(database: Database, materialId: string, unitId: string): void {
  const sortKey = createLastSortKey(listMaterials(database, unitId));
  database.runTransaction((transaction) =>
    transaction.update(materials, materialId, { unitId, sortKey }),
  );
}

/** The notebook of a notebook material stays in the library. */
export function deleteMaterial(database: Database, materialId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(materials, materialId));
}

export function restoreMaterial(database: Database, materialId: string): void {
  database.runTransaction((transaction) => transaction.restore(materials, materialId));
}
