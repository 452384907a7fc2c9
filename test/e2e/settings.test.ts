import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  runCommand,
  setCondition,
  test,
} from './preview';

async function installLockedApp(page: Page): Promise<void> {
  await installApp(page, 'demo', '/settings');
  const lockSwitch = page.getByRole('switch', { name: 'Biometric lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await setCondition(page, 'biometricPrompt', 'failed');
}

async function returnAfter(page: Page, durationMs: number): Promise<void> {
  await setCondition(page, 'lifecycle', 'background');
  await runCommand(page, 'advanceClock', durationMs);
  await setCondition(page, 'lifecycle', 'active');
}

test('settings: the language survives a restart', async ({ page }) => {
  await installApp(page, 'demo', '/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('heading', { name: 'Ajustes' }).waitFor();
  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('acceptance 9: the biometric prompt appears after two minutes in the background', async ({
  page,
}) => {
  await installLockedApp(page);
  await getButton(page, /^Erase all data/).click();
  await getButton(page, 'Erase everything').waitFor();

  await returnAfter(page, 120_000);

  await expect(getText(page, 'Pauta is locked')).toBeVisible();
  await expect.poll(() => runCommand(page, 'getPromptCount')).toBe(2);
  await expect(page.getByRole('button')).toHaveText(['Unlock', 'Use passcode']);
  await getButton(page, 'Use passcode').click();
  await expect(getButton(page, 'Erase everything')).toBeVisible();
});

test('lock: a link adds its task only after unlocking', async ({ page }) => {
  await installLockedApp(page);
  await restartApp(page, '/action/add-task?title=Book%20the%20lab');
  await expect(getText(page, 'Pauta is locked')).toBeVisible();
  await expect(page.getByText('Book the lab')).toHaveCount(0);

  await getButton(page, 'Use passcode').click();

  await expect(getText(page, 'Task added: Book the lab')).toBeVisible();
  await expect(
    page.getByText('Book the lab', { exact: true }).filter({ visible: true }),
  ).toHaveCount(1);
});

test('voice: the link names the current class', async ({ page }) => {
  await installApp(page, 'demo', '/action/current-class');

  await expect(getText(page, /^You have Mathematics with 2º ESO B until 11:15\./)).toBeVisible();
});

test('widget: a task from the assistant reaches the widget', async ({ page }) => {
  await installApp(page, 'empty', '/settings');

  await runCommand(page, 'invokeAddTask', { id: 'first', parameters: { title: 'Order chalk' } });

  await expect
    .poll(() => runCommand(page, 'getWidgetContent'))
    .toMatchObject({ pendingCount: 1, rows: [{ title: 'Order chalk' }] });
});

test('guide: a search leads to the screen that the article describes', async ({ page }) => {
  await installApp(page, 'demo', '/guide');
  await page.getByRole('searchbox').fill('marble target');
  await getButton(page, 'Reward quiet work with marbles').click();
  await getButton(page, 'Open the marble jar').click();

  await expect(getButton(page, 'Add a marble')).toBeVisible();
});

test('settings: erasing all data returns to a fresh installation', async ({ page }) => {
  await installApp(page, 'demo', '/settings');
  await getButton(page, /^Erase all data/).click();
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await getButton(page, 'Erase everything').click();
  await expect(page).toHaveURL(/onboarding/);

  await restartApp(page, '/tools');

  await expect(getButton(page, 'Ideas box, No ideas yet')).toBeVisible();
});

test('privacy: visiting every area makes no request beyond the app’s own files', async ({
  page,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(`WEBSOCKET ${socket.url()}`));

  await installApp(page, 'demo');
  for (const area of ['Timetable', 'Notebooks', 'Subjects', 'Grades', 'Tools', 'Settings']) {
    await page.getByRole('link', { name: area, exact: true }).click();
    await expect(page).toHaveURL(new RegExp(area, 'i'));
  }
  await getButton(page, /^Crash reports/).click();
  await page.getByRole('switch', { name: 'Keep crash reports' }).click();
  await expect(page.getByRole('switch', { name: 'Keep crash reports' })).toBeChecked();
  await runCommand(page, 'throwUncaughtError', 'invalid value');
  await expect(getText(page, '1 report')).toBeVisible();

  const ownPrefixes = [`GET ${baseURL}/`, 'GET blob:', 'GET data:'];
  expect(requests.length).toBeGreaterThan(0);
  expect(
    requests.filter((request) => !ownPrefixes.some((prefix) => request.startsWith(prefix))),
  ).toEqual([]);
});

test('lock: a running class resumes after unlocking', async ({ page }) => {
  await installLockedApp(page);
  await page.getByRole('link', { name: 'Home' }).click();
  await getButton(page, 'Start class').click();
  await page.getByRole('radio', { name: 'The balance method' }).click();
  await getText(page, '1 / 12').waitFor();
  await getButton(page, 'Next page').click();
  await getText(page, '2 / 12').waitFor();

  await returnAfter(page, 120_000);
  await getButton(page, 'Use passcode').click();

  await expect(getText(page, '2 / 12')).toBeVisible();
  await expect(getButton(page, 'End')).toBeEnabled();
});
