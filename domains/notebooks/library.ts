import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { definePreference } from '@/core/preferences';
import { compareText, createTextMatcher, joinDetails } from '@/core/text';

import { listBookmarks, listNotebooks, type Bookmark, type NotebookSummary } from './queries';

export const notebookOrders = ['recent', 'title', 'created'] as const;

type NotebookOrder = (typeof notebookOrders)[number];

export const notebookOrderPreference = definePreference(
  'notebookOrder',
  z.enum(notebookOrders),
  'recent',
);

export interface LibraryEntry extends NotebookSummary {
  bookmarks: Bookmark[];
}

const comparators: Record<NotebookOrder, (first: LibraryEntry, second: LibraryEntry) => number> = {
  recent: (first, second) => second.lastUsedAt - first.lastUsedAt,
  title: (first, second) => compareText(first.title, second.title),
  created: (first, second) => second.createdAt - first.createdAt,
};

/** Only the search and the bookmark view need `includesBookmarks`, which counts earlier pages. */
export function listLibrary(
  database: Database,
  order: NotebookOrder,
  includesBookmarks = false,
): LibraryEntry[] {
  const bookmarks = includesBookmarks ? listBookmarks(database) : [];
  return listNotebooks(database)
    .map((notebook) => ({
      ...notebook,
      bookmarks: bookmarks.filter(({ page }) => page.notebookId === notebook.id),
    }))
    .sort(comparators[order]);
}

/** Keeps the notebooks whose title or group matches `query`, and those with a matching bookmark. */
export function searchLibrary(entries: LibraryEntry[], query: string): LibraryEntry[] {
  const isMatch = createTextMatcher(query);
  return entries.flatMap((entry) => {
    if (isMatch(joinDetails(entry.title, entry.group?.name))) return entry;
    const bookmarks = entry.bookmarks.filter(({ page }) => isMatch(page.bookmarkName));
    return bookmarks.length > 0 ? { ...entry, bookmarks } : [];
  });
}

interface SubjectSection {
  /** Null for the notebooks without a group, which come last. */
  subjectName: string | null;
  entries: LibraryEntry[];
}

/** Subjects of the same name in different years share a section. */
export function groupBySubject(entries: LibraryEntry[]): SubjectSection[] {
  const names = new Set(entries.flatMap((entry) => entry.group?.subject.name ?? []));
  return [...[...names].sort(compareText), null]
    .map((subjectName) => ({
      subjectName,
      entries: entries.filter((entry) => (entry.group?.subject.name ?? null) === subjectName),
    }))
    .filter((section) => section.entries.length > 0);
}
