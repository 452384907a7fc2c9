import { z } from 'zod';

import { i18n } from './i18n';

export const MAX_TITLE_LENGTH = 200;

/** A non-empty name or title. `error` is a function, so it is translated when it occurs. */
export const titleSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('form.required') })
  .max(MAX_TITLE_LENGTH, { error: () => i18n.t('form.tooLong', { maxLength: MAX_TITLE_LENGTH }) });
