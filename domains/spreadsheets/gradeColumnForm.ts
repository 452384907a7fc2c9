import { z } from 'zod';

import { titleSchema } from '@/core/validation';
import { activityTypes } from '@/domains/gradebook/schema';
import { createDecimalTextSchema } from '@/domains/rubrics/decimalText';

export const gradeColumnFormSchema = z.object({
  activityId: z.string().nullable(),
  title: titleSchema,
  type: z.enum(activityTypes),
  termIndex: z.number().nullable(),
  maximumScore: createDecimalTextSchema(0.1, 10_000),
});
