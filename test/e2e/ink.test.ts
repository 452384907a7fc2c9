import type { Page } from '@playwright/test';

import {
  createImageFile,
  dragHandle,
  drawOnPage,
  getToolButton,
  insertImageFile,
  tracePagePath,
} from './inkSteps';
import { createNotebookInApp } from './notebookSteps';
import {
  dragFingers,
  drawWithPen,
  getBox,
  getInkPage,
  getInkPaths,
  sendTouchEvent,
  tracePolyline,
} from './pen';
import {
  expect,
  getButton,
  getText,
  restartApp,
  runCommand,
  selectMenuItem,
  setCondition,
  test,
} from './preview';

async function drawWithRisingPressure(page: Page): Promise<void> {
  const points = await tracePagePath(page, 100, 100, 400, 100);
  await drawWithPen(
    page,
    points.map((point, index) => ({ ...point, pressure: (index + 1) / points.length })),
  );
}

async function countPolylines(page: Page): Promise<number> {
  const data = await getInkPaths(page).evaluateAll((paths) =>
    paths.map((path) => path.getAttribute('d')),
  );
  return data.join('').split('M').length - 1;
}

async function getInkBox(page: Page) {
  return getBox(getInkPaths(page).first());
}

test.beforeEach(({ page }) => createNotebookInApp(page));

for (const stylusModule of ['present', 'absent']) {
  test(`notebook: the fountain pen follows pressure, with the stylus module ${stylusModule}`, async ({
    page,
  }) => {
    await setCondition(page, 'stylusModule', stylusModule);
    await restartApp(page);
    await drawWithRisingPressure(page);
    await expect.poll(() => getInkPaths(page).count()).toBeGreaterThan(5);
  });
}

test('notebook: the ballpoint has one width and remembers its color across a restart', async ({
  page,
}) => {
  await getToolButton(page, 'Ballpoint').click();
  await page.getByRole('radio', { name: 'Red' }).click();
  await restartApp(page);
  await drawWithRisingPressure(page);
  await expect(getInkPaths(page)).toHaveCount(1);
  await expect(getInkPaths(page)).toHaveAttribute('stroke', '#DC2626');
});

test('notebook: both highlighters are translucent and under earlier ink', async ({ page }) => {
  await drawOnPage(page, 100, 100, 400, 100);
  for (const name of ['Highlighter', 'Fine highlighter']) {
    await getToolButton(page, name).click();
    await drawOnPage(page, 100, 100, 400, 110);
  }
  await expect
    .poll(() =>
      getInkPaths(page).evaluateAll((paths) =>
        paths.map((path) => path.getAttribute('stroke-opacity')),
      ),
    )
    .toEqual(['0.4', '0.4', '1']);
});

test('notebook: holding the pen snaps a sketch to a rectangle', async ({ page }) => {
  const sketch = await tracePagePath(page, 100, 100, 400, 104, 396, 250, 103, 246, 101, 106);
  const liveTail = getInkPage(page).getByTestId('live-ink').locator('path').nth(1);
  await drawWithPen(page, sketch, () => expect(liveTail).toHaveAttribute('d', /^(M[^M]+){4}$/));
  await expect(getInkPaths(page)).toHaveAttribute('d', /^M\d+ \d+l \d+ 0 0 \d+ -\d+ 0 0 -\d+$/);
});

test('notebook: a palm leaves no mark and does not scroll while the pen writes', async ({
  page,
}) => {
  const pageBox = await getBox(getInkPage(page));
  const palmPath = await tracePagePath(page, 500, 500, 500, 300);
  await sendTouchEvent(page, 'touchStart', palmPath.slice(0, 1));
  await drawWithPen(page, await tracePagePath(page, 100, 100, 400, 100), () =>
    sendTouchEvent(page, 'touchMove', palmPath.slice(-1)),
  );
  await sendTouchEvent(page, 'touchEnd');
  await expect.poll(() => countPolylines(page)).toBe(1);
  expect((await getInkBox(page)).height).toBeLessThan(10);
  expect(await getBox(getInkPage(page))).toEqual(pageBox);
});

test('notebook: a finger draws, and a two-finger tap undoes', async ({ page }) => {
  await dragFingers(page, await tracePagePath(page, 100, 100, 400, 200));
  await expect(getInkPaths(page)).toHaveCount(1);
  const fingers = [
    ...(await tracePagePath(page, 300, 400)),
    ...(await tracePagePath(page, 380, 400)),
  ];
  await Promise.all([
    sendTouchEvent(page, 'touchStart', fingers),
    sendTouchEvent(page, 'touchEnd'),
  ]);
  await expect(getInkPaths(page)).toHaveCount(0);
  await getButton(page, 'Redo').click();
  await expect(getInkPaths(page)).toHaveCount(1);
});

test('notebook: a pinch zooms without a mark, and ink lands under the pen', async ({ page }) => {
  await dragFingers(
    page,
    await tracePagePath(page, 380, 300, 250, 300),
    await tracePagePath(page, 420, 300, 550, 300),
  );
  await getButton(page, /^Zoom \d{3}%/).waitFor();
  await drawWithPen(
    page,
    tracePolyline([
      { x: 500, y: 400 },
      { x: 700, y: 400 },
    ]),
  );
  await expect(getInkPaths(page)).toHaveCount(1);
  const { x, y, width, height } = await getInkBox(page);
  expect(Math.hypot(x + width / 2 - 600, y + height / 2 - 400)).toBeLessThan(2);
});

