import { clamp, getCorners, rotatePoint, type Point, type Rect } from './geometry';
import type { SurfaceImage } from './model';

const MIN_CROP_SIZE_PT = 16;

export function getImageCenter({ centerX, centerY }: SurfaceImage): Point {
  return { x: centerX, y: centerY };
}

/** Returns the visible part on the page, before rotation about its center. */
export function getImageRect({ centerX, centerY, width, height }: SurfaceImage): Rect {
  return { x: centerX - width / 2, y: centerY - height / 2, width, height };
}

/** Returns the whole, uncropped picture, relative to the top left corner of the visible part. */
export function getImageSourceRect(image: SurfaceImage): Rect {
  const width = image.width / image.cropWidth;
  const height = image.height / image.cropHeight;
  return { x: -image.cropX * width, y: -image.cropY * height, width, height };
}

export function getImageCorners(image: SurfaceImage): Point[] {
  return getCorners(getImageRect(image)).map((corner) =>
    rotatePoint(corner, getImageCenter(image), image.rotation),
  );
}

/** Moves one corner (clockwise from the top left) of the visible part to `position` on the page. */
export function cropImage(image: SurfaceImage, cornerIndex: number, position: Point): SurfaceImage {
  const center = getImageCenter(image);
  const rect = getImageRect(image);
  const source = getImageSourceRect(image);
  const unrotated = rotatePoint(position, center, -image.rotation);
  const x = clamp(unrotated.x - rect.x, source.x, source.x + source.width);
  const y = clamp(unrotated.y - rect.y, source.y, source.y + source.height);
  const minWidth = Math.min(MIN_CROP_SIZE_PT, rect.width);
  const minHeight = Math.min(MIN_CROP_SIZE_PT, rect.height);
  const isLeft = cornerIndex === 0 || cornerIndex === 3;
  const isTop = cornerIndex < 2;
  const left = isLeft ? Math.min(x, rect.width - minWidth) : 0;
  const top = isTop ? Math.min(y, rect.height - minHeight) : 0;
  const width = (isLeft ? rect.width : Math.max(x, minWidth)) - left;
  const height = (isTop ? rect.height : Math.max(y, minHeight)) - top;
  const croppedCenter = rotatePoint(
    { x: rect.x + left + width / 2, y: rect.y + top + height / 2 },
    center,
    image.rotation,
  );
  return {
    ...image,
    centerX: croppedCenter.x,
    centerY: croppedCenter.y,
    width,
    height,
    cropX: (left - source.x) / source.width,
    cropY: (top - source.y) / source.height,
    cropWidth: width / source.width,
    cropHeight: height / source.height,
  };
}
