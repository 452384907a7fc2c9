import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import { toLocalDate, type CalendarDate } from '../dates';
import { getLanguage, i18n } from './index';

const locales = { en: enGB, es };

const datePatterns = {
  /** Tuesday, 19 January */
  full: { en: 'EEEE, d MMMM', es: "EEEE, d 'de' MMMM" },
  /** 19 January 2027 */
  long: { en: 'd MMMM yyyy', es: "d 'de' MMMM 'de' yyyy" },
  /** 19 Jan 2027 */
  medium: { en: 'd MMM yyyy', es: 'd MMM yyyy' },
  /** 19 Jan */
  short: { en: 'd MMM', es: 'd MMM' },
  /** 19 January */
  dayMonth: { en: 'd MMMM', es: "d 'de' MMMM" },
  /** Tue 19 Jan */
  weekdayDayMonth: { en: 'EEE d MMM', es: 'EEE d MMM' },
  /** Tue 19 */
  weekdayDay: { en: 'EEE d', es: 'EEE d' },
  /** Tuesday */
  weekday: { en: 'EEEE', es: 'EEEE' },
  /** Tue */
  weekdayShort: { en: 'EEE', es: 'EEE' },
  /** January 2027 */
  monthYear: { en: 'LLLL yyyy', es: "LLLL 'de' yyyy" },
  /** 19 Jan, 10:23 */
  dateTime: { en: 'd MMM, HH:mm', es: 'd MMM, HH:mm' },
};

export type DateStyle = keyof typeof datePatterns;

function toDate(date: CalendarDate | Date | number): Date {
  return typeof date === 'string' ? toLocalDate(date) : new Date(date);
}

/** Formats a calendar date or an instant in the app's language, starting with a capital. */
export function formatDate(date: CalendarDate | Date | number, style: DateStyle): string {
  const language = getLanguage();
  const text = format(toDate(date), datePatterns[style][language], { locale: locales[language] });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Today, Yesterday, Tomorrow, a weekday within a week, and otherwise a date. */
export function formatRelativeDate(date: CalendarDate | number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(toDate(date), nowMs);
  if (dayCount === 0) return i18n.t('date.today');
  if (dayCount === -1) return i18n.t('date.yesterday');
  if (dayCount === 1) return i18n.t('date.tomorrow');
  if (Math.abs(dayCount) < 7) return formatDate(date, 'weekdayDay');
  return formatDate(date, isSameYear(toDate(date), nowMs) ? 'short' : 'medium');
}

/** Formats a number with a decimal comma in Spanish, and without digit grouping. */
export function formatDecimal(value: number, fractionDigitCount?: number): string {
  const text = fractionDigitCount === undefined ? String(value) : value.toFixed(fractionDigitCount);
  return getLanguage() === 'es' ? text.replace('.', ',') : text;
}

export function formatFileSize(byteCount: number): string {
  if (byteCount >= 1e9) return `${formatDecimal(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 1e6) return `${formatDecimal(byteCount / 1e6, 1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} kB`;
}
