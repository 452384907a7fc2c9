import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { en } from '@/core/i18n/en';
import { createDemoId } from '@/dev/demo/ids';

import { readOutline } from '../fixtures/pdfOutline';
import { createNotebookInApp } from './notebookSteps';
import { getBox, getBoxCenter, getInkPage, getInkPaths, scribbleOnPage } from './pen';
import {
  getPaperColor,
  measureMarkAgreement,
  rasterizePdfPage,
  type Bitmap,
} from './pixelComparison';
import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  pickFiles,
  restartApp,
  selectMenuItem,
  setCondition,
  test,
  type TestFile,
} from './preview';

const EQUATIONS_PATH = `/notebook/${createDemoId('notebook:equations')}`;

/** The floating toolbar casts its shadow on the top of the page. */
const WITHOUT_SHADOWS = '* { box-shadow: none !important }';

async function exportPdf(page: Page): Promise<TestFile> {
  await getButton(page, 'Export or print').click();
  return captureSharedFile(page, () => getButton(page, 'Export PDF').click());
}

async function addPage(page: Page, pageNumber: number): Promise<void> {
  await getButton(page, 'Add page').click();
  await expect(getText(page, `Page ${pageNumber} of ${pageNumber} · Saved`)).toBeVisible();
}

async function selectPageOption(page: Page, name: string): Promise<void> {
  await getButton(page, 'More options').click();
  await selectMenuItem(page, name);
}

test('acceptance 8: a notebook with 3 pages, one bookmarked, exports a 3-page PDF', async ({
  page,
}) => {
  await createNotebookInApp(page, 'Algebra', 'Blank');
  await scribbleOnPage(page, 0);
  await addPage(page, 2);
  await scribbleOnPage(page, 1);
  await page.getByRole('switch', { name: 'Bookmark this page' }).click();
  await addPage(page, 3);
  await scribbleOnPage(page, 2);

  const { name, buffer } = await exportPdf(page);
  const pdf = await PDFDocument.load(buffer);
  expect(name).toBe('Algebra.pdf');
  expect(pdf.getPageCount()).toBe(3);
  expect(readOutline(pdf)).toEqual([{ title: 'Page 2', pageIndex: 1 }]);
  const hasInk = [0, 1, 2].map((pageIndex) =>
    rasterizePdfPage(buffer, pageIndex, 600).data.some((value) => value < 128),
  );
  expect(hasInk).toEqual([true, true, true]);
});

test('notebook: reopens after a restart at the same page, with its ink and bookmark', async ({
  page,
}) => {
  await createNotebookInApp(page);
  await addPage(page, 2);
  await scribbleOnPage(page, 1);
  await selectPageOption(page, 'Add a named bookmark');
  await page.getByLabel('Bookmark name').fill('Proof');
  await getButton(page, 'Save').click();

  await restartApp(page, '/notebooks');
  await getButton(page, /^Algebra/).click();
  await expect(getText(page, 'Page 2 of 2 · Saved')).toBeVisible();
  await expect(getInkPaths(page, 1).first()).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Bookmark this page' })).toBeChecked();
});

test('notebook: an inserted image survives a restart and is in the PDF, with its transparency', async ({
  page,
}) => {
  const image = new PNG({ width: 60, height: 60 });
  // The top half is black, and the bottom half stays transparent.
  image.data.fill(Buffer.from([0, 0, 0, 255]), 0, image.data.length / 2);
  await createNotebookInApp(page, 'Algebra', 'Blank');
  await getButton(page, en.ink.image.insert).click();
  await pickFiles(page, [{ name: 'black.png', buffer: PNG.sync.write(image) }], () =>
    selectMenuItem(page, en.ink.image.library),
  );
  await getInkPage(page).locator('image, img').first().waitFor({ state: 'attached' });

  await restartApp(page);
  const imageBox = await getBox(getInkPage(page).getByTestId('ink-image'));
  const pageBox = await getBox(getInkPage(page));
  const { data, width } = rasterizePdfPage((await exportPdf(page)).buffer, 0, 200);
  const blackPixelCount = data.filter((value, offset) => offset % 4 === 0 && value < 16).length;
  const side = (width * imageBox.width) / pageBox.width;
  expect(blackPixelCount / side ** 2).toBeCloseTo(0.5, 1);
});

