import type { Page } from '@playwright/test';

import { demoGroupIds } from '@/dev/demo/ids';

import {
  expect,
  getButton,
  getText,
  installApp,
  restartApp,
  runCommand,
  setCondition,
} from '../e2e/preview';
import { formatText } from '../e2e/schoolYear/steps';
import { defineScreenshots } from './defineScreenshots';

/** With the 28 students of a demo group, they make 40. */
const EXTRA_STUDENT_NAMES = ['Munuera Gil', 'Ros Vila', 'Fernández de Córdoba Echeverría'].flatMap(
  (surnames) =>
    ['Ana', 'Unai', 'Claudia', 'Juan Manuel'].map((firstName) => `${surnames}, ${firstName}`),
);

/** Opens a tool from the dashboard and waits for its screen. */
async function openTile(page: Page, name: string): Promise<void> {
  await getButton(page, new RegExp(`^${name}, `)).click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

defineScreenshots('noise tools', async ({ page, isPhone, text: { tools, common }, capture }) => {
  const goBack = () => getButton(page, common.action.back).click();

  await installApp(page, 'demo', '/tools');
  await capture('tools', 'idle');
  await getButton(page, tools.noise.showFullScreen).click();
  await getText(page, tools.microphone.explainTitle).waitFor();
  await capture('noise', 'explanation');
  await getButton(page, common.action.continue).click();
  await getText(page, tools.noise.zone.green).waitFor();
  await capture('noise', 'green');
  await setCondition(page, 'room', 'loud');
  await getText(page, tools.noise.zone.red).waitFor();
  await getButton(page, tools.enlarge).click();
  await getButton(page, tools.showOptions).waitFor();
  await capture('noise', 'red-enlarged');
  await setCondition(page, 'room', 'quiet');
  await getText(page, tools.noise.zone.green).waitFor();

  await goBack();
  await openTile(page, tools.name.challenges);
  await getButton(page, tools.challenge.new).waitFor();
  await capture('challenge', 'list');
  await getButton(page, tools.challenge.new).click();
  await getButton(page, common.action.close).waitFor();
  await capture('challenge', 'form');
  await getButton(page, common.action.close).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, /10 minut/).click();
  await getText(page, tools.challenge.ringCaption.stayGreen).waitFor();
  await runCommand(page, 'emitRoomNoise', 420_000);
  await capture('challenge', 'running');
  await goBack();
  await getButton(page, tools.noise.stopLabel).waitFor();
  await capture('tools', 'listening');
  await getButton(page, new RegExp(`^${tools.name.history}, `)).scrollIntoViewIfNeeded();
  if (isPhone) await capture('tools', 'scrolled');
  await openTile(page, tools.name.jar);
  await capture('jar', 'default');
  await runCommand(page, 'emitRoomNoise', 180_000);
  await capture('jar', 'full');
  await goBack();
  await openTile(page, tools.name.challenges);
  await capture('challenge', 'won');

  await setCondition(page, 'microphone', 'denied');
  await restartApp(page, '/tool/noise');
  await getText(page, tools.microphone.deniedTitle).waitFor();
  await capture('noise', 'denied');
});

defineScreenshots(
  'other tools',
  async ({ page, text: { tools, timer, gradebook, common }, capture }) => {
    const goBack = () => getButton(page, common.action.back).click();

    await installApp(page, 'demo', '/tools');
    await openTile(page, tools.name.wheel);
    await capture('wheel', 'prizes');
    await page.getByRole('radio', { name: tools.wheel.source.students }).click();
    await expect(page.getByRole('radio', { name: tools.wheel.source.students })).toBeChecked();
    await capture('wheel', 'students');
    await getButton(page, tools.wheel.spin).click();
    await getText(page, tools.wheel.result.students).waitFor();
    await capture('wheel', 'result');
    await restartApp(page, `/students/${demoGroupIds.eso2B}`);
    await getButton(page, gradebook.students.add).click();
    await page.getByLabel(gradebook.students.names).fill(EXTRA_STUDENT_NAMES.join('\n'));
    await getButton(page, formatText(gradebook.students.addCount_other, { count: 12 })).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await restartApp(page, `/tool/wheel?groupId=${demoGroupIds.eso2B}`);
    await getText(page, formatText(tools.wheel.remaining, { count: 40, totalCount: 40 })).waitFor();
    await capture('wheel', 'crowded');
    await restartApp(page, `/tool/wheel?groupId=${demoGroupIds.eso4C}`);
    await capture('wheel', 'empty');
    for (const [state, label] of Object.entries({
      one: tools.wheel.suggestion.game,
      two: tools.jar.rule,
    })) {
      await getButton(page, tools.wheel.addItem).click();
      await page.getByRole('textbox').fill(label);
      await getButton(page, common.action.save).click();
      await expect(page.getByRole('textbox')).toHaveCount(0);
      await capture('wheel', state);
    }
    await restartApp(page, `/tool/history?groupId=${demoGroupIds.eso4C}`);
    await capture('noise-history', 'empty');
    await restartApp(page, '/tools');
    await openTile(page, tools.name.timer);
    await getButton(page, timer.toggle.idle).click();
    await getButton(page, timer.toggle.running).waitFor();
    await runCommand(page, 'advanceClock', 95_000);
    await getButton(page, timer.toggle.running).click();
    await getButton(page, timer.toggle.paused).waitFor();
    await capture('timer', 'paused');
    await goBack();
    await openTile(page, tools.name.history);
    await capture('noise-history', 'default');
    await goBack();
    await openTile(page, tools.name.ideas);
    await capture('ideas', 'default');
    await installApp(page, 'empty', '/tools');
    await capture('tools', 'empty');
    await openTile(page, tools.name.jar);
    await capture('jar', 'no-group');
    await goBack();
    await openTile(page, tools.name.ideas);
    await capture('ideas', 'empty');
  },
);
