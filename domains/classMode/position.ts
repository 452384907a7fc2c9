import { eq } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { getResumePoint, listLessonMaterials } from '@/domains/planner/lessons';
import { getOccurrence } from '@/domains/planner/occurrences';
import { getMaterial } from '@/domains/units/queries';
import { materials, type Material } from '@/domains/units/schema';

export interface ClassPosition {
  material: Material;
  pageIndex: number;
}

/** The material that followed a deleted one in its unit, else the last. */
function findNearestMaterial(
  { orm }: Database,
  candidates: Material[],
  deletedMaterialId: string,
): Material | undefined {
  const deleted = orm.select().from(materials).where(eq(materials.id, deletedMaterialId)).get();
  if (!deleted) return candidates[0];
  return candidates.find(({ sortKey }) => sortKey >= deleted.sortKey) ?? candidates.at(-1);
}

/** Where the lesson's own or, failing that, the group's previous class stopped. */
function getStopPosition(database: Database, lessonId: string): ClassPosition | null {
  const progress = getResumePoint(database, lessonId)?.progress;
  if (!progress?.resumeMaterialId) return null;
  const material = getMaterial(database, progress.resumeMaterialId);
  if (material) return { material, pageIndex: (progress.resumePage ?? 1) - 1 };
  const nearest = findNearestMaterial(
    database,
    listLessonMaterials(database, lessonId),
    progress.resumeMaterialId,
  );
  return nearest ? { material: nearest, pageIndex: 0 } : null;
}

export interface ClassContent {
  /** In teaching order. A material continued from another unit comes first. */
  materials: Material[];
  /** The saved position, else the start of the first material; null without materials. */
  position: ClassPosition | null;
  /** Where the previous class stopped. It is offered until this lesson has a position of its own. */
  previousPosition: ClassPosition | null;
}

export function getClassContent(database: Database, lessonId: string): ClassContent {
  const lessonMaterials = listLessonMaterials(database, lessonId);
  const stopPosition = getStopPosition(database, lessonId);
  if (!stopPosition || !getOccurrence(database, lessonId)?.progress?.resumeMaterialId) {
    const [material] = lessonMaterials;
    return {
      materials: lessonMaterials,
      position: material ? { material, pageIndex: 0 } : null,
      previousPosition: stopPosition,
    };
  }
  const isListed = lessonMaterials.some(({ id }) => id === stopPosition.material.id);
  return {
    materials: isListed ? lessonMaterials : [stopPosition.material, ...lessonMaterials],
    position: stopPosition,
    previousPosition: null,
  };
}
