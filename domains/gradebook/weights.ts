import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';

import { parseTenths } from './decimals';
import { activityTypes, typeWeights, type ActivityType } from './schema';

const t = i18n.getFixedT(null, 'gradebook');

/** The weight of each activity type, in tenths of a percent. */
export type Weights = Record<ActivityType, number>;

export const TOTAL_WEIGHT_TENTHS = 1000;

const DEFAULT_WEIGHTS: Weights = { exam: 500, dailyWork: 200, submission: 150, project: 150 };

/** An empty field is a weight of 0. */
export function parseWeight(text: string): number | null {
  return text.trim() === '' ? 0 : parseTenths(text);
}

function hasValidTotal(weights: Weights): boolean {
  return activityTypes.reduce((sum, type) => sum + weights[type], 0) === TOTAL_WEIGHT_TENTHS;
}

const weightFieldSchema = z
  .string()
  .transform(parseWeight)
  .pipe(z.number({ error: () => t('weights.invalid') }));

export const weightsFormSchema = z.object({
  weights: z
    .object({
      exam: weightFieldSchema,
      dailyWork: weightFieldSchema,
      submission: weightFieldSchema,
      project: weightFieldSchema,
    })
    .refine(hasValidTotal, { error: () => t('weights.invalidTotal') }),
});

export function getWeights({ orm }: Database, groupId: string): Weights {
  const rows = orm
    .select()
    .from(typeWeights)
    .where(and(eq(typeWeights.groupId, groupId), isNull(typeWeights.deletedAt)))
    .all();
  const weights = { ...DEFAULT_WEIGHTS };
  for (const { type, weightTenths } of rows) weights[type] = weightTenths;
  return weights;
}

export function setWeights(database: Database, groupId: string, weights: Weights): void {
  if (!hasValidTotal(weights)) throw new UserFacingError(t('weights.invalidTotal'));
  database.runTransaction((transaction) => {
    for (const type of activityTypes) {
      const id = createDeterministicId('typeWeight', groupId, type);
      transaction.upsert(typeWeights, id, { groupId, type, weightTenths: weights[type] });
    }
  });
}
