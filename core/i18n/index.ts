// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Device } from '../ports/device';
import { en } from './en';
import { es } from './es';

export type Language = 'en' | 'es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Components use `useTranslation`; other code uses `i18n.getFixedT(null, namespace)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React and the `html` template escape text themselves.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'es' ? 'es' : 'en';
}

/** Spanish also serves devices set to Catalan, Galician, Basque or Asturian. */
const SPANISH_LANGUAGE_CODES = ['es', 'ca', 'gl', 'eu', 'ast'];

export function selectLanguage(deviceLanguageCodes: string[]): Language {
  const code = deviceLanguageCodes.find(
    (code) => code === 'en' || SPANISH_LANGUAGE_CODES.includes(code),
  );
  return code === undefined || code === 'en' ? 'en' : 'es';
}

/** Sets the language, unless it is already set: every change renders all translated text again. */
export function applyLanguage(
  setting: Language | 'system',
  device: Pick<Device, 'getLanguageCodes'>,
): void {
  const language = setting === 'system' ? selectLanguage(device.getLanguageCodes()) : setting;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
