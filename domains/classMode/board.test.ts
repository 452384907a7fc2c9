import { addStrokes } from '@/domains/ink/repository';
import { getNotebook, listPageIds } from '@/domains/notebooks/queries';
import { deleteNotebook } from '@/domains/notebooks/repository';
import { getGroup } from '@/domains/school/queries';
import { createUnitFixture, RED_LINE } from '@/test/fixtures/units';

import { openBlankPage } from './board';

async function createBoardFixture() {
  const { database, group, sameLevelGroup } = await createUnitFixture();
  const openPage = (groupId = group.id) => openBlankPage(database, getGroup(database, groupId)!);
  return { database, group, sameLevelGroup, openPage, firstPage: openPage() };
}

it('creates the board as a notebook of the group', async () => {
  const { database, group, firstPage } = await createBoardFixture();
  expect(getNotebook(database, firstPage.notebookId)).toMatchObject({
    title: 'Class board',
    groupId: group.id,
  });
});

it('reuses an empty last page', async () => {
  const { openPage, firstPage } = await createBoardFixture();
  expect(openPage()).toEqual(firstPage);
});

it('appends a page when the last one has ink', async () => {
  const { database, openPage, firstPage } = await createBoardFixture();
  const { notebookId } = firstPage;
  addStrokes(database, listPageIds(database, notebookId)[0]!, [RED_LINE]);

  expect(openPage()).toEqual({ notebookId, pageIndex: 1 });
  expect(listPageIds(database, notebookId)).toHaveLength(2);
});

it('keeps a separate board for each group', async () => {
  const { openPage, firstPage, sameLevelGroup } = await createBoardFixture();
  expect(openPage(sameLevelGroup.id).notebookId).not.toBe(firstPage.notebookId);
});

it('creates another board after its notebook is deleted', async () => {
  const { database, openPage, firstPage } = await createBoardFixture();
  deleteNotebook(database, firstPage.notebookId);
  expect(getNotebook(database, openPage().notebookId)).not.toBeNull();
});
