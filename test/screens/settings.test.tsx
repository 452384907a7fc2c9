import { fireEvent, screen } from '@testing-library/react-native';

import { languagePreference } from '@/domains/settings/preferences';

import { createScreenServices, renderApp } from './renderApp';

it('switches the language and stores the choice', async () => {
  const services = await createScreenServices();
  await renderApp(services, '/settings');

  await fireEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  expect(services.preferences.get(languagePreference)).toBe('es');
});
