import type { Page } from '@playwright/test';

import { createDemoId } from '@/dev/demo/ids';

import { extractPdfPages } from './pdfText';
import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  selectMenuItem,
  test,
} from './preview';

const SCORING_PATH = `/scoring/${createDemoId('activity:eso2B:poster')}`;

async function selectLevels(page: Page, ...labels: string[]): Promise<void> {
  for (const [rowIndex, label] of labels.entries()) {
    await page
      .getByRole('radio', { name: new RegExp(`^${label} `) })
      .nth(rowIndex)
      .click();
  }
}

test('rubric: a new rubric is built, used in an activity and scored student after student', async ({
  page,
}) => {
  await installApp(page, 'demo', '/rubrics');
  await getButton(page, 'New rubric').click();
  await page.getByLabel('Title', { exact: true }).fill('Debate');
  await getButton(page, 'Add row').click();
  await page.getByRole('textbox', { name: 'Row 1' }).fill('Arguments');
  await page.getByRole('textbox', { name: 'Row 2' }).fill('Delivery');
  await page.getByLabel('Weight').first().fill('3');
  await getButton(page, 'Save').click();

  await getButton(page, 'Use in a new activity').click();
  await expect(getButton(page, /^Group: .*2º ESO B/)).toBeVisible();
  await getButton(page, 'Create').click();

  await selectLevels(page, 'Excellent', 'Fair');
  await expect(page.getByLabel('Grade: 8.8')).toBeVisible();
  await getButton(page, 'Next student').click();
  await selectLevels(page, 'Poor', 'Good');
  await expect(page.getByLabel('Grade: 3.8')).toBeVisible();
});

test('rubric: the scored rubrics export one sheet per student', async ({ page }) => {
  await installApp(page, 'demo', SCORING_PATH);
  await getButton(page, 'More options').click();
  const { buffer } = await captureSharedFile(page, () =>
    selectMenuItem(page, 'Export the scored rubrics'),
  );
  const grades = extractPdfPages(buffer).map((text) => /Nov 2026\s+(\d+\.\d)/.exec(text)?.[1]);
  expect(grades).toEqual(['9.0', '7.3', '4.3', '9.8', '6.8']);
});

test('exam: a new exam exports with its answer key on a separate sheet', async ({ page }) => {
  await installApp(page, 'empty', '/exams');
  await getButton(page, 'New exam').click();
  await page.getByLabel('Title', { exact: true }).fill('Test <b>&"');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add question').click();
  await page.getByRole('textbox', { name: 'Question' }).fill('Solve 2x = 8');
  await page.getByLabel('Points').fill('2,5');
  await page.getByLabel('Answer for the key').fill('Four apples');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Total: 2.5 points')).toBeVisible();

  await getButton(page, 'Preview and print').click();
  await page.getByRole('switch', { name: 'Include the answer key' }).click();
  const { buffer } = await captureSharedFile(page, () => getButton(page, 'Export PDF').click());
  const [examText, keyText] = extractPdfPages(buffer);
  expect(examText).toContain('Test <b>&"');
  expect(examText).not.toContain('Four apples');
  expect(keyText).toContain('Four apples');
});

test('exam: creates its gradebook activity', async ({ page }) => {
  await installApp(page, 'demo', `/exam/${createDemoId('exam:equations')}`);
  await getButton(page, 'Create gradebook activity').click();
  await getButton(page, 'Create').click();
  await getButton(page, /^Open in the gradebook/).click();
  await expect(page).toHaveURL(/\/activity\//);
  await expect(page.getByRole('heading', { name: 'Linear equations' }).last()).toBeVisible();
});
