import { isStorageFullError } from './errors';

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
