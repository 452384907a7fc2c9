import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { toLocalDate } from '@/core/dates';
import { setGroupCurriculum } from '@/domains/curriculum/repository';
import { groupCurricula } from '@/domains/curriculum/schema';
import { listGroups, listYears, type GroupDetails } from '@/domains/school/queries';
import { createGroup, createSubject, createYear, listSubjects } from '@/domains/school/repository';
import { proposeYear } from '@/domains/school/yearProposal';
import type { SchoolYear } from '@/domains/school/schema';

import { copyUnit, type CopyOptions } from './copying';
import { listUnits } from './queries';

export interface NextYearPlan {
  /** Null when the next year has not been created. */
  existingYear: SchoolYear | null;
  proposedYear: ReturnType<typeof proposeYear>;
  /** `isCopied` is true when the next year has a group of this name and subject. */
  sourceGroups: (GroupDetails & { unitCount: number; isCopied: boolean })[];
}

function getStartCalendarYear(year: SchoolYear): number {
  return toLocalDate(year.startDate).getFullYear();
}

/** Returns null when no live year has `yearId`. */
export function planNextYear(database: Database, yearId: string): NextYearPlan | null {
  const years = listYears(database);
  const sourceYear = years.find(({ id }) => id === yearId);
  if (!sourceYear) return null;
  const calendarYear = getStartCalendarYear(sourceYear) + 1;
  const existingYear =
    years.find((year) => !year.isArchived && getStartCalendarYear(year) === calendarYear) ?? null;
  const existingGroups = existingYear ? listGroups(database, existingYear.id) : [];
  const sourceGroups = listGroups(database, yearId).map((group) => ({
    ...group,
    unitCount: listUnits(database, group.id).length,
    isCopied: existingGroups.some(
      ({ name, subject }) => name === group.name && subject.name === group.subject.name,
    ),
  }));
  return { existingYear, proposedYear: proposeYear(calendarYear), sourceGroups };
}

/** The criteria of the copied units belong to the curriculum subject that the teacher chose. */
function copyCurriculumChoice(database: Database, sourceGroupId: string, groupId: string): void {
  const choice = database.orm
    .select()
    .from(groupCurricula)
    .where(and(eq(groupCurricula.groupId, sourceGroupId), isNull(groupCurricula.deletedAt)))
    .get();
  if (choice) setGroupCurriculum(database, groupId, choice.blockId);
}

/** Copies the groups, with their subjects and units, to the next year, and returns its id. */
export function startNextYear(
  database: Database,
  plan: NextYearPlan,
  groupIds: string[],
  options: CopyOptions,
): string {
  return database.runTransaction(() => {
    const yearId = plan.existingYear?.id ?? createYear(database, plan.proposedYear);
    for (const source of plan.sourceGroups.filter(({ id }) => groupIds.includes(id))) {
      const subjectId =
        listSubjects(database, yearId).find(({ name }) => name === source.subject.name)?.id ??
        createSubject(database, yearId, source.subject);
      const { name, curriculumLevel } = source;
      const id = createGroup(database, subjectId, { name, curriculumLevel });
      copyCurriculumChoice(database, source.id, id);
      for (const unit of listUnits(database, source.id)) {
        copyUnit(database, unit.id, { id, curriculumLevel }, options);
      }
    }
    return yearId;
  });
}
