import { getButton, installApp } from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('shell', async ({ page, text, capture }) => {
  await installApp(page, 'demo', '/more');
  await capture('more', 'default');
  await getButton(page, text.common.navigation.create).click();
  await capture('create-sheet', 'default');
  await installApp(page, 'demo', '/unknown');
  await capture('missing', 'default');
});
