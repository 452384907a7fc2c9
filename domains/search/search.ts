import { and, desc, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/core/db/database';
import { createTextMatcher } from '@/core/text';
import { exams } from '@/domains/exams/schema';
import { activities, students } from '@/domains/gradebook/schema';
import { notebooks, pages } from '@/domains/notebooks/schema';
import { calendarEvents, lessons, tasks } from '@/domains/planner/schema';
import { rubrics } from '@/domains/rubrics/schema';
import { listGroups, listYears, type GroupDetails } from '@/domains/school/queries';
import { subjects } from '@/domains/school/schema';
import { ideas } from '@/domains/tools/schema';
import { materials, units } from '@/domains/units/schema';

import { matchWords } from './globPatterns';

export const MAX_RESULTS_PER_KIND = 20;

interface Match {
  id: string;
  title: string;
  groupId?: string | null;
  date?: string | null;
  parentId?: string;
  parentTitle?: string;
}

interface SearchScope {
  orm: Database['orm'];
  query: string;
  yearIds: string[];
  groupIds: string[];
}

/** A query that `searchRecords` still limits. */
type MatchQuery = { limit(count: number): { all(): Match[] } };

/** The source of a table whose rows belong to a group and are searched by one column. */
function createGroupSource(
  table: typeof units | typeof students | typeof activities,
  title: SQLiteColumn,
): (scope: SearchScope) => MatchQuery {
  return ({ orm, query, groupIds }) =>
    orm
      .select({ id: table.id, title: sql<string>`${title}`, groupId: table.groupId })
      .from(table)
      .where(
        and(inArray(table.groupId, groupIds), isNull(table.deletedAt), matchWords(query, title)),
      );
}

const sources = {
  subject: ({ orm, query, yearIds }) =>
    orm
      .select({ id: subjects.id, title: subjects.name })
      .from(subjects)
      .where(
        and(
          inArray(subjects.yearId, yearIds),
          isNull(subjects.deletedAt),
          matchWords(query, subjects.name),
        ),
      ),
  notebook: ({ orm, query }) =>
    orm
      .select({ id: notebooks.id, title: notebooks.title, groupId: notebooks.groupId })
      .from(notebooks)
      .where(and(isNull(notebooks.deletedAt), matchWords(query, notebooks.title)))
      .orderBy(desc(notebooks.createdAt)),
  bookmark: ({ orm, query }) =>
    orm
      .select({
        id: pages.id,
        title: pages.bookmarkName,
        parentId: notebooks.id,
        parentTitle: notebooks.title,
      })
      .from(pages)
      .innerJoin(notebooks, eq(notebooks.id, pages.notebookId))
      .where(
        and(
          eq(pages.isBookmarked, true),
          isNull(pages.deletedAt),
          isNull(notebooks.deletedAt),
          matchWords(query, pages.bookmarkName),
        ),
      ),
  unit: createGroupSource(units, units.title),
  material: ({ orm, query, groupIds }) =>
    orm
      .select({
        id: materials.id,
        title: materials.title,
        groupId: units.groupId,
        parentTitle: units.title,
      })
      .from(units)
      .innerJoin(materials, eq(materials.unitId, units.id))
      .where(
        and(
          inArray(units.groupId, groupIds),
          isNull(units.deletedAt),
          isNull(materials.deletedAt),
          ne(materials.kind, 'notebook'),
          matchWords(query, materials.title, materials.body),
        ),
      ),
  lesson: ({ orm, query, groupIds }) =>
    orm
      .select({
        id: lessons.id,
        title: sql<string>`${lessons.plan} || char(10) || ${lessons.homework}`,
        groupId: lessons.groupId,
        date: lessons.date,
      })
      .from(lessons)
      .where(
        and(
          inArray(lessons.groupId, groupIds),
          isNull(lessons.deletedAt),
          matchWords(query, lessons.plan, lessons.homework),
        ),
      )
      .orderBy(desc(lessons.date)),
  task: ({ orm, query }) =>
    orm
      .select({ id: tasks.id, title: tasks.title, date: tasks.dueDate })
      .from(tasks)
      .where(and(isNull(tasks.deletedAt), matchWords(query, tasks.title)))
      .orderBy(desc(tasks.createdAt)),
  event: ({ orm, query }) =>
    orm
      .select({
        id: calendarEvents.id,
        title: calendarEvents.title,
        date: calendarEvents.startDate,
      })
      .from(calendarEvents)
      .where(and(isNull(calendarEvents.deletedAt), matchWords(query, calendarEvents.title)))
      .orderBy(desc(calendarEvents.endDate)),
  student: createGroupSource(students, students.displayName),
  activity: createGroupSource(activities, activities.title),
  rubric: ({ orm, query }) =>
    orm
      .select({ id: rubrics.id, title: rubrics.title })
      .from(rubrics)
      .where(and(isNull(rubrics.deletedAt), matchWords(query, rubrics.title))),
  exam: ({ orm, query }) =>
    orm
      .select({ id: exams.id, title: exams.title, groupId: exams.groupId })
      .from(exams)
      .where(and(isNull(exams.deletedAt), matchWords(query, exams.title))),
  idea: ({ orm, query }) =>
    orm
      .select({ id: ideas.id, title: ideas.text })
      .from(ideas)
      .where(and(isNull(ideas.deletedAt), matchWords(query, ideas.text)))
      .orderBy(desc(ideas.createdAt)),
} satisfies Record<string, (scope: SearchScope) => MatchQuery>;

export type SearchKind = keyof typeof sources | 'group';

export interface SearchResult extends Match {
  kind: SearchKind;
  group?: GroupDetails;
}

/**
 * Finds the records that contain every word of `query`, ignoring case and accents. `yearId` limits
 * the records that belong to a group; null searches every year. No grade or comment is searched.
 */
export function searchRecords(
  database: Database,
  query: string,
  yearId: string | null,
): SearchResult[] {
  if (query.trim() === '') return [];
  const groups = listGroups(database, yearId ?? undefined);
  const yearIds = yearId ? [yearId] : listYears(database).map(({ id }) => id);
  const scope = { orm: database.orm, query, yearIds, groupIds: groups.map(({ id }) => id) };
  const isMatch = createTextMatcher(query);

  const groupResults = groups
    .filter((group) => isMatch(`${group.name} ${group.subject.name}`))
    .map((group): SearchResult => ({
      kind: 'group',
      id: group.id,
      title: group.name,
      parentTitle: group.subject.name,
    }));
  const otherResults = Object.entries<(scope: SearchScope) => MatchQuery>(sources).flatMap(
    ([kind, selectMatches]) =>
      selectMatches(scope)
        .limit(MAX_RESULTS_PER_KIND)
        .all()
        .map((match): SearchResult => {
          // Of a text with several lines, the line that matches is shown.
          const lines = match.title.trim().split('\n');
          const title = lines.find(isMatch) ?? lines.join(' ');
          return {
            ...match,
            kind: kind as SearchKind,
            title,
            group: groups.find(({ id }) => id === match.groupId),
          };
        }),
  );
  return [...groupResults, ...otherResults];
}
