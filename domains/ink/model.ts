import type { RowValues } from '@/core/db/transaction';

import type { Point, Size } from './geometry';
import type { strokes, surfaceImages } from './schema';

/** A position in points from the page's top left corner, with a pressure from 0 to 1. */
export interface InkPoint extends Point {
  pressure: number;
}

/** The pressure at which a stroke has its nominal width. */
export const NEUTRAL_PRESSURE = 0.5;

export type Stroke = RowValues<typeof strokes> & { id: string };

export type StrokeStyle = Pick<Stroke, 'kind' | 'color' | 'width'>;

export type SurfaceImage = RowValues<typeof surfaceImages> & { id: string; kind: 'image' };

export type InkItem = Stroke | SurfaceImage;

/** What is on one surface, in stacking order. */
export interface SurfaceContent {
  strokes: readonly Stroke[];
  images: readonly SurfaceImage[];
}

/** One atomic edit, of one or several surfaces. */
export interface InkChange {
  removed: readonly InkItem[];
  added: readonly InkItem[];
}

/** A surface and its size in points. */
export interface InkPage extends Size {
  id: string;
}

export function isStroke(item: InkItem): item is Stroke {
  return item.kind !== 'image';
}

export function isImage(item: InkItem): item is SurfaceImage {
  return item.kind === 'image';
}

export function getDrawnWidth(nominalWidth: number, pressure: number): number {
  return nominalWidth * (1 - NEUTRAL_PRESSURE + pressure);
}

export function interpolatePoint(start: InkPoint, end: InkPoint, fraction: number): InkPoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    pressure: start.pressure + (end.pressure - start.pressure) * fraction,
  };
}

function compareStacking(first: InkItem, second: InkItem): number {
  return first.stackingIndex - second.stackingIndex || (first.id < second.id ? -1 : 1);
}

/** Returns `content` after `change`. A layer that the change does not affect keeps its identity. */
export function applyChange(
  content: SurfaceContent,
  surfaceId: string,
  change: InkChange,
): SurfaceContent {
  function updateLayer<Item extends InkItem>(
    items: readonly Item[],
    isInLayer: (item: InkItem) => item is Item,
  ): readonly Item[] {
    const isOnSurface = (item: Item): boolean => item.surfaceId === surfaceId;
    const removed = change.removed.filter(isInLayer).filter(isOnSurface);
    const added = change.added.filter(isInLayer).filter(isOnSurface);
    if (removed.length === 0 && added.length === 0) return items;
    const removedIds = new Set(removed.map(({ id }) => id));
    return [...items.filter(({ id }) => !removedIds.has(id)), ...added].sort(compareStacking);
  }
  const strokes = updateLayer(content.strokes, isStroke);
  const images = updateLayer(content.images, isImage);
  return strokes === content.strokes && images === content.images ? content : { strokes, images };
}

export function getNextStackingIndex({ strokes, images }: SurfaceContent): number {
  return Math.max(strokes.at(-1)?.stackingIndex ?? -1, images.at(-1)?.stackingIndex ?? -1) + 1;
}
