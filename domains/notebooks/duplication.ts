import type { Database } from '@/core/db/database';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { copySurface } from '@/domains/ink/repository';

import { getNotebook, listPages } from './queries';
import { notebooks, pages, type Notebook } from './schema';

/** Copies a notebook with its pages, ink and images, and returns the id of the copy. */
export function duplicateNotebook(
  database: Database,
  notebookId: string,
  changes: Partial<Pick<Notebook, 'title' | 'groupId'>> = {},
): string {
  const notebook = getNotebook(database, notebookId);
  if (!notebook) throw new Error(`notebookId ${notebookId} is unknown or deleted`);
  return database.runTransaction((transaction) => {
    const copyId = transaction.insert(notebooks, {
      ...notebook,
      ...changes,
      id: transaction.createId(),
      title: (changes.title ?? notebook.title).slice(0, MAX_TITLE_LENGTH),
      createdAt: transaction.nowMs,
    });
    for (const page of listPages(database, notebookId)) {
      const pageId = transaction.insert(pages, {
        ...page,
        id: transaction.createId(),
        notebookId: copyId,
      });
      copySurface(database, page.id, pageId);
    }
    return copyId;
  });
}
