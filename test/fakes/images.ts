import type { FileStorage } from '@/core/ports/fileStorage';
import { toPixelRegion, type ImagePickResult, type Images } from '@/core/ports/images';

export interface FakeImages extends Images {
  /** What the next `pickImage` resolves to. */
  pickResult: ImagePickResult;
}

const JPEG_FIRST_BYTE = 0xff;

/** Treats every file that starts like a JPEG as a 4:3 photo, and every other file as unreadable. */
export function createFakeImages(files: FileStorage): FakeImages {
  const images: FakeImages = {
    pickResult: { status: 'cancelled' },
    pickImage: async () => images.pickResult,
    /** Keeps the share of the bytes that `region` has of the area. */
    async cropJpeg(sourceUri, region) {
      const bytes = await files.readBytes(sourceUri);
      const uri = `${files.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.jpg`;
      await files.writeBytes(
        uri,
        bytes.slice(0, Math.ceil(bytes.length * region.width * region.height)),
      );
      return { uri, ...toPixelRegion(region, { width: 400, height: 300 }) };
    },
    async encodeJpeg(sourceUri, maxDimension) {
      const bytes = await files.readBytes(sourceUri);
      if (bytes[0] !== JPEG_FIRST_BYTE) throw new Error(`uri ${sourceUri} cannot be decoded`);
      const uri = `${files.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.jpg`;
      await files.writeBytes(uri, bytes);
      return { uri, width: maxDimension, height: maxDimension * 0.75 };
    },
  };
  return images;
}
