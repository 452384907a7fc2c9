import { getLanguage } from '@/core/i18n';

/** Demo content follows the language of the browser. */
export function selectText(english: string, spanish: string): string {
  return getLanguage() === 'es' ? spanish : english;
}
