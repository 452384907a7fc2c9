import { isStorageFullError, UserFacingError } from '@/core/errors';
import { storeAttachment } from '@/core/files';
import { i18n } from '@/core/i18n';
import type { EncodedImage, Images } from '@/core/ports/images';
import type { Services } from '@/core/services';

import type { InkEditor } from './editor';
import { getCenter } from './geometry';
import type { SurfaceImage } from './model';
import { IDENTITY_TRANSFORM } from './selection';
import { getInsertionTarget, placeItems } from './selectionCommands';

/** About 200 dpi across an A4 page. */
const MAX_IMAGE_DIMENSION_PX = 2000;

/** The fraction of the visible region that a new image fills. */
const INITIAL_COVERAGE = 0.6;

async function encodeImage(images: Images, uri: string): Promise<EncodedImage> {
  try {
    return await images.encodeJpeg(uri, MAX_IMAGE_DIMENSION_PX);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    throw new UserFacingError(i18n.t('image.unreadable', { ns: 'ink' }), { cause: error });
  }
}

/** Stores a downscaled copy of the image at `uri`, and selects it in the middle of the canvas. */
export async function insertImage(
  services: Pick<Services, 'files' | 'images' | 'random'>,
  editor: InkEditor,
  uri: string,
): Promise<void> {
  const encoded = await encodeImage(services.images, uri);
  const filePath = await storeAttachment(services, encoded.uri, 'jpg').finally(() =>
    services.files.remove(encoded.uri),
  );
  const target = getInsertionTarget(editor);
  if (!target) return;
  const { page, region } = target;
  const center = getCenter(region);
  const scale =
    INITIAL_COVERAGE * Math.min(region.width / encoded.width, region.height / encoded.height);
  const image: SurfaceImage = {
    kind: 'image',
    id: services.random.createUuid(),
    surfaceId: page.id,
    stackingIndex: 0,
    filePath,
    centerX: center.x,
    centerY: center.y,
    width: encoded.width * scale,
    height: encoded.height * scale,
    rotation: 0,
    cropX: 0,
    cropY: 0,
    cropWidth: 1,
    cropHeight: 1,
  };
  placeItems(editor, [image], page, IDENTITY_TRANSFORM);
}
