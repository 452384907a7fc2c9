import { z } from 'zod';

import { i18n } from '@/core/i18n';
import { formatDecimal } from '@/core/i18n/format';

const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Parses typed text such as `2`, `0,25` or `1.5` into a number from `min` to `max`. */
export function createDecimalTextSchema(min: number, max: number): z.ZodType<number, string> {
  const error = (): string =>
    i18n.t('rubrics:form.invalidNumber', { min: formatDecimal(min), max: formatDecimal(max) });
  return z
    .string()
    .trim()
    .regex(DECIMAL_PATTERN, { error })
    .transform((text) => Number(text.replace(',', '.')))
    .refine((value) => value >= min && value <= max, { error });
}

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}
