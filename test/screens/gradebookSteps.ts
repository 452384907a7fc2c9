import '@shopify/flash-list/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { onboardingCompletedPreference } from '@/domains/settings/preferences';

import { createGradebookFixture } from '../fixtures/gradebook';
import { createScreenServices, renderApp } from './renderApp';

const TABLET_WINDOW = { width: 1194, height: 834, scale: 2, fontScale: 1 };
const TABLE_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 780, height: 640 } } };

/** A table renders its cells once it has a width. */
export async function layOutTable(): Promise<void> {
  await fireEvent(await screen.findByTestId('frozen-table'), 'layout', TABLE_LAYOUT);
}

/** A tablet with one group. */
export async function createGroup(studentNames = ['Ana', 'Leo']) {
  Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
  const services = await createScreenServices();
  await services.preferences.set(onboardingCompletedPreference, true);
  const fixture = createGradebookFixture(services.database, studentNames);
  return {
    ...fixture,
    services,
    async openGrid() {
      await renderApp(services, `/grades?groupId=${fixture.groupId}&termId=${fixture.termId}`);
      await layOutTable();
    },
  };
}

export function pressButton(name: string | RegExp): Promise<void> {
  return fireEvent.press(screen.getByRole('button', { name }));
}

export async function selectMenuItem(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('menuitem', { name }));
}
