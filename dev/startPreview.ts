import { router } from 'expo-router';

import { i18n, selectLanguage } from '@/core/i18n';
import { openServices } from '@/core/openServices';
import type { Adapters } from '@/core/ports/adapters';

import { mountConditionsPanel } from './conditionsPanel';
import { seedDemo } from './demo';
import { addEarlierYears } from './demo/earlierYears';
import { createPreviewAdapters } from './fakes';
import { setPreviewTime } from './fakes/clock';
import { eraseBrowserStorage, openBrowserStorage } from './fakes/browserStorage';
import { defineCommand, previewControls } from './previewControls';

/** Tuesday, three minutes into the demo teacher's class with 2º ESO B. */
const DEMO_TIME = '2027-01-19T10:23';

/** Creates the browser fakes. `?seed=empty` is a fresh install; `?seed=demo` adds the demo data. */
export async function startPreview(): Promise<Adapters> {
  const seed = document.documentElement.dataset.seed;
  if (seed) await eraseBrowserStorage();
  if (seed === 'demo') setPreviewTime(DEMO_TIME);

  const storage = await openBrowserStorage();
  const adapters = createPreviewAdapters(storage);
  if (seed === 'demo') {
    await i18n.changeLanguage(selectLanguage(adapters.device.getLanguageCodes()));
    await seedDemo(await openServices(adapters));
    await storage.flush();
  }

  defineCommand('navigate', (path: string) => router.navigate(path));
  defineCommand('addEarlierYears', async (yearCount: number) =>
    addEarlierYears((await openServices(adapters)).database, yearCount),
  );
  window.pautaPreview = previewControls;
  if (!navigator.webdriver) mountConditionsPanel();
  return adapters;
}
