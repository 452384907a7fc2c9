import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import { addCalendarDays } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import { i18n } from '@/core/i18n';
import { compareText } from '@/core/text';
import { titleSchema } from '@/core/validation';
import { accentNames } from '@/tokens';

import { curriculumLevels } from './curriculumLevels';
import { listGroups, listTerms, listYears, type GroupDetails } from './queries';
import { groups, schoolYears, subjects, terms, type SchoolYear, type Subject } from './schema';
import { proposeTerms } from './yearProposal';

const TERM_COUNT = 3;
const MAX_YEAR_DAY_COUNT = 550;

const dateRangeShape = { startDate: z.iso.date(), endDate: z.iso.date() };

export const yearSchema = z
  .object({
    name: titleSchema,
    ...dateRangeShape,
    terms: z.array(z.object(dateRangeShape)).length(TERM_COUNT),
  })
  .superRefine((year, context) => {
    function reject(
      path: (string | number)[],
      reason: 'endBeforeStart' | 'yearTooLong' | 'termOutsideYear' | 'termsOverlap',
    ): void {
      context.addIssue({ code: 'custom', path, message: i18n.t(`school:error.${reason}`) });
    }
    if (year.endDate <= year.startDate) return reject(['endDate'], 'endBeforeStart');
    if (year.endDate > addCalendarDays(year.startDate, MAX_YEAR_DAY_COUNT))
      return reject(['endDate'], 'yearTooLong');
    year.terms.forEach((term, index) => {
      const previous = year.terms[index - 1];
      if (term.startDate < year.startDate) reject(['terms', index, 'startDate'], 'termOutsideYear');
      if (term.endDate > year.endDate) reject(['terms', index, 'endDate'], 'termOutsideYear');
      if (term.endDate < term.startDate) reject(['terms', index, 'endDate'], 'endBeforeStart');
      if (previous && term.startDate <= previous.endDate)
        reject(['terms', index, 'startDate'], 'termsOverlap');
    });
  });

export const subjectSchema = z.object({
  name: titleSchema,
  color: z.enum(accentNames),
  icon: z.string(),
});

export const groupSchema = z.object({
  name: titleSchema,
  curriculumLevel: z.enum(curriculumLevels, { error: () => i18n.t('school:error.levelRequired') }),
});

export type YearValues = z.infer<typeof yearSchema>;
export type SubjectValues = z.infer<typeof subjectSchema>;
export type GroupValues = z.infer<typeof groupSchema>;

function saveTerms(database: Database, yearId: string, termDates: YearValues['terms']): void {
  const storedTerms = listTerms(database, yearId);
  database.runTransaction((transaction) =>
    termDates.forEach((dates, offset) => {
      const index = offset + 1;
      const termId =
        storedTerms.find((term) => term.index === index)?.id ??
        createDeterministicId('term', yearId, String(index));
      transaction.upsert(terms, termId, { yearId, index, ...dates });
    }),
  );
}

export function createYear(database: Database, values: YearValues): string {
  const { terms: termDates, ...year } = yearSchema.parse(values);
  return database.runTransaction((transaction) => {
    const yearId = transaction.insert(schoolYears, year);
    saveTerms(database, yearId, termDates);
    return yearId;
  });
}

export function updateYear(database: Database, yearId: string, values: YearValues): void {
  const { terms: termDates, ...year } = yearSchema.parse(values);
  database.runTransaction((transaction) => {
    transaction.update(schoolYears, yearId, year);
    saveTerms(database, yearId, termDates);
  });
}

export function setYearArchived(database: Database, yearId: string, isArchived: boolean): void {
  database.runTransaction((transaction) => transaction.update(schoolYears, yearId, { isArchived }));
}

export function createSubject(database: Database, yearId: string, values: SubjectValues): string {
  return database.runTransaction((transaction) =>
    transaction.insert(subjects, { yearId, ...subjectSchema.parse(values) }),
  );
}

export function updateSubject(database: Database, subjectId: string, values: SubjectValues): void {
  database.runTransaction((transaction) =>
    transaction.update(subjects, subjectId, subjectSchema.parse(values)),
  );
}

export function createGroup(database: Database, subjectId: string, values: GroupValues): string {
  return database.runTransaction((transaction) =>
    transaction.insert(groups, { subjectId, ...groupSchema.parse(values) }),
  );
}

export function updateGroup(database: Database, groupId: string, values: GroupValues): void {
  database.runTransaction((transaction) =>
    transaction.update(groups, groupId, groupSchema.parse(values)),
  );
}

const schoolTables = { year: schoolYears, subject: subjects, group: groups };

export type SchoolRecordKind = keyof typeof schoolTables;

export function deleteSchoolRecord(database: Database, kind: SchoolRecordKind, id: string): void {
  database.runTransaction((transaction) => transaction.softDelete(schoolTables[kind], id));
}

export function restoreSchoolRecord(database: Database, kind: SchoolRecordKind, id: string): void {
  database.runTransaction((transaction) => transaction.restore(schoolTables[kind], id));
}

export interface SubjectDetails extends Subject {
  year: SchoolYear;
  groups: GroupDetails[];
}

export function getYear({ orm }: Database, yearId: string): SchoolYear | null {
  return (
    orm
      .select()
      .from(schoolYears)
      .where(and(eq(schoolYears.id, yearId), isNull(schoolYears.deletedAt)))
      .get() ?? null
  );
}

/** Ordered by name. */
export function listSubjects(database: Database, yearId: string): SubjectDetails[] {
  const year = getYear(database, yearId);
  if (!year) return [];
  const yearGroups = listGroups(database, yearId);
  return database.orm
    .select()
    .from(subjects)
    .where(and(eq(subjects.yearId, yearId), isNull(subjects.deletedAt)))
    .all()
    .map((subject) => ({
      ...subject,
      year,
      groups: yearGroups.filter(({ subjectId }) => subjectId === subject.id),
    }))
    .sort((first, second) => compareText(first.name, second.name));
}

export function getSubject(database: Database, subjectId: string): SubjectDetails | null {
  const subject = database.orm.select().from(subjects).where(eq(subjects.id, subjectId)).get();
  return (
    (subject && listSubjects(database, subject.yearId).find(({ id }) => id === subjectId)) ?? null
  );
}

export interface YearSummary extends SchoolYear {
  subjects: SubjectDetails[];
}

/** Newest first. */
export function listYearSummaries(database: Database): YearSummary[] {
  return listYears(database).map((year) => ({
    ...year,
    subjects: listSubjects(database, year.id),
  }));
}

/** The stored year as form values. */
export function getYearValues(
  database: Database,
  { id, name, startDate, endDate }: SchoolYear,
): YearValues {
  const termDates = listTerms(database, id).map((term) => ({
    startDate: term.startDate,
    endDate: term.endDate,
  }));
  return {
    name,
    startDate,
    endDate,
    terms: termDates.length === TERM_COUNT ? termDates : proposeTerms(startDate, endDate),
  };
}
