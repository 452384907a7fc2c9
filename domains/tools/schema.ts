import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncedColumns } from '@/core/db/columns';
import { groups } from '@/domains/school/schema';

const groupColumns = {
  ...syncedColumns,
  groupId: text()
    .notNull()
    .references(() => groups.id),
};

const thresholdColumns = { amberDb: integer().notNull(), redDb: integer().notNull() };

export const challengeKinds = ['stayGreen', 'limitRed'] as const;

const goalColumns = {
  kind: text({ enum: challengeKinds }).notNull(),
  /** Seconds of green to reach (`stayGreen`), or seconds of red to stay under (`limitRed`). */
  targetSec: integer().notNull(),
};

/** One row per group, with a deterministic id. */
export const noiseThresholds = sqliteTable(
  'noise_thresholds',
  { ...groupColumns, ...thresholdColumns },
  (table) => [index('noise_thresholds_group').on(table.groupId)],
);

export const noiseSessions = sqliteTable(
  'noise_sessions',
  {
    ...groupColumns,
    ...thresholdColumns,
    startedAt: integer().notNull(),
    /** Measured time, without pauses. */
    durationSec: integer().notNull(),
    redSeconds: integer().notNull(),
  },
  (table) => [index('noise_sessions_group').on(table.groupId, table.startedAt)],
);

/** One row per group, with a deterministic id. */
export const marbleJars = sqliteTable(
  'marble_jars',
  {
    ...groupColumns,
    marbleCount: integer().notNull(),
    target: integer().notNull(),
    reward: text().notNull(),
  },
  (table) => [index('marble_jars_group').on(table.groupId)],
);

/** One row per group, with a deterministic id. */
export const wheels = sqliteTable(
  'wheels',
  {
    ...groupColumns,
    source: text({ enum: ['prizes', 'students'] }).notNull(),
    excludesDrawn: integer({ mode: 'boolean' }).notNull(),
    /** Ids of the items and students drawn while `excludesDrawn` was on. */
    drawnIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    /** Spins won in challenges and not used yet. */
    earnedSpinCount: integer().notNull(),
  },
  (table) => [index('wheels_group').on(table.groupId)],
);

export const wheelItems = sqliteTable(
  'wheel_items',
  { ...groupColumns, label: text().notNull(), sortKey: text().notNull() },
  (table) => [index('wheel_items_group').on(table.groupId)],
);

/** The teacher's own challenges. The presets are constants. */
export const challenges = sqliteTable(
  'challenges',
  {
    ...groupColumns,
    ...goalColumns,
    prize: text({ enum: ['marbles', 'spin'] }).notNull(),
    prizeMarbleCount: integer().notNull(),
  },
  (table) => [index('challenges_group').on(table.groupId)],
);

export const challengeResults = sqliteTable(
  'challenge_results',
  {
    ...groupColumns,
    ...goalColumns,
    /** Seconds of green (`stayGreen`) or of red (`limitRed`). */
    scoreSec: integer().notNull(),
    isWon: integer({ mode: 'boolean' }).notNull(),
    finishedAt: integer().notNull(),
  },
  (table) => [index('challenge_results_group').on(table.groupId)],
);

export const ideas = sqliteTable('ideas', {
  ...syncedColumns,
  text: text().notNull(),
  createdAt: integer().notNull(),
});

export type NoiseSession = typeof noiseSessions.$inferSelect;
export type WheelItem = typeof wheelItems.$inferSelect;
export type Idea = typeof ideas.$inferSelect;
