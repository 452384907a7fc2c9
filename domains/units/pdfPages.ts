import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import { UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';
import type { FileStorage } from '@/core/ports/fileStorage';
import { loadPdfLib } from '@/core/print/pdfLib';

import type { PageRun } from './schema';

const MAX_PDF_MEGABYTES = 500;

/** pdf-lib holds the whole file in memory. */
export const MAX_ANNOTATED_PDF_MEGABYTES = 100;

const BYTES_PER_MEGABYTE = 1e6;

/** Readers accept up to 1,024 bytes before the header. */
const HEADER_SEARCH_LENGTH = 1024;

export interface PageSize {
  width: number;
  height: number;
}

type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export interface PageGeometry extends PageSize {
  /** Maps to PDF user space from the page as displayed, with its origin top left and y upwards. */
  matrix: Matrix;
}

function getEdges(box: PageSize & { x: number; y: number }) {
  const xValues = [box.x, box.x + box.width];
  const yValues = [box.y, box.y + box.height];
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    bottom: Math.min(...yValues),
    top: Math.max(...yValues),
  };
}

/** Viewers show the intersection of the CropBox and the MediaBox, turned clockwise by /Rotate. */
export function getPageGeometry(page: PDFPage): PageGeometry {
  const media = getEdges(page.getMediaBox());
  const crop = getEdges(page.getCropBox());
  const left = Math.max(media.left, crop.left);
  const right = Math.min(media.right, crop.right);
  const bottom = Math.max(media.bottom, crop.bottom);
  const top = Math.min(media.top, crop.top);
  const upright = { width: right - left, height: top - bottom };
  const sideways = { width: upright.height, height: upright.width };
  switch (((page.getRotation().angle % 360) + 360) % 360) {
    case 90:
      return { ...sideways, matrix: [0, 1, -1, 0, left, bottom] };
    case 180:
      return { ...upright, matrix: [-1, 0, 0, -1, right, bottom] };
    case 270:
      return { ...sideways, matrix: [0, -1, 1, 0, right, top] };
    default:
      return { ...upright, matrix: [1, 0, 0, 1, left, top] };
  }
}

function groupPageRuns(sizes: PageSize[]): PageRun[] {
  const runs: PageRun[] = [];
  for (const { width, height } of sizes) {
    const lastRun = runs.at(-1);
    if (lastRun?.width === width && lastRun.height === height) lastRun.pageCount++;
    else runs.push({ width, height, pageCount: 1 });
  }
  return runs;
}

export function listPageSizes(pageRuns: PageRun[]): PageSize[] {
  return pageRuns.flatMap(({ width, height, pageCount }) =>
    Array.from({ length: pageCount }, () => ({ width, height })),
  );
}

export function countPages(pageRuns: PageRun[]): number {
  return pageRuns.reduce((sum, run) => sum + run.pageCount, 0);
}

/** The empty password opens a PDF that only restricts editing. */
export async function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  try {
    const { PDFDocument } = loadPdfLib();
    const document = await PDFDocument.load(bytes, { password: '', updateMetadata: false });
    const sizes = document.getPages().map(getPageGeometry);
    if (sizes.length === 0 || !sizes.every(({ width, height }) => width > 0 && height > 0)) {
      throw new RangeError('document has no page, or a page without area');
    }
    return document;
  } catch (cause) {
    const problem = /password/i.test(String(cause)) ? 'passwordRequired' : 'damagedPdf';
    throw new UserFacingError(i18n.t(`units:problem.${problem}`), { cause });
  }
}

/**
 * Validates a PDF and resolves to its page sizes, or to null when it is too large to annotate.
 * Rejects with a `UserFacingError` that names the problem.
 */
export async function readPageRuns(files: FileStorage, uri: string): Promise<PageRun[] | null> {
  const megabyteCount = (files.getSize(uri) ?? 0) / BYTES_PER_MEGABYTE;
  if (megabyteCount > MAX_PDF_MEGABYTES) {
    const limit = `${MAX_PDF_MEGABYTES} MB`;
    throw new UserFacingError(i18n.t('units:problem.pdfTooLarge', { limit }));
  }
  const header = String.fromCharCode(...(await files.readRange(uri, 0, HEADER_SEARCH_LENGTH)));
  if (!header.includes('%PDF-')) throw new UserFacingError(i18n.t('units:problem.damagedPdf'));
  if (megabyteCount > MAX_ANNOTATED_PDF_MEGABYTES) return null;
  const document = await loadPdf(await files.readBytes(uri));
  return groupPageRuns(document.getPages().map(getPageGeometry));
}
