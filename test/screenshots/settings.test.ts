import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  runCommand,
  setCondition,
} from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots(
  'settings',
  async ({ page, text: { settings, system, guide, common }, capture }) => {
    const getHeading = (name: string) => page.getByRole('heading', { name, exact: true });
    /** Opens the screen or sheet that has the row's title. */
    async function openRow(title: string): Promise<void> {
      await getButton(page, new RegExp(`^${title}`)).click();
      await getHeading(title).waitFor();
    }
    async function goBackTo(title: string): Promise<void> {
      await getButton(page, common.action.back).click();
      await getHeading(title).waitFor();
    }
    async function closeSheet(): Promise<void> {
      await getButton(page, common.action.close).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }

    await installApp(page, 'demo', '/settings');
    await capture('settings', 'default');
    await openRow(guide.title);
    await capture('guide', 'default');
    await openRow(guide.article.project.title);
    await capture('guide', 'article');
    await closeSheet();
    await goBackTo(settings.title);
    await openRow(settings.about.title);
    await capture('about', 'default');
    await openRow(settings.licenses.title);
    await getButton(page, /plus-jakarta-sans/).waitFor();
    await capture('licenses', 'default');
    await getButton(page, /plus-jakarta-sans/).click();
    await getButton(page, common.action.close).waitFor();
    await capture('licenses', 'notice');
    await closeSheet();
    await goBackTo(settings.about.title);
    await goBackTo(settings.title);
    await openRow(settings.crashReports.title);
    await capture('crash-reports', 'off');
    await page.getByRole('switch', { name: settings.crashReports.keep }).click();
    await getText(page, settings.crashReports.emptyOn).waitFor();
    await runCommand(page, 'throwUncaughtError', 'invalid value');
    await getText(page, settings.crashReports.review).waitFor();
    await capture('crash-reports', 'one');
    await goBackTo(settings.title);
    await openRow(settings.erase.title);
    await capture('erase', 'confirmation');
    await closeSheet();

    await page.getByRole('switch', { name: system.lock.title }).click();
    await expect(page.getByRole('switch', { name: system.lock.title })).toBeChecked();
    await setCondition(page, 'biometricPrompt', 'failed');
    await restartApp(page, '/action/current-class');
    await getText(page, system.lock.failedMessage).waitFor();
    await capture('lock', 'locked');
    await getButton(page, system.lock.usePasscode).click();
    await getButton(page, system.currentClass.openLesson).waitFor();
    await capture('current-class', 'default');
  },
);
