import { getButton, installApp, restartApp, runCommand, setCondition } from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots(
  'settings',
  async ({ page, text: { settings, system, guide, common }, capture }) => {
    const openRow = (title: string) => getButton(page, new RegExp(`^${title}`)).click();
    const goBack = () => getButton(page, common.action.back).click();

    await installApp(page, 'demo', '/settings');
    await capture('settings', 'default');
    await openRow(guide.title);
    await capture('guide', 'default');
    await openRow(guide.article.project.title);
    await capture('guide', 'article');
    await getButton(page, common.action.close).click();
    await goBack();
    await openRow(settings.about.title);
    await capture('about', 'default');
    await openRow(settings.licenses.title);
    await getButton(page, /plus-jakarta-sans/).waitFor();
    await capture('licenses', 'default');
    await getButton(page, /plus-jakarta-sans/).click();
    await capture('licenses', 'notice');
    await getButton(page, common.action.close).click();
    await goBack();
    await goBack();
    await openRow(settings.crashReports.title);
    await capture('crash-reports', 'off');
    await page.getByRole('switch', { name: settings.crashReports.keep }).click();
    await runCommand(page, 'throwUncaughtError', 'invalid value');
    await capture('crash-reports', 'one');
    await goBack();
    await openRow(settings.erase.title);
    await capture('erase', 'confirmation');
    await getButton(page, common.action.cancel).click();

    await page.getByRole('switch', { name: system.lock.title }).click();
    await setCondition(page, 'biometricPrompt', 'failed');
    await restartApp(page, '/action/current-class');
    await capture('lock', 'locked');
    await getButton(page, system.lock.usePasscode).click();
    await capture('current-class', 'default');
  },
);
