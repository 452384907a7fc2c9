import { z } from 'zod';

import { i18n } from '@/core/i18n';

import type { TimeRange } from './dateRanges';

export const timeRangeShape = {
  startTime: z.iso.time({ precision: -1 }),
  endTime: z.iso.time({ precision: -1 }),
};

export function validateTimeRange(
  { startTime, endTime }: TimeRange,
  context: z.RefinementCtx,
): void {
  if (startTime < endTime) return;
  context.addIssue({
    code: 'custom',
    path: ['endTime'],
    message: i18n.t('planner:error.endBeforeStart'),
  });
}