test('notebook: undo reverts a page deletion and then the stroke before it', async ({ page }) => {
  await createNotebookInApp(page);
  await addPage(page, 2);
  await scribbleOnPage(page, 1);
  await selectPageOption(page, 'Delete page');
  await expect(getText(page, 'Page 1 of 1 · Saved')).toBeVisible();

  const undoButton = page.getByRole('button', { name: 'Undo' }).first();
  await undoButton.click();
  await expect(getInkPaths(page, 1).first()).toBeAttached();
  await undoButton.click();
  await expect(getInkPaths(page, 1)).toHaveCount(0);
});

test('notebook: a thumbnail opens its page', async ({ page }) => {
  await installApp(page, 'demo', EQUATIONS_PATH);
  await getButton(page, 'Page 1').click();
  await expect(getInkPage(page, 0)).toBeInViewport({ ratio: 0.5 });
});

test('notebook: holding and dragging a page reorders it', async ({ page }) => {
  await installApp(page, 'demo', EQUATIONS_PATH);
  await getButton(page, 'All pages').click();
  const getOverviewPage = (name: string) =>
    page.getByRole('dialog').getByRole('button', { name, exact: true });
  await getOverviewPage('Page 1').hover();
  await page.mouse.down();
  await page.getByTestId('dragged-page').waitFor();
  const target = await getBoxCenter(getOverviewPage('Page 4'));
  await page.mouse.move(target.x, target.y, { steps: 4 });
  await page.mouse.up();

  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await expect(getButton(page, 'Introduction Page 4')).toBeVisible();
});

test('notebook: selected pages move to another notebook', async ({ page }) => {
  await installApp(page, 'demo', EQUATIONS_PATH);
  await getButton(page, 'All pages').click();
  await getButton(page, 'Select').click();
  for (const name of ['Page 1', 'Page 2'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await getButton(page, 'Move to another notebook').click();
  await getButton(page, /^Tutoring/).click();

  await restartApp(page, '/notebooks');
  await expect(getButton(page, /^Equations 12 pages/)).toBeVisible();
  await expect(getButton(page, /^Tutoring 4 pages/)).toBeVisible();
});

test('notebook: searching a bookmark opens its page', async ({ page }) => {
  await installApp(page, 'demo', '/notebooks');
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await page.getByRole('switch', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('intro');
  await expect(getButton(page, /^Worked example/)).toBeHidden();
  await getButton(page, /^Introduction/).click();
  await expect(getText(page, 'Page 1 of 14 · Saved')).toBeVisible();
});

test('notebook: an export with full storage shows an error and can be retried', async ({
  page,
}) => {
  await createNotebookInApp(page);
  await getButton(page, 'Export or print').click();
  await setCondition(page, 'storage', 'full');
  await getButton(page, 'Export PDF').click();
  await expect(getText(page, /no storage space left/)).toBeVisible();

  await setCondition(page, 'storage', 'available');
  const { name } = await captureSharedFile(page, () => getButton(page, 'Export PDF').click());
  expect(name).toBe('Algebra.pdf');
});

test.describe('with a whole page in view', () => {
  test.use({ viewport: { width: 834, height: 1400 }, deviceScaleFactor: 2 });

  const papers = [
    ['Blank'],
    ['Lined', 'Yes'],
    ['Grid', 'No'],
    ['Dotted', 'Wide'],
    ['Music', 'Cream'],
  ];

  test('notebook: the PDF matches the screen for every paper type', async ({ page }) => {
    await createNotebookInApp(page);
    const screenshots: Bitmap[] = [];
    for (const [pageIndex, optionNames] of papers.entries()) {
      if (pageIndex > 0) await addPage(page, pageIndex + 1);
      await selectPageOption(page, 'Change paper');
      for (const name of optionNames) await page.getByRole('radio', { name, exact: true }).click();
      await getButton(page, 'Apply').click();
      await scribbleOnPage(page, pageIndex);
      await getInkPaths(page, pageIndex).first().waitFor();
      screenshots.push(
        PNG.sync.read(await getInkPage(page, pageIndex).screenshot({ style: WITHOUT_SHADOWS })),
      );
    }

    const { buffer } = await exportPdf(page);
    for (const [pageIndex, screenshot] of screenshots.entries()) {
      const paperName = papers[pageIndex]?.[0];
      const printed = rasterizePdfPage(buffer, pageIndex, screenshot.width);
      const otherPaper = screenshots.at(pageIndex - 1) ?? screenshot;
      expect(getPaperColor(printed), paperName).toEqual(getPaperColor(screenshot));
      expect(measureMarkAgreement(printed, screenshot), paperName).toBeGreaterThan(0.99);
      expect(measureMarkAgreement(printed, otherPaper), paperName).toBeLessThan(0.7);
    }
  });
});
