import { and, asc, eq, inArray, isNull, ne, or, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { notebooks } from '@/domains/notebooks/schema';
import { getGroup, listGroups, type GroupDetails } from '@/domains/school/queries';

import { materials, units, type Material, type Unit } from './schema';

/** A unit that is not deleted, directly or through its group. */
export interface UnitDetails extends Unit {
  group: GroupDetails;
}

export interface MaterialDetails extends Material {
  unit: UnitDetails;
}

export interface UnitSummary extends Unit {
  materials: Material[];
}

export interface GroupWithUnits extends GroupDetails {
  units: Unit[];
}

export function listUnits({ orm }: Database, groupId: string): Unit[] {
  return orm
    .select()
    .from(units)
    .where(and(eq(units.groupId, groupId), isNull(units.deletedAt)))
    .orderBy(asc(units.sortKey), asc(units.id))
    .all();
}

export function getUnit(database: Database, unitId: string): UnitDetails | null {
  const unit = database.orm
    .select()
    .from(units)
    .where(and(eq(units.id, unitId), isNull(units.deletedAt)))
    .get();
  const group = unit && getGroup(database, unit.groupId);
  return unit && group ? { ...unit, group } : null;
}

/** A notebook material takes the current title of its notebook, and is hidden without one. */
function selectMaterials({ orm }: Database, condition: SQL): Material[] {
  const hasContent = or(ne(materials.kind, 'notebook'), eq(notebooks.id, materials.notebookId));
  return orm
    .select({ material: materials, notebookTitle: notebooks.title })
    .from(materials)
    .leftJoin(notebooks, and(eq(notebooks.id, materials.notebookId), isNull(notebooks.deletedAt)))
    .where(and(condition, isNull(materials.deletedAt), hasContent))
    .orderBy(asc(materials.sortKey), asc(materials.id))
    .all()
    .map(({ material, notebookTitle }) => ({
      ...material,
      title: notebookTitle ?? material.title,
    }));
}

export function listMaterials(database: Database, unitId: string): Material[] {
  return selectMaterials(database, eq(materials.unitId, unitId));
}

export function getMaterial(database: Database, materialId: string): MaterialDetails | null {
  const [material] = selectMaterials(database, eq(materials.id, materialId));
  const unit = material && getUnit(database, material.unitId);
  return material && unit ? { ...material, unit } : null;
}

export function listUnitSummaries(database: Database, groupId: string): UnitSummary[] {
  const groupUnits = listUnits(database, groupId);
  const unitIds = groupUnits.map(({ id }) => id);
  const groupMaterials = selectMaterials(database, inArray(materials.unitId, unitIds));
  return groupUnits.map((unit) => ({
    ...unit,
    materials: groupMaterials.filter(({ unitId }) => unitId === unit.id),
  }));
}

/** The groups of one year or, without `yearId`, of every year. */
export function listGroupsWithUnits(database: Database, yearId?: string): GroupWithUnits[] {
  return listGroups(database, yearId).map((group) => ({
    ...group,
    units: listUnits(database, group.id),
  }));
}
