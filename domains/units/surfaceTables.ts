import type { SyncedTable } from '@/core/db/columns';
import { pages } from '@/domains/notebooks/schema';

import { annotations } from './schema';

/** Tables whose ids are the `surfaceId` of ink, which has no foreign key. */
export const surfaceTables: SyncedTable[] = [pages, annotations];
