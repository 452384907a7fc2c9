import { yieldToEventLoop, type JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import { throwIfAborted } from '@/core/errors';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { copySurface } from '@/domains/ink/repository';

import { getNotebook, listPages } from './queries';
import { notebooks, pages, type Notebook, type Page } from './schema';

type CopyChanges = Partial<Pick<Notebook, 'title' | 'groupId'>>;

/** Copies a notebook without its pages, and returns the id of the copy. */
export function createEmptyCopy(
  database: Database,
  notebookId: string,
  changes: CopyChanges,
): string {
  const notebook = getNotebook(database, notebookId);
  if (!notebook) throw new Error(`notebookId ${notebookId} is unknown or deleted`);
  return database.runTransaction((transaction) =>
    transaction.insert(notebooks, {
      ...notebook,
      ...changes,
      id: transaction.createId(),
      title: (changes.title ?? notebook.title).slice(0, MAX_TITLE_LENGTH),
      createdAt: transaction.nowMs,
    }),
  );
}

function copyPage(database: Database, page: Page, notebookId: string): void {
  database.runTransaction((transaction) => {
    const pageId = transaction.insert(pages, { ...page, id: transaction.createId(), notebookId });
    copySurface(database, page.id, pageId);
  });
}

/** Commits one page at a time, so that a long notebook can show progress and be cancelled. */
export async function copyPagesInSteps(
  database: Database,
  notebookId: string,
  copyId: string,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const sourcePages = listPages(database, notebookId);
  for (const [pageIndex, page] of sourcePages.entries()) {
    await yieldToEventLoop();
    throwIfAborted(signal);
    copyPage(database, page, copyId);
    onProgress?.((pageIndex + 1) / sourcePages.length);
  }
}

/** Copies a notebook with its pages, ink and images atomically, and returns the id of the copy. */
export function duplicateNotebook(
  database: Database,
  notebookId: string,
  changes: CopyChanges = {},
): string {
  return database.runTransaction(() => {
    const copyId = createEmptyCopy(database, notebookId, changes);
    for (const page of listPages(database, notebookId)) copyPage(database, page, copyId);
    return copyId;
  });
}
