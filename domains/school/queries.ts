import { and, asc, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { compareText } from '@/core/text';

import { groups, schoolYears, subjects, terms } from './schema';
import type { Group, SchoolYear, Subject, Term } from './schema';

/** A group that is not deleted, directly or through its subject or year. */
export interface GroupDetails extends Group {
  subject: Subject;
  year: SchoolYear;
}

/** Newest first. */
export function listYears({ orm }: Database): SchoolYear[] {
  return orm
    .select()
    .from(schoolYears)
    .where(isNull(schoolYears.deletedAt))
    .orderBy(desc(schoolYears.startDate))
    .all();
}

/** The unarchived year that contains `today`, else the next to start, else the latest. */
export function getCurrentYear(database: Database, today: CalendarDate): SchoolYear | null {
  const years = listYears(database).filter((year) => !year.isArchived);
  return years.findLast((year) => year.endDate >= today) ?? years[0] ?? null;
}

export function listTerms({ orm }: Database, yearId: string): Term[] {
  return orm
    .select()
    .from(terms)
    .where(and(eq(terms.yearId, yearId), isNull(terms.deletedAt)))
    .orderBy(asc(terms.index))
    .all();
}

/** The last term that has started by `date`, else the first. */
export function findTermForDate(yearTerms: Term[], date: CalendarDate): Term | null {
  return yearTerms.findLast((term) => term.startDate <= date) ?? yearTerms[0] ?? null;
}

function selectGroups({ orm }: Database, condition: SQL | undefined): GroupDetails[] {
  const isLive = and(
    isNull(groups.deletedAt),
    isNull(subjects.deletedAt),
    isNull(schoolYears.deletedAt),
  );
  return orm
    .select({ group: groups, subject: subjects, year: schoolYears })
    .from(groups)
    .innerJoin(subjects, eq(subjects.id, groups.subjectId))
    .innerJoin(schoolYears, eq(schoolYears.id, subjects.yearId))
    .where(and(condition, isLive))
    .all()
    .map(({ group, subject, year }) => ({ ...group, subject, year }))
    .sort(
      (first, second) =>
        compareText(second.year.startDate, first.year.startDate) ||
        compareText(first.subject.name, second.subject.name) ||
        compareText(first.name, second.name),
    );
}

export function getGroup(database: Database, groupId: string): GroupDetails | null {
  return selectGroups(database, eq(groups.id, groupId))[0] ?? null;
}

/** The groups of one year or, without `yearId`, of every year, newest first. */
export function listGroups(database: Database, yearId?: string): GroupDetails[] {
  return selectGroups(database, yearId ? eq(subjects.yearId, yearId) : undefined);
}

export function listCurrentGroups(database: Database, today: CalendarDate): GroupDetails[] {
  const year = getCurrentYear(database, today);
  return year ? listGroups(database, year.id) : [];
}
