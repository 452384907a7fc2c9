import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { getLocalState, setLocalState } from '@/core/db/localState';
import { isStorageFullError } from '@/core/errors';
import { definePreference } from '@/core/preferences';
import { inkViewSchema } from '@/domains/ink/camera';

import { notebookVisits } from './schema';

export const thumbnailsPreference = definePreference('notebookThumbnails', z.boolean(), true);

const positionSchema = z.object({ pageId: z.string(), view: inkViewSchema.optional() });

/** The page, scroll offset and zoom at which a notebook reopens on this device. */
export type NotebookPosition = z.infer<typeof positionSchema>;

function getPositionKey(notebookId: string): string {
  return `notebookPosition:${notebookId}`;
}

/** Reading a notebook must work, without error messages, when storage is full. */
function writeUnlessFull(
  database: Database,
  work: Parameters<Database['runTransaction']>[0],
): void {
  try {
    database.runTransaction(work);
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
  }
}

export function getPosition({ orm }: Database, notebookId: string): NotebookPosition | null {
  const json = getLocalState(orm, getPositionKey(notebookId)) ?? 'null';
  return positionSchema.safeParse(JSON.parse(json)).data ?? null;
}

export function savePosition(
  database: Database,
  notebookId: string,
  position: NotebookPosition,
): void {
  writeUnlessFull(database, ({ orm }) =>
    setLocalState(orm, getPositionKey(notebookId), JSON.stringify(position)),
  );
}

/** Makes the notebook the most recent one. */
export function recordVisit(database: Database, notebookId: string): void {
  writeUnlessFull(database, ({ orm, nowMs }) =>
    orm
      .insert(notebookVisits)
      .values({ notebookId, openedAt: nowMs })
      .onConflictDoUpdate({ target: notebookVisits.notebookId, set: { openedAt: nowMs } })
      .run(),
  );
}
