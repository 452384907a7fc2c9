import { and, desc, eq, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/core/db/database';
import { createDeterministicId } from '@/core/db/ids';
import type { RowValues } from '@/core/db/transaction';
import { i18n } from '@/core/i18n';
import { getMaterial, listMaterials } from '@/domains/units/queries';
import type { Material } from '@/domains/units/schema';

import {
  createLessonId,
  getOccurrence,
  getStartDateTime,
  requireOccurrence,
  type Occurrence,
} from './occurrences';
import { lessonProgress, lessons, type Lesson, type LessonProgress } from './schema';
import { validateTimeRange, timeRangeShape } from './validation';

/** The columns that move with a plan. */
export type PlanContent = Pick<Lesson, 'plan' | 'homework' | 'unitId' | 'excludedMaterialIds'>;

export const EMPTY_CONTENT: PlanContent = {
  plan: '',
  homework: '',
  unitId: null,
  excludedMaterialIds: [],
};

export function getPlanContent({
  plan,
  homework,
  unitId,
  excludedMaterialIds,
}: PlanContent): PlanContent {
  return { plan, homework, unitId, excludedMaterialIds };
}

export function hasPlanContent(lesson: PlanContent | null): boolean {
  return (
    !!lesson &&
    (lesson.plan.trim() !== '' || lesson.homework.trim() !== '' || lesson.unitId !== null)
  );
}

/** The first line of the plan, or an empty string. */
export function getPlanSummary(lesson: Pick<Lesson, 'plan'> | null): string {
  return lesson?.plan.trim().split('\n', 1)[0] ?? '';
}

export function getUnscheduledLesson({ orm }: Database, lessonId: string): Lesson | null {
  const isMatch = and(eq(lessons.id, lessonId), isNull(lessons.date), isNull(lessons.deletedAt));
  return orm.select().from(lessons).where(isMatch).get() ?? null;
}

/** Returns the id of the occurrence's lesson row, creating the row when there is none. */
export function ensureLesson(database: Database, keyOrLessonId: string): string {
  if (getUnscheduledLesson(database, keyOrLessonId)) return keyOrLessonId;
  const occurrence = requireOccurrence(database, keyOrLessonId);
  return occurrence.lesson?.id ?? insertLesson(database, occurrence);
}

/** Writes the empty row of a computed occurrence, resetting a tombstoned one. */
export function insertLesson(database: Database, occurrence: Occurrence): string {
  const { key, group, slotId, date, startTime, endTime, room } = occurrence;
  const lessonId = slotId ? createLessonId(slotId, date) : key;
  const values = {
    groupId: group.id,
    slotId,
    date,
    startTime,
    endTime,
    room,
    isCancelled: false,
    isPinned: false,
  };
  database.runTransaction((transaction) =>
    transaction.upsert(lessons, lessonId, { ...values, ...EMPTY_CONTENT }),
  );
  return lessonId;
}

type LessonChanges = Partial<PlanContent & Pick<Lesson, 'isCancelled' | 'isPinned' | 'room'>>;

export function updateLesson(
  database: Database,
  keyOrLessonId: string,
  changes: LessonChanges,
): void {
  database.runTransaction((transaction) =>
    transaction.update(lessons, ensureLesson(database, keyOrLessonId), changes),
  );
}

export const extraClassSchema = z
  .object({
    groupId: z.string().min(1, { error: () => i18n.t('planner:error.groupRequired') }),
    date: z.iso.date(),
    ...timeRangeShape,
    room: z.string().trim(),
  })
  .superRefine(validateTimeRange);

export function createExtraClass(
  database: Database,
  values: z.infer<typeof extraClassSchema>,
): string {
  return database.runTransaction((transaction) => transaction.insert(lessons, values));
}

/** For extra classes and unscheduled plans. A class of the timetable is cancelled instead. */
export function deleteLesson(database: Database, lessonId: string): void {
  database.runTransaction((transaction) => transaction.softDelete(lessons, lessonId));
}

export function restoreLesson(database: Database, lessonId: string): void {
  database.runTransaction((transaction) => transaction.restore(lessons, lessonId));
}

/** Omitted columns keep their value. */
export function saveLessonProgress(
  database: Database,
  lessonId: string,
  values: Omit<RowValues<typeof lessonProgress>, 'lessonId'>,
): void {
  const id = createDeterministicId('lessonProgress', lessonId);
  database.runTransaction((transaction) =>
    transaction.upsert(lessonProgress, id, { ...values, lessonId }),
  );
}

export function setLessonStatus(
  database: Database,
  keyOrLessonId: string,
  status: LessonProgress['status'],
): void {
  database.runTransaction(() =>
    saveLessonProgress(database, ensureLesson(database, keyOrLessonId), { status }),
  );
}

/** The materials of the lesson's unit, in order, without those that the lesson leaves out. */
export function listLessonMaterials(database: Database, keyOrLessonId: string): Material[] {
  const lesson = getOccurrence(database, keyOrLessonId)?.lesson;
  if (!lesson?.unitId) return [];
  return listMaterials(database, lesson.unitId).filter(
    ({ id }) => !lesson.excludedMaterialIds.includes(id),
  );
}

export interface ResumePoint {
  progress: LessonProgress;
  /** Null when the material is deleted. */
  material: Material | null;
}

/** The progress of this occurrence or of the group's latest earlier one that meets `condition`. */
function findLatestProgress(
  database: Database,
  keyOrLessonId: string,
  condition: SQL | undefined,
): LessonProgress | undefined {
  const occurrence = getOccurrence(database, keyOrLessonId);
  if (!occurrence) return undefined;
  const isNotLater = lte(
    sql`${lessons.date} || 'T' || ${lessons.startTime}`,
    getStartDateTime(occurrence),
  );
  return database.orm
    .select({ progress: lessonProgress })
    .from(lessons)
    .innerJoin(
      lessonProgress,
      and(eq(lessonProgress.lessonId, lessons.id), isNull(lessonProgress.deletedAt)),
    )
    .where(
      and(
        eq(lessons.groupId, occurrence.group.id),
        isNull(lessons.deletedAt),
        isNotLater,
        condition,
      ),
    )
    .orderBy(desc(lessons.date), desc(lessons.startTime))
    .limit(1)
    .get()?.progress;
}

/** Where the teacher stopped in this occurrence or, failing that, in the group's latest earlier one. */
export function getResumePoint(database: Database, keyOrLessonId: string): ResumePoint | null {
  const progress = findLatestProgress(
    database,
    keyOrLessonId,
    isNotNull(lessonProgress.resumeMaterialId),
  );
  return progress
    ? { progress, material: getMaterial(database, progress.resumeMaterialId ?? '') }
    : null;
}

/** The note written on ending the group's latest taught class up to this occurrence, or ''. */
export function getLastClassNote(database: Database, keyOrLessonId: string): string {
  return findLatestProgress(database, keyOrLessonId, eq(lessonProgress.status, 'done'))?.note ?? '';
}
