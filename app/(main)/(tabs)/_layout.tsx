import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ScreenFocusProvider } from '@/components/ui';

const TAB_NAMES = [
  'index',
  'timetable',
  'notebooks',
  'subjects',
  'grades',
  'tools',
  'settings',
  'more',
];

/** `NavigationFrame` draws the bar, so that it stays visible on the detail screens too. */
export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={() => null}
      backBehavior="history"
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
