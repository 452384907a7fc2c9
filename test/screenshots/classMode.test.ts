import { connectDisplay } from '../e2e/display';
import { getButton, installApp, restartApp, setCondition } from '../e2e/preview';
import { DEMO_PDF_PATH } from '../e2e/unitSteps';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('class mode', async ({ page, isPhone, text, capture }) => {
  const { classMode, planner, projection, common } = text;
  await installApp(page, 'demo');
  await getButton(page, planner.lesson.start).click();
  await getButton(page, classMode.end.button).waitFor();
  await capture('class-mode', 'start');
  await getButton(page, projection.project).click();
  await getButton(page, projection.noDisplay.confirm).waitFor();
  await capture('class-mode', 'no-display');
  await getButton(page, common.action.cancel).click();

  const display = await connectDisplay(page);
  await capture('audience', 'note', display);
  await getButton(page, classMode.continue).click();
  await display.locator('canvas').waitFor();
  await capture('class-mode', 'projecting');
  await capture('audience', 'pdf', display);
  await page.getByRole('switch', { name: projection.blank }).click();
  await display.getByTestId('neutral-screen').waitFor();
  await capture('class-mode', 'blanked');
  await capture('audience', 'neutral', display);
  await page.getByRole('switch', { name: projection.blank }).click();
  if (isPhone) {
    await page.getByLabel(classMode.panel.title).click();
    await capture('class-mode', 'panel');
    await getButton(page, text.timer.toggle.idle).click();
    await getButton(page, common.action.close).click();
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width: height, height: width });
    await capture('class-mode', 'landscape');
    await page.setViewportSize({ width, height });
  }
  await page
    .getByRole('radiogroup', { name: classMode.materials })
    .getByRole('radio')
    .last()
    .click();
  await capture('class-mode', 'notebook');
  await capture('audience', 'notebook', display);
  await getButton(page, classMode.blankPage).click();
  await capture('class-mode', 'blank-page');

  await setCondition(page, 'display', 'disconnected');
  await setCondition(page, 'screenCapture', 'on');
  await capture('class-mode', 'mirrored');
  await setCondition(page, 'screenCapture', 'off');
  await getButton(page, classMode.leave).click();
  await capture('home', 'class-running');
  await restartApp(page, DEMO_PDF_PATH);
  await connectDisplay(page);
  await getButton(page, projection.project).click();
  await page.getByTestId('pdf-page-1').waitFor();
  await capture('material', 'projecting');
  await setCondition(page, 'display', 'disconnected');
  await restartApp(page, '/');
  await getButton(page, planner.lesson.resume).click();
  await getButton(page, classMode.end.button).click();
  await getButton(page, classMode.end.confirm).waitFor();
  await capture('class-mode', 'end');
  await getButton(page, classMode.end.confirm).click();
  await page.waitForURL('/');

  await setCondition(page, 'clock', '2027-01-19T12:45');
  await restartApp(page, '/');
  await getButton(page, planner.lesson.start).click();
  await getButton(page, classMode.empty.write).waitFor();
  await capture('class-mode', 'no-materials');
});
