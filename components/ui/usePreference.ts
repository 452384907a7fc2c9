import { useCallback, useSyncExternalStore } from 'react';

import type { Preference } from '@/core/preferences';
import { useServices } from '@/core/services';

import { runAction } from './feedback';

/** Like `useState`, for a setting stored on this device. A failed save is shown. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const { preferences } = useServices();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(preference));
  const setValue = useCallback(
    (nextValue: Value) => runAction(() => preferences.set(preference, nextValue)),
    [preferences, preference],
  );
  return [value, setValue];
}
