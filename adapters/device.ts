import { getRandomValues, randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance, AppState, Linking } from 'react-native';

import type { Device, Haptics, Lifecycle, LifecycleState, Random } from '@/core/ports/device';

export const random: Random = {
  createUuid: () => randomUUID(),
  createUint32: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
};

const hapticPlayers = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const haptics: Haptics = { play: (feedback) => void hapticPlayers[feedback]() };

function toLifecycleState(status: string | null | undefined): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: Lifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};

export const device: Device = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  openSystemSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
