import type { Locator, Page } from '@playwright/test';

import { demoGroupIds } from '@/dev/demo/ids';

import { expect, getButton, getText, installApp, PHONE_VIEWPORT, test } from './preview';

const MAX_TAB_COUNT = 150;

async function focusWithTabKey(page: Page, target: Locator): Promise<void> {
  const isFocused = () => target.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused()); count++)
    await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
}

test('computer: the keyboard opens a class of the timetable', async ({ page }) => {
  await installApp(page, 'demo', '/timetable');

  await focusWithTabKey(page, getButton(page, /^2º ESO B · Tue/).first());
  await page.keyboard.press('Enter');

  await expect(page.getByRole('textbox', { name: 'Homework' })).toBeVisible();
});

test('computer: the keyboard adds and completes a task', async ({ page }) => {
  await installApp(page, 'empty', '/tasks');
  await focusWithTabKey(page, page.getByRole('textbox', { name: 'Add a task' }).last());
  await page.keyboard.type('Order chalk\n');

  await focusWithTabKey(page, page.getByRole('checkbox', { name: 'Order chalk' }).last());
  await page.keyboard.press('Enter');

  await expect(getText(page, 'Task done')).toBeVisible();
});

test('computer: a grade typed from the keyboard stays when the window narrows', async ({
  page,
}) => {
  await installApp(page, 'demo', `/grades?groupId=${demoGroupIds.eso2B}`);
  const cell = getButton(page, /^Alonso Ruiz, Marta, Equations/);
  await focusWithTabKey(page, cell);
  await page.keyboard.press('Enter');
  await page.keyboard.type('3,5\n');

  await page.setViewportSize(PHONE_VIEWPORT);
  await expect(page.getByRole('link', { name: 'More' })).toBeVisible();
  await page.setViewportSize({ width: 1600, height: 900 });

  await expect(cell).toHaveText('3.5');
});
