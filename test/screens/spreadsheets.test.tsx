import { fireEvent, screen } from '@testing-library/react-native';

import { listStudents } from '@/domains/gradebook/students';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { cachePickedFile } from '../fakes/documents';
import { createGradebookFixture } from '../fixtures/gradebook';
import { createRosterWorkbook, encodeLines } from '../fixtures/spreadsheets';
import { pressButton, selectMenuItem } from './gradebookSteps';
import { createScreenServices, renderApp } from './renderApp';

async function openReceivedFile(bytes: Uint8Array, hasGroupId = true) {
  const services = await createScreenServices();
  await services.preferences.set(onboardingCompletedPreference, true);
  const { groupId } = createGradebookFixture(services.database, []);
  const { uri } = await cachePickedFile(services.files, 'lista', bytes);
  await renderApp(
    services,
    `/import/spreadsheet?uri=${encodeURIComponent(uri)}${hasGroupId ? `&groupId=${groupId}` : ''}`,
  );
  await screen.findByRole('radio', { name: 'Preview' });
  return { services, groupId, uri };
}

it('imports a clean class list with Confirm alone', async () => {
  const { services, groupId } = await openReceivedFile(createRosterWorkbook());
  await pressButton('Confirm');
  await screen.findByText('25 students added');
  expect(listStudents(services.database, groupId)).toHaveLength(25);
});

it('shows progress and disables Confirm until the import ends', async () => {
  await openReceivedFile(createRosterWorkbook());
  await pressButton('Confirm');
  expect(screen.getByText('Importing…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await screen.findByText('25 students added');
});

it('asks for the group of a file received by "Open with"', async () => {
  await openReceivedFile(createRosterWorkbook(), false);
  expect(screen.getByRole('button', { name: 'Group: Choose' })).toBeOnTheScreen();
});

it('removes its copy of the file once it is read', async () => {
  const { services, uri } = await openReceivedFile(createRosterWorkbook());
  expect(services.files.getSize(uri)).toBeNull();
});

it('flags a duplicate name', async () => {
  await openReceivedFile(encodeLines('Alumno', 'Gil, Ana', 'GIL, ANA'));
  expect(screen.getByText('Duplicate name, each row is its own student')).toBeOnTheScreen();
});

it('refuses 201 students for one group', async () => {
  const names = Array.from({ length: 201 }, (_, index) => `Gil ${index}, Ana`);
  await openReceivedFile(encodeLines('Alumno', ...names));
  expect(
    screen.getByText(/It has 201 students for this group, and the limit is 200/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('reads the names from the column that the teacher chooses', async () => {
  await openReceivedFile(encodeLines('Alumno;Alias', 'Gil, Ana;Anita'));
  await fireEvent.press(screen.getByRole('radio', { name: 'Columns' }));
  await pressButton('Name: Alumno');
  await selectMenuItem('Alias');
  await screen.findByRole('button', { name: 'Name: Alias' });
  await pressButton('Continue');
  expect(screen.getByText('Anita')).toBeOnTheScreen();
});
