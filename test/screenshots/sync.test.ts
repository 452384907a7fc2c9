import {
  captureSharedFile,
  expect,
  getButton,
  getText,
  installApp,
  pickFiles,
  restartApp,
  runCommand,
  setCondition,
} from '../e2e/preview';
import { selectSyncDirectory, writeConcurrentEdit, writeConcurrentPurge } from '../e2e/syncSteps';
import { defineScreenshots } from './defineScreenshots';

const FIRST_SYNC_TIMEOUT_MS = 150_000;

defineScreenshots('sync', async ({ page, text: { sync }, capture }) => {
  await installApp(page, 'demo', '/settings/sync');
  const directoryUrl = await selectSyncDirectory(page);
  await capture('sync', 'off');

  await setCondition(page, 'syncStore', 'slow');
  await getButton(page, sync.action.choose).click();
  await page.getByRole('progressbar').waitFor();
  await capture('sync', 'first-sync');
  await setCondition(page, 'syncStore', 'available');
  await expect(getText(page, sync.phase.synced)).toBeVisible({ timeout: FIRST_SYNC_TIMEOUT_MS });
  await capture('sync', 'synced');

  await writeConcurrentEdit(page, directoryUrl, 'grades', { valueTenths: 43 });
  await writeConcurrentEdit(page, directoryUrl, 'groups', { name: '2º ESO B (desdoble)' });
  await writeConcurrentPurge(page, directoryUrl, 'exams');
  await page.request.put(`${directoryUrl}v1.strokes.page.${'0'.repeat(32)}.jsonl`, { data: '{' });
  await page.request.put(`${directoryUrl}v999.chunk.${'0'.repeat(32)}.bin`, { data: '0' });
  await getButton(page, sync.action.syncNow).click();
  await getText(page, sync.notice.newerTitle).waitFor();
  await capture('sync', 'notices');

  await getButton(page, new RegExp(`^${sync.lostValues.title}`)).click();
  await getText(page, sync.purgeConflict.explanation).waitFor();
  await capture('replaced-edits', 'default');
  await setCondition(page, 'network', 'offline');
  await restartApp(page, '/');
  await getText(page, sync.phase.paused).waitFor();
  await capture('home', 'sync-paused');
  await getButton(page, sync.action.details).click();
  await getButton(page, sync.action.syncNow).waitFor();
  await capture('sync', 'paused');
  await setCondition(page, 'syncStore', 'accessLost');
  await setCondition(page, 'network', 'online');
  await getButton(page, sync.action.chooseAgain).waitFor();
  await capture('sync', 'access-lost');
});

defineScreenshots('backup', async ({ page, text: { backup }, capture }) => {
  await installApp(page, 'demo', '/settings/backup');
  await capture('backup', 'default');
  const file = await captureSharedFile(page, () => getButton(page, backup.create.action).click());
  await getText(page, backup.confirmation.title).waitFor();
  await capture('backup', 'confirmation');

  // A second demo installation has other timestamps, so it counts as newer work.
  await installApp(page, 'demo', '/settings/backup');
  await pickFiles(page, [file], () =>
    getButton(page, new RegExp(`^${backup.restore.action}`)).click(),
  );
  await getText(page, backup.restore.revert).click();
  await capture('backup', 'restore');

  await runCommand(page, 'advanceClock', 35 * 86_400_000);
  await restartApp(page, '/');
  await getText(page, backup.reminder.message).waitFor();
  await capture('home', 'backup-reminder');
});
