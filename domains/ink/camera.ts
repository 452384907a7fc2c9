import { z } from 'zod';

import { clamp, type Point, type Rect, type Size } from './geometry';
import type { InkPage } from './model';

export const MAX_ZOOM = 8;

const PAGE_GAP_PT = 12;
const MAX_CONTINUOUS_FIT_SCALE = 1.6;
const WIDE_CANVAS_MIN_WIDTH_DP = 600;
const MARGINS_DP = { narrow: 8, wide: 24 };

/** A canvas position in dp is the document position in points, times `scale`, plus `x` and `y`. */
export interface Camera extends Point {
  scale: number;
}

/** A position that outlasts a rotation or a restart. */
export const inkViewSchema = z.object({
  pageId: z.string(),
  /** The page coordinate at the horizontal center of the canvas. */
  x: z.number(),
  /** The page coordinate below the toolbar. */
  y: z.number(),
  zoom: z.number(),
});

export type InkView = z.infer<typeof inkViewSchema>;

/** A page with its position in the document. */
export interface PlacedPage extends Rect {
  page: InkPage;
  index: number;
}

export interface CanvasOptions {
  pages: readonly InkPage[];
  /** `single` shows only the page at `pageIndex`, whole. */
  layout: 'continuous' | 'single';
  pageIndex: number;
  size: Size;
  /** Height in dp that the toolbar covers. */
  toolbarInset: number;
}

export interface DocumentLayout {
  placedPages: readonly PlacedPage[];
  documentSize: Size;
  canvasSize: Size;
  /** The part of the canvas that the document fills, in dp. */
  contentRect: Rect;
  fitScale: number;
  /** Shows a whole page. Below `fitScale` when a continuous page is taller than the canvas. */
  minScale: number;
  isContinuous: boolean;
}

export function createLayout(options: CanvasOptions): DocumentLayout {
  const { pages, pageIndex, size, toolbarInset } = options;
  const isContinuous = options.layout === 'continuous';
  const firstIndex = isContinuous ? 0 : pageIndex;
  const shownPages = isContinuous ? pages : pages.slice(pageIndex, pageIndex + 1);
  const width = shownPages.reduce((widest, page) => Math.max(widest, page.width), 1);
  let nextY = 0;
  const placedPages = shownPages.map((page, offset) => {
    const y = nextY;
    nextY += page.height + PAGE_GAP_PT;
    const x = (width - page.width) / 2;
    return { page, index: firstIndex + offset, x, y, width: page.width, height: page.height };
  });
  const height = Math.max(1, nextY - PAGE_GAP_PT);
  const margin = size.width < WIDE_CANVAS_MIN_WIDTH_DP ? MARGINS_DP.narrow : MARGINS_DP.wide;
  const top = Math.max(margin, toolbarInset);
  const contentRect = {
    x: margin,
    y: top,
    width: Math.max(1, size.width - 2 * margin),
    height: Math.max(1, size.height - top - margin),
  };
  const pageHeight = shownPages.reduce((tallest, page) => Math.max(tallest, page.height), 1);
  const wholePageScale = contentRect.height / pageHeight;
  const fitScale = Math.min(
    contentRect.width / width,
    isContinuous ? MAX_CONTINUOUS_FIT_SCALE : wholePageScale,
  );
  const minScale = Math.min(fitScale, wholePageScale);
  const documentSize = { width, height };
  return {
    placedPages,
    documentSize,
    canvasSize: size,
    contentRect,
    fitScale,
    minScale,
    isContinuous,
  };
}

function clampOffset(offset: number, start: number, slack: number, alignment: number): number {
  return slack >= 0 ? start + slack * alignment : clamp(offset, start + slack, start);
}

/** Keeps the document in view. A document smaller than the canvas is centered or top-aligned. */
export function clampCamera(layout: DocumentLayout, { x, y, scale }: Camera): Camera {
  const { contentRect, documentSize, isContinuous } = layout;
  const slackX = contentRect.width - documentSize.width * scale;
  const slackY = contentRect.height - documentSize.height * scale;
  return {
    x: clampOffset(x, contentRect.x, slackX, 0.5),
    y: clampOffset(y, contentRect.y, slackY, isContinuous ? 0 : 0.5),
    scale,
  };
}

function clampScale({ minScale, fitScale }: DocumentLayout, scale: number): number {
  return clamp(scale, minScale, fitScale * MAX_ZOOM);
}

export function toDocumentPoint(camera: Camera, { x, y }: Point): Point {
  return { x: (x - camera.x) / camera.scale, y: (y - camera.y) / camera.scale };
}

/** Returns the camera that shows at `to` what was at `from`. Only its scale is clamped. */
export function getMovedCamera(
  layout: DocumentLayout,
  camera: Camera,
  { from, to, scaleFactor }: { from: Point; to: Point; scaleFactor: number },
): Camera {
  const scale = clampScale(layout, camera.scale * scaleFactor);
  const anchor = toDocumentPoint(camera, from);
  return { x: to.x - anchor.x * scale, y: to.y - anchor.y * scale, scale };
}

/** Returns the camera whose document is the page alone. */
export function getPageCamera({ x, y, scale }: Camera, pageOrigin: Point): Camera {
  return { x: x + pageOrigin.x * scale, y: y + pageOrigin.y * scale, scale };
}

export function toCanvasPoint(camera: Camera, { x, y }: Point): Point {
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

export function getVisibleRect({ canvasSize }: DocumentLayout, camera: Camera): Rect {
  return {
    ...toDocumentPoint(camera, { x: 0, y: 0 }),
    width: canvasSize.width / camera.scale,
    height: canvasSize.height / camera.scale,
  };
}

export function findNearestPage(layout: DocumentLayout, documentY: number): PlacedPage | undefined {
  const { placedPages } = layout;
  return (
    placedPages.find(({ y, height }) => documentY < y + height + PAGE_GAP_PT / 2) ??
    placedPages.at(-1)
  );
}

/** The page being read: near the top at the start of the document, near the bottom at its end. */
export function findCurrentPage(layout: DocumentLayout, camera: Camera): PlacedPage | undefined {
  const { contentRect, documentSize } = layout;
  const visibleHeight = contentRect.height / camera.scale;
  const top = (contentRect.y - camera.y) / camera.scale;
  const remaining = Math.max(0, documentSize.height - top - visibleHeight);
  const readingOffset = Math.min(top, Math.max(visibleHeight * 0.4, visibleHeight - remaining));
  return findNearestPage(layout, top + (remaining < 1 && top > 1 ? visibleHeight : readingOffset));
}

function getViewAnchor({ canvasSize, contentRect }: DocumentLayout): Point {
  return { x: canvasSize.width / 2, y: contentRect.y };
}

export function getView(layout: DocumentLayout, camera: Camera, placed: PlacedPage): InkView {
  const { x, y } = toDocumentPoint(getPageCamera(camera, placed), getViewAnchor(layout));
  return { pageId: placed.page.id, x, y, zoom: camera.scale / layout.fitScale };
}

export function getViewCamera(layout: DocumentLayout, view: InkView, placed: PlacedPage): Camera {
  const scale = clampScale(layout, layout.fitScale * view.zoom);
  const anchor = getViewAnchor(layout);
  const x = anchor.x - (placed.x + view.x) * scale;
  const y = anchor.y - (placed.y + view.y) * scale;
  return clampCamera(layout, { x, y, scale });
}
