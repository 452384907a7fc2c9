import { z } from 'zod';

import { i18n } from '@/core/i18n';
import { MAX_TITLE_LENGTH, titleSchema } from '@/core/validation';

/** `host:port` is not a scheme. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d)/i;

export const webUrlSchema = z.url({
  protocol: /^https?$/,
  error: () => i18n.t('units:link.invalid'),
});

export function isWebUrl(url: string): boolean {
  return webUrlSchema.safeParse(url).success;
}

export function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** Accepts an address without its scheme, and an empty title. */
export const linkFormSchema = z
  .object({
    url: z
      .string()
      .trim()
      .transform((text) => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
      .pipe(webUrlSchema.regex(/^\S+$/, { error: () => i18n.t('units:link.invalid') })),
    title: z.string().trim().max(MAX_TITLE_LENGTH),
  })
  .transform(({ url, title }) => ({ url, title: title || getSiteName(url) }));

export const noteFormSchema = z.object({ title: titleSchema, body: z.string() });

export const copyFormSchema = z.object({
  unitId: z.string().min(1, { error: () => i18n.t('units:copy.chooseUnit') }),
  groupId: z.string().min(1, { error: () => i18n.t('units:copy.chooseGroup') }),
  includesAnnotations: z.boolean(),
});

export function createPageFormSchema(
  pageCount: number,
): z.ZodType<{ pageNumber: number }, { pageNumber: string }> {
  const isInRange = (number: number): boolean =>
    Number.isInteger(number) && number >= 1 && number <= pageCount;
  return z.object({
    pageNumber: z
      .string()
      .transform(Number)
      .refine(isInRange, { error: () => i18n.t('units:viewer.pageRange', { count: pageCount }) }),
  });
}
