import type { Adapters } from '@/core/ports/adapters';
import type { SqliteConnection, SqlValue } from '@/core/ports/sqliteConnection';
import { createFakeArchives } from '@/test/fakes/archives';
import { webCryptoRandom } from '@/test/fakes/device';

import { defineCondition } from '../previewControls';
import type { BrowserStorage } from './browserStorage';
import { createPreviewClock } from './clock';
import { previewDateTimePicker } from './dateTimePicker';
import { createLocalStorage, createPreviewDevice, createPreviewLifecycle } from './device';
import {
  createPreviewDocumentPicker,
  createPreviewPrinting,
  createPreviewSharing,
} from './documents';
import { createPreviewImages } from './images';
import { createPreviewCurriculumAdapters } from './curriculum';
import { createPreviewInkAdapters } from './ink';
import { createPreviewProjectionAdapters } from './projection';
import { createPreviewSyncAdapters } from './sync';
import { createPreviewSystemAdapters } from './system';
import { createPreviewToolsAdapters } from './tools';
import { createPreviewUnitsAdapters } from './units';

function createConnectionOpener(connection: SqliteConnection): () => SqliteConnection {
  let state = 'readable';
  defineCondition({
    name: 'database',
    label: 'Database (after a reload)',
    values: ['readable', 'unreadable', 'corruptGradebook'],
    apply: (value) => (state = value),
  });
  function selectArrays(sql: string, parameters: SqlValue[]): unknown[][] {
    if (state === 'corruptGradebook' && sql.includes('from "activities"'))
      throw new Error('database disk image is malformed');
    return connection.selectArrays(sql, parameters);
  }
  return () => {
    if (state === 'unreadable') throw new Error('unable to open database file');
    return { ...connection, selectArrays };
  };
}

export function createPreviewAdapters({ connection, files }: BrowserStorage): Adapters {
  const lifecycle = createPreviewLifecycle();
  const base = { clock: createPreviewClock(lifecycle), files, lifecycle };
  return {
    ...base,
    archives: createFakeArchives(files),
    dateTimePicker: previewDateTimePicker,
    device: createPreviewDevice(),
    documentPicker: createPreviewDocumentPicker(files),
    haptics: { play: () => undefined },
    images: createPreviewImages(files),
    openConnection: createConnectionOpener(connection),
    preferenceStorage: createLocalStorage('preferences'),
    printing: createPreviewPrinting(files),
    random: webCryptoRandom,
    sharing: createPreviewSharing(files),
    ...createPreviewCurriculumAdapters(),
    ...createPreviewInkAdapters(),
    ...createPreviewProjectionAdapters(),
    ...createPreviewSyncAdapters(),
    ...createPreviewSystemAdapters(base),
    ...createPreviewToolsAdapters(base),
    ...createPreviewUnitsAdapters(base),
  };
}
