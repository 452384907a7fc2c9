import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/components/ui';

/** A stack navigator whose screens draw their own header. */
export function RouteStack(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
