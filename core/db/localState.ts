import { eq } from 'drizzle-orm';

import type { Orm } from './orm';
import { localState } from './schema';

export const DEVICE_ID_KEY = 'deviceId';
export const LAST_HLC_TIMESTAMP_KEY = 'lastHlcTimestamp';

export function getLocalState(orm: Orm, key: string): string | null {
  return orm.select().from(localState).where(eq(localState.key, key)).get()?.value ?? null;
}

export function setLocalState(orm: Orm, key: string, value: string): void {
  orm
    .insert(localState)
    .values({ key, value })
    .onConflictDoUpdate({ target: localState.key, set: { value } })
    .run();
}
