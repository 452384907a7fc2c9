import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { createPdf, createRotatedPdf, ROTATIONS } from '../fixtures/pdf';
import { insertImageFile } from './inkSteps';
import {
  dragFingers,
  drawWithPen,
  getInkPage,
  getInkPaths,
  scribbleOnPage,
  tracePolyline,
} from './pen';
import { rasterizePdfPage } from './pixelComparison';
import { captureSharedFile, expect, getButton, installApp, restartApp, test } from './preview';
import {
  addFiles,
  createFile,
  DEMO_PDF_PATH,
  EMPTY_UNIT_PATH,
  openItem,
  selectScreenAction,
} from './unitSteps';

/** Fractions of the displayed page. No rotation or reflection maps the stroke onto itself. */
const STROKE_BOUNDS = { left: 0.15, top: 0.2, right: 0.4, bottom: 0.3 };

async function openPdf(page: Page, bytes: Uint8Array): Promise<void> {
  await installApp(page, 'demo', EMPTY_UNIT_PATH);
  await addFiles(page, [createFile('Worksheet.pdf', bytes)]);
  await openItem(page, 'Worksheet');
  await page.getByTestId('pdf-page-1').waitFor();
}

async function exportPdf(page: Page): Promise<Buffer> {
  return (await captureSharedFile(page, () => selectScreenAction(page, 'Share as PDF with ink')))
    .buffer;
}

/** Renders a page with Poppler, and returns the bounds of what differs from `original`'s page. */
function findInkBounds(
  exported: Buffer,
  original: Buffer,
  pageNumber: number,
): typeof STROKE_BOUNDS {
  const options = ['-png', '-cropbox', '-r', '72', '-f', `${pageNumber}`, '-singlefile', '-'];
  const renderPage = (input: Buffer): PNG =>
    PNG.sync.read(execFileSync('pdftoppm', options, { input }));
  const { data, width, height } = renderPage(exported);
  const originalData = renderPage(original).data;
  const changedIndexes = [...Array(width * height).keys()].filter(
    (index) => data[index * 4] !== originalData[index * 4],
  );
  const xValues = changedIndexes.map((index) => (index % width) / width);
  const yValues = changedIndexes.map((index) => Math.floor(index / width) / height);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

test('exported ink is where it was drawn, for each rotation of a cropped page', async ({
  page,
}) => {
  const original = Buffer.from(await createRotatedPdf());
  await openPdf(page, original);
  for (const pageIndex of ROTATIONS.keys()) {
    if (pageIndex > 0) await getButton(page, 'Next page').click();
    const pdfPage = page.getByTestId(`pdf-page-${pageIndex + 1}`);
    await pdfPage.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await pdfPage.boundingBox())!;
    const { left, top, right, bottom } = STROKE_BOUNDS;
    const ends = [
      { x: x + left * width, y: y + top * height },
      { x: x + right * width, y: y + bottom * height },
    ];
    await drawWithPen(page, tracePolyline(ends));
    await expect(getInkPaths(page, pageIndex).first()).toBeAttached();
  }

  const exported = await exportPdf(page);

  for (const [pageIndex, rotation] of ROTATIONS.entries()) {
    const bounds = findInkBounds(exported, original, pageIndex + 1);
    for (const edge of ['left', 'top', 'right', 'bottom'] as const) {
      expect(Math.abs(bounds[edge] - STROKE_BOUNDS[edge]), `${edge} at ${rotation}°`).toBeLessThan(
        0.01,
      );
    }
  }
});

test('the export of a PDF that restricts editing keeps its text, and adds no bitmap', async ({
  page,
}) => {
  await openPdf(page, await createPdf({ passwords: { ownerPassword: 'owner' } }));
  await scribbleOnPage(page);

  const input = await exportPdf(page);

  expect(execFileSync('pdftotext', ['-', '-'], { input }).toString()).toContain('Page 1');
  expect(input.toString('latin1')).not.toContain('/Subtype /Image');
});

test('the exported page shows through the transparent pixels of a PNG', async ({ page }) => {
  const image = new PNG({ width: 60, height: 60 });
  // The upper half is opaque red, and the lower half stays transparent black.
  image.data.fill(Uint8Array.of(255, 0, 0, 255), 0, image.data.length / 2);
  await openPdf(page, await createPdf());
  await insertImageFile(page, createFile('Stamp.png', PNG.sync.write(image)));
  await expect(page.getByTestId('rotation-handle')).toBeVisible();

  const { data, width, height } = rasterizePdfPage(await exportPdf(page), 0, 200);

  const columnColors = Array.from({ length: height }, (_, y) => {
    const offset = (y * width + width / 2) * 4;
    return data.subarray(offset, offset + 3).join();
  });
  expect(columnColors).toContain('255,0,0');
  expect(columnColors).not.toContain('0,0,0');
});

test('the PDF page and its ink have the same bounds after a pinch', async ({ page }) => {
  await openPdf(page, await createPdf());
  const getWidth = async (): Promise<number> => (await getInkPage(page).boundingBox())!.width;
  const initialWidth = await getWidth();

  await dragFingers(
    page,
    tracePolyline([
      { x: 560, y: 450 },
      { x: 450, y: 450 },
    ]),
    tracePolyline([
      { x: 640, y: 450 },
      { x: 750, y: 450 },
    ]),
  );

  await expect.poll(getWidth).toBeGreaterThan(initialWidth * 2);
  await expect(async () => {
    const inkBox = (await getInkPage(page).boundingBox())!;
    const pdfBox = (await page.getByTestId('pdf-page-1').boundingBox())!;
    for (const key of ['x', 'y', 'width', 'height'] as const)
      expect(pdfBox[key]).toBeCloseTo(inkBox[key], 0);
  }).toPass();
});

test('a PDF reopens at the page that was jumped to, with its ink', async ({ page }) => {
  await installApp(page, 'demo', DEMO_PDF_PATH);
  await getButton(page, /Go to page$/).click();
  await page.getByLabel('Page number').fill('9');
  await getButton(page, 'Go').click();
  await page.getByTestId('pdf-page-9').waitFor();
  await scribbleOnPage(page, 8);
  await expect(getInkPaths(page, 8).first()).toBeAttached();

  await restartApp(page, DEMO_PDF_PATH);

  await expect(page.getByTestId('pdf-page-9')).toBeVisible();
  await expect(getInkPaths(page, 8).first()).toBeAttached();
});
