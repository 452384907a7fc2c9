import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CopyUnitSheet } from '@/components/units/CopyUnitSheet';
import { getAttachmentUri } from '@/core/files';
import { schoolYears } from '@/domains/school/schema';
import { createAnnotationId, saveLastPageIndex } from '@/domains/units/annotations';
import { listMaterials, listUnits } from '@/domains/units/queries';
import { addMaterial, addNoteMaterial } from '@/domains/units/repository';

import { createPdf } from '../fixtures/pdf';
import { insertSchool } from '../fixtures/school';
import { addFiles, annotatePage, createUnitFixture, findMaterial } from '../fixtures/units';
import { createScreenServices, renderApp, renderComponent } from './renderApp';

async function createFixture(bytesByName: Record<string, Uint8Array> = {}) {
  const services = await createScreenServices();
  const fixture = await createUnitFixture(services);
  const { materialIds } = await addFiles(services, fixture.unitId, bytesByName);
  return { ...fixture, services, materialId: materialIds[0] ?? '' };
}

afterEach(() => jest.useRealTimers());

it('reads only the strokes of page 400 when a 500-page annotated PDF opens there', async () => {
  const pageCount = 500;
  const { services, database, materialId } = await createFixture({
    'Book.pdf': await createPdf({ pageCount }),
  });
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++)
    annotatePage(database, materialId, pageIndex);
  saveLastPageIndex(database, materialId, 399);
  const select = jest.spyOn(services.connection, 'selectArrays');

  await renderApp(services, `/material/${materialId}`);
  await fireEvent(screen.getByTestId('ink-canvas'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 750, height: 1100 } },
  });

  const strokeQueries = select.mock.calls.filter(([sql]) => sql.includes('from "strokes"'));
  expect(screen.getByTestId('pdf-view').props.pageIndex).toBe(399);
  expect(strokeQueries.map(([, parameters]) => parameters)).toEqual([
    [createAnnotationId(materialId, 399)],
  ]);
});

it('reorders a material by the screen reader action of its handle', async () => {
  const { services, database, unitId } = await createFixture();
  for (const title of ['First', 'Second']) addNoteMaterial(database, unitId, { title, body: '' });
  await renderApp(services, `/unit/${unitId}`);

  await fireEvent(screen.getByLabelText('Reorder First'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(listMaterials(database, unitId).map(({ title }) => title)).toEqual(['Second', 'First']);
});

it('offers no way to add a material in an archived year', async () => {
  const { services, database, unitId, yearId } = await createFixture();
  database.runTransaction((transaction) =>
    transaction.update(schoolYears, yearId, { isArchived: true }),
  );

  await renderApp(services, `/unit/${unitId}`);

  expect(screen.getByText(/school year is archived/)).toBeOnTheScreen();
  expect(screen.queryByText('Add material')).toBeNull();
});

it('explains that the file of a material is missing', async () => {
  const { services, database, files, unitId, materialId } = await createFixture({
    'Clip.mp4': Uint8Array.of(1),
  });
  await files.remove(getAttachmentUri(files, findMaterial(database, unitId, 'video').filePath!));

  await renderApp(services, `/material/${materialId}`);

  expect(screen.getByText('This file isn’t on this device')).toBeOnTheScreen();
});

it('opens an OpenDocument presentation in the system viewer', async () => {
  const { services, materialId } = await createFixture({ 'Deck.odp': Uint8Array.of(1) });
  await renderApp(services, `/material/${materialId}`);

  await fireEvent.press(screen.getByText('Open in another app'));

  expect(services.viewers.previewFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.odp$/),
    'Deck',
  );
});

it('pauses a video when another screen covers it', async () => {
  const { services, materialId } = await createFixture({ 'Clip.mp4': Uint8Array.of(1) });
  await renderApp(services, `/material/${materialId}`);
  const videoView = screen.getByTestId('video-view');
  await fireEvent(videoView, 'play');
  expect(videoView.props.playback.isPlaying).toBe(true);

  await act(() => router.push('/tool/timer'));

  expect(videoView.props.playback.isPlaying).toBe(false);
});

it('copies a unit of the previous, archived year', async () => {
  const { services, database, yearId } = await createFixture();
  database.runTransaction((transaction) =>
    transaction.update(schoolYears, yearId, { name: '2025–26', isArchived: true }),
  );
  const { groupId } = insertSchool(database);
  await renderComponent(services, <CopyUnitSheet groupId={groupId} onClose={jest.fn()} />);
  expect(screen.getByText(/2º A · 2025–26/)).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: /^Unit:/ }));
  await fireEvent.press(await screen.findByText('Equations'));
  await screen.findByRole('button', { name: 'Unit: Equations' });
  await fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  await waitFor(() => expect(listUnits(database, groupId)).toMatchObject([{ title: 'Equations' }]));
});

it('loads a link again after the offline state', async () => {
  const { services, database, unitId } = await createFixture();
  const materialId = addMaterial(database, unitId, {
    kind: 'link',
    title: 'Applet',
    url: 'http://127.0.0.1/',
  });
  await renderApp(services, `/material/${materialId}`);

  await fireEvent(screen.getByTestId('web-page-view'), 'error');
  await fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByTestId('web-page-view')).toBeOnTheScreen();
});
