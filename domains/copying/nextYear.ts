import { and, eq, isNull } from 'drizzle-orm';

import { toLocalDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { setGroupCurriculum } from '@/domains/curriculum/repository';
import { groupCurricula } from '@/domains/curriculum/schema';
import { getWeights, setWeights } from '@/domains/gradebook/weights';
import { commitWithInk } from '@/domains/units/stagedInk';
import { listPeriods, savePeriods } from '@/domains/planner/periods';
import { listGroups, listYears, type GroupDetails } from '@/domains/school/queries';
import { createGroup, createSubject, createYear, listSubjects } from '@/domains/school/repository';
import type { SchoolYear } from '@/domains/school/schema';
import { proposeYear } from '@/domains/school/yearProposal';
import type { TargetGroup } from '@/domains/units/criterionLinks';
import { listUnits } from '@/domains/units/queries';

import { insertUnitCopy, prepareUnitCopy, type CopyOptions } from './copyUnit';

interface SourceGroup extends GroupDetails {
  /** The next year's group of this name and subject. */
  existingGroup: TargetGroup | undefined;
  /** The units of which `existingGroup` has no copy. */
  pendingUnitIds: string[];
  isCopied: boolean;
}

export interface NextYearPlan {
  sourceYearId: string;
  /** Null when the next year has not been created. */
  existingYear: SchoolYear | null;
  proposedYear: ReturnType<typeof proposeYear>;
  sourceGroups: SourceGroup[];
}

function getStartCalendarYear(year: SchoolYear): number {
  return toLocalDate(year.startDate).getFullYear();
}

function planGroup(
  database: Database,
  group: GroupDetails,
  nextGroups: GroupDetails[],
): SourceGroup {
  const existingGroup = nextGroups.find(
    ({ name, subject }) => name === group.name && subject.name === group.subject.name,
  );
  const copies = existingGroup ? listUnits(database, existingGroup.id) : [];
  const pendingUnitIds = listUnits(database, group.id)
    .map(({ id }) => id)
    .filter((id) => !copies.some(({ sourceUnitId }) => sourceUnitId === id));
  return {
    ...group,
    existingGroup,
    pendingUnitIds,
    isCopied: !!existingGroup && pendingUnitIds.length === 0,
  };
}

/** Returns null when no live year has `yearId`. */
export function planNextYear(database: Database, yearId: string): NextYearPlan | null {
  const years = listYears(database);
  const sourceYear = years.find(({ id }) => id === yearId);
  if (!sourceYear) return null;
  const calendarYear = getStartCalendarYear(sourceYear) + 1;
  const existingYear =
    years.find((year) => !year.isArchived && getStartCalendarYear(year) === calendarYear) ?? null;
  const nextGroups = existingYear ? listGroups(database, existingYear.id) : [];
  const sourceGroups = listGroups(database, yearId).map((group) =>
    planGroup(database, group, nextGroups),
  );
  return {
    sourceYearId: yearId,
    existingYear,
    proposedYear: proposeYear(calendarYear),
    sourceGroups,
  };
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

/** The new year keeps the school's period times, but no timetable. */
function createNextYear(database: Database, { sourceYearId, proposedYear }: NextYearPlan): string {
  const yearId = createYear(database, proposedYear);
  savePeriods(database, yearId, listPeriods(database, sourceYearId));
  return yearId;
}

/** Copies the group with its subject and weights, without units. */
function copyGroup(database: Database, source: GroupDetails, yearId: string): TargetGroup {
  const subjectId =
    listSubjects(database, yearId).find(({ name }) => name === source.subject.name)?.id ??
    createSubject(database, yearId, source.subject);
  const { name, curriculumLevel } = source;
  const id = createGroup(database, subjectId, { name, curriculumLevel });
  copyCurriculumChoice(database, source.id, id);
  setWeights(database, id, getWeights(database, source.id));
  return { id, curriculumLevel };
}

/** Copies the groups, with their subjects and units, to the next year, and resolves to its id. */
export function startNextYear(
  database: Database,
  plan: NextYearPlan,
  groupIds: string[],
  options: CopyOptions,
): Promise<string> {
  const groupCopies = plan.sourceGroups
    .filter(({ id }) => groupIds.includes(id))
    .map((source) => ({
      source,
      unitCopies: source.pendingUnitIds.map((id) => prepareUnitCopy(database, id, options)),
    }));
  const surfaces = groupCopies.flatMap(({ unitCopies }) =>
    unitCopies.flatMap((unitCopy) => unitCopy.surfaces),
  );

  function insertRows(): string {
    const yearId = plan.existingYear?.id ?? createNextYear(database, plan);
    for (const { source, unitCopies } of groupCopies) {
      const group = source.existingGroup ?? copyGroup(database, source, yearId);
      for (const unitCopy of unitCopies) insertUnitCopy(database, unitCopy, group);
    }
    return yearId;
  }

  return commitWithInk(database, surfaces, insertRows, options);
}
