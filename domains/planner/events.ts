import { and, asc, eq, gte, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import type { RowValues } from '@/core/db/transaction';
import { i18n } from '@/core/i18n';
import { titleSchema } from '@/core/validation';

import type { DateRange } from './dateRanges';
import { hasPlanContent } from './lessons';
import { listOccurrences, type Occurrence } from './occurrences';
import { calendarEvents, eventKinds, type CalendarEvent } from './schema';
import { isMovable, shiftPlans, sumShiftResults, type ShiftResult } from './shifting';
import { createLessonScopes, runUndoable, type Undoable } from './undo';
import { timeRangeShape, validateTimeRange } from './validation';

export const eventSchema = z
  .object({
    kind: z.enum(eventKinds),
    title: titleSchema,
    startDate: z.iso.date(),
    /** Used only by a holiday. */
    endDate: z.iso.date(),
    /** The times and the location are used only by a meeting. */
    ...timeRangeShape,
    location: z.string().trim(),
    /** Whether the plans that fall in a holiday move to the next classes. */
    shouldMovePlans: z.boolean(),
  })
  .superRefine((event, context) => {
    if (event.kind === 'meeting') validateTimeRange(event, context);
    if (event.kind === 'holiday' && event.endDate < event.startDate) {
      context.addIssue({
        code: 'custom',
        path: ['endDate'],
        message: i18n.t('planner:error.endBeforeStart'),
      });
    }
  });

export type EventValues = z.infer<typeof eventSchema>;

function toColumns({
  kind,
  title,
  startDate,
  endDate,
  startTime,
  endTime,
  location,
}: EventValues): RowValues<typeof calendarEvents> {
  return {
    kind,
    title,
    startDate,
    endDate: kind === 'holiday' ? endDate : startDate,
    ...(kind === 'meeting'
      ? { startTime, endTime, location }
      : { startTime: null, endTime: null, location: '' }),
  };
}

/** The events that have not ended before `today`, in chronological order. */
export function listUpcomingEvents({ orm }: Database, today: CalendarDate): CalendarEvent[] {
  return orm
    .select()
    .from(calendarEvents)
    .where(and(gte(calendarEvents.endDate, today), isNull(calendarEvents.deletedAt)))
    .orderBy(asc(calendarEvents.startDate), asc(calendarEvents.startTime))
    .all();
}

/** The classes whose plans a holiday over `range` would displace. */
export function listDisplacedClasses(database: Database, range: DateRange): Occurrence[] {
  if (range.endDate < range.startDate) return [];
  return listOccurrences(database, range).filter(
    (occurrence) =>
      occurrence.slotId &&
      !occurrence.group.year.isArchived &&
      isMovable(occurrence) &&
      hasPlanContent(occurrence.lesson),
  );
}

/** Creates the event, or updates the one with `eventId`. */
export function saveEvent(
  database: Database,
  values: EventValues,
  eventId?: string,
): Undoable<ShiftResult> {
  const event = eventSchema.parse(values);
  const displacedClasses =
    event.kind === 'holiday' && event.shouldMovePlans ? listDisplacedClasses(database, event) : [];
  const groupIds = [...new Set(displacedClasses.map(({ group }) => group.id))];
  const id = eventId ?? database.runTransaction(({ createId }) => createId());
  const scopes = [
    { table: calendarEvents, condition: eq(calendarEvents.id, id) },
    ...createLessonScopes(database, groupIds),
  ];
  return runUndoable(database, scopes, (transaction) => {
    transaction.upsert(calendarEvents, id, toColumns(event));
    return sumShiftResults(
      groupIds.map((groupId) => shiftPlans(database, groupId, event.startDate, 0)),
    );
  });
}

export function deleteEvent(database: Database, eventId: string): Undoable<void> {
  const scope = { table: calendarEvents, condition: eq(calendarEvents.id, eventId) };
  return runUndoable(database, [scope], (transaction) =>
    transaction.softDelete(calendarEvents, eventId),
  );
}
