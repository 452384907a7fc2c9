import { fireEvent, screen } from '@testing-library/react-native';

import { getRegion } from '@/domains/school/region';
import { languagePreference } from '@/domains/settings/preferences';

import { createScreenServices, renderApp } from './renderApp';

it('switches the language and stores the choice', async () => {
  const services = await createScreenServices();
  await renderApp(services, '/settings');

  await fireEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  expect(services.preferences.get(languagePreference)).toBe('es');
});

it('stores the chosen region', async () => {
  const services = await createScreenServices();
  await renderApp(services, '/settings');

  await fireEvent(screen.getByLabelText('Region'), 'valueChange', 'es-ga');

  expect(getRegion(services.database)).toBe('es-ga');
});

it('keeps crash reports only after they are turned on', async () => {
  const services = await createScreenServices();
  await renderApp(services, '/settings/crash-reports');
  expect(services.crashLogFile.read()).toBeNull();

  await fireEvent(screen.getByRole('switch', { name: 'Keep crash reports' }), 'valueChange', true);

  expect(services.crashLogFile.read()).toBe('');
});
