import { screen } from '@testing-library/react-native';

import { seedSchool } from '@/dev/demo/school';

import { createScreenServices, renderApp } from './renderApp';

const mockEvaluatedPackages: string[] = [];

jest.mock('xlsx', () => mockEvaluatedPackages.push('xlsx'));
jest.mock('@cantoo/pdf-lib', () => mockEvaluatedPackages.push('@cantoo/pdf-lib'));

it('shows Home without evaluating xlsx or pdf-lib', async () => {
  const services = await createScreenServices();
  await seedSchool(services);

  await renderApp(services);

  expect(await screen.findByText('Pending tasks')).toBeOnTheScreen();
  expect(mockEvaluatedPackages).toEqual([]);
});
