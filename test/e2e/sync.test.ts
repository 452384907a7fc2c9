import type { Page } from '@playwright/test';

import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  PHONE_VIEWPORT,
  pickFiles,
  restartApp,
  setCondition,
  test,
} from './preview';
import { listSyncFiles, selectSyncDirectory, writeConcurrentEdit } from './syncSteps';

/** Walks through onboarding with the proposed year, and turns sync on. */
async function setUpFirstDevice(page: Page): Promise<string> {
  await installApp(page, 'empty', '/onboarding');
  const directoryUrl = await selectSyncDirectory(page);
  await getButton(page, 'Get started').click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Your school year')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Choose a folder').click();
  await expect(getButton(page, 'Sync: Synced')).toBeVisible();
  return directoryUrl;
}

async function addTask(page: Page, title: string): Promise<void> {
  await getButton(page, 'Add something new').click();
  await getButton(page, /^Task/).click();
  await page.getByRole('textbox', { name: 'Task' }).fill(title);
  await getButton(page, 'Add task').click();
  await expect(getText(page, title)).toBeVisible();
}

async function syncOnForeground(page: Page): Promise<void> {
  await setCondition(page, 'lifecycle', 'active');
}

test('acceptance 12: a task added offline is saved, shows "Sync paused" and syncs once online', async ({
  page: tablet,
  browser,
}) => {
  const directoryUrl = await setUpFirstDevice(tablet);
  const phone = await (await browser.newContext({ viewport: PHONE_VIEWPORT })).newPage();
  await installApp(phone, 'empty', '/onboarding');
  await selectSyncDirectory(phone, directoryUrl);
  await getButton(phone, 'I already use Pauta').click();
  await getButton(phone, 'Choose a folder').click();
  await expect(getButton(phone, 'Sync: Synced')).toBeVisible();

  // The fake directory still accepts writes, as a provider's cache does.
  await setCondition(tablet, 'network', 'offline');
  await addTask(tablet, 'Print the worksheets');
  await expect(getText(tablet, 'Sync paused')).toBeVisible();
  await restartApp(tablet);
  await expect(getText(tablet, 'Print the worksheets')).toBeVisible();
  await expect(getText(tablet, 'Sync paused')).toBeVisible();
  expect((await listSyncFiles(tablet, directoryUrl)).join()).not.toContain('.tasks.');

  await setCondition(tablet, 'network', 'online');
  await expect(getButton(tablet, 'Sync: Synced')).toBeVisible();
  await expect(tablet.getByText('Sync paused')).toHaveCount(0);
  await syncOnForeground(phone);
  await expect(getText(phone, 'Print the worksheets')).toBeVisible();
  await phone.context().close();
});

test('lost access pauses sync until the folder is chosen again', async ({ page }) => {
  const directoryUrl = await setUpFirstDevice(page);
  await setCondition(page, 'syncStore', 'accessLost');
  await addTask(page, 'Book the lab');

  await getButton(page, 'Details').click();
  await getButton(page, 'Choose the folder again').click();

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect((await listSyncFiles(page, directoryUrl)).join()).toContain('.tasks.');
});

test('an edit that lost to another device can be restored', async ({ page }) => {
  const directoryUrl = await setUpFirstDevice(page);
  await addTask(page, 'Written here');
  await expect(getButton(page, 'Sync: Synced')).toBeVisible();
  await writeConcurrentEdit(page, directoryUrl, 'tasks', { title: 'Written elsewhere' });
  await syncOnForeground(page);
  await expect(getText(page, 'Written elsewhere')).toBeVisible();

  await getButton(page, 'Sync: Synced').click();
  await getButton(page, /^Replaced edits/).click();
  await getButton(page, 'Restore').click();

  await expect(getText(page, 'No replaced edits')).toBeVisible();
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(getText(page, 'Written here')).toBeVisible();
});

test('a backup restores the year on a new installation, from onboarding', async ({ page }) => {
  await installApp(page, 'demo', '/settings/backup');
  const backup = await captureSharedFile(page, () => getButton(page, 'Back up now').click());
  expect(backup.name).toBe('Pauta-2027-01-19.pautabackup');
  await getButton(page, 'Yes, saved').click();
  await expect(getText(page, 'Last backup: 19 Jan 2027')).toBeVisible();

  await installApp(page, 'empty', '/onboarding');
  await getButton(page, 'I already use Pauta').click();
  await pickFiles(page, [backup], () => getButton(page, 'Restore from a backup').click());
  await expect(getText(page, 'Restore this backup?')).toBeVisible();
  await getButton(page, 'Restore').click();

  await expect(getText(page, 'Backup restored')).toBeVisible();
  await expect(getText(page, 'Physics & Chemistry')).toBeVisible();
});
