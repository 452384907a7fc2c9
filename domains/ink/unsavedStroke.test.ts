import { createTestCanvas, toPoints, type TestCanvas } from '@/test/createTestCanvas';
import { createTestServices, type TestServices } from '@/test/createTestServices';

import { liveInk } from './liveInk';
import { loadSurface } from './repository';
import { ensureStorageReserve } from './storageReserve';
import { RETRY_INTERVAL_MS, startStrokeRetries } from './unsavedStroke';

let services: TestServices;
let canvas: TestCanvas;
let stopRetries: () => void;

const countStoredStrokes = () => loadSurface(services.database, 'page-0').strokes.length;
const listDocuments = () => services.files.listFiles(services.files.documentDirectoryUri);

beforeEach(async () => {
  services = await createTestServices();
  jest.useFakeTimers();
  canvas = createTestCanvas(services);
  stopRetries = startStrokeRetries(services, canvas.editor.surfaces.unsaved);
});

afterEach(() => {
  stopRetries();
  jest.useRealTimers();
});

describe('the storage reserve', () => {
  it('makes room for the stroke that finds the storage full', async () => {
    const { files, storageSpace } = services;
    await ensureStorageReserve(files);
    const { remove } = files;
    files.remove = (uri) => {
      if (files.getSize(uri)) storageSpace.isFull = false;
      return remove(uri);
    };
    storageSpace.isFull = true;
    canvas.drawStroke(toPoints(1, 1));
    await jest.advanceTimersByTimeAsync(0);
    expect(countStoredStrokes()).toBe(1);
  });

  it('is not written while the storage is low', async () => {
    services.files.getAvailableBytes = () => 20_000_000;
    await ensureStorageReserve(services.files);
    expect(await listDocuments()).toEqual([]);
  });
});

describe('a stroke that finds the storage full', () => {
  beforeEach(async () => {
    canvas.drawStroke(toPoints(1, 1));
    services.storageSpace.isFull = true;
    canvas.drawStroke(toPoints(2, 2));
    await jest.advanceTimersByTimeAsync(0);
  });

  it('is kept in memory, and leaves the stored strokes intact', () => {
    expect(canvas.editor.surfaces.unsaved.getState()).not.toBeNull();
    expect(countStoredStrokes()).toBe(1);
  });

  it('blocks the next stroke', () => {
    canvas.pressAlong(toPoints(3, 3, 9, 9));
    expect(liveInk.getState().outline).toBeNull();
  });

  it('leaves the laser working', () => {
    canvas.editor.selectTool('laser');
    canvas.pressAlong(toPoints(3, 3, 9, 9));
    expect(liveInk.getState().laserData).not.toBe('');
  });

  it('is saved before the next stroke once there is space', () => {
    services.storageSpace.isFull = false;
    canvas.drawStroke(toPoints(3, 3));
    expect(canvas.getPolylines().map(([point]) => point?.x)).toEqual([1, 2, 3]);
  });

  it('is saved within RETRY_INTERVAL_MS of space being freed', () => {
    jest.advanceTimersByTime(3 * RETRY_INTERVAL_MS);
    services.storageSpace.isFull = false;
    jest.advanceTimersByTime(RETRY_INTERVAL_MS);
    expect(countStoredStrokes()).toBe(2);
  });

  it.each(['background', 'active'] as const)('is retried in lifecycle state %s', (state) => {
    services.storageSpace.isFull = false;
    services.lifecycle.setState(state);
    expect(countStoredStrokes()).toBe(2);
  });

  it('is discarded by undo', () => {
    canvas.editor.undo();
    services.storageSpace.isFull = false;
    jest.advanceTimersByTime(RETRY_INTERVAL_MS);
    expect(countStoredStrokes()).toBe(1);
  });
});