test('notebook: a mouse wheel scrolls the pages', async ({ page }) => {
  const { x, y } = await getBox(getInkPage(page));
  await page.mouse.move(x + 100, y + 200);
  await page.mouse.wheel(0, 120);
  await expect.poll(async () => Math.round(y - (await getBox(getInkPage(page))).y)).toBe(120);
});

test('notebook: pulling past the last page with two fingers adds one', async ({ page }) => {
  const paths = [500, 620].map((x) =>
    tracePolyline(
      [
        { x, y: 820 },
        { x, y: 150 },
      ],
      20,
    ),
  );
  await dragFingers(page, ...paths);
  await dragFingers(page, ...paths);
  await expect(page.getByRole('img', { name: /^Page \d of 2$/ })).toBeAttached();
});

test('notebook: the eraser splits a stroke, or removes it whole', async ({ page }) => {
  await drawOnPage(page, 100, 200, 400, 200);
  await runCommand(page, 'doubleTapPencil');
  for (const [mode, x, expectedCount] of [
    ['Partial', 250, 2],
    ['Stroke', 150, 1],
  ] as const) {
    await getButton(page, /^(Whole stroke|Partial)$/).click();
    await page.getByRole('radio', { name: mode }).click();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('radio', { name: mode })).toBeHidden();
    await drawOnPage(page, x, 150, x, 250);
    await expect.poll(() => countPolylines(page)).toBe(expectedCount);
  }
});

test('notebook: the lasso moves, cuts and pastes writing', async ({ page }) => {
  await drawOnPage(page, 150, 200, 250, 240);
  const { x } = await getInkBox(page);
  await getToolButton(page, 'Lasso').click();
  await drawOnPage(page, 120, 170, 280, 170, 280, 270, 120, 270);
  await drawOnPage(page, 200, 220, 400, 220);
  await expect.poll(async () => Math.round((await getInkBox(page)).x - x)).toBe(200);
  await getButton(page, 'Cut').click();
  await expect(getInkPaths(page)).toHaveCount(0);
  await getButton(page, 'Paste').click();
  await expect(getInkPaths(page)).toHaveCount(1);
});

test('notebook: an image is resized, cropped and rotated, and survives a restart', async ({
  page,
}) => {
  const image = getInkPage(page).getByTestId('ink-image');
  await insertImageFile(page, createImageFile());
  const { width, height } = await getBox(image);
  await dragHandle(page, 'corner-handle-2', -width / 2, -height / 2);
  await getButton(page, 'Crop').click();
  await dragHandle(page, 'corner-handle-2', 0, -height / 4);
  await getButton(page, 'Done').click();
  await dragHandle(page, 'rotation-handle', -100, -(height / 8 + 30));
  await restartApp(page);
  expect(await getBox(image)).toMatchObject({
    width: expect.closeTo(height / 4, 0),
    height: expect.closeTo(width / 2, 0),
  });
});

test('notebook: an unreadable image and a denied camera are explained', async ({ page }) => {
  await insertImageFile(page, { name: 'broken.png', buffer: Buffer.from('not an image') });
  await expect(getText(page, 'This image can’t be read. Choose another one.')).toBeVisible();
  await setCondition(page, 'camera', 'denied');
  await getButton(page, 'Insert image').click();
  await selectMenuItem(page, 'Take a photo');
  await expect(getText(page, 'Camera access needed')).toBeVisible();
});

test('notebook: the laser fades and leaves no ink', async ({ page }) => {
  const laser = getInkPage(page).getByTestId('laser');
  await getToolButton(page, 'Laser pointer').click();
  await drawWithPen(page, await tracePagePath(page, 100, 100, 400, 200), () =>
    expect(laser).toHaveCSS('opacity', '1'),
  );
  await expect(laser).toHaveCSS('opacity', '0');
  await expect(getInkPaths(page)).toHaveCount(0);
});

test('notebook: full storage pauses writing, and the stroke is saved once there is space', async ({
  page,
}) => {
  const banner = getText(page, 'Your last stroke isn’t saved');
  await setCondition(page, 'storage', 'full');
  await drawOnPage(page, 100, 300, 400, 340);
  await expect(banner).toBeVisible();
  await expect(getInkPaths(page)).toHaveCount(1);
  await drawOnPage(page, 100, 400, 400, 440);
  await setCondition(page, 'storage', 'available');
  await expect(banner).toBeHidden();
  await restartApp(page);
  await expect.poll(() => countPolylines(page)).toBe(1);
});

test('notebook: every tool is within reach on a 360 dp phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await expect(page.getByRole('toolbar', { name: 'Writing tools' })).toBeInViewport({ ratio: 1 });
  await getToolButton(page, 'Highlighter').click();
  await getButton(page, 'Tool options').click();
  await page.getByRole('radio', { name: 'Fine highlighter' }).click();
  await getButton(page, 'Close').click();
  await expect(getToolButton(page, 'Fine highlighter')).toBeChecked();
});
