import type { Clock } from './clock';
import type { CurriculumAdapters } from './curriculum';
import type { DateTimePicker } from './dateTimePicker';
import type { Device, Haptics, KeyValueStorage, Lifecycle, Random } from './device';
import type { Archives, DocumentPicker, Printing, Sharing } from './documents';
import type { FileStorage } from './fileStorage';
import type { Images } from './images';
import type { InkAdapters } from './ink';
import type { ProjectionAdapters } from './projection';
import type { SqliteConnection } from './sqliteConnection';
import type { SyncAdapters } from './sync';
import type { SystemAdapters } from './system';
import type { ToolsAdapters } from './tools';
import type { UnitsAdapters } from './units';

/** Everything that needs a device. The entry point passes one implementation to the app root. */
export interface Adapters
  extends
    CurriculumAdapters,
    InkAdapters,
    ProjectionAdapters,
    SyncAdapters,
    SystemAdapters,
    ToolsAdapters,
    UnitsAdapters {
  archives: Archives;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  device: Device;
  documentPicker: DocumentPicker;
  files: FileStorage;
  haptics: Haptics;
  images: Images;
  lifecycle: Lifecycle;
  openConnection(): SqliteConnection;
  preferenceStorage: KeyValueStorage;
  printing: Printing;
  random: Random;
  sharing: Sharing;
}
