import { expect, installApp, restartApp, test } from './preview';

test('settings: the language survives a restart', async ({ page }) => {
  await installApp(page, 'demo', '/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});
