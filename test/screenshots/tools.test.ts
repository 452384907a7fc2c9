import { demoGroupIds } from '@/dev/demo/ids';

import {
  getButton,
  getText,
  installApp,
  restartApp,
  runCommand,
  setCondition,
} from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('noise tools', async ({ page, text: { tools, common }, capture }) => {
  async function openTile(name: string): Promise<void> {
    await getButton(page, common.action.back).click();
    await getButton(page, new RegExp(`^${name}, `)).click();
  }

  await installApp(page, 'demo', '/tools');
  await capture('tools', 'idle');
  await getButton(page, tools.noise.showFullScreen).click();
  await capture('noise', 'explanation');
  await getButton(page, common.action.continue).click();
  await capture('noise', 'green');
  await setCondition(page, 'room', 'loud');
  await getText(page, tools.noise.zone.red).waitFor();
  await getButton(page, tools.enlarge).click();
  await capture('noise', 'red-enlarged');
  await setCondition(page, 'room', 'quiet');
  await getText(page, tools.noise.zone.green).waitFor();

  await openTile(tools.name.challenges);
  await capture('challenge', 'list');
  await getButton(page, tools.challenge.new).click();
  await capture('challenge', 'form');
  await getButton(page, common.action.close).click();
  await getButton(page, /10 minut/).click();
  await runCommand(page, 'emitRoomNoise', 420_000);
  await capture('challenge', 'running');
  await getButton(page, common.action.back).click();
  await capture('tools', 'listening');
  await getButton(page, new RegExp(`^${tools.name.jar}, `)).click();
  await capture('jar', 'default');
  await runCommand(page, 'emitRoomNoise', 180_000);
  await capture('jar', 'full');
  await openTile(tools.name.challenges);
  await capture('challenge', 'won');

  await setCondition(page, 'microphone', 'denied');
  await restartApp(page, '/tool/noise');
  await capture('noise', 'denied');
});

defineScreenshots('other tools', async ({ page, text: { tools, timer, common }, capture }) => {
  async function openTile(name: string): Promise<void> {
    await getButton(page, common.action.back).click();
    await getButton(page, new RegExp(`^${name}, `)).click();
  }

  await installApp(page, 'demo', '/tools');
  await getButton(page, new RegExp(`^${tools.name.wheel}, `)).click();
  await capture('wheel', 'prizes');
  await page.getByRole('radio', { name: tools.wheel.source.students }).click();
  await capture('wheel', 'students');
  await getButton(page, tools.wheel.spin).click();
  await getText(page, tools.wheel.result.students).waitFor();
  await capture('wheel', 'result');
  await restartApp(page, `/tool/wheel?groupId=${demoGroupIds.eso4C}`);
  await capture('wheel', 'empty');
  for (const [state, label] of Object.entries({
    one: tools.wheel.suggestion.game,
    two: tools.jar.rule,
  })) {
    await getButton(page, tools.wheel.addItem).click();
    await page.getByRole('textbox').fill(label);
    await getButton(page, common.action.save).click();
    await capture('wheel', state);
  }
  await restartApp(page, '/tools');
  await getButton(page, new RegExp(`^${tools.name.timer}, `)).click();
  await getButton(page, timer.toggle.idle).click();
  await runCommand(page, 'advanceClock', 95_000);
  await getButton(page, timer.toggle.running).click();
  await capture('timer', 'paused');
  await openTile(tools.name.history);
  await capture('noise-history', 'default');
  await openTile(tools.name.ideas);
  await capture('ideas', 'default');
  await installApp(page, 'empty', '/tools');
  await capture('tools', 'empty');
});
