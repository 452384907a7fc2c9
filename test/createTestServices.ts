import initSqlJs from 'sql.js';

import { openServices } from '@/core/openServices';
import type { SqliteConnection } from '@/core/ports/sqliteConnection';

import { createFakeArchives } from './fakes/archives';
import {
  createFakeClock,
  createFakeKeyValueStorage,
  createFakeLifecycle,
  webCryptoRandom,
} from './fakes/device';
import { createFakeDocumentPicker, createFakePrinting, createFakeSharing } from './fakes/documents';
import { createFakeFileStorage } from './fakes/fileStorage';
import { createFakeImages } from './fakes/images';
import { createSqlJsConnection } from './fakes/sqlJsConnection';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** One fresh installation: a migrated database and the fakes that need no React Native. */
export async function createTestServices(givenConnection?: SqliteConnection) {
  const storageSpace = { isFull: false };
  const connection =
    givenConnection ?? createSqlJsConnection(new (await initSqlJs()).Database(), storageSpace);
  const files = createFakeFileStorage(storageSpace);
  return openServices({
    storageSpace,
    connection,
    files,
    archives: createFakeArchives(files),
    clock: createFakeClock(),
    documentPicker: createFakeDocumentPicker(files),
    images: createFakeImages(files),
    lifecycle: createFakeLifecycle(),
    openConnection: () => connection,
    preferenceStorage: createFakeKeyValueStorage(),
    printing: createFakePrinting(files),
    random: webCryptoRandom,
    sharing: createFakeSharing(files),
  });
}
