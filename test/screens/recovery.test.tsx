import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { ServicesProvider } from '@/components/shell/ServicesProvider';
import { seedSchool } from '@/dev/demo/school';
import { listYears } from '@/domains/school/queries';

import { createScreenServices, renderApp } from './renderApp';

let services;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services = await createScreenServices();
  await seedSchool(services);
});

afterEach(() => jest.restoreAllMocks());

/** Without its journal the first migration runs again, and fails on an existing table. */
function failMigration() {
  services.connection.run('alter table __drizzle_migrations rename to journal_copy', []);
}

function renderProvider() {
  return render(
    <ServicesProvider adaptersPromise={Promise.resolve(services)}>
      <Text>Started</Text>
    </ServicesProvider>,
  );
}

it('shows the recovery screen and keeps the data when a migration fails', async () => {
  failMigration();
  await renderProvider();

  expect(await screen.findByText('Pauta couldn’t open your data')).toBeOnTheScreen();
  expect(listYears(services.database)).toHaveLength(1);
});

it('starts when a retry succeeds', async () => {
  services.openConnection = jest.fn(services.openConnection).mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  await renderProvider();

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});

it('shows the recovery screen when a screen throws while rendering', async () => {
  services.connection.run('alter table activities rename to activities_copy', []);
  await renderApp(services, '/trash');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('returns from the recovery screen to the previous screen', async () => {
  await renderApp(services, '/settings');
  services.connection.run('alter table activities rename to activities_copy', []);
  await act(() => router.push('/trash'));

  await fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('keeps the navigation when Home throws while rendering', async () => {
  services.connection.run('alter table notebooks rename to notebooks_copy', []);
  await renderApp(services);
  await screen.findByText('Something went wrong');

  await fireEvent.press(screen.getByRole('link', { name: 'More' }));

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
