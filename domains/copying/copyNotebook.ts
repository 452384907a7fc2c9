import type { JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import type { Transaction } from '@/core/db/transaction';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { copySurface } from '@/domains/ink/repository';
import { commitWithInk, type NewSurface } from '@/domains/units/stagedInk';
import { getNotebook, listPages } from '@/domains/notebooks/queries';
import { notebooks, pages, type Notebook, type Page } from '@/domains/notebooks/schema';

type NotebookChanges = Partial<Pick<Notebook, 'title' | 'groupId'>>;

/** The rows of a copy, under new ids and not yet stored. */
export interface NotebookCopy {
  notebook: Notebook;
  pages: Page[];
  surfaces: NewSurface[];
}

export function prepareNotebookCopy(database: Database, notebookId: string): NotebookCopy {
  const source = getNotebook(database, notebookId);
  if (!source) throw new RangeError(`no live notebook has notebookId ${notebookId}`);
  return database.runTransaction(({ createId, nowMs }) => {
    const notebook = { ...source, id: createId(), createdAt: nowMs };
    const copy: NotebookCopy = { notebook, pages: [], surfaces: [] };
    for (const page of listPages(database, notebookId)) {
      const id = createId();
      copy.pages.push({ ...page, id, notebookId: notebook.id });
      copy.surfaces.push({ id, writeInk: () => copySurface(database, page.id, id) });
    }
    return copy;
  });
}

export function insertNotebookCopy(
  transaction: Transaction,
  copy: NotebookCopy,
  changes: NotebookChanges,
): string {
  const title = (changes.title ?? copy.notebook.title).slice(0, MAX_TITLE_LENGTH);
  transaction.insert(notebooks, { ...copy.notebook, ...changes, title });
  transaction.insertMany(pages, copy.pages);
  return copy.notebook.id;
}

/** Copies a notebook with its pages, ink and images, and resolves to the id of the copy. */
export function copyNotebook(
  database: Database,
  notebookId: string,
  changes: NotebookChanges,
  options: JobOptions = {},
): Promise<string> {
  const copy = prepareNotebookCopy(database, notebookId);
  return commitWithInk(
    database,
    copy.surfaces,
    (transaction) => insertNotebookCopy(transaction, copy, changes),
    options,
  );
}
