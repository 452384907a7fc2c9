import type { Page } from '@playwright/test';

import { demoSubjectIds } from '@/dev/demo/ids';

import { getButton, getText, installApp } from './preview';

export const NEW_GROUP_NAME = '2º ESO D';

/** Installs the demo data, adds a Mathematics group of 2º ESO without students, and opens it. */
export async function openNewGroup(page: Page): Promise<void> {
  await installApp(page, 'demo', `/subject/${demoSubjectIds.mathematics}`);
  await getButton(page, 'New group').click();
  await page.getByLabel('Name', { exact: true }).fill(NEW_GROUP_NAME);
  await getButton(page, 'Create').click();
  await getText(page, NEW_GROUP_NAME).click();
}
