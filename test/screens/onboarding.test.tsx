import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createBackup } from '@/domains/backup/createBackup';
import { listYears } from '@/domains/school/queries';
import { getRegion } from '@/domains/school/region';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';
import { runSync } from '@/domains/sync/engine';
import { getSyncState, saveSyncDirectory } from '@/domains/sync/syncState';

import { createSyncDevice } from '../createSyncDevice';
import { createPlannerFixture } from '../fixtures/planner';
import { pressTwice } from './pressTwice';
import { createScreenServices, renderApp } from './renderApp';

let services: Awaited<ReturnType<typeof createScreenServices>>;

beforeEach(async () => {
  services = await createScreenServices();
});

async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

it('turns sync on in the last step', async () => {
  await renderApp(services);
  await pressButtons('Get started', 'Continue', 'Continue', 'Choose a folder');

  expect(await screen.findByText('Add your subjects')).toBeOnTheScreen();
  expect(getSyncState(services.database)).not.toBeNull();
});

it('stores the chosen region', async () => {
  await renderApp(services);
  await pressButtons('Get started');

  await fireEvent(screen.getByLabelText('Region'), 'valueChange', 'es-ga');

  expect(getRegion(services.database)).toBe('es-ga');
});

it('creates one year on a double tap of Continue', async () => {
  await renderApp(services);
  await pressButtons('Get started', 'Continue');

  await pressTwice('Continue');

  expect(listYears(services.database)).toHaveLength(1);
});

it('brings the year of another device by sync', async () => {
  const tablet = await createSyncDevice(services.cloud);
  await createPlannerFixture(tablet);
  await runSync(tablet);
  await renderApp(services);

  await pressButtons('I already use Pauta', 'Choose a folder');

  expect(await screen.findByText('1 group')).toBeOnTheScreen();
  expect(listYears(services.database)).toHaveLength(1);
});

it('does not offer a first year until the first sync ends', async () => {
  jest.spyOn(services.syncStore, 'list').mockReturnValue(new Promise(() => undefined));
  saveSyncDirectory(services.database, 'School');
  await services.preferences.set(onboardingCompletedPreference, true);

  await renderApp(services);

  expect(screen.getByText('Looking for your work')).toBeOnTheScreen();
  expect(screen.queryByText('Create your first school year')).toBeNull();
});

it('brings the year of a backup', async () => {
  const oldTablet = await createSyncDevice();
  await createPlannerFixture(oldTablet);
  const backupBytes = await oldTablet.files.readBytes(await createBackup(oldTablet));
  services.documentPicker.queueFile('Pauta.pautabackup', backupBytes);
  await renderApp(services);

  await pressButtons('I already use Pauta', 'Restore from a backup', 'Restore');

  expect(await screen.findByText('1 group')).toBeOnTheScreen();
});
