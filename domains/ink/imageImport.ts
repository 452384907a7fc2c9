import { isStorageFullError, UserFacingError } from '@/core/errors';
import { storeAttachment } from '@/core/files';
import { i18n } from '@/core/i18n';
import { readImageFormat } from '@/core/imageFormat';
import type { EncodedImage } from '@/core/ports/images';
import type { Services } from '@/core/services';

/** About 240 dpi across an A4 page. */
const MAX_IMAGE_DIMENSION_PX = 2000;

type ImportServices = Pick<Services, 'files' | 'images' | 'random'>;

/** A stored image and its size in pixels. */
export interface ImportedImage {
  filePath: string;
  width: number;
  height: number;
}

async function encodeImage({ files, images }: ImportServices, uri: string): Promise<EncodedImage> {
  try {
    return await images.encodeImage(uri, MAX_IMAGE_DIMENSION_PX, await readImageFormat(files, uri));
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    throw new UserFacingError(i18n.t('image.unreadable', { ns: 'ink' }), { cause: error });
  }
}

/** Stores an upright, downscaled copy of the image at `sourceUri`. */
export async function importImage(
  services: ImportServices,
  sourceUri: string,
): Promise<ImportedImage> {
  const { uri, format, width, height } = await encodeImage(services, sourceUri);
  try {
    return { filePath: await storeAttachment(services, uri, format), width, height };
  } finally {
    await services.files.remove(uri);
  }
}
