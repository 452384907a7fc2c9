import type { Page } from '@playwright/test';

import { createDemoId, demoGroupIds } from '@/dev/demo/ids';

import { dragFingers, getInkPaths, scribbleOnPage, tracePolyline } from './pen';
import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  selectMenuItem,
  test,
} from './preview';

async function startClass(page: Page): Promise<void> {
  await getButton(page, /^(Start|Resume) class$/).click();
  await expect(getButton(page, 'End')).toBeVisible();
}

async function openPageFour(page: Page): Promise<void> {
  await installApp(page, 'demo');
  await startClass(page);
  await expect(page.getByRole('radiogroup', { name: 'Materials' }).getByRole('radio')).toHaveCount(
    3,
  );
  await page.getByRole('radio', { name: 'The balance method' }).click();
  for (const pageNumber of [2, 3, 4]) {
    await getButton(page, 'Next page').click();
    await expect(getText(page, `${pageNumber} / 12`)).toBeVisible();
  }
}

async function expectPageFour(page: Page): Promise<void> {
  await expect(page.getByRole('radio', { name: 'The balance method' })).toBeChecked();
  await expect(getText(page, 'Page 4 of 12')).toBeVisible();
}

test('acceptance 5: an ended class starts again at material 2, page 4', async ({ page }) => {
  await openPageFour(page);
  await getButton(page, 'End').click();
  await getButton(page, 'End class').click();
  await expect(getButton(page, 'End')).toBeHidden();

  await startClass(page);
  await expectPageFour(page);
});

test('acceptance 5: a class that was not ended resumes after a restart', async ({ page }) => {
  await openPageFour(page);
  await restartApp(page, '/');

  await getButton(page, 'Back to the class with 2º ESO B').click();
  await expectPageFour(page);
});

test('class mode: continues from where the previous lesson stopped', async ({ page }) => {
  await installApp(page, 'demo');
  await startClass(page);
  await getButton(page, 'Continue there').click();
  await expectPageFour(page);
});

test('class mode: Next page continues into the next material', async ({ page }) => {
  await installApp(page, 'demo');
  await startClass(page);
  await getButton(page, 'Next page').click();
  await expect(getText(page, 'Page 1 of 12')).toBeVisible();
});

test('class mode: swipes cross between a note and a PDF', async ({ page }) => {
  await installApp(page, 'demo');
  await startClass(page);
  const leftwardSwipe = tracePolyline([
    { x: 600, y: 420 },
    { x: 300, y: 420 },
  ]);
  await dragFingers(page, leftwardSwipe);
  await expect(page.getByTestId('pdf-page-1')).toBeVisible();

  // One finger writes on a PDF until a stylus has been used.
  const rightwardSwipe = leftwardSwipe.toReversed();
  await dragFingers(
    page,
    rightwardSwipe,
    rightwardSwipe.map(({ x, y }) => ({ x, y: y + 80 })),
  );
  await expect(page.getByRole('radio', { name: 'Warm-up' })).toBeChecked();
});

test('class mode: writing on a blank page is kept in the group’s board', async ({ page }) => {
  await installApp(page, 'demo');
  await startClass(page);
  await getButton(page, 'Blank page').click();
  await scribbleOnPage(page);
  await expect(getInkPaths(page)).not.toHaveCount(0);

  await getButton(page, 'Blank page').click();
  await expect(getText(page, '2 / 2')).toBeVisible();
});

test('class mode: a tool opens over the lesson and returns to its page', async ({ page }) => {
  await openPageFour(page);
  await getButton(page, 'Class tools').click();
  await selectMenuItem(page, 'Prize wheel');
  await expect(page).toHaveURL(new RegExp(`/tool/wheel.*${demoGroupIds.eso2B}`));
  await getButton(page, 'Back').click();
  await expectPageFour(page);
});

test('class mode: the notebook of the group in class opens with the lesson panel', async ({
  page,
}) => {
  await installApp(page, 'demo', `/notebook/${createDemoId('notebook:equations')}`);
  await expect(getText(page, /Practice in pairs/)).toBeVisible();
});
