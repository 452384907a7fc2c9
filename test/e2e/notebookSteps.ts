import type { Page } from '@playwright/test';

import { getInkPage } from './pen';
import { getButton, installApp } from './preview';

/** Installs the app without data, creates a notebook and waits for its editor. */
export async function createNotebookInApp(
  page: Page,
  title = 'Algebra',
  paperName = 'Grid',
): Promise<void> {
  await installApp(page, 'empty', '/notebooks');
  await getButton(page, 'New notebook').click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByRole('radio', { name: paperName }).click();
  await getButton(page, 'Create').click();
  await getInkPage(page).waitFor();
}
