import { getAttachmentUri } from '@/core/files';
import { readImageDataUri } from '@/core/imageFormat';
import type { FileStorage } from '@/core/ports/fileStorage';
import { html, type Html } from '@/core/print/html';

import { getImageRect, getImageSourceRect } from './imageGeometry';
import type { SurfaceContent, SurfaceImage } from './model';
import { buildInkPaths, PATH_SCALE } from './paths';

async function buildImageMarkup(files: FileStorage, image: SurfaceImage): Promise<Html | null> {
  const uri = getAttachmentUri(files, image.filePath);
  // Sync can deliver a row before its file.
  if (files.getSize(uri) === null) return null;
  const rect = getImageRect(image);
  const source = getImageSourceRect(image);
  const dataUri = await readImageDataUri(files, uri);
  // prettier-ignore
  return html`<g transform="rotate(${image.rotation} ${image.centerX} ${image.centerY})">
<svg x="${rect.x}" y="${rect.y}" width="${rect.width}" height="${rect.height}">
<image x="${source.x}" y="${source.y}" width="${source.width}" height="${source.height}"
preserveAspectRatio="none" href="${dataUri}"/></svg></g>`;
}

/** Returns the images and the ink as children for an `<svg>` whose user unit is one point. */
export async function buildSurfaceMarkup(
  files: FileStorage,
  { strokes, images }: SurfaceContent,
): Promise<Html> {
  const imageElements = await Promise.all(images.map((image) => buildImageMarkup(files, image)));
  // prettier-ignore
  const pathElements = buildInkPaths(strokes).map(({ data, color, width, opacity }) =>
    html`<path d="${data}" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`,
  );
  // prettier-ignore
  return html`${imageElements}<g transform="scale(${PATH_SCALE})" fill="none"
stroke-linecap="round" stroke-linejoin="round">${pathElements}</g>`;
}
