import * as fc from 'fast-check';

import type { Database } from '@/core/db/database';
import { loadSurface } from '@/domains/ink/repository';
import { createTestServices } from '@/test/createTestServices';
import { createTestNotebook, drawLine } from '@/test/fixtures/notebooks';

import * as edits from './pageEdits';
import { DEFAULT_PAPER, type Paper } from './paper';
import { getPage, listBookmarks, listDeletedPages, listPageIds, listPages } from './queries';

const MUSIC_PAPER: Paper = { ...DEFAULT_PAPER, type: 'music' };

async function setUpNotebook(pageCount = 3) {
  const services = await createTestServices();
  return { ...services, ...createTestNotebook(services.database, { pageCount }) };
}

function describePages(database: Database, notebookId: string) {
  return listPages(database, notebookId).map(({ id, paper, isBookmarked, bookmarkName }) => ({
    id,
    paper,
    isBookmarked,
    bookmarkName,
  }));
}

it('inserts a page at pageIndex', async () => {
  const { database, notebook, pageIds } = await setUpNotebook(2);
  const { pageId } = edits.insertPage(database, notebook, 1);
  expect(listPageIds(database, notebook.id)).toEqual([pageIds[0], pageId, pageIds[1]]);
});

it('gives an inserted page the paper of the page before it', async () => {
  const { database, notebook, getPageId } = await setUpNotebook();
  edits.setPaper(database, [getPageId(1)], MUSIC_PAPER);
  const { pageId } = edits.insertPage(database, notebook, 2);
  expect(getPage(database, pageId)?.paper).toEqual(MUSIC_PAPER);
});

it('duplicates pages with their ink, in page order, after the last original', async () => {
  const { database, notebook, getPageId } = await setUpNotebook();
  drawLine(database, getPageId(0), '#000001');
  drawLine(database, getPageId(1), '#000002');
  edits.duplicatePages(database, notebook.id, [getPageId(1), getPageId(0)]);
  const colors = listPageIds(database, notebook.id).map(
    (id) => loadSurface(database, id).strokes[0]?.color,
  );
  expect(colors).toEqual(['#000001', '#000002', '#000001', '#000002', undefined]);
});

it('restores a deleted page at its former index', async () => {
  const { database, notebook, pageIds, getPageId } = await setUpNotebook();
  edits.deletePages(database, notebook, [getPageId(1)]);
  expect(listDeletedPages(database, notebook.id).map(({ id }) => id)).toEqual([pageIds[1]]);
  edits.restorePage(database, getPageId(1));
  expect(listPageIds(database, notebook.id)).toEqual(pageIds);
});

it('leaves one new page after every page is deleted', async () => {
  const { database, notebook, pageIds } = await setUpNotebook();
  edits.deletePages(database, notebook, pageIds);
  const remainingIds = listPageIds(database, notebook.id);
  expect(remainingIds).toHaveLength(1);
  expect(pageIds).not.toContain(remainingIds[0]);
});

it('reorders a page to toIndex', async () => {
  const { database, notebook, pageIds, getPageId } = await setUpNotebook();
  edits.reorderPage(database, notebook.id, getPageId(0), 2);
  expect(listPageIds(database, notebook.id)).toEqual([pageIds[1], pageIds[2], pageIds[0]]);
});

it('appends transferred pages to the destination in page order', async () => {
  const { database, notebook, pageIds, getPageId } = await setUpNotebook();
  const destination = createTestNotebook(database);
  edits.transferPages(database, notebook, [getPageId(2), getPageId(0)], destination.notebook);
  expect(listPageIds(database, destination.notebook.id)).toEqual([
    ...destination.pageIds,
    pageIds[0],
    pageIds[2],
  ]);
});

it('rejects a transfer to another orientation', async () => {
  const { database, notebook, pageIds } = await setUpNotebook();
  const destination = createTestNotebook(database, { orientation: 'landscape' });
  expect(() => edits.transferPages(database, notebook, pageIds, destination.notebook)).toThrow(
    RangeError,
  );
});

it('keeps a named bookmark on its page after reordering', async () => {
  const { database, notebook, getPageId } = await setUpNotebook();
  edits.setBookmark(database, getPageId(0), 'Proof');
  edits.reorderPage(database, notebook.id, getPageId(0), 2);
  expect(listBookmarks(database, notebook.id)).toMatchObject([
    { pageIndex: 2, page: { bookmarkName: 'Proof' } },
  ]);
});

it('changes no page when storage is full', async () => {
  const { database, notebook, pageIds, storageSpace } = await setUpNotebook();
  storageSpace.isFull = true;
  expect(() => edits.deletePages(database, notebook, pageIds)).toThrow(/full/);
  expect(listPageIds(database, notebook.id)).toEqual(pageIds);
});

it('undoes and redoes any sequence of page edits exactly', async () => {
  const { database } = await createTestServices();
  const operationNames = [
    'insert',
    'duplicate',
    'delete',
    'reorder',
    'transfer',
    'paper',
    'bookmark',
  ] as const;
  const operationArbitrary = fc.tuple(fc.constantFrom(...operationNames), fc.nat(), fc.nat());

  fc.assert(
    fc.property(fc.array(operationArbitrary, { maxLength: 12 }), (operations) => {
      const { notebook } = createTestNotebook(database, { pageCount: 2 });
      const destination = createTestNotebook(database).notebook;
      const describeState = () =>
        [notebook, destination].map(({ id }) => describePages(database, id));
      const initialState = describeState();

      const history = operations.map(([name, pageSeed, indexSeed]) => {
        const pageIds = listPageIds(database, notebook.id);
        const pageId = pageIds[pageSeed % pageIds.length] ?? '';
        const index = indexSeed % pageIds.length;
        return {
          insert: () => edits.insertPage(database, notebook, index),
          duplicate: () =>
            edits.duplicatePages(database, notebook.id, pageIds.slice(index, index + 2)),
          delete: () => edits.deletePages(database, notebook, pageIds.slice(index)),
          reorder: () => edits.reorderPage(database, notebook.id, pageId, index),
          transfer: () =>
            edits.transferPages(database, notebook, pageIds.slice(index), destination),
          paper: () => edits.setPaper(database, [pageId], MUSIC_PAPER),
          bookmark: () => edits.setBookmark(database, pageId, index === 0 ? null : `Name ${index}`),
        }[name]();
      });
      const finalState = describeState();

      for (const edit of [...history].reverse()) edit.undo();
      expect(describeState()).toEqual(initialState);
      for (const edit of history) edit.redo();
      expect(describeState()).toEqual(finalState);
    }),
    { seed: 20270119, numRuns: 40 },
  );
});
