import { usePathname } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClassBar } from '@/components/classMode/ClassBar';
import { Column, useWindowLayout } from '@/components/ui';
import { spacing } from '@/tokens';

import { findAreaName, type AreaName } from './areas';
import { CreateSheet } from './CreateSheet';
import { NavigationRail, TabBar } from './NavigationBars';

/** Surrounds the screens with the rail on tablets and the tab bar on phones. */
export function NavigationFrame({ children }: { children: ReactNode }): ReactElement {
  const { isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const [isCreating, setIsCreating] = useState(false);
  // A screen of no area keeps the selection of the area that it was opened from.
  const [selectedArea, setSelectedArea] = useState<AreaName>('home');
  const visibleArea = findAreaName(usePathname());
  if (visibleArea && visibleArea !== selectedArea) setSelectedArea(visibleArea);

  const barProps = { selectedArea, onCreate: () => setIsCreating(true) };
  return (
    <Column fill style={isTablet && { flexDirection: 'row' }}>
      {isTablet && <NavigationRail {...barProps} />}
      <Column fill>
        {/* Its own provider, so that screens add no inset where they meet a bar. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
        <ClassBar paddingBottom={isTablet ? insets.bottom : spacing.md} />
      </Column>
      {!isTablet && <TabBar {...barProps} />}
      {isCreating && <CreateSheet onClose={() => setIsCreating(false)} />}
    </Column>
  );
}
