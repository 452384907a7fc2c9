import { eq } from 'drizzle-orm';

import { toCalendarDate, type CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import { saveLessonProgress } from '@/domains/planner/lessons';
import { getOccurrence, type Occurrence } from '@/domains/planner/occurrences';

import type { ClassPosition } from './position';
import { runningClasses } from './schema';

/** Moves the lesson to `inProgress`. An earlier class that was never ended becomes `done`. */
export function startClass(database: Database, lessonId: string): void {
  database.runTransaction(({ orm, nowMs }) => {
    const previous = orm.select().from(runningClasses).get();
    if (
      previous &&
      previous.lessonId !== lessonId &&
      getOccurrence(database, previous.lessonId)?.status === 'inProgress'
    ) {
      saveLessonProgress(database, previous.lessonId, { status: 'done' });
    }
    orm.delete(runningClasses).run();
    orm.insert(runningClasses).values({ lessonId, startedAt: nowMs }).run();
    saveLessonProgress(database, lessonId, { status: 'inProgress' });
  });
}

function toResumeColumns({ material, pageIndex }: ClassPosition): {
  resumeMaterialId: string;
  resumePage: number;
} {
  return { resumeMaterialId: material.id, resumePage: pageIndex + 1 };
}

export function saveClassPosition(
  database: Database,
  lessonId: string,
  position: ClassPosition,
): void {
  saveLessonProgress(database, lessonId, { status: 'inProgress', ...toResumeColumns(position) });
}

/** `position` is null in a lesson without materials. */
export function endClass(
  database: Database,
  lessonId: string,
  position: ClassPosition | null,
  note: string,
): void {
  database.runTransaction(({ orm }) => {
    saveLessonProgress(database, lessonId, {
      status: 'done',
      note: note.trim(),
      ...(position && toResumeColumns(position)),
    });
    orm.delete(runningClasses).where(eq(runningClasses.lessonId, lessonId)).run();
  });
}

/** The class that this device started on `today` and that is still in progress. */
export function getRunningClass(database: Database, today: CalendarDate): Occurrence | null {
  const row = database.orm.select().from(runningClasses).get();
  if (!row || toCalendarDate(row.startedAt) !== today) return null;
  const occurrence = getOccurrence(database, row.lessonId);
  return occurrence?.status === 'inProgress' ? occurrence : null;
}
