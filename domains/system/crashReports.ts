import { desc, lte } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { subscribeToErrors } from '@/core/errorReporting';
import { definePreference } from '@/core/preferences';
import type { Services } from '@/core/services';

import { crashReports, type CrashReport } from './schema';

const MAX_REPORT_COUNT = 20;
const MAX_FRAME_COUNT = 12;
/** A Hermes or V8 frame. Only the function name, the line and the column are kept. */
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?([\w$.<>?]+) \()?.*:(\d+):(\d+)\)?$/;
const ERROR_NAME_PATTERN = /^\w*(Error|Exception)$/;

export const crashReportsPreference = definePreference('crashReports', z.boolean(), false);

/** Leaves out the message and every path, which can quote names, grades and file names. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const stack = error.stack ?? '';
  const messageEndIndex = stack.includes(error.message)
    ? stack.indexOf(error.message) + error.message.length
    : 0;
  const frames = stack
    .slice(messageEndIndex)
    .split('\n')
    .flatMap((line) => {
      const [, functionName = 'anonymous', lineNumber, columnNumber] =
        FRAME_PATTERN.exec(line) ?? [];
      return lineNumber ? [`  at ${functionName} ${lineNumber}:${columnNumber}`] : [];
    });
  return [
    ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    ...frames.slice(0, MAX_FRAME_COUNT),
  ].join('\n');
}

/** Newest first. */
export function listCrashReports({ orm }: Database): CrashReport[] {
  return orm.select().from(crashReports).orderBy(desc(crashReports.id)).all();
}

export function clearCrashReports(database: Database): void {
  database.runTransaction(({ orm }) => orm.delete(crashReports).run());
}

/** The text that the teacher reads is exactly the text that is shared. */
export function formatCrashReports(reports: CrashReport[]): string {
  return reports
    .map(({ occurredAt, details }) => `${new Date(occurredAt).toISOString()}\n${details}`)
    .join('\n\n');
}

let unsubscribers: (() => void)[] = [];

/**
 * Keeps handled and uncaught errors while the preference is on, replacing any earlier log. It has
 * no stop function, because a render error is reported after the components have unmounted.
 */
export function startCrashLog({
  database,
  preferences,
  runtime,
}: Pick<Services, 'database' | 'preferences' | 'runtime'>): void {
  function recordError(error: unknown): void {
    if (!preferences.get(crashReportsPreference)) return;
    const details = `Pauta ${runtime.appVersion}, ${runtime.systemName}\n${describeError(error)}`;
    try {
      database.runTransaction(({ orm, nowMs }) => {
        const { lastInsertRowId } = orm
          .insert(crashReports)
          .values({ occurredAt: nowMs, details })
          .run();
        orm
          .delete(crashReports)
          .where(lte(crashReports.id, lastInsertRowId - MAX_REPORT_COUNT))
          .run();
      });
    } catch (writeError) {
      // Passing it to reportError would call this function again.
      console.warn(writeError);
    }
  }
  for (const unsubscribe of unsubscribers) unsubscribe();
  unsubscribers = [subscribeToErrors(recordError), runtime.subscribeToUncaughtErrors(recordError)];
}
