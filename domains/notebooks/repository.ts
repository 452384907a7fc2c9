import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { createLastSortKey } from '@/core/db/sortKeys';
import { titleSchema } from '@/core/validation';
import { accentNames } from '@/tokens';

import { DEFAULT_PAPER, orientations, paperSchema } from './paper';
import { notebooks, pages } from './schema';

export const notebookFormSchema = z.object({
  title: titleSchema,
  coverColor: z.enum(accentNames),
  groupId: z.string().nullable(),
  orientation: z.enum(orientations),
  paper: paperSchema,
});

export type NotebookValues = z.infer<typeof notebookFormSchema>;

export const DEFAULT_NOTEBOOK_VALUES: NotebookValues = {
  title: '',
  coverColor: 'blue',
  groupId: null,
  orientation: 'portrait',
  paper: DEFAULT_PAPER,
};

/** Creates a notebook with one empty page and returns its id. */
export function createNotebook(
  database: Database,
  givenValues: Partial<NotebookValues> & { title: string; id?: string },
): string {
  const values = { ...DEFAULT_NOTEBOOK_VALUES, ...givenValues };
  return database.runTransaction((transaction) => {
    const notebookId = transaction.insert(notebooks, { ...values, createdAt: transaction.nowMs });
    transaction.insert(pages, { notebookId, sortKey: createLastSortKey([]), paper: values.paper });
    return notebookId;
  });
}

export function updateNotebook(
  database: Database,
  notebookId: string,
  changes: Partial<Pick<NotebookValues, 'title' | 'coverColor' | 'groupId'>>,
): void {
  database.runTransaction((transaction) => transaction.update(notebooks, notebookId, changes));
}

export function deleteNotebook(database: Database, notebookId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(notebooks, notebookId));
}

export function restoreNotebook(database: Database, notebookId: string): void {
  database.runTransaction((transaction) => transaction.restore(notebooks, notebookId));
}
