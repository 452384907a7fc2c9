import type { Database } from '@/core/db/database';
import { createLastSortKey, createSortKeyAt } from '@/core/db/sortKeys';
import { copySurface } from '@/domains/ink/repository';

import type { Paper } from './paper';
import { getPage, listPageIds, listPages } from './queries';
import { pages, type Notebook, type Page } from './schema';

/** A committed change of pages, as one step of the undo history. */
export interface PageEdit {
  undo(): void;
  redo(): void;
}

export interface PageInsertion extends PageEdit {
  /** The last of the new pages. */
  pageId: string;
}

type PageValues = Pick<Page, 'notebookId' | 'sortKey' | 'paper' | 'isBookmarked' | 'bookmarkName'>;

interface PagePatch {
  pageId: string;
  values?: Partial<PageValues>;
  isDeleted?: boolean;
}

/** Applies the patches atomically, and returns the patches that revert them. */
function applyPatches(database: Database, patches: PagePatch[]): PagePatch[] {
  return database.runTransaction((transaction) =>
    patches
      .map(({ pageId, values, isDeleted }) => {
        const page = getPage(database, pageId);
        if (!page) throw new Error(`pageId ${pageId} is unknown`);
        if (values) transaction.update(pages, pageId, values);
        if (isDeleted === true) transaction.softDelete(pages, pageId);
        if (isDeleted === false) transaction.restore(pages, pageId);
        return {
          pageId,
          values:
            values && Object.fromEntries(Object.entries(page).filter(([key]) => key in values)),
          isDeleted: isDeleted === undefined ? undefined : page.deletedAt !== null,
        };
      })
      .reverse(),
  );
}

function createEdit(database: Database, undoPatches: PagePatch[]): PageEdit {
  let redoPatches: PagePatch[] = [];
  return {
    undo() {
      redoPatches = applyPatches(database, undoPatches);
    },
    redo() {
      applyPatches(database, redoPatches);
    },
  };
}

function commitPatches(database: Database, patches: PagePatch[]): PageEdit {
  return createEdit(database, applyPatches(database, patches));
}

function insertEmptyPage(database: Database, notebook: Notebook, pageIndex: number): string {
  const siblings = listPages(database, notebook.id);
  return database.runTransaction((transaction) =>
    transaction.insert(pages, {
      notebookId: notebook.id,
      sortKey: createSortKeyAt(siblings, pageIndex),
      paper: (siblings[pageIndex - 1] ?? siblings[0] ?? notebook).paper,
    }),
  );
}

/** Inserts an empty page with the paper of the page before it. */
export function insertPage(
  database: Database,
  notebook: Notebook,
  pageIndex: number,
): PageInsertion {
  const pageId = insertEmptyPage(database, notebook, pageIndex);
  return { pageId, ...createEdit(database, [{ pageId, isDeleted: true }]) };
}

/** Inserts copies, in page order and without bookmarks, after the last of the originals. */
export function duplicatePages(
  database: Database,
  notebookId: string,
  pageIds: string[],
): PageInsertion {
  const notebookPages = listPages(database, notebookId);
  const originals = notebookPages.filter(({ id }) => pageIds.includes(id));
  const firstIndex = notebookPages.findLastIndex(({ id }) => pageIds.includes(id)) + 1;
  const siblings = notebookPages.map(({ sortKey }) => ({ sortKey }));
  const copyIds = database.runTransaction((transaction) =>
    originals.map(({ id, paper }, offset) => {
      const sortKey = createSortKeyAt(siblings, firstIndex + offset);
      siblings.splice(firstIndex + offset, 0, { sortKey });
      const copyId = transaction.insert(pages, { notebookId, sortKey, paper });
      copySurface(database, id, copyId);
      return copyId;
    }),
  );
  const pageId = copyIds.at(-1);
  if (!pageId) throw new RangeError(`pageIds has no page of notebookId ${notebookId}`);
  return {
    pageId,
    ...createEdit(
      database,
      copyIds.map((id) => ({ pageId: id, isDeleted: true })),
    ),
  };
}

/** Applies patches that remove pages, and adds an empty page when none would remain. */
function commitRemoval(database: Database, notebook: Notebook, patches: PagePatch[]): PageEdit {
  return database.runTransaction(() => {
    const undoPatches = applyPatches(database, patches);
    if (listPageIds(database, notebook.id).length === 0) {
      undoPatches.push({ pageId: insertEmptyPage(database, notebook, 0), isDeleted: true });
    }
    return createEdit(database, undoPatches);
  });
}

export function deletePages(database: Database, notebook: Notebook, pageIds: string[]): PageEdit {
  return commitRemoval(
    database,
    notebook,
    pageIds.map((pageId) => ({ pageId, isDeleted: true })),
  );
}

export function restorePage(database: Database, pageId: string): PageEdit {
  return commitPatches(database, [{ pageId, isDeleted: false }]);
}

/** Appends the pages, in page order, to a notebook of the same orientation. */
export function transferPages(
  database: Database,
  source: Notebook,
  pageIds: string[],
  destination: Notebook,
): PageEdit {
  if (source.orientation !== destination.orientation) {
    throw new RangeError(
      `destination orientation ${destination.orientation} differs from ${source.orientation}`,
    );
  }
  let sortKey = listPages(database, destination.id).at(-1)?.sortKey;
  const patches = listPageIds(database, source.id)
    .filter((pageId) => pageIds.includes(pageId))
    .map((pageId) => {
      sortKey = createLastSortKey(sortKey ? [{ sortKey }] : []);
      return { pageId, values: { notebookId: destination.id, sortKey } };
    });
  return commitRemoval(database, source, patches);
}

/** `toIndex` is the index of the page after the move. */
export function reorderPage(
  database: Database,
  notebookId: string,
  pageId: string,
  toIndex: number,
): PageEdit {
  const siblings = listPages(database, notebookId).filter(({ id }) => id !== pageId);
  return commitPatches(database, [
    { pageId, values: { sortKey: createSortKeyAt(siblings, toIndex) } },
  ]);
}

export function setPaper(database: Database, pageIds: string[], paper: Paper): PageEdit {
  return commitPatches(
    database,
    pageIds.map((pageId) => ({ pageId, values: { paper } })),
  );
}

/** A null `name` removes the bookmark, and an empty one adds it without a name. */
export function setBookmark(database: Database, pageId: string, name: string | null): PageEdit {
  return commitPatches(database, [
    { pageId, values: { isBookmarked: name !== null, bookmarkName: name ?? '' } },
  ]);
}
