import { and, eq, isNull, max } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import type { Transaction } from '@/core/db/transaction';

import { isImage, isStroke, type InkChange, type InkItem, type SurfaceContent } from './model';
import { strokes, surfaceImages } from './schema';
import { encodeStroke, type StrokeInput } from './strokeEncoding';

/** Reads a surface without caching it. */
export function loadSurface({ orm }: Database, surfaceId: string): SurfaceContent {
  const strokeRows = orm
    .select()
    .from(strokes)
    .where(and(eq(strokes.surfaceId, surfaceId), isNull(strokes.deletedAt)))
    .orderBy(strokes.stackingIndex, strokes.id)
    .all();
  const imageRows = orm
    .select()
    .from(surfaceImages)
    .where(and(eq(surfaceImages.surfaceId, surfaceId), isNull(surfaceImages.deletedAt)))
    .orderBy(surfaceImages.stackingIndex, surfaceImages.id)
    .all();
  return {
    strokes: strokeRows,
    images: imageRows.map((row) => ({ ...row, kind: 'image' })),
  };
}

function insertItems(transaction: Transaction, items: readonly InkItem[]): void {
  transaction.insertMany(strokes, items.filter(isStroke));
  transaction.insertMany(surfaceImages, items.filter(isImage));
}

export function writeChange(transaction: Transaction, { removed, added }: InkChange): void {
  for (const item of removed) {
    transaction.softDelete(isStroke(item) ? strokes : surfaceImages, item.id);
  }
  insertItems(transaction, added);
}

/** Adds strokes on top of a surface, outside any undo history. */
export function addStrokes(
  database: Database,
  surfaceId: string,
  inputs: readonly StrokeInput[],
): void {
  database.runTransaction((transaction) => {
    const top = transaction.orm
      .select({ stackingIndex: max(strokes.stackingIndex) })
      .from(strokes)
      .where(eq(strokes.surfaceId, surfaceId))
      .get();
    const firstIndex = (top?.stackingIndex ?? -1) + 1;
    transaction.insertMany(
      strokes,
      inputs.map((input, index) => ({
        surfaceId,
        stackingIndex: firstIndex + index,
        kind: input.kind,
        color: input.color,
        width: input.width,
        points: encodeStroke(input),
      })),
    );
  });
}

/** Copies the strokes and images to an empty surface. The copies share the image files. */
export function copySurface(database: Database, sourceId: string, targetId: string): void {
  database.runTransaction((transaction) => {
    const content = loadSurface(database, sourceId);
    insertItems(
      transaction,
      [...content.strokes, ...content.images].map((item) => ({
        ...item,
        id: transaction.createId(),
        surfaceId: targetId,
      })),
    );
  });
}
