import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';

import { marbleJars } from './schema';

export const MIN_JAR_TARGET = 5;
export const MAX_JAR_TARGET = 100;
export const MAX_REWARD_LENGTH = 80;

export const jarSettingsSchema = z.object({
  target: z.int().min(MIN_JAR_TARGET).max(MAX_JAR_TARGET),
  reward: z.string().trim().max(MAX_REWARD_LENGTH),
});

type JarSettings = z.infer<typeof jarSettingsSchema>;

export interface Jar extends JarSettings {
  marbleCount: number;
}

const EMPTY_JAR: Jar = { marbleCount: 0, target: 30, reward: '' };

export function getJar({ orm }: Database, groupId: string): Jar {
  const { marbleCount, target, reward } = marbleJars;
  return (
    orm
      .select({ marbleCount, target, reward })
      .from(marbleJars)
      .where(eq(marbleJars.groupId, groupId))
      .get() ?? EMPTY_JAR
  );
}

export function isJarFull({ marbleCount, target }: Jar): boolean {
  return marbleCount >= target;
}

/** Keeps `marbleCount` between zero and the target. */
export function updateJar(database: Database, groupId: string, changes: Partial<Jar>): void {
  const jar = { ...getJar(database, groupId), ...changes };
  const marbleCount = Math.max(0, Math.min(jar.target, jar.marbleCount));
  database.runTransaction((transaction) =>
    transaction.upsert(marbleJars, createDeterministicId('marbleJar', groupId), {
      ...jar,
      groupId,
      marbleCount,
    }),
  );
}

/** A negative `count` removes marbles. */
export function addMarbles(database: Database, groupId: string, count: number): void {
  updateJar(database, groupId, { marbleCount: getJar(database, groupId).marbleCount + count });
}
