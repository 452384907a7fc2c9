import type { Locator, Page } from '@playwright/test';

import { demoGroupIds } from '@/dev/demo/ids';

import { createPdf } from '../fixtures/pdf';
import { createPresentation } from '../fixtures/presentation';
import { dragFingers, sendTouchEvent, tracePolyline } from './pen';
import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  selectMenuItem,
  test,
} from './preview';
import * as steps from './unitSteps';
import {
  addFiles,
  createFile,
  DEMO_UNIT_PATH,
  EMPTY_UNIT_PATH,
  openItem,
  selectItemAction,
} from './unitSteps';

function getItems(page: Page): Locator {
  return page.getByRole('listitem').filter({ visible: true });
}

async function downloadOriginals(page: Page, titles: string[]): Promise<Buffer[]> {
  const buffers = [];
  for (const title of titles) {
    await getButton(page, `Options for ${title}`).click();
    const shareItem = page.getByRole('menuitem', { name: /^Share( the original)?$/ });
    buffers.push((await captureSharedFile(page, () => shareItem.click())).buffer);
  }
  return buffers;
}

test('acceptance 10: a shared unit imports into a second installation with every material', async ({
  page,
  browser,
}) => {
  const fileTitles = ['Worksheet', 'Deck', 'Graph', 'Experiment'];
  await installApp(page, 'demo', DEMO_UNIT_PATH);
  await addFiles(page, [
    createFile('Worksheet.pdf', await createPdf({ pageCount: 2 })),
    createFile('Deck.pptx', createPresentation(['One'])),
    createFile('Graph.png', steps.createGraphImage()),
    createFile('Experiment.mp4', Uint8Array.of(0, 0, 0, 24)),
  ]);
  await steps.addLink(page, 'Applet');
  await expect(getItems(page)).toHaveCount(8);
  const expectedRows = await getItems(page).allTextContents();
  const expectedBuffers = await downloadOriginals(page, fileTitles);
  await getButton(page, 'Share as a file').click();
  const unitFile = await steps.confirmShare(page);

  const colleaguePage = await browser.newPage();
  await installApp(colleaguePage, 'demo', `/group/${demoGroupIds.eso4C}`);
  await steps.pickUnitFile(colleaguePage, unitFile);
  await getButton(colleaguePage, 'Import unit').click();

  await expect(getItems(colleaguePage)).toHaveText(expectedRows);
  expect(await downloadOriginals(colleaguePage, fileTitles)).toEqual(expectedBuffers);
  await colleaguePage.close();
});

test('a corrupt unit file cannot be read', async ({ page }) => {
  await installApp(page, 'demo', `/group/${demoGroupIds.eso4C}`);
  await steps.pickUnitFile(page, createFile('Unit.pautaunit', Uint8Array.of(80, 75, 3, 4)));
  await expect(getText(page, 'This unit file cannot be read')).toBeVisible();
});

test('dragging the handle of a material reorders it', async ({ page }) => {
  await installApp(page, 'demo', DEMO_UNIT_PATH);
  const { x, y } = (await getButton(page, 'Reorder Warm-up').boundingBox())!;

  await dragFingers(
    page,
    tracePolyline([
      { x: x + 22, y: y + 22 },
      { x: x + 22, y: y + 190 },
    ]),
  );

  await expect(getItems(page)).toHaveText([/^The balance method/, /^Equations/, /^Warm-up/]);
});

test('dragging a material to the edge scrolls the list', async ({ page }) => {
  await page.setViewportSize({ width: 1194, height: 280 });
  await installApp(page, 'demo', DEMO_UNIT_PATH);
  const { x, y } = (await getButton(page, 'Reorder Warm-up').boundingBox())!;
  const start = { x: x + 22, y: y + 22 };

  await sendTouchEvent(page, 'touchStart', [start]);
  for (const point of tracePolyline([start, { ...start, y: 270 }]))
    await sendTouchEvent(page, 'touchMove', [point]);
  await expect(getText(page, /in this order/)).toBeInViewport();
  await sendTouchEvent(page, 'touchEnd', []);

  await expect(getItems(page).last()).toHaveText(/^Warm-up/);
});

test('Undo restores a deleted material', async ({ page }) => {
  await installApp(page, 'demo', DEMO_UNIT_PATH);
  await selectItemAction(page, 'The balance method', 'Delete');
  await expect(getItems(page)).toHaveCount(2);

  await getButton(page, 'Undo').click();

  await expect(getItems(page)).toHaveText([/^Warm-up/, /^The balance method/, /^Equations/]);
});

test('copying a unit from another level gives notice of the dropped criteria', async ({ page }) => {
  await installApp(page, 'demo', `/group/${demoGroupIds.eso4C}`);
  await getButton(page, 'Copy from another group or year').click();
  await getButton(page, /^Unit:/).click();
  await selectMenuItem(page, 'Linear equations');

  await expect(getText(page, /criteria are left out/)).toBeVisible();
  await getButton(page, 'Copy').click();

  await expect(getItems(page).last()).toHaveText(/Linear equations3 materials$/);
});

test('a PowerPoint file is shown slide by slide', async ({ page }) => {
  await installApp(page, 'demo', EMPTY_UNIT_PATH);
  await addFiles(page, [createFile('Deck.pptx', createPresentation(['Ratios', 'Percentages']))]);
  await openItem(page, 'Deck');
  const slide = page.frameLocator('iframe[title="Deck"]').locator('body');
  await expect(slide).toHaveText('Ratios');

  await getButton(page, 'Next page').click();

  await expect(slide).toHaveText('Percentages');
});

test('a note is written in Markdown and shown formatted', async ({ page }) => {
  await installApp(page, 'demo', EMPTY_UNIT_PATH);
  await steps.chooseSource(page, 'note');
  await page.getByLabel('Title', { exact: true }).fill('Summary');
  await page.getByLabel('Text', { exact: true }).fill('Rule of three');
  await getButton(page, 'Heading').click();
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue('## Rule of three');
  await getButton(page, 'Create').click();

  await openItem(page, 'Summary');

  await expect(getText(page, 'Rule of three')).toBeVisible();
});
