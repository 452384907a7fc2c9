import { toCanvasPoint, type Camera } from './camera';
import { decodePoints, encodePoints } from './codec';
import {
  clamp,
  getBounds,
  getCorners,
  getPolylineDistance,
  inflateRect,
  isInsidePolygon,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import { getImageCenter, getImageCorners } from './imageGeometry';
import { isImage, type InkItem, type SurfaceContent, type SurfaceImage } from './model';
import { findStrokes, getStrokeBounds } from './spatialIndex';

/** A lasso selects a stroke when it encloses at least this fraction of its points. */
const MIN_ENCLOSED_FRACTION = 0.5;

const OUTLINE_PADDING_DP = 6;
const ROTATION_HANDLE_OFFSET_DP = 30;

/** Scales about the origin, then translates. */
export type Transform = Camera;

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

export interface Selection {
  surfaceId: string;
  items: readonly InkItem[];
  /** The corner handles crop the image instead of resizing it. */
  isCropping: boolean;
}

export function findEnclosedItems(content: SurfaceContent, loop: readonly Point[]): InkItem[] {
  const strokes = findStrokes(content.strokes, getBounds(loop)).filter((stroke) => {
    const points = decodePoints(stroke.points);
    const enclosedCount = points.filter((point) => isInsidePolygon(point, loop)).length;
    return enclosedCount >= points.length * MIN_ENCLOSED_FRACTION;
  });
  // Circling the notes on top of an image must not take the image too.
  const images = content.images.filter(
    (image) => getImageCorners(image).filter((corner) => isInsidePolygon(corner, loop)).length >= 2,
  );
  return [...images, ...strokes];
}

export function findTopItem(
  content: SurfaceContent,
  point: Point,
  radius: number,
): InkItem | undefined {
  const area = inflateRect(getBounds([point]), radius);
  return (
    findStrokes(content.strokes, area).findLast(
      ({ points, width }) => getPolylineDistance(point, decodePoints(points)) <= radius + width / 2,
    ) ?? content.images.findLast((image) => isInsidePolygon(point, getImageCorners(image)))
  );
}

export function getItemsBounds(items: readonly InkItem[]): Rect {
  return getBounds(
    items.flatMap((item) =>
      isImage(item) ? getImageCorners(item) : getCorners(getStrokeBounds(item)),
    ),
  );
}

export function getSingleImage(items: readonly InkItem[]): SurfaceImage | undefined {
  return items.length === 1 ? items.find(isImage) : undefined;
}

/** Returns the padded bounds of anything but a single image, whose outline is its own edge. */
export function getOutlineRect(items: readonly InkItem[], scale: number): Rect {
  return inflateRect(getItemsBounds(items), OUTLINE_PADDING_DP / scale);
}

export interface SelectionOutline {
  /** Clockwise from the top left. Each is a handle. */
  corners: Point[];
  rotationHandle: Point | null;
}

/** Returns the outline in page coordinates, for a page shown at `scale` dp per point. */
export function getSelectionOutline(items: readonly InkItem[], scale: number): SelectionOutline {
  const image = getSingleImage(items);
  if (!image) return { corners: getCorners(getOutlineRect(items, scale)), rotationHandle: null };
  const distance = image.height / 2 + ROTATION_HANDLE_OFFSET_DP / scale;
  const radians = (image.rotation * Math.PI) / 180;
  const rotationHandle = {
    x: image.centerX - Math.sin(radians) * distance,
    y: image.centerY + Math.cos(radians) * distance,
  };
  return { corners: getImageCorners(image), rotationHandle };
}

function transformImage(image: SurfaceImage, transform: Transform): SurfaceImage {
  const center = toCanvasPoint(transform, getImageCenter(image));
  return {
    ...image,
    centerX: center.x,
    centerY: center.y,
    width: image.width * transform.scale,
    height: image.height * transform.scale,
  };
}

export function transformItem(item: InkItem, transform: Transform): InkItem {
  if (isImage(item)) return transformImage(item, transform);
  const points = decodePoints(item.points).map((point) => ({
    ...toCanvasPoint(transform, point),
    pressure: point.pressure,
  }));
  return { ...item, width: item.width * transform.scale, points: encodePoints(points) };
}

/** Shrinks and shifts `transform` as little as needed to keep `bounds` on the page. */
export function constrainToPage(bounds: Rect, transform: Transform, page: Size): Transform {
  const scale = Math.min(transform.scale, page.width / bounds.width, page.height / bounds.height);
  const topLeft = toCanvasPoint(transform, bounds);
  return {
    x: clamp(topLeft.x, 0, page.width - bounds.width * scale) - bounds.x * scale,
    y: clamp(topLeft.y, 0, page.height - bounds.height * scale) - bounds.y * scale,
    scale,
  };
}
