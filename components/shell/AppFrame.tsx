import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ColorSchemeContext,
  FeedbackHost,
  useOverlayStore,
  usePreference,
  WindowInsetsContext,
} from '@/components/ui';
import { applyLanguage } from '@/core/i18n';
import { useServices } from '@/core/services';
import { appearancePreference, languagePreference } from '@/domains/settings/preferences';
import { palettes } from '@/tokens';

/** Applies the language and the appearance, and hosts what is shared by every route. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const [language] = usePreference(languagePreference);
  const [appearance] = usePreference(appearancePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isCovered = useOverlayStore((state) => state.isConcealed || state.overlayIds.length > 0);

  useLayoutEffect(() => {
    applyLanguage(language, device);
  }, [device, language]);

  useLayoutEffect(() => {
    device.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [device, appearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <WindowInsetsContext value={insets}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].background }}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
          {!isCovered && <FeedbackHost toastPosition="bottom" />}
        </GestureHandlerRootView>
      </WindowInsetsContext>
    </ColorSchemeContext>
  );
}
