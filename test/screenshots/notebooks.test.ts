import { createDemoId } from '@/dev/demo/ids';

import { getButton, installApp, selectMenuItem } from '../e2e/preview';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('notebook list', async ({ page, text, capture }) => {
  const { library, bookmark, notebook } = text.notebooks;
  await installApp(page, 'demo', '/notebooks');
  await page.getByRole('button', { name: notebook.new }).waitFor();
  await capture('notebooks', 'default');
  await page.getByRole('radio', { name: library.bySubject }).click();
  await capture('notebooks', 'by-subject');
  await page.getByRole('radio', { name: bookmark.title }).click();
  await capture('notebooks', 'bookmarks');
  await page.getByRole('switch', { name: text.common.action.search }).click();
  await page.getByRole('searchbox').fill('volcanoes');
  await capture('notebooks', 'no-results');

  await installApp(page, 'empty', '/notebooks');
  await capture('notebooks', 'empty');
  await getButton(page, notebook.new).click();
  await capture('notebook-form', 'new');
  await page
    .getByLabel(notebook.title, { exact: true })
    .fill('Proyecto interdisciplinar de geometría y medida');
  await page.getByRole('radio', { name: text.notebooks.paper.type.lined }).click();
  await page.getByRole('radio', { name: notebook.landscape }).click();
  await getButton(page, text.common.action.create).click();
  await capture('notebook-editor', 'new-landscape');
});

defineScreenshots('notebook editor', async ({ page, text, capture }) => {
  const { notebooks, common } = text;
  const closeSheet = (): Promise<void> => getButton(page, common.action.close).click();
  await installApp(page, 'demo', `/notebook/${createDemoId('notebook:equations')}`);
  await capture('notebook-editor', 'default');

  await getButton(page, common.action.more).click();
  await capture('notebook-editor', 'menu');
  await selectMenuItem(page, notebooks.paper.change);
  await page.getByRole('radio', { name: notebooks.paper.cream }).click();
  await capture('notebook-editor', 'paper');
  await closeSheet();

  await getButton(page, notebooks.export.title).click();
  await capture('notebook-editor', 'export');
  await closeSheet();

  await getButton(page, notebooks.page.overview).click();
  await page.getByRole('dialog').getByText('3', { exact: true }).waitFor();
  await capture('page-overview', 'pages');
  await getButton(page, notebooks.page.select).click();
  await page.getByRole('dialog').getByRole('checkbox').nth(3).click();
  await capture('page-overview', 'selection');
  await getButton(page, notebooks.page.move).click();
  await capture('page-overview', 'move');
  await closeSheet();
  await getButton(page, notebooks.page.delete_one).click();
  await getButton(page, common.action.done).click();
  await page.getByRole('radio', { name: notebooks.page.deletedTab }).click();
  await capture('page-overview', 'deleted');
  await page.getByRole('radio', { name: notebooks.bookmark.title }).click();
  await capture('page-overview', 'bookmarks');
});
