import type { PDFDocument, PDFImage, PDFPage } from '@cantoo/pdf-lib';

import { yieldToEventLoop, type JobOptions } from '@/core/async';
import { throwIfAborted, UserFacingError } from '@/core/errors';
import { createExportUri, getAttachmentUri } from '@/core/files';
import { i18n } from '@/core/i18n';
import { getImageFormat } from '@/core/imageFormat';
import type { FileStorage } from '@/core/ports/fileStorage';
import { loadPdfLib } from '@/core/print/pdfLib';
import { getImageSourceRect } from '@/domains/ink/imageGeometry';
import type { SurfaceContent, SurfaceImage } from '@/domains/ink/model';
import { buildInkPaths, PATH_SCALE } from '@/domains/ink/paths';
import { loadSurfaceForExport, type SurfaceExportServices } from '@/domains/ink/exportContent';

import { listAnnotations } from './annotations';
import { getPageGeometry, loadPdf } from './pdfPages';
import type { Material } from './schema';

/** Reads an attachment. Sync can deliver a row before its file. */
function readAttachment(files: FileStorage, filePath: string | null): Promise<Uint8Array> {
  const uri = filePath && getAttachmentUri(files, filePath);
  if (!uri || files.getSize(uri) === null) {
    throw new UserFacingError(i18n.t('units:problem.fileMissing'));
  }
  return files.readBytes(uri);
}

function embedImage(document: PDFDocument, bytes: Uint8Array): Promise<PDFImage> {
  return getImageFormat(bytes) === 'png' ? document.embedPng(bytes) : document.embedJpg(bytes);
}

async function drawImage(files: FileStorage, page: PDFPage, image: SurfaceImage): Promise<void> {
  const pdfLib = loadPdfLib();
  const embeddedImage = await embedImage(page.doc, await readAttachment(files, image.filePath));
  const source = getImageSourceRect(image);
  page.pushOperators(
    pdfLib.pushGraphicsState(),
    pdfLib.translate(image.centerX, -image.centerY),
    pdfLib.rotateDegrees(-image.rotation),
    pdfLib.translate(-image.width / 2, image.height / 2),
    pdfLib.rectangle(0, -image.height, image.width, image.height),
    pdfLib.clip(),
    pdfLib.endPath(),
  );
  page.drawImage(embeddedImage, { ...source, y: -source.y - source.height });
  page.pushOperators(pdfLib.popGraphicsState());
}

async function drawSurface(
  files: FileStorage,
  page: PDFPage,
  { strokes, images }: SurfaceContent,
): Promise<void> {
  const pdfLib = loadPdfLib();
  page.pushOperators(
    pdfLib.pushGraphicsState(),
    pdfLib.concatTransformationMatrix(...getPageGeometry(page).matrix),
    pdfLib.setLineJoin(pdfLib.LineJoinStyle.Round),
  );
  for (const image of images) await drawImage(files, page, image);
  for (const { data, color, width, opacity } of buildInkPaths(strokes)) {
    page.drawSvgPath(data, {
      x: 0,
      y: 0,
      scale: PATH_SCALE,
      borderColor: pdfLib.colorString(color).rgb,
      borderWidth: width,
      borderOpacity: opacity < 1 ? opacity : undefined,
      borderLineCap: pdfLib.LineCapStyle.Round,
    });
  }
  page.pushOperators(pdfLib.popGraphicsState());
}

/** Opens the material's PDF, or makes a one-page PDF of its image. */
async function loadOriginal(files: FileStorage, material: Material): Promise<PDFDocument> {
  const bytes = await readAttachment(files, material.filePath);
  const [size] = material.pageRuns ?? [];
  if (material.kind !== 'image' || !size) return loadPdf(bytes);
  const document = await loadPdfLib().PDFDocument.create();
  const { width, height } = size;
  document.addPage([width, height]).drawImage(await embedImage(document, bytes), { width, height });
  return document;
}

/** Draws the ink as vectors over the original, and resolves to the URI of the new PDF. */
export async function exportAnnotatedPdf(
  services: SurfaceExportServices,
  material: Material,
  { signal, onProgress }: JobOptions = {},
): Promise<string> {
  const { database, files } = services;
  const document = await loadOriginal(files, material);
  const annotations = listAnnotations(database, material.id);
  for (const [index, { id, pageIndex }] of annotations.entries()) {
    await drawSurface(files, document.getPage(pageIndex), await loadSurfaceForExport(services, id));
    onProgress?.((index + 1) / annotations.length);
    await yieldToEventLoop();
    throwIfAborted(signal);
  }
  const bytes = await document.save({ updateFieldAppearances: false });
  const uri = createExportUri(services, material.title, 'pdf');
  try {
    await files.writeBytes(uri, bytes);
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
  return uri;
}
