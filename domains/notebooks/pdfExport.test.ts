import type { PDFDocument } from '@cantoo/pdf-lib';

import { CancellationError } from '@/core/errors';
import { getAttachmentUri } from '@/core/files';
import { loadPdfLib } from '@/core/print/pdfLib';
import { surfaceImages } from '@/domains/ink/schema';
import { createTestServices, type TestServices } from '@/test/createTestServices';
import { createTestNotebook, drawLine } from '@/test/fixtures/notebooks';
import { readOutline } from '@/test/fixtures/pdfOutline';

import { setBookmark } from './pageEdits';
import { exportNotebookPdf, MAX_BATCH_PAGE_COUNT } from './pdfExport';

async function setUpExport(options: Parameters<typeof createTestNotebook>[1]) {
  const services = await createTestServices();
  const { notebook, pageIds, getPageId } = createTestNotebook(services.database, options);
  const request = { notebook, pageIds, hasPaper: true };
  async function exportPdf(changes: Partial<typeof request> = {}): Promise<PDFDocument> {
    const uri = await exportNotebookPdf(services, { ...request, ...changes });
    return loadPdfLib().PDFDocument.load(await services.files.readBytes(uri));
  }
  return { services, request, getPageId, exportPdf };
}

function addImage({ database }: TestServices, surfaceId: string, filePath: string): void {
  const geometry = { centerX: 99, centerY: 99, width: 50, height: 50, rotation: 0 };
  const crop = { cropX: 0, cropY: 0, cropWidth: 1, cropHeight: 1 };
  database.runTransaction((transaction) =>
    transaction.insert(surfaceImages, {
      surfaceId,
      filePath,
      stackingIndex: 0,
      ...geometry,
      ...crop,
    }),
  );
}

function listBatchSizes({ printing }: TestServices): (number | undefined)[] {
  return printing.requests.map(({ html }) => html.match(/<section/g)?.length);
}

/** Makes the renderer return `pageCount` pages for any HTML. */
function overridePageCount({ printing }: TestServices, pageCount: number): void {
  const { renderPdf } = printing;
  printing.renderPdf = (request) => renderPdf({ ...request, html: '<section>'.repeat(pageCount) });
}

it('joins batches into one PDF with every page', async () => {
  const { services, exportPdf } = await setUpExport({ pageCount: MAX_BATCH_PAGE_COUNT + 2 });
  expect((await exportPdf()).getPageCount()).toBe(MAX_BATCH_PAGE_COUNT + 2);
  expect(listBatchSizes(services)).toEqual([MAX_BATCH_PAGE_COUNT, 2]);
});

it('ends a batch early after large images', async () => {
  const { services, getPageId, exportPdf } = await setUpExport({ pageCount: 3 });
  await services.files.writeBytes(
    getAttachmentUri(services.files, 'large.jpg'),
    new Uint8Array(4_000_000),
  );
  addImage(services, getPageId(0), 'large.jpg');
  await exportPdf();
  expect(listBatchSizes(services)).toEqual([1, 2]);
});

it('uses landscape sheets for a landscape notebook', async () => {
  const { exportPdf } = await setUpExport({ orientation: 'landscape' });
  expect((await exportPdf()).getPage(0).getSize()).toEqual({ width: 842, height: 595 });
});

it('exports only the selected pages, in page order', async () => {
  const { services, getPageId, exportPdf } = await setUpExport({ pageCount: 3 });
  for (const index of [0, 1, 2]) drawLine(services.database, getPageId(index), `#00000${index}`);
  await exportPdf({ pageIds: [getPageId(2), getPageId(0)] });
  expect(services.printing.requests[0]?.html.match(/#00000\d/g)).toEqual(['#000000', '#000002']);
});

it('writes bookmarks as the outline, named or numbered as in the notebook', async () => {
  const { services, getPageId, exportPdf } = await setUpExport({ pageCount: 4 });
  setBookmark(services.database, getPageId(1), 'Área (π·r²)');
  setBookmark(services.database, getPageId(3), '');
  const pdf = await exportPdf({ pageIds: [1, 2, 3].map(getPageId) });
  expect(readOutline(pdf)).toEqual([
    { title: 'Área (π·r²)', pageIndex: 0 },
    { title: 'Page 4', pageIndex: 2 },
  ]);
});

it('omits the paper when hasPaper is false', async () => {
  const { services, exportPdf } = await setUpExport({});
  await exportPdf({ hasPaper: true });
  await exportPdf({ hasPaper: false });
  expect(services.printing.requests.map(({ html }) => /<rect|<path/.test(html))).toEqual([
    true,
    false,
  ]);
});

it('drops the trailing blank sheet of a renderer', async () => {
  const { services, exportPdf } = await setUpExport({ pageCount: 2 });
  overridePageCount(services, 3);
  expect((await exportPdf()).getPageCount()).toBe(2);
});

it('rejects a rendering that lacks pages', async () => {
  const { services, exportPdf } = await setUpExport({ pageCount: 2 });
  overridePageCount(services, 1);
  await expect(exportPdf()).rejects.toThrow('returned 1 pages for a batch of 2');
});

it('names the page whose image file is missing', async () => {
  const { services, getPageId, exportPdf } = await setUpExport({ pageCount: 2 });
  addImage(services, getPageId(1), 'missing.jpg');
  await expect(exportPdf()).rejects.toThrow('An image on page 2 is not on this device');
});

it('stops after the current batch when cancelled, and leaves no file', async () => {
  const { services, request } = await setUpExport({ pageCount: MAX_BATCH_PAGE_COUNT + 1 });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportNotebookPdf(services, request, options)).rejects.toThrow(CancellationError);
  expect(services.printing.requests).toHaveLength(1);
  expect(await services.files.listFiles(services.files.cacheDirectoryUri)).toEqual([]);
});
