import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { en } from '@/core/i18n/en';
import type { Services } from '@/core/services';
import { demoGroupIds, demoYearId } from '@/dev/demo/ids';
import { seedSchool } from '@/dev/demo/school';
import { listNotebooks, listPages } from '@/domains/notebooks/queries';
import { deleteNotebook } from '@/domains/notebooks/repository';
import { schoolYears } from '@/domains/school/schema';

import { createTestNotebook } from '../fixtures/notebooks';
import { createScreenServices, renderApp } from './renderApp';

async function selectMenuItem(buttonName: string, itemName: string): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await fireEvent.press(screen.getByRole('menuitem', { name: itemName }));
  await act(() => jest.advanceTimersByTimeAsync(200));
}

async function measureGrid(width = 710): Promise<void> {
  await fireEvent(screen.getByTestId('tile-grid'), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

async function renderLibrary(services: Services): Promise<void> {
  await renderApp(services, '/notebooks');
  await measureGrid();
}

it('requires a title for a new notebook', async () => {
  const services = await createScreenServices();
  await renderApp(services, '/notebooks');
  await fireEvent.press(screen.getByRole('button', { name: 'New notebook' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  expect(listNotebooks(services.database)).toEqual([]);
});

it('renames a notebook from the list', async () => {
  const services = await createScreenServices();
  createTestNotebook(services.database);
  await renderLibrary(services);
  await selectMenuItem('Options for Algebra', 'Rename or change cover');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Geometry');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('button', { name: 'Options for Geometry' })).toBeOnTheScreen();
});

it('keeps a typed title when a rotation moves the tile to another row', async () => {
  const services = await createScreenServices();
  for (const title of ['Algebra', 'Biology', 'Chemistry']) {
    createTestNotebook(services.database, { title });
    services.clock.advance(1000);
  }
  await renderLibrary(services);
  await selectMenuItem('Options for Algebra', 'Rename or change cover');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Geometry');
  await measureGrid(320);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Geometry');
});

it('creates the first page with the chosen paper', async () => {
  const services = await createScreenServices();
  await renderApp(services, '/notebooks');
  await fireEvent.press(screen.getByRole('button', { name: 'New notebook' }));
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Choir');
  await fireEvent.press(screen.getByRole('radio', { name: 'Music' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  await screen.findByText('Page 1 of 1');
  const [notebook] = listNotebooks(services.database);
  expect(listPages(services.database, notebook!.id)).toMatchObject([{ paper: { type: 'music' } }]);
});

it('opens one editor after a double tap', async () => {
  const services = await createScreenServices();
  createTestNotebook(services.database);
  await renderLibrary(services);
  const tile = screen.getByRole('button', { name: /^Algebra/ });
  await fireEvent.press(tile);
  await fireEvent.press(tile);
  await act(() => router.back());
  expect(screen.queryByText('Page 1 of 1', { includeHiddenElements: true })).toBeNull();
});

it('duplicates a notebook with its pages', async () => {
  const services = await createScreenServices();
  createTestNotebook(services.database, { pageCount: 3 });
  await renderLibrary(services);
  await selectMenuItem('Options for Algebra', 'Duplicate');
  await screen.findByText('Notebook duplicated');
  expect(listNotebooks(services.database)).toContainEqual(
    expect.objectContaining({ title: 'Algebra (copy)', pageCount: 3 }),
  );
});

it('restores a deleted notebook with Undo', async () => {
  const services = await createScreenServices();
  createTestNotebook(services.database);
  await renderLibrary(services);
  await selectMenuItem('Options for Algebra', 'Delete');
  expect(screen.getByText('Start your first notebook')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await measureGrid();
  expect(screen.getByRole('button', { name: 'Options for Algebra' })).toBeOnTheScreen();
});

it('opens the editor at the page that pageId names', async () => {
  const services = await createScreenServices();
  const { notebook, getPageId } = createTestNotebook(services.database, { pageCount: 3 });
  await renderApp(services, `/notebook/${notebook.id}?pageId=${getPageId(1)}`);
  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

it('shows the missing state when the open notebook is deleted elsewhere', async () => {
  const services = await createScreenServices();
  const { notebook } = createTestNotebook(services.database);
  await renderApp(services, `/notebook/${notebook.id}`);
  await act(() => deleteNotebook(services.database, notebook.id));
  expect(screen.getByText(en.common.error.missingTitle)).toBeOnTheScreen();
});

it('offers no page edit in an archived year', async () => {
  const services = await createScreenServices();
  await seedSchool(services);
  const { notebook } = createTestNotebook(services.database, { groupId: demoGroupIds.eso2B });
  services.database.runTransaction((transaction) =>
    transaction.update(schoolYears, demoYearId, { isArchived: true }),
  );
  await renderApp(services, `/notebook/${notebook.id}`);
  expect(screen.getByText('Page 1 of 1 · Archived')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add page' })).toBeNull();
});
