import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/core/db/database';
import { getGroup, listGroups, type GroupDetails } from '@/domains/school/queries';

import { notebookVisits, notebooks, pages, type Notebook, type Page } from './schema';

export interface NotebookSummary extends Notebook {
  pageCount: number;
  /** When it was last open on this device, or else created. */
  lastUsedAt: number;
  /** Null without a link, or while the linked group is deleted. */
  group: GroupDetails | null;
}

export interface Bookmark {
  page: Page;
  pageIndex: number;
}

export function getNotebook({ orm }: Database, notebookId: string): Notebook | null {
  const isMatch = and(eq(notebooks.id, notebookId), isNull(notebooks.deletedAt));
  return orm.select().from(notebooks).where(isMatch).get() ?? null;
}

/** Most recently used first. */
export function listRecentNotebooks(database: Database, limit: number): NotebookSummary[] {
  const { orm } = database;
  const groupsById = new Map(listGroups(database).map((group) => [group.id, group]));
  const lastUsedAt = sql<number>`coalesce(${notebookVisits.openedAt}, ${notebooks.createdAt})`;
  return orm
    .select({ ...getTableColumns(notebooks), pageCount: count(pages.id), lastUsedAt })
    .from(notebooks)
    .leftJoin(pages, and(eq(pages.notebookId, notebooks.id), isNull(pages.deletedAt)))
    .leftJoin(notebookVisits, eq(notebookVisits.notebookId, notebooks.id))
    .where(isNull(notebooks.deletedAt))
    .groupBy(notebooks.id)
    .orderBy(desc(lastUsedAt), asc(notebooks.id))
    .limit(limit)
    .all()
    .map((notebook) => ({ ...notebook, group: groupsById.get(notebook.groupId ?? '') ?? null }));
}

export function listNotebooks(database: Database): NotebookSummary[] {
  return listRecentNotebooks(database, Number.MAX_SAFE_INTEGER);
}

function isLivePageOf(notebookId: string): SQL | undefined {
  return and(eq(pages.notebookId, notebookId), isNull(pages.deletedAt));
}

export function listPages({ orm }: Database, notebookId: string): Page[] {
  return orm
    .select()
    .from(pages)
    .where(isLivePageOf(notebookId))
    .orderBy(asc(pages.sortKey), asc(pages.id))
    .all();
}

/**
 * The ids in page order, which is all that opening a notebook needs. SQLite joins them into one
 * value from the covering index, so no row is mapped in JavaScript.
 */
export function listPageIds({ orm }: Database, notebookId: string): string[] {
  const joinedIds = orm
    .select({
      ids: sql<
        string | null
      >`group_concat(${pages.id}, ',' order by ${pages.sortKey}, ${pages.id})`,
    })
    .from(pages)
    .where(isLivePageOf(notebookId))
    .get()?.ids;
  return joinedIds?.split(',') ?? [];
}

/** Includes a deleted page. */
export function getPage({ orm }: Database, pageId: string): Page | null {
  return orm.select().from(pages).where(eq(pages.id, pageId)).get() ?? null;
}

/** In page order: those of one notebook or, without `notebookId`, of all. */
export function listBookmarks({ orm }: Database, notebookId?: string): Bookmark[] {
  const earlier = alias(pages, 'earlier');
  const isEarlier = and(
    eq(earlier.notebookId, pages.notebookId),
    isNull(earlier.deletedAt),
    sql`(${earlier.sortKey}, ${earlier.id}) < (${pages.sortKey}, ${pages.id})`,
  );
  const isLive = notebookId ? isLivePageOf(notebookId) : isNull(pages.deletedAt);
  return orm
    .select({ page: pages, pageIndex: count(earlier.id) })
    .from(pages)
    .leftJoin(earlier, isEarlier)
    .where(and(isLive, eq(pages.isBookmarked, true)))
    .groupBy(pages.id)
    .orderBy(asc(pages.sortKey), asc(pages.id))
    .all();
}

/** Most recently deleted first. */
export function listDeletedPages({ orm }: Database, notebookId: string): Page[] {
  return orm
    .select()
    .from(pages)
    .where(and(eq(pages.notebookId, notebookId), isNotNull(pages.deletedAt)))
    .orderBy(desc(pages.deletedAt), asc(pages.sortKey))
    .all();
}

/** A notebook is read-only while its group's school year is archived. */
export function isNotebookReadOnly(database: Database, groupId: string | null): boolean {
  return groupId !== null && (getGroup(database, groupId)?.year.isArchived ?? false);
}
