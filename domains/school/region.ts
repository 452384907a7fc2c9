import { eq } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';

import { sharedSettings } from './schema';

/** `es` is national only; the rest are ISO 3166-2 codes of the 17 regions. */
export const regions = [
  'es',
  'es-an',
  'es-ar',
  'es-as',
  'es-ib',
  'es-cn',
  'es-cb',
  'es-cm',
  'es-cl',
  'es-ct',
  'es-vc',
  'es-ex',
  'es-ga',
  'es-ri',
  'es-md',
  'es-mc',
  'es-nc',
  'es-pv',
] as const;

export type Region = (typeof regions)[number];

const REGION_KEY = 'region';
const REGION_ROW_ID = createDeterministicId('sharedSetting', REGION_KEY);

export function getRegion({ orm }: Database): Region {
  const row = orm.select().from(sharedSettings).where(eq(sharedSettings.id, REGION_ROW_ID)).get();
  return regions.find((region) => region === row?.value) ?? 'es';
}

export function setRegion(database: Database, region: Region): void {
  database.runTransaction((transaction) =>
    transaction.upsert(sharedSettings, REGION_ROW_ID, { key: REGION_KEY, value: region }),
  );
}
