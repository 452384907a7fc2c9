import { fireEvent, screen } from '@testing-library/react-native';

import { listStudents } from '@/domains/gradebook/students';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { cachePickedFile } from '../fakes/documents';
import { createGradebookFixture } from '../fixtures/gradebook';
import { createRosterWorkbook } from '../fixtures/spreadsheets';
import { createScreenServices, renderApp } from './renderApp';

async function openReceivedRoster(hasGroupId: boolean) {
  const services = await createScreenServices();
  await services.preferences.set(onboardingCompletedPreference, true);
  const { groupId } = createGradebookFixture(services.database, []);
  const { uri } = await cachePickedFile(services.files, 'lista.xlsx', createRosterWorkbook());
  await renderApp(
    services,
    `/import/spreadsheet?uri=${encodeURIComponent(uri)}${hasGroupId ? `&groupId=${groupId}` : ''}`,
  );
  await screen.findByRole('radio', { name: 'Preview' });
  return { services, groupId, uri };
}

it('imports a clean class list with Confirm alone', async () => {
  const { services, groupId } = await openReceivedRoster(true);
  await fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  expect(listStudents(services.database, groupId)).toHaveLength(25);
});

it('asks for the group of a file received by "Open with"', async () => {
  await openReceivedRoster(false);
  expect(screen.getByRole('button', { name: 'Group: Choose' })).toBeOnTheScreen();
});

it('removes its copy of the file once it is read', async () => {
  const { services, uri } = await openReceivedRoster(true);
  expect(services.files.getSize(uri)).toBeNull();
});
