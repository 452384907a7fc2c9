import { yieldToEventLoop, type JobOptions } from '@/core/async';
import { throwIfAborted, UserFacingError } from '@/core/errors';
import { createExportUri, getAttachmentUri } from '@/core/files';
import { i18n } from '@/core/i18n';
import { renderPdf } from '@/core/print/pdf';
import { loadPdfLib } from '@/core/print/pdfLib';
import type { Services } from '@/core/services';
import type { SurfaceContent } from '@/domains/ink/model';
import { loadSurfaceForExport, type SurfaceExportServices } from '@/domains/ink/exportContent';

import { getPageSize, type PageSize } from './paper';
import { addOutline, type OutlineEntry } from './pdfOutline';
import { buildPagesHtml, type PrintPage } from './printHtml';
import { listPages } from './queries';
import type { Notebook, Page } from './schema';

const t = i18n.getFixedT(null, 'notebooks');

export const MAX_BATCH_PAGE_COUNT = 10;

/** Images are inlined in the HTML, so a batch also ends when it holds this many bytes of them. */
const MAX_BATCH_IMAGE_BYTES = 4_000_000;

type ExportServices = SurfaceExportServices & Pick<Services, 'printing'>;

interface ExportRequest {
  notebook: Notebook;
  /** They are exported in page order. */
  pageIds: string[];
  hasPaper: boolean;
}

interface NumberedPage extends Page {
  number: number;
}

function countImageBytes(
  { files }: ExportServices,
  { images }: SurfaceContent,
  pageNumber: number,
): number {
  return images.reduce((byteCount, { filePath }) => {
    const size = files.getSize(getAttachmentUri(files, filePath));
    if (size === null) throw new UserFacingError(t('export.missingImage', { number: pageNumber }));
    return byteCount + size;
  }, 0);
}

/** Loads as many of the first `pages` as fit in one batch. */
async function loadBatch(
  services: ExportServices,
  pages: NumberedPage[],
  hasPaper: boolean,
): Promise<PrintPage[]> {
  const batch: PrintPage[] = [];
  let imageByteCount = 0;
  for (const page of pages.slice(0, MAX_BATCH_PAGE_COUNT)) {
    const content = await loadSurfaceForExport(services, page.id);
    batch.push({ content, paper: hasPaper ? page.paper : null });
    imageByteCount += countImageBytes(services, content, page.number);
    if (imageByteCount >= MAX_BATCH_IMAGE_BYTES) break;
  }
  return batch;
}

async function renderBatch(
  { files, printing }: ExportServices,
  batch: PrintPage[],
  size: PageSize,
): Promise<Uint8Array> {
  const html = await buildPagesHtml(files, batch, size);
  const uri = await renderPdf(printing, { html, ...size, margin: 0 });
  try {
    return await files.readBytes(uri);
  } finally {
    await files.remove(uri);
  }
}

function listOutlineEntries(pages: NumberedPage[]): OutlineEntry[] {
  return pages.flatMap(({ isBookmarked, bookmarkName, number }, pageIndex) =>
    isBookmarked ? { title: bookmarkName || t('pageNumber', { number }), pageIndex } : [],
  );
}

async function writeExport(
  services: ExportServices,
  title: string,
  bytes: Uint8Array,
): Promise<string> {
  const uri = createExportUri(services, title, 'pdf');
  try {
    await services.files.writeBytes(uri, bytes);
    return uri;
  } catch (error) {
    await services.files.remove(uri);
    throw error;
  }
}

/** Renders the pages in batches, joins them, and resolves to the URI of the PDF. */
export async function exportNotebookPdf(
  services: ExportServices,
  { notebook, pageIds, hasPaper }: ExportRequest,
  { signal, onProgress }: JobOptions = {},
): Promise<string> {
  const pdfLib = loadPdfLib();
  const selectedIds = new Set(pageIds);
  const pages = listPages(services.database, notebook.id)
    .map((page, index) => ({ ...page, number: index + 1 }))
    .filter(({ id }) => selectedIds.has(id));
  const pdf = await pdfLib.PDFDocument.create();

  while (pdf.getPageCount() < pages.length) {
    await yieldToEventLoop();
    throwIfAborted(signal);
    const batch = await loadBatch(services, pages.slice(pdf.getPageCount()), hasPaper);
    const batchPdf = await pdfLib.PDFDocument.load(
      await renderBatch(services, batch, getPageSize(notebook.orientation)),
    );
    // One more page is the known trailing blank sheet, which is dropped.
    const extraPageCount = batchPdf.getPageCount() - batch.length;
    if (extraPageCount < 0 || extraPageCount > 1) {
      throw new Error(
        `renderPdf returned ${batchPdf.getPageCount()} pages for a batch of ${batch.length}`,
      );
    }
    for (const page of await pdf.copyPages(batchPdf, [...batch.keys()])) pdf.addPage(page);
    onProgress?.(pdf.getPageCount() / pages.length);
  }

  throwIfAborted(signal);
  pdf.setTitle(notebook.title);
  pdf.setCreator('Pauta');
  addOutline(pdfLib, pdf, listOutlineEntries(pages));
  return writeExport(services, notebook.title, await pdf.save());
}
