import { classifyWriteError, isStorageFullError } from './errors';

it.each([
  'database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'The file “a.pdf” couldn’t be saved because there isn’t enough space.',
  'No se ha podido guardar el archivo “a.pdf” porque no hay suficiente espacio.',
  'No puedes guardar el archivo “a.pdf” porque el volumen no tiene espacio.',
])('recognizes full storage in the message "%s"', (message) => {
  expect(isStorageFullError(new Error(message))).toBe(true);
});

it('recognizes full storage in the cause of an error', () => {
  expect(isStorageFullError(new Error('query failed', { cause: new Error('ENOSPC') }))).toBe(true);
});

it('does not take a file name for a storage message', () => {
  expect(isStorageFullError(new Error('El archivo “El espacio.pdf” no existe.'))).toBe(false);
});

describe('classifyWriteError', () => {
  const error = new Error('unable to zip');

  it('reports full storage when almost nothing is free', () => {
    expect(isStorageFullError(classifyWriteError(error, 4096))).toBe(true);
  });

  it('reports full storage when the written bytes exceed the free space', () => {
    expect(isStorageFullError(classifyWriteError(error, 100e6, 300e6))).toBe(true);
  });

  it('keeps the error when the written bytes fit', () => {
    expect(classifyWriteError(error, 300e6, 100e6)).toBe(error);
  });
});
