import {
  getButton,
  getText,
  installApp,
  restartApp,
  selectMenuItem,
  setCondition,
} from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('shell', async ({ page, text, capture }) => {
  await installApp(page, 'demo', '/more');
  await capture('more', 'default');
  await getButton(page, text.common.navigation.create).click();
  await capture('create-sheet', 'default');
  await restartApp(page, '/unknown');
  await capture('missing', 'default');
  await restartApp(page, '/open?uri=file:///missing');
  await capture('open-file', 'error');
  await setCondition(page, 'database', 'unreadable');
  await restartApp(page, '/');
  await capture('recovery', 'start');
  await setCondition(page, 'database', 'corruptGradebook');
  await restartApp(page, '/grades');
  await getText(page, text.common.recovery.renderTitle).waitFor();
  await capture('recovery', 'render');
  await setCondition(page, 'database', 'readable');

  await restartApp(page, '/search');
  await capture('search', 'initial');
  await page.getByRole('searchbox').fill('frac');
  await capture('search', 'results');
  await page.getByRole('searchbox').fill('zzz');
  await capture('search', 'empty');

  await restartApp(page, '/trash');
  await capture('trash', 'empty');
  await restartApp(page, '/notebooks');
  const menuButtons = page.getByRole('button', {
    name: text.common.action.moreFor.replace('{{name}}', ''),
  });
  await menuButtons.first().click();
  await selectMenuItem(page, text.common.action.delete);
  await getButton(page, text.common.action.undo).waitFor();
  await restartApp(page, '/trash');
  await capture('trash', 'default');
  await getButton(page, text.trash.purgeAll).click();
  await capture('trash', 'confirm');
});
