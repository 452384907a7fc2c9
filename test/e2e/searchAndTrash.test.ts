import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  runCommand,
  selectMenuItem,
  test,
} from './preview';

test('search: finds a student without accents and opens their page', async ({ page }) => {
  await installApp(page, 'demo');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('alvarez pena');
  await getButton(page, /^Álvarez Peña, Hugo/).click();

  await expect(page.getByRole('heading', { name: 'Álvarez Peña' })).toBeVisible();
});

test('recently deleted: restores a deleted notebook', async ({ page }) => {
  await installApp(page, 'demo', '/notebooks');
  await getButton(page, 'Options for Equations').click();
  await selectMenuItem(page, 'Delete');
  await expect(getButton(page, 'Options for Equations')).toBeHidden();

  await page.getByRole('link', { name: 'Settings' }).click();
  await getButton(page, /^Recently deleted/).click();
  await getButton(page, 'Restore Equations').click();
  await expect(getText(page, 'Nothing has been deleted')).toBeVisible();

  await page.getByRole('link', { name: 'Notebooks' }).click();
  await expect(getButton(page, 'Options for Equations')).toBeVisible();
});

test('recently deleted: counts no days for an item whose purge is postponed', async ({ page }) => {
  await installApp(page, 'demo', '/notebooks');
  await getButton(page, 'Options for Equations').click();
  await selectMenuItem(page, 'Delete');
  await expect(getButton(page, 'Options for Equations')).toBeHidden();

  // The first check of the clock and a jump of it both postpone the purge.
  await runCommand(page, 'advanceClock', 35 * 86_400_000);
  await restartApp(page, '/trash');

  await expect(page.getByText('Due to be deleted')).toBeVisible();
});

test('search: opens a calendar event in its week', async ({ page }) => {
  await installApp(page, 'demo');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('carnival');
  await getButton(page, /^Carnival/).click();

  await expect(getText(page, '8–12 February · Term 2')).toBeVisible();
});
