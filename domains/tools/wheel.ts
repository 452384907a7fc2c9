import { and, asc, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { createLastSortKey } from '@/core/db/sortKeys';
import { titleSchema } from '@/core/validation';
import { listActiveStudents } from '@/domains/gradebook/students';

import { wheelItems, wheels, type WheelItem } from './schema';

type WheelSettings = Pick<
  typeof wheels.$inferSelect,
  'source' | 'excludesDrawn' | 'drawnIds' | 'earnedSpinCount'
>;

export interface WheelEntry {
  id: string;
  label: string;
  /** Position among all the entries, so that an entry keeps its color when others are drawn. */
  colorIndex: number;
}

export interface Wheel extends WheelSettings {
  /** The prizes or students that can be drawn. */
  entries: WheelEntry[];
  /** Includes those already drawn. */
  totalCount: number;
}

const DEFAULT_SETTINGS: WheelSettings = {
  source: 'prizes',
  excludesDrawn: false,
  drawnIds: [],
  earnedSpinCount: 0,
};

function getSettings({ orm }: Database, groupId: string): WheelSettings {
  const { source, excludesDrawn, drawnIds, earnedSpinCount } = wheels;
  return (
    orm
      .select({ source, excludesDrawn, drawnIds, earnedSpinCount })
      .from(wheels)
      .where(eq(wheels.groupId, groupId))
      .get() ?? DEFAULT_SETTINGS
  );
}

export function listWheelItems({ orm }: Database, groupId: string): WheelItem[] {
  return orm
    .select()
    .from(wheelItems)
    .where(and(eq(wheelItems.groupId, groupId), isNull(wheelItems.deletedAt)))
    .orderBy(asc(wheelItems.sortKey), asc(wheelItems.id))
    .all();
}

/** A class list reads "Surnames, Name"; the wheel calls students by their name first. */
function formatSpokenName(displayName: string): string {
  return displayName.replace(/^([^,]+),\s*(.+)$/, '$2 $1');
}

function listAllEntries(
  database: Database,
  groupId: string,
  source: Wheel['source'],
): WheelEntry[] {
  const rows =
    source === 'prizes'
      ? listWheelItems(database, groupId)
      : listActiveStudents(database, groupId).map(({ id, displayName }) => ({
          id,
          label: formatSpokenName(displayName),
        }));
  return rows.map(({ id, label }, colorIndex) => ({ id, label, colorIndex }));
}

export function getWheel(database: Database, groupId: string): Wheel {
  const settings = getSettings(database, groupId);
  const allEntries = listAllEntries(database, groupId, settings.source);
  const entries = allEntries.filter(
    ({ id }) => !(settings.excludesDrawn && settings.drawnIds.includes(id)),
  );
  return { ...settings, entries, totalCount: allEntries.length };
}

export function updateWheel(
  database: Database,
  groupId: string,
  changes: Partial<WheelSettings>,
): void {
  const values = { groupId, ...getSettings(database, groupId), ...changes };
  database.runTransaction((transaction) =>
    transaction.upsert(wheels, createDeterministicId('wheel', groupId), values),
  );
}

export function addEarnedSpin(database: Database, groupId: string): void {
  updateWheel(database, groupId, {
    earnedSpinCount: getSettings(database, groupId).earnedSpinCount + 1,
  });
}

/** Remembers the entry when repeats are off. Drawing a prize uses up one earned spin. */
export function recordDraw(database: Database, groupId: string, entryId: string): void {
  const { source, excludesDrawn, drawnIds, earnedSpinCount } = getSettings(database, groupId);
  updateWheel(database, groupId, {
    drawnIds: excludesDrawn ? [...drawnIds, entryId] : drawnIds,
    earnedSpinCount: source === 'prizes' ? Math.max(0, earnedSpinCount - 1) : earnedSpinCount,
  });
}

/** Puts back the drawn entries of the current source. */
export function resetDraws(database: Database, groupId: string): void {
  const { source, drawnIds } = getSettings(database, groupId);
  const entryIds = new Set(listAllEntries(database, groupId, source).map(({ id }) => id));
  updateWheel(database, groupId, { drawnIds: drawnIds.filter((id) => !entryIds.has(id)) });
}

export function addWheelItems(database: Database, groupId: string, labels: string[]): void {
  database.runTransaction((transaction) => {
    for (const label of labels) {
      const sortKey = createLastSortKey(listWheelItems(database, groupId));
      transaction.insert(wheelItems, { groupId, label: titleSchema.parse(label), sortKey });
    }
  });
}

export function renameWheelItem(database: Database, itemId: string, label: string): void {
  database.runTransaction((transaction) =>
    transaction.update(wheelItems, itemId, { label: titleSchema.parse(label) }),
  );
}

export function deleteWheelItem(database: Database, itemId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(wheelItems, itemId));
}

export function restoreWheelItem(database: Database, itemId: string): void {
  database.runTransaction((transaction) => transaction.restore(wheelItems, itemId));
}
