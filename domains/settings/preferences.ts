import { z } from 'zod';

import { definePreference } from '@/core/preferences';

export const languagePreference = definePreference(
  'language',
  z.enum(['system', 'es', 'en']),
  'system',
);

export const appearancePreference = definePreference(
  'appearance',
  z.enum(['system', 'light', 'dark']),
  'system',
);

export const onboardingCompletedPreference = definePreference(
  'onboardingCompleted',
  z.boolean(),
  false,
);
