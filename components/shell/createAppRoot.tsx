import { ExpoRoot } from 'expo-router';
import { ctx as routeContext } from 'expo-router/_ctx';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import type { Adapters } from '@/core/ports/adapters';

import { ServicesProvider } from './ServicesProvider';

/** Returns the root component of the app, running on the given adapters. */
export function createAppRoot(adaptersPromise: Promise<Adapters>): ComponentType {
  // ServicesProvider hides the splash screen.
  void preventAutoHideAsync();
  return function AppRoot() {
    return (
      <ServicesProvider adaptersPromise={adaptersPromise}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  };
}
