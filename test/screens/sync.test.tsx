import { act, fireEvent, screen } from '@testing-library/react-native';

import { getLastBackupTime } from '@/domains/backup/backupTime';
import { notebooks } from '@/domains/notebooks/schema';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';
import { runSync } from '@/domains/sync/engine';
import { getSyncState, saveSyncDirectory } from '@/domains/sync/syncState';
import { purgeRecord } from '@/domains/trash/purge';

import { createSyncDevice } from '../createSyncDevice';
import {
  createGradeCell,
  createPage,
  drawStroke,
  listStrokeColors,
  readGrade,
  setGrade,
} from '../syncSteps';
import { createScreenServices, renderApp } from './renderApp';

/** The tablet's 4.5 loses to the phone's later 8.5. */
async function createServicesWithLostGrade() {
  const services = await createScreenServices();
  const phone = await createSyncDevice(services.cloud);
  saveSyncDirectory(services.database, 'School');
  const cell = createGradeCell(services);
  setGrade(services, cell, 1);
  await runSync(services);
  await runSync(phone);
  setGrade(services, cell, 4.5);
  phone.clock.advance(1000);
  setGrade(phone, cell, 8.5);
  await runSync(phone);
  await runSync(services);
  return { services, cell };
}

it('says that the folder holds student data before sync is turned on', async () => {
  const services = await createScreenServices();
  await renderApp(services, '/settings/sync');
  expect(screen.getByText('The folder holds student data')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Choose a folder' }));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('turns sync off after a confirmation', async () => {
  const services = await createScreenServices();
  saveSyncDirectory(services.database, 'School');
  await renderApp(services, '/settings/sync');

  await fireEvent(
    screen.getByRole('switch', { name: 'Sync with a cloud folder' }),
    'valueChange',
    false,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Turn off' }));

  expect(await screen.findByRole('button', { name: 'Choose a folder' })).toBeOnTheScreen();
  expect(getSyncState(services.database)).toBeNull();
});

it('restores a replaced grade', async () => {
  const { services, cell } = await createServicesWithLostGrade();
  await renderApp(services, '/settings/replaced-edits');

  await fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(readGrade(services, cell)).toBe(4.5);
});

it('masks replaced grades while a display is connected', async () => {
  const { services } = await createServicesWithLostGrade();
  await renderApp(services, '/settings/replaced-edits');
  expect(await screen.findByText('4.5')).toBeOnTheScreen();

  await act(async () => services.externalDisplay.setStatus({ isDisplayConnected: true }));

  expect(screen.getAllByText('•••')).toHaveLength(2);
  expect(screen.queryByText(/[48]\.5/)).toBeNull();
});

it('explains that a picked file is not a backup', async () => {
  const services = await createScreenServices();
  services.documentPicker.queueFile('notes.pdf', new Uint8Array([37, 80, 68, 70]));
  await renderApp(services, '/settings/backup');

  await fireEvent.press(screen.getByRole('button', { name: /Restore from a backup/ }));

  expect(await screen.findByText(/isn’t a Pauta backup/)).toBeOnTheScreen();
});

it('leads from Home to ink that another device purged, and restores it', async () => {
  const services = await createScreenServices();
  const phone = await createSyncDevice(services.cloud);
  saveSyncDirectory(services.database, 'School');
  await services.preferences.set(onboardingCompletedPreference, true);
  const { notebookId, pageId } = createPage(services);
  await runSync(services);
  await runSync(phone);
  drawStroke(services, pageId, 'red');
  purgeRecord(phone.database, notebooks, notebookId);
  await runSync(phone);
  await runSync(services);
  await renderApp(services, '/');

  await fireEvent.press(await screen.findByRole('button', { name: 'Review' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(listStrokeColors(services, pageId)).toEqual(['red']);
});

it.each([
  ['counts a backup that the teacher has saved', 'Yes, saved', true],
  ['does not count a backup whose share sheet was cancelled', 'Not yet', false],
])('%s', async (_, answer, isCounted) => {
  const services = await createScreenServices();
  await renderApp(services, '/settings/backup');

  await fireEvent.press(screen.getByRole('button', { name: 'Back up now' }));
  await fireEvent.press(await screen.findByRole('button', { name: answer }));

  expect(getLastBackupTime(services.database) !== null).toBe(isCounted);
});
