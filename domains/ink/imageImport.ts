import { isStorageFullError, UserFacingError } from '@/core/errors';
import { storeAttachment } from '@/core/files';
import { i18n } from '@/core/i18n';
import type { EncodedImage, Images } from '@/core/ports/images';
import type { Services } from '@/core/services';

/** About 240 dpi across an A4 page. */
const MAX_IMAGE_DIMENSION_PX = 2000;

/** A stored JPEG and its size in pixels. */
export interface ImportedImage {
  filePath: string;
  width: number;
  height: number;
}

async function encodeImage(images: Images, uri: string): Promise<EncodedImage> {
  try {
    return await images.encodeJpeg(uri, MAX_IMAGE_DIMENSION_PX);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    throw new UserFacingError(i18n.t('image.unreadable', { ns: 'ink' }), { cause: error });
  }
}

/** Stores an upright, downscaled copy of the image at `sourceUri`. */
export async function importImage(
  services: Pick<Services, 'files' | 'images' | 'random'>,
  sourceUri: string,
): Promise<ImportedImage> {
  const { uri, width, height } = await encodeImage(services.images, sourceUri);
  try {
    return { filePath: await storeAttachment(services, uri, 'jpg'), width, height };
  } finally {
    await services.files.remove(uri);
  }
}
