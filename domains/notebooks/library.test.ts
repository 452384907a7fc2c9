import { demoGroupIds } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { createTestServices } from '@/test/createTestServices';
import { createTestNotebook } from '@/test/fixtures/notebooks';

import { groupBySubject, listLibrary, searchLibrary } from './library';
import { deletePages, setBookmark } from './pageEdits';
import { getPosition, recordVisit, savePosition } from './position';
import { listNotebooks } from './queries';
import { createNotebook, deleteNotebook, restoreNotebook } from './repository';

const getTitles = (entries: { title: string }[]) => entries.map(({ title }) => title);

it('lists the most recently opened notebook first', async () => {
  const { database, clock } = await createTestServices();
  const olderId = createNotebook(database, { title: 'Older' });
  clock.advance(1000);
  createNotebook(database, { title: 'Newer' });
  clock.advance(1000);
  recordVisit(database, olderId);
  expect(getTitles(listLibrary(database, 'recent'))).toEqual(['Older', 'Newer']);
  expect(getTitles(listLibrary(database, 'created'))).toEqual(['Newer', 'Older']);
});

it('sorts titles in Spanish collation, with numbers by value', async () => {
  const { database } = await createTestServices();
  for (const title of ['Tema 10', 'Óptica', 'Tema 2']) createNotebook(database, { title });
  expect(getTitles(listLibrary(database, 'title'))).toEqual(['Óptica', 'Tema 2', 'Tema 10']);
});

it('excludes deleted pages from pageCount', async () => {
  const { database } = await createTestServices();
  const { notebook, getPageId } = createTestNotebook(database, { pageCount: 3 });
  deletePages(database, notebook, [getPageId(0)]);
  expect(listNotebooks(database)[0]?.pageCount).toBe(2);
});

it('finds a notebook by a bookmark name without accents, and keeps only that bookmark', async () => {
  const { database } = await createTestServices();
  const { getPageId } = createTestNotebook(database, { pageCount: 2 });
  createTestNotebook(database, { title: 'Other' });
  setBookmark(database, getPageId(0), 'Tales');
  setBookmark(database, getPageId(1), 'Pitágoras');
  expect(searchLibrary(listLibrary(database, 'title', true), 'pitagoras')).toMatchObject([
    { title: 'Algebra', bookmarks: [{ pageIndex: 1 }] },
  ]);
});

it('groups by subject, with unlinked notebooks last', async () => {
  const services = await createTestServices();
  await seedSchool(services);
  const { database } = services;
  for (const groupId of [null, demoGroupIds.eso3A, demoGroupIds.eso2B, demoGroupIds.eso4C])
    createNotebook(database, { title: 'Notes', groupId });
  const sections = groupBySubject(listLibrary(database, 'title'));
  expect(sections.map(({ subjectName, entries }) => [subjectName, entries.length])).toEqual([
    ['Mathematics', 2],
    ['Physics & Chemistry', 1],
    [null, 1],
  ]);
});

it('restores a deleted notebook with its pages', async () => {
  const { database } = await createTestServices();
  const { notebook } = createTestNotebook(database, { pageCount: 2 });
  deleteNotebook(database, notebook.id);
  expect(listNotebooks(database)).toEqual([]);
  restoreNotebook(database, notebook.id);
  expect(listNotebooks(database)).toMatchObject([{ pageCount: 2 }]);
});

it('runs as many queries for 30 bookmarked notebooks as for one', async () => {
  const { database, connection } = await createTestServices();
  const selectArrays = jest.spyOn(connection, 'selectArrays');
  const [fewQueryCount, manyQueryCount] = [1, 29].map((addedCount) => {
    for (let index = 0; index < addedCount; index++)
      setBookmark(database, createTestNotebook(database).getPageId(0), '');
    selectArrays.mockClear();
    listLibrary(database, 'recent', true);
    return selectArrays.mock.calls.length;
  });
  expect(manyQueryCount).toBe(fewQueryCount);
});

it('keeps the previous position, without an error, when storage is full', async () => {
  const { database, storageSpace } = await createTestServices();
  const { notebook, getPageId } = createTestNotebook(database, { pageCount: 2 });
  savePosition(database, notebook.id, { pageId: getPageId(0) });
  storageSpace.isFull = true;
  savePosition(database, notebook.id, { pageId: getPageId(1) });
  expect(getPosition(database, notebook.id)).toEqual({ pageId: getPageId(0) });
});
