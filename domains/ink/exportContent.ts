import { getAttachmentUri, storeAttachment } from '@/core/files';
import { readImageFormat } from '@/core/imageFormat';
import type { Services } from '@/core/services';

import type { SurfaceContent, SurfaceImage } from './model';
import { loadSurface } from './repository';

export type SurfaceExportServices = Pick<Services, 'database' | 'files' | 'images' | 'random'>;

async function applyCrop(
  services: SurfaceExportServices,
  image: SurfaceImage,
): Promise<SurfaceImage> {
  const { cropX: x, cropY: y, cropWidth: width, cropHeight: height } = image;
  const uri = getAttachmentUri(services.files, image.filePath);
  // Each export reports a missing file in its own way.
  if ((width === 1 && height === 1) || services.files.getSize(uri) === null) return image;
  const format = await readImageFormat(services.files, uri);
  const cropped = await services.images.cropImage(uri, { x, y, width, height }, format);
  // No row references the copy, so the clean-up of unused files removes it.
  const filePath = await storeAttachment(services, cropped.uri, format);
  await services.files.remove(cropped.uri);
  return { ...image, filePath, cropX: 0, cropY: 0, cropWidth: 1, cropHeight: 1 };
}

/** Loads a surface for a file that leaves the app, without the pixels that were cropped away. */
export async function loadSurfaceForExport(
  services: SurfaceExportServices,
  surfaceId: string,
): Promise<SurfaceContent> {
  const content = loadSurface(services.database, surfaceId);
  const images: SurfaceImage[] = [];
  for (const image of content.images) images.push(await applyCrop(services, image));
  return { ...content, images };
}
