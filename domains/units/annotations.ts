import { and, asc, eq, exists, isNull, or, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { getLocalState, setLocalState } from '@/core/db/localState';
import type { Transaction } from '@/core/db/transaction';
import type { InkPage } from '@/domains/ink/model';
import { strokes, surfaceImages } from '@/domains/ink/schema';

import { listPageSizes } from './pdfPages';
import { annotations, type Annotation, type Material } from './schema';

const PAGE_DIGIT_COUNT = 6;

/** The page index replaces the last digits of one UUID, so a long PDF costs a single hash. */
function createAnnotationIdFactory(materialId: string): (pageIndex: number) => string {
  const prefix = createDeterministicId('annotation', materialId).slice(0, -PAGE_DIGIT_COUNT);
  return (pageIndex) => prefix + pageIndex.toString(16).padStart(PAGE_DIGIT_COUNT, '0');
}

/** Two devices that annotate the same page write to the same surface. */
export function createAnnotationId(materialId: string, pageIndex: number): string {
  return createAnnotationIdFactory(materialId)(pageIndex);
}

/** The surfaces of a material; none when it cannot be annotated. Reads no ink. */
export function listInkPages({ id, pageRuns }: Pick<Material, 'id' | 'pageRuns'>): InkPage[] {
  const createPageId = createAnnotationIdFactory(id);
  return listPageSizes(pageRuns ?? []).map((size, pageIndex) => ({
    ...size,
    id: createPageId(pageIndex),
  }));
}

/** Creates the page's row on its first ink, and returns the id of its surface. */
export function ensureAnnotation(
  transaction: Transaction,
  materialId: string,
  pageIndex: number,
): string {
  const id = createAnnotationId(materialId, pageIndex);
  const isLiveRow = and(eq(annotations.id, id), isNull(annotations.deletedAt));
  const row = transaction.orm.select().from(annotations).where(isLiveRow).get();
  if (!row) transaction.upsert(annotations, id, { materialId, pageIndex });
  return id;
}

/** The pages that have ink or an image now, in page order. */
export function listAnnotations({ orm }: Database, materialId: string): Annotation[] {
  function hasLiveRow(table: typeof strokes | typeof surfaceImages): SQL {
    const isOnPage = and(eq(table.surfaceId, annotations.id), isNull(table.deletedAt));
    return exists(orm.select({ id: table.id }).from(table).where(isOnPage));
  }
  return orm
    .select()
    .from(annotations)
    .where(
      and(
        eq(annotations.materialId, materialId),
        isNull(annotations.deletedAt),
        or(hasLiveRow(strokes), hasLiveRow(surfaceImages)),
      ),
    )
    .orderBy(asc(annotations.pageIndex))
    .all();
}

export function getLastPageIndex({ orm }: Database, materialId: string): number {
  return Number(getLocalState(orm, `lastPageIndex/${materialId}`) ?? 0);
}

/** Records the page at which the material reopens on this device. */
export function saveLastPageIndex(database: Database, materialId: string, pageIndex: number): void {
  database.runTransaction(({ orm }) =>
    setLocalState(orm, `lastPageIndex/${materialId}`, String(pageIndex)),
  );
}
