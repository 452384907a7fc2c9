import type { Page } from '@playwright/test';

import { connectDisplay } from './display';
import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  runCommand,
  selectMenuItem,
  setCondition,
  test,
} from './preview';

async function startListening(page: Page): Promise<void> {
  await installApp(page, 'demo', '/tool/noise');
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Nice and quiet')).toBeVisible();
}

test('acceptance 7: a denied microphone shows a message and a Settings link, and recovers', async ({
  page,
}) => {
  await installApp(page, 'demo', '/tools');
  await setCondition(page, 'microphone', 'denied');
  await getButton(page, 'Show full screen').click();

  await expect(getText(page, 'Microphone access needed')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  await expect.poll(() => runCommand(page, 'getSettingsOpenCount')).toBe(1);

  await setCondition(page, 'lifecycle', 'background');
  await setCondition(page, 'microphone', 'granted');
  await setCondition(page, 'lifecycle', 'active');
  await expect(getButton(page, 'Start listening')).toBeVisible();
});

test('noise: the light shows the approximate level with its disclaimer', async ({ page }) => {
  await startListening(page);

  await expect(page.getByTestId('noise-level')).toHaveText(/^≈\d\d$/);
  await expect(getText(page, /indicative only: not a certified measurement/)).toBeVisible();
});

test('noise: the indicator shows on other screens until the session stops', async ({ page }) => {
  await startListening(page);
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('listening-indicator')).toHaveText('Listening');

  await page.getByRole('link', { name: 'Tools' }).click();
  await getButton(page, 'Stop the noise light').click();

  await expect(page.getByTestId('listening-indicator')).toHaveCount(0);
  await expect.poll(() => runCommand(page, 'getMicrophoneStreamCount')).toBe(0);
});

test('noise: the session is in the history after the app is killed', async ({ page }) => {
  await startListening(page);
  await setCondition(page, 'room', 'loud');
  await runCommand(page, 'emitRoomNoise', 300_000);

  await restartApp(page, '/tool/history');

  await expect(getText(page, /^19 Jan, 10:2\d$/)).toBeVisible();
  await expect(getText(page, '5 min · 60/75 dB')).toBeVisible();
});

test('challenge: staying green puts the prize in the jar', async ({ page }) => {
  await installApp(page, 'demo', '/tool/challenges');
  await getButton(page, 'Continue').click();
  await getButton(page, /^Stay green for 5 minutes/).click();
  await expect.poll(() => runCommand(page, 'getMicrophoneStreamCount')).toBe(1);
  await runCommand(page, 'emitRoomNoise', 300_000);
  await getButton(page, 'See the jar').click();

  // 17 at the start, 5 quiet minutes and the prize of 2.
  await expect(page.getByTestId('marble-count')).toHaveText('24');
});

test('wheel: a drawn prize is not repeated', async ({ page }) => {
  await installApp(page, 'demo', '/tool/wheel');
  await page.getByRole('switch', { name: 'Don’t repeat' }).click();
  await expect(page.getByRole('switch', { name: 'Don’t repeat' })).toBeChecked();
  await getButton(page, 'Spin').click();

  await expect(getText(page, 'The prize is')).toBeVisible();
  await expect(getText(page, '7 of 8 on the wheel')).toBeVisible();
});

test('timer: it finishes at its deadline after the background', async ({ page }) => {
  await installApp(page, 'demo', '/tool/timer');
  await getButton(page, 'Start').click();
  await getButton(page, 'Pause').waitFor();
  await setCondition(page, 'lifecycle', 'background');
  await runCommand(page, 'advanceClock', 300_000);
  await setCondition(page, 'lifecycle', 'active');

  await expect(page.getByRole('timer')).toHaveText('0:00');
  await expect(getButton(page, 'Start again')).toBeVisible();
});

test('ideas: an idea becomes a task', async ({ page }) => {
  await installApp(page, 'empty', '/tool/ideas');
  await getButton(page, 'New idea').click();
  await page.getByRole('textbox', { name: 'Idea' }).fill('Fractions with pizza');
  await getButton(page, 'Create').click();
  await getButton(page, 'Options for Fractions with pizza').click();
  await selectMenuItem(page, 'Turn into a task');
  await expect(getText(page, 'Added to your tasks')).toBeVisible();

  await restartApp(page, '/tasks');

  await expect(getText(page, 'Fractions with pizza')).toBeVisible();
});

test('noise: the projector follows the light, without controls', async ({ page }) => {
  await startListening(page);
  const display = await connectDisplay(page);
  await getButton(page, 'Project').click();

  await setCondition(page, 'room', 'loud');

  await expect(display.getByText('Too loud')).toBeVisible();
  await expect(display.getByText(/not a certified measurement/)).toBeVisible();
  await expect(display.getByRole('button')).toHaveCount(0);
});
