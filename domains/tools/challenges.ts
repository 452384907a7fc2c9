import { and, asc, desc, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';

import { challengeKinds, challengeResults, challenges } from './schema';

export const challengeLimits = {
  stayGreen: { minSec: 60, maxSec: 3600, stepSec: 60, defaultSec: 480 },
  limitRed: { minSec: 5, maxSec: 600, stepSec: 5, defaultSec: 45 },
};

export const MAX_PRIZE_MARBLE_COUNT = 20;

export const challengeSchema = z
  .object({
    kind: z.enum(challengeKinds),
    targetSec: z.int(),
    prize: z.enum(['marbles', 'spin']),
    prizeMarbleCount: z.int().min(1).max(MAX_PRIZE_MARBLE_COUNT),
  })
  .refine(
    ({ kind, targetSec }) =>
      targetSec >= challengeLimits[kind].minSec && targetSec <= challengeLimits[kind].maxSec,
  );

export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeKind = Challenge['kind'];
export type CustomChallenge = Challenge & { id: string };

export const presetChallenges: Challenge[] = [
  { kind: 'stayGreen', targetSec: 300, prize: 'marbles', prizeMarbleCount: 2 },
  { kind: 'stayGreen', targetSec: 600, prize: 'marbles', prizeMarbleCount: 5 },
  { kind: 'stayGreen', targetSec: 1200, prize: 'spin', prizeMarbleCount: 1 },
  { kind: 'limitRed', targetSec: 60, prize: 'marbles', prizeMarbleCount: 3 },
  { kind: 'limitRed', targetSec: 20, prize: 'spin', prizeMarbleCount: 1 },
];

export function listCustomChallenges({ orm }: Database, groupId: string): CustomChallenge[] {
  const { id, kind, targetSec, prize, prizeMarbleCount } = challenges;
  return orm
    .select({ id, kind, targetSec, prize, prizeMarbleCount })
    .from(challenges)
    .where(and(eq(challenges.groupId, groupId), isNull(challenges.deletedAt)))
    .orderBy(desc(kind), asc(targetSec), asc(id))
    .all();
}

/** Creates the challenge, or updates the one with `challengeId`. */
export function saveChallenge(
  database: Database,
  groupId: string,
  challenge: Challenge,
  challengeId?: string,
): void {
  const values = { groupId, ...challengeSchema.parse(challenge) };
  database.runTransaction((transaction) =>
    transaction.upsert(challenges, challengeId ?? transaction.createId(), values),
  );
}

export function deleteChallenge(database: Database, challengeId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(challenges, challengeId));
}

export function restoreChallenge(database: Database, challengeId: string): void {
  database.runTransaction((transaction) => transaction.restore(challenges, challengeId));
}

/** The group's longest time in green, and its fewest seconds of red in a completed class. */
export function getBestScores(
  { orm }: Database,
  groupId: string,
): Record<ChallengeKind, number | null> {
  const results = orm
    .select()
    .from(challengeResults)
    .where(and(eq(challengeResults.groupId, groupId), isNull(challengeResults.deletedAt)))
    .all();
  const greenScores = results
    .filter(({ kind }) => kind === 'stayGreen')
    .map(({ scoreSec }) => scoreSec);
  const redScores = results
    .filter(({ kind, isWon }) => kind === 'limitRed' && isWon)
    .map(({ scoreSec }) => scoreSec);
  return {
    stayGreen: greenScores.length > 0 ? Math.max(...greenScores) : null,
    limitRed: redScores.length > 0 ? Math.min(...redScores) : null,
  };
}
