import type { Locator, Page } from '@playwright/test';

import { createDemoId, demoGroupIds, demoTermIds } from '@/dev/demo/ids';

import { extractPdfPages } from './pdfText';
import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  PHONE_VIEWPORT,
  restartApp,
  selectMenuItem,
  setCondition,
  test,
} from './preview';

const GRADES_PATH = `/grades?groupId=${demoGroupIds.eso2B}`;
/** Term 3 of this group has no activities. Its weights are exam 60 and daily work 40. */
const EMPTY_TERM_PATH = `${GRADES_PATH}&termId=${demoTermIds[2]}`;
const MEETING_PATH = `/meeting/${demoGroupIds.eso2B}`;
const FIRST_STUDENT = 'Alonso Ruiz, Marta';

function getCell(page: Page, column: string, student = FIRST_STUDENT): Locator {
  return getButton(page, new RegExp(`^${student}, ${column}`));
}

async function pressKeys(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

async function addGradedActivity(
  page: Page,
  title: string,
  type: string,
  digit: string,
  isGuidanceOnly = false,
): Promise<void> {
  await getButton(page, 'Activity').click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('radio', { name: type }).click();
  if (isGuidanceOnly) await page.getByRole('switch', { name: 'Guidance only' }).click();
  await getButton(page, 'Create').click();
  await getCell(page, title).click();
  await pressKeys(page, digit, 'Next');
}

test('acceptance 2: exams 8 and 6 at 60% with daily work 5 at 40% average 6.20', async ({
  page,
}) => {
  await installApp(page, 'demo', EMPTY_TERM_PATH);
  await addGradedActivity(page, 'Geometry', 'Exam', '8');
  await addGradedActivity(page, 'Functions', 'Exam', '6');
  await addGradedActivity(page, 'Classwork', 'Daily work', '5');
  await expect(getCell(page, 'Average')).toHaveText('6.20');
});

test('acceptance 3: a guidance-only activity graded 0 leaves the average at 6.20', async ({
  page,
}) => {
  await installApp(page, 'demo', GRADES_PATH);
  await addGradedActivity(page, 'Mock exam', 'Exam', '0', true);
  await expect(getCell(page, 'Mock exam')).toHaveText('0.0');
  await expect(getCell(page, 'Average')).toHaveText('6.20');
});

test('acceptance 4: weights of 60 and 30 are blocked', async ({ page }) => {
  await installApp(page, 'demo', GRADES_PATH);
  await getButton(page, 'More options').click();
  await selectMenuItem(page, 'Weights');
  await page.getByLabel('Daily work (%)').fill('30');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Weights must total 100')).toBeVisible();
  await restartApp(page);
  await expect(getCell(page, 'Average')).toHaveText('6.20');
});

test('acceptance 6: an external display shows nothing of the gradebook, and its values are masked', async ({
  page,
}) => {
  await installApp(page, 'demo', GRADES_PATH);
  await expect(getCell(page, 'Average')).toHaveText('6.20');
  const [display] = await Promise.all([
    page.waitForEvent('popup'),
    setCondition(page, 'display', 'connected'),
  ]);

  await expect(getCell(page, 'Average')).toHaveText('•••');
  expect(await page.locator('#root').ariaSnapshot()).not.toMatch(/\d\.\d|below 5|pass/);
  await expect(display.locator('body *').first()).toBeAttached();
  await expect(display.locator('body')).not.toContainText(/Alonso|Fractions|\d\.\d/);
});

test('saves grades typed on a hardware keyboard, with a comma or a point', async ({ page }) => {
  await installApp(page, 'demo', GRADES_PATH);
  await getCell(page, 'Equations').click();
  await page.keyboard.type('7,5\n9.5\n');
  await restartApp(page);
  await expect(getCell(page, 'Equations')).toHaveText('7.5');
  await expect(getCell(page, 'Equations', 'Álvarez Peña, Hugo')).toHaveText('9.5');
});

test('keeps the names and the average in view while the columns scroll', async ({ page }) => {
  await installApp(page, 'demo', `${GRADES_PATH}&termId=${demoTermIds[0]}`);
  const frozenCells = [getButton(page, FIRST_STUDENT), getCell(page, 'Average')];
  const listPositions = () =>
    Promise.all(frozenCells.map(async (cell) => Math.round((await cell.boundingBox())?.x ?? NaN)));
  await getCell(page, 'Notebook').click();
  const expectedPositions = await listPositions();
  for (let index = 0; index < 6; index++) await page.keyboard.press('ArrowLeft');
  await expect(getCell(page, 'Integers')).toBeInViewport({ ratio: 0.9 });
  await expect.poll(listPositions).toEqual(expectedPositions);
});

test('opens a term at its newest activity', async ({ page }) => {
  await installApp(page, 'demo', `${GRADES_PATH}&termId=${demoTermIds[0]}`);
  await expect(getCell(page, 'Notebook')).toBeInViewport({ ratio: 0.9 });
});

test('enters a column on a phone and rejects 11 inline', async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await installApp(page, 'demo', GRADES_PATH);
  await getButton(page, /^Equations/).click();
  await getCell(page, 'Equations').click();
  await pressKeys(page, '9', 'Next', '1', '1', 'Next');
  await expect(getCell(page, 'Equations')).toContainText('9.0');
  await expect(
    getText(page, 'Enter a grade from 0 to 10, with one decimal at most.'),
  ).toBeVisible();
});

test('keeps the selected row of a student’s page above a phone’s keypad', async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await installApp(
    page,
    'demo',
    `/student/${createDemoId('student:eso2B:1')}?periodId=${demoTermIds[0]}`,
  );
  await getButton(page, /^Integers/).click();
  await pressKeys(page, 'Next', 'Next', 'Next', 'Next', 'Next', 'Next');
  await expect(getButton(page, /^Notebook/)).toBeInViewport({ ratio: 0.9 });
});

test('keeps an official mark after the average changes', async ({ page }) => {
  await installApp(page, 'demo', MEETING_PATH);
  await getCell(page, 'Official mark', 'Castro Gil, Daniel').click();
  await page.getByRole('radio', { name: 'NT' }).click();
  await getButton(page, 'Castro Gil, Daniel').click();
  await getButton(page, /^Fractions/).click();
  await pressKeys(page, '0', 'Next', 'Back');
  await expect(getCell(page, 'Average Term 2', 'Castro Gil, Daniel')).toHaveText('4.90');
  await expect(getCell(page, 'Official mark', 'Castro Gil, Daniel')).toHaveText('NT');
});

test('repeats the header on every page of the group report', async ({ page }) => {
  await installApp(page, 'demo', MEETING_PATH);
  await getButton(page, 'Reports').click();
  const pages = extractPdfPages(
    (await captureSharedFile(page, () => selectMenuItem(page, 'Group report'))).buffer,
  );
  expect(pages.map((text) => /STUDENT\s+T1\s+T2/.test(text))).toEqual([true, true]);
  expect(pages[0]).toMatch(/Alonso Ruiz, Marta.*6\.20/);
});

test('holds a report until projection stops', async ({ page }) => {
  await installApp(page, 'demo', `/student/${createDemoId('student:eso2B:1')}`);
  await setCondition(page, 'display', 'connected');
  await getButton(page, 'More options').click();
  await selectMenuItem(page, 'Student report');
  await expect(getText(page, 'The file will open when you stop projecting')).toBeVisible({
    timeout: 60_000,
  });
  const file = await captureSharedFile(page, () => setCondition(page, 'display', 'disconnected'));
  expect(extractPdfPages(file.buffer)).toEqual([expect.stringContaining(FIRST_STUDENT)]);
});
