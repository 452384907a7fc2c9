import { eq, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { SyncedTable } from '@/core/db/columns';
import type { Database } from '@/core/db/database';
import { exams } from '@/domains/exams/schema';
import { activities, students } from '@/domains/gradebook/schema';
import { notebooks, pages } from '@/domains/notebooks/schema';
import { groups, schoolYears, subjects } from '@/domains/school/schema';
import { units } from '@/domains/units/schema';

import { purgeRecord } from './purge';
import { relations } from './relations';

export const RETENTION_DAY_COUNT = 30;

export const trashTables = {
  notebook: notebooks,
  page: pages,
  year: schoolYears,
  subject: subjects,
  group: groups,
  unit: units,
  student: students,
  activity: activities,
  exam: exams,
};

export type TrashKind = keyof typeof trashTables;

export interface TrashItem {
  kind: TrashKind;
  id: string;
  /** Empty for a page without a named bookmark. */
  title: string;
  /** Name of the notebook, year, subject or group that held it. */
  parentTitle: string | null;
  deletedAt: number;
}

interface TrashColumns {
  title: SQLiteColumn;
  parent?: { key: SQLiteColumn; table: SyncedTable; title: SQLiteColumn };
}

const groupParent = { table: groups, title: groups.name };

const trashColumns: Record<TrashKind, TrashColumns> = {
  notebook: { title: notebooks.title, parent: { key: notebooks.groupId, ...groupParent } },
  page: {
    title: pages.bookmarkName,
    parent: { key: pages.notebookId, table: notebooks, title: notebooks.title },
  },
  year: { title: schoolYears.name },
  subject: {
    title: subjects.name,
    parent: { key: subjects.yearId, table: schoolYears, title: schoolYears.name },
  },
  group: {
    title: groups.name,
    parent: { key: groups.subjectId, table: subjects, title: subjects.name },
  },
  unit: { title: units.title, parent: { key: units.groupId, ...groupParent } },
  student: { title: students.displayName, parent: { key: students.groupId, ...groupParent } },
  activity: { title: activities.title, parent: { key: activities.groupId, ...groupParent } },
  exam: { title: exams.title, parent: { key: exams.groupId, ...groupParent } },
};

function listItemsOfKind({ orm }: Database, kind: TrashKind): TrashItem[] {
  const table: SyncedTable = trashTables[kind];
  const { title, parent } = trashColumns[kind];
  const query = orm
    .select({
      id: table.id,
      title,
      parentTitle: parent?.title ?? sql`null`,
      deletedAt: table.deletedAt,
    })
    .from(table)
    .where(isNotNull(table.deletedAt))
    .$dynamic();
  const rows = (
    parent ? query.leftJoin(parent.table, eq(parent.table.id, parent.key)) : query
  ).all();
  return rows.map((row) => ({ ...row, kind }) as TrashItem);
}

/** Most recently deleted first. */
export function listTrashItems(database: Database): TrashItem[] {
  return (Object.keys(trashTables) as TrashKind[])
    .flatMap((kind) => listItemsOfKind(database, kind))
    .sort((first, second) => second.deletedAt - first.deletedAt);
}

/** Purges those of `items` that are still deleted: sync may have restored one since it was listed. */
export function purgeTrashItems(database: Database, items: TrashItem[]): void {
  const requestedIds = new Set(items.map(({ id }) => id));
  for (const { kind, id } of listTrashItems(database)) {
    if (requestedIds.has(id)) purgeRecord(database, trashTables[kind], id);
  }
}

/** Restores the row, and any deleted ancestor that would still hide it. */
export function restoreRecord(database: Database, table: SyncedTable, id: string): void {
  database.runTransaction((transaction) => {
    const row: Record<string, unknown> | undefined = transaction.orm
      .select()
      .from(table)
      .where(eq(table.id, id))
      .get();
    if (!row) return;
    if (row.deletedAt !== null) transaction.restore(table, id);
    for (const { childTable, parentTable, column, propertyName } of relations) {
      if (childTable === table && column.notNull)
        restoreRecord(database, parentTable, String(row[propertyName]));
    }
  });
}
