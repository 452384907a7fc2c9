import type { Device, KeyValueStorage, LifecycleState } from '@/core/ports/device';
import { createFakeLifecycle, type FakeLifecycle } from '@/test/fakes/device';

import { defineCommand, defineCondition } from '../previewControls';

export function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}:${key}`),
  };
}

export function createPreviewLifecycle(): FakeLifecycle {
  const lifecycle = createFakeLifecycle();
  defineCondition({
    name: 'lifecycle',
    label: 'App state',
    values: ['active', 'inactive', 'background'],
    apply: (value) => lifecycle.setState(value as LifecycleState),
  });
  return lifecycle;
}

export function createPreviewDevice(): Device {
  let settingsOpenCount = 0;
  defineCommand('getSettingsOpenCount', () => settingsOpenCount);
  return {
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'auto' ? '' : scheme;
    },
    openSystemSettings: async () => void settingsOpenCount++,
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };
}
