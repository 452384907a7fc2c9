export type ImagePickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface EncodedImage {
  /** A JPEG in the cache directory. */
  uri: string;
  width: number;
  height: number;
}

export interface Images {
  pickImage(source: 'library' | 'camera'): Promise<ImagePickResult>;
  /**
   * Re-encodes the image upright, with its longer side at most `maxDimension` pixels. Rejects when
   * the image cannot be decoded.
   */
  encodeJpeg(uri: string, maxDimension: number): Promise<EncodedImage>;
}
