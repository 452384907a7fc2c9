import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { LockGate } from '@/components/lock/LockGate';
import { getLockController } from '@/domains/lock/lockController';

import { createScreenServices, renderComponent } from './renderApp';

const gate = (
  <LockGate>
    <Text>Grades</Text>
  </LockGate>
);

async function createServicesWithLock() {
  const services = await createScreenServices();
  await getLockController(services).setEnabled(true);
  return services;
}

it('covers the app in the app switcher', async () => {
  const services = await createServicesWithLock();
  await renderComponent(services, gate);
  expect(screen.getByText('Grades')).toBeVisible();

  await act(() => services.lifecycle.setState('inactive'));

  expect(screen.queryByText('Grades')).toBeNull();
  expect(screen.getByTestId('lock-cover')).toBeOnTheScreen();
});

it('explains a removed screen lock and lets the teacher in', async () => {
  const services = await createServicesWithLock();
  services.authenticator.securityLevel = 'none';
  await renderComponent({ ...services }, gate);

  await fireEvent.press(await screen.findByRole('button', { name: 'Turn the lock off and open' }));

  expect(screen.getByText('Grades')).toBeVisible();
});
