import { z } from 'zod';

import { definePreference } from '@/core/preferences';

/** The group whose gradebook was opened last on this device. */
export const lastGroupPreference = definePreference('gradebookGroupId', z.string(), '');
