import { shallow } from 'zustand/vanilla/shallow';

import {
  getVisibleRect,
  toDocumentPoint,
  type Camera,
  type DocumentLayout,
  type PlacedPage,
} from './camera';
import {
  containsPoint,
  getBounds,
  getCorners,
  inflateRect,
  intersectRects,
  toRect,
  type Rect,
} from './geometry';

/** Fractions of the canvas that are drawn beyond each side of it. */
const OVERSCAN = { x: 0.2, y: 0.35 };

/** Frames are replaced when less than this fraction of the canvas is left of the overscan. */
const MIN_OVERSCAN = 0.08;

/** The part of a page that is rasterized, and at what resolution. */
export interface PageFrame {
  /** In points. */
  region: Rect;
  /** In dp per point. */
  scale: number;
}

export interface MountedPage {
  placed: PlacedPage;
  frame: PageFrame;
  /** Exactly the part on screen, for layers that repaint on every pen sample. */
  visibleFrame: PageFrame | null;
}

export function getOverscanRect(layout: DocumentLayout, camera: Camera): Rect {
  const visible = getVisibleRect(layout, camera);
  return inflateRect(visible, visible.width * OVERSCAN.x, visible.height * OVERSCAN.y);
}

export function coversCanvas(overscanRect: Rect, layout: DocumentLayout, camera: Camera): boolean {
  const visible = getVisibleRect(layout, camera);
  const required = inflateRect(
    visible,
    visible.width * MIN_OVERSCAN,
    visible.height * MIN_OVERSCAN,
  );
  return getCorners(required).every((corner) => containsPoint(overscanRect, corner));
}

function getPageRegion(placed: PlacedPage, documentRect: Rect): Rect | null {
  const pageRect = { ...documentRect, x: documentRect.x - placed.x, y: documentRect.y - placed.y };
  return intersectRects(toRect(placed), pageRect);
}

/** Returns the part of the page within the canvas's margins and below its toolbar. */
export function getUncoveredRegion(
  layout: DocumentLayout,
  camera: Camera,
  placed: PlacedPage,
): Rect {
  const corners = getCorners(layout.contentRect).map((corner) => toDocumentPoint(camera, corner));
  return getPageRegion(placed, getBounds(corners)) ?? toRect(placed);
}

/**
 * Returns the pages near the canvas. No frame has a larger area than the overscan rectangle, at any
 * zoom. A page that small is drawn whole and keeps its frame object, so scrolling never repaints it.
 */
export function getMountedPages(
  layout: DocumentLayout,
  camera: Camera,
  previousPages: readonly MountedPage[],
): MountedPage[] {
  const { scale } = camera;
  const overscanRect = getOverscanRect(layout, camera);
  const visibleRect = getVisibleRect(layout, camera);
  return layout.placedPages
    .filter((placed) => intersectRects(placed, overscanRect))
    .map((placed) => {
      const isWhole = placed.width * placed.height <= overscanRect.width * overscanRect.height;
      const region = (!isWhole && getPageRegion(placed, overscanRect)) || toRect(placed);
      const previous = previousPages.find((mounted) => mounted.placed.page.id === placed.page.id);
      const isUnchanged = previous?.frame.scale === scale && shallow(previous.frame.region, region);
      const visibleRegion = getPageRegion(placed, visibleRect);
      return {
        placed,
        frame: isUnchanged ? previous.frame : { region, scale },
        visibleFrame: visibleRegion && { region: visibleRegion, scale },
      };
    });
}
