import type { ReactElement } from 'react';

import { NavigationFrame } from '@/components/shell/NavigationFrame';
import { RouteStack } from '@/components/shell/RouteStack';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  return (
    <NavigationFrame>
      <RouteStack />
    </NavigationFrame>
  );
}
