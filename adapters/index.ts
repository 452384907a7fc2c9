import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/core/ports/adapters';
import { systemClock } from '@/core/ports/clock';

import { dateTimePicker } from './dateTimePicker';
import { device, haptics, lifecycle, random } from './device';
import { archives, documentPicker, printing, sharing } from './documents';
import { fileStorage } from './fileStorage';
import { images } from './images';
import { openConnection } from './sqliteConnection';
import { createCurriculumAdapters } from './curriculum';
import { createInkAdapters } from './ink';
import { createProjectionAdapters } from './projection';
import { createSyncAdapters } from './sync';
import { createSystemAdapters } from './system';
import { createToolsAdapters } from './tools';
import { createUnitsAdapters } from './units';

export function createNativeAdapters(): Adapters {
  return {
    archives,
    clock: systemClock,
    dateTimePicker,
    device,
    documentPicker,
    files: fileStorage,
    haptics,
    images,
    lifecycle,
    openConnection,
    preferenceStorage: AsyncStorage,
    printing,
    random,
    sharing,
    ...createCurriculumAdapters(),
    ...createInkAdapters(),
    ...createProjectionAdapters(),
    ...createSyncAdapters(),
    ...createSystemAdapters(),
    ...createToolsAdapters(),
    ...createUnitsAdapters(),
  };
}
