import { Stack } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ScreenFocusProvider, useTheme } from '@/components/ui';

interface RouteStackProps extends Pick<ComponentProps<typeof Stack>, 'screenLayout'> {
  /** iOS's back gesture takes any swipe to the right, including a pen stroke or a page turn. */
  hasBackGesture?: boolean;
}

/** A stack navigator whose screens draw their own header. */
export function RouteStack({ screenLayout, hasBackGesture = true }: RouteStackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={(props) => (
        <ScreenFocusProvider>{screenLayout?.(props) ?? props.children}</ScreenFocusProvider>
      )}
      screenOptions={{
        headerShown: false,
        gestureEnabled: hasBackGesture,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
