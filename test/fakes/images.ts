import type { FileStorage } from '@/core/ports/fileStorage';
import { toPixelRegion, type ImagePickResult, type Images } from '@/core/ports/images';

export interface FakeImages extends Images {
  /** What the next `pickImage` resolves to. */
  pickResult: ImagePickResult;
}

const FIRST_BYTES = { jpg: 0xff, png: 0x89 };

/** Treats every file that starts like a JPEG or a PNG as a 4:3 photo, and every other file as unreadable. */
export function createFakeImages(files: FileStorage): FakeImages {
  const images: FakeImages = {
    pickResult: { status: 'cancelled' },
    pickImage: async () => images.pickResult,
    /** Keeps the share of the bytes that `region` has of the area. */
    async cropImage(sourceUri, region, format) {
      const bytes = await files.readBytes(sourceUri);
      const uri = `${files.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.${format}`;
      await files.writeBytes(
        uri,
        bytes.slice(0, Math.ceil(bytes.length * region.width * region.height)),
      );
      return { uri, format, ...toPixelRegion(region, { width: 400, height: 300 }) };
    },
    async encodeImage(sourceUri, maxDimension, format) {
      const bytes = await files.readBytes(sourceUri);
      if (bytes[0] !== FIRST_BYTES[format]) throw new Error(`uri ${sourceUri} cannot be decoded`);
      const uri = `${files.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.${format}`;
      await files.writeBytes(uri, bytes);
      return { uri, format, width: maxDimension, height: maxDimension * 0.75 };
    },
  };
  return images;
}
