import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { reportError } from '@/core/errorReporting';
import { TEMPORARY_DIRECTORY } from '@/core/files';
import { applyLanguage } from '@/core/i18n';
import { openServices } from '@/core/openServices';
import type { Adapters } from '@/core/ports/adapters';
import { ServicesContext, type Services } from '@/core/services';
import { languagePreference } from '@/domains/settings/preferences';
import { startCrashLog } from '@/domains/system/crashReports';

import { loadFonts } from './fonts';
import { RecoveryScreen } from './RecoveryScreen';

type StartResult = { services: Services } | { error: unknown };

async function startApp(adaptersPromise: Promise<Adapters>): Promise<StartResult> {
  try {
    const adapters = await adaptersPromise;
    // The recovery screen has no access to the stored preference.
    applyLanguage('system', adapters.device);
    startCrashLog(adapters);
    // Android copies the fonts to the cache, which fails on a full disk. The system font then serves.
    const fontsPromise = loadFonts().catch(reportError);
    // Exports and staged imports of the previous launch; removing them also frees a full disk.
    await adapters.files
      .remove(`${adapters.files.cacheDirectoryUri}${TEMPORARY_DIRECTORY}`)
      .catch(reportError);
    const services = await openServices(adapters);
    applyLanguage(services.preferences.get(languagePreference), adapters.device);
    await fontsPromise;
    return { services };
  } catch (error) {
    reportError(error);
    return { error };
  }
}

interface ServicesProviderProps {
  adaptersPromise: Promise<Adapters>;
  children: ReactNode;
}

/** Opens the database behind the splash screen. A failure shows the recovery screen. */
export function ServicesProvider({
  adaptersPromise,
  children,
}: ServicesProviderProps): ReactElement | null {
  const [result, setResult] = useState<StartResult | null>(null);

  useEffect(() => {
    if (result) SplashScreen.hide();
    else void startApp(adaptersPromise).then(setResult);
  }, [adaptersPromise, result]);

  if (!result) return null;
  if ('error' in result)
    return <RecoveryScreen stage="start" error={result.error} onRetry={() => setResult(null)} />;
  return <ServicesContext value={result.services}>{children}</ServicesContext>;
}
