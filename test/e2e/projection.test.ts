import type { Locator, Page } from '@playwright/test';

import { createDemoId } from '@/dev/demo/ids';

import { createPresentation } from '../fixtures/presentation';
import { connectDisplay } from './display';
import { drawWithPen, getInkPaths, scribbleOnPage, tracePolyline } from './pen';
import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  selectMenuItem,
  setCondition,
  test,
} from './preview';
import {
  addFiles,
  addLink,
  createFile,
  createGraphImage,
  DEMO_PDF_PATH,
  DEMO_UNIT_PATH,
  LINK_URL,
} from './unitSteps';

const NOTEBOOK_PATH = `/notebook/${createDemoId('notebook:equations')}`;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=switch], [role=radio], [role=dialog], [role=status], video[controls]';
const TEACHER_TEXT = /Practice in pairs|exercises 7 to 12|Collect the trip forms|min left|2º ESO B/;

const getNeutralScreen = (display: Page): Locator => display.getByTestId('neutral-screen');
const getLiveInk = (display: Page): Locator => display.getByTestId('live-ink');
const getInk = (display: Page): Locator => display.getByTestId('committed-ink');

async function expectAudienceOnly(display: Page): Promise<void> {
  await expect(getNeutralScreen(display)).toBeHidden();
  await expect(display.locator(CONTROL_SELECTOR)).toHaveCount(0);
  await expect(display.locator('body')).not.toContainText(TEACHER_TEXT);
}

async function projectScreen(page: Page, path: string): Promise<Page> {
  await installApp(page, 'demo', path);
  const display = await connectDisplay(page);
  await getButton(page, 'Project').click();
  await expect(getLiveInk(display)).toBeAttached();
  return display;
}

test('projection: every kind of material appears with no control and no teacher text', async ({
  page,
  context,
}) => {
  await context.route(LINK_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Applet</h1>' }),
  );
  await installApp(page, 'demo', DEMO_UNIT_PATH);
  await addFiles(page, [
    createFile('Graph.png', createGraphImage()),
    createFile('Deck.pptx', createPresentation(['First slide'])),
    createFile('Clip.mp4', new Uint8Array(64)),
  ]);
  await addLink(page, 'Applet');
  await restartApp(page, '/');
  const display = await connectDisplay(page);
  await getButton(page, 'Start class').click();

  await expect(getText(page, /Practice in pairs/)).toBeVisible();

  const expectedContent = {
    'Warm-up': display.getByText('Think of a number'),
    'The balance method': display.locator('canvas'),
    Equations: getInk(display).locator('path'),
    Graph: display.locator('img, image'),
    Deck: display.frameLocator('iframe').getByText('First slide'),
    Clip: display.locator('video').or(display.getByText('Clip')),
    Applet: display.frameLocator('iframe').getByText('Applet'),
  };
  for (const [title, content] of Object.entries(expectedContent)) {
    await page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
    await expect(content.first(), title).toBeAttached();
    await expectAudienceOnly(display);
  }
});

test('projection: a notebook stays private until Project is pressed', async ({ page }) => {
  await installApp(page, 'demo', NOTEBOOK_PATH);
  const display = await connectDisplay(page);
  await expect(getNeutralScreen(display)).toBeVisible();

  await getButton(page, 'Project').click();
  await expectAudienceOnly(display);
});

test('projection: ink appears while it is written', async ({ page }) => {
  const display = await projectScreen(page, DEMO_PDF_PATH);
  await expect(display.locator('canvas')).toBeVisible();
  const drawnPaths = getLiveInk(display).locator('path:not([d="M0 0"])');
  await expect(drawnPaths).toHaveCount(0);

  const points = tracePolyline([
    { x: 400, y: 400 },
    { x: 600, y: 460 },
  ]);
  await drawWithPen(page, points, () => expect(drawnPaths).not.toHaveCount(0));
});

test('projection: the laser shows on the display and leaves no ink', async ({ page }) => {
  const display = await projectScreen(page, DEMO_PDF_PATH);
  await page.getByLabel('Laser').click();
  const points = tracePolyline([
    { x: 400, y: 400 },
    { x: 600, y: 460 },
  ]);
  await drawWithPen(page, points, () =>
    expect(display.getByTestId('laser')).toHaveCSS('opacity', '1'),
  );

  await expect(display.getByTestId('laser')).toHaveCSS('opacity', '0');
  await expect(getInkPaths(page)).toHaveCount(0);
});

test('projection: blank shows the neutral screen', async ({ page }) => {
  const display = await projectScreen(page, NOTEBOOK_PATH);
  await page.getByLabel('Blank the projector').click();
  await expect(getNeutralScreen(display)).toBeVisible();
});

test('projection: freeze holds back new ink until it is released', async ({ page }) => {
  const display = await projectScreen(page, DEMO_PDF_PATH);
  await page.getByLabel('Freeze the projector').click();
  await expect(getLiveInk(display)).not.toBeAttached();
  await scribbleOnPage(page);
  await expect(getInkPaths(page)).not.toHaveCount(0);
  // Blank must not discard the frozen picture.
  await page.getByLabel('Blank the projector').click();
  await expect(getNeutralScreen(display)).toBeVisible();
  await page.getByLabel('Blank the projector').click();
  await expect(getNeutralScreen(display)).toBeHidden();
  await expect(getInk(display).locator('path')).toHaveCount(0);

  await page.getByLabel('Freeze the projector').click();
  await expect(getInk(display).locator('path')).not.toHaveCount(0);
});

test('projection: the same page returns after unplugging', async ({ page }) => {
  const display = await projectScreen(page, NOTEBOOK_PATH);
  const expectedPath = await getInk(display).locator('path').first().getAttribute('d');
  await setCondition(page, 'display', 'disconnected');

  const nextDisplay = await connectDisplay(page);
  await expect(getInk(nextDisplay).locator('path').first()).toHaveAttribute('d', expectedPath);
});

test('projection: leaving the class returns the display to neutral', async ({ page }) => {
  await installApp(page, 'demo');
  const display = await connectDisplay(page);
  await getButton(page, 'Start class').click();
  await expect(display.getByText('Think of a number')).toBeVisible();

  await getButton(page, 'Leave without ending the class').click();
  await expect(getNeutralScreen(display)).toBeVisible();
});

test('projection: the class is projected again after a tool closes', async ({ page }) => {
  await installApp(page, 'demo');
  const display = await connectDisplay(page);
  await getButton(page, 'Start class').click();
  await getButton(page, 'Class tools').click();
  await selectMenuItem(page, 'Timer');
  await expect(getButton(page, 'Back')).toBeVisible();
  await getButton(page, 'Project').click();
  await expect(display.getByText('5:00')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(display.getByText('Think of a number')).toBeVisible();
});

test('projection: a mirrored screen hides the controls and the plan', async ({ page }) => {
  await installApp(page, 'demo');
  await setCondition(page, 'screenCapture', 'on');
  await getButton(page, 'Start class').click();

  await expect(getText(page, 'Think of a number')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(getText(page, TEACHER_TEXT)).toBeHidden();
  await getButton(page, 'Show controls').click();
  await expect(getButton(page, 'End')).toBeVisible();
});
