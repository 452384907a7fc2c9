export type ImagePickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

/** Also the file extension. */
export type ImageFormat = 'jpg' | 'png';

export interface EncodedImage {
  /** A file in the cache directory. */
  uri: string;
  format: ImageFormat;
  width: number;
  height: number;
}

export interface ImageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Converts a region in fractions of an image to whole pixels that lie inside it. */
export function toPixelRegion(
  region: ImageRegion,
  size: { width: number; height: number },
): ImageRegion {
  const width = Math.max(1, Math.floor(region.width * size.width));
  const height = Math.max(1, Math.floor(region.height * size.height));
  const x = Math.max(0, Math.min(Math.round(region.x * size.width), size.width - width));
  const y = Math.max(0, Math.min(Math.round(region.y * size.height), size.height - height));
  return { x, y, width, height };
}

export interface Images {
  pickImage(source: 'library' | 'camera'): Promise<ImagePickResult>;
  /**
   * Re-encodes the image upright, with its longer side at most `maxDimension` pixels. Rejects when
   * the image cannot be decoded.
   */
  encodeImage(uri: string, maxDimension: number, format: ImageFormat): Promise<EncodedImage>;
  /** Encodes only `region`, given in fractions of the image. */
  cropImage(uri: string, region: ImageRegion, format: ImageFormat): Promise<EncodedImage>;
}
