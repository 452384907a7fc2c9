import { render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/core/services';

import { createTestServices } from '../createTestServices';
import { fakeDateTimePicker } from '../fakes/dateTimePicker';
import { createFakeCurriculumAdapters } from '../fakes/curriculum';
import { createFakeInkAdapters } from '../fakes/ink';
import { createFakeProjectionAdapters } from '../fakes/projection';
import { createFakeSyncAdapters } from '../fakes/sync';
import { createFakeSystemAdapters } from '../fakes/system';
import { createFakeToolsAdapters } from '../fakes/tools';
import { createFakeUnitsAdapters } from '../fakes/units';

/** One fresh installation with every fake. */
export async function createScreenServices() {
  const services = await createTestServices();
  return {
    ...services,
    dateTimePicker: fakeDateTimePicker,
    device: {
      getLanguageCodes: () => ['en'],
      setColorScheme: jest.fn(),
      openSystemSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
    },
    haptics: { play: jest.fn() },
    ...createFakeCurriculumAdapters(),
    ...createFakeInkAdapters(),
    ...createFakeProjectionAdapters(),
    ...createFakeSyncAdapters(),
    ...createFakeSystemAdapters(),
    ...createFakeToolsAdapters(services),
    ...createFakeUnitsAdapters(),
  } satisfies Services;
}

const windowMetrics = {
  frame: { x: 0, y: 0, width: 750, height: 1334 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function createWrapper(services: Services): ComponentType<{ children: ReactNode }> {
  return function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={windowMetrics}>{children}</SafeAreaProvider>
      </ServicesContext>
    );
  };
}

/** Renders the real routes. It switches Jest to fake timers. */
export function renderApp(services: Services, initialUrl = '/'): ReturnType<typeof renderRouter> {
  return renderRouter('./app', { initialUrl, wrapper: createWrapper(services) });
}

/** Renders one component, without the router. */
export function renderComponent(
  services: Services,
  element: ReactElement,
): ReturnType<typeof render> {
  return render(element, { wrapper: createWrapper(services) });
}
