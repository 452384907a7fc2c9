import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { addCalendarDays, toCalendarDate, toTimeOfDay, type CalendarDate } from '@/core/dates';
import type { Database } from '@/core/db/database';
import type { Transaction } from '@/core/db/transaction';
import { i18n } from '@/core/i18n';
import { MAX_TITLE_LENGTH } from '@/core/validation';
import { listGroups } from '@/domains/school/queries';

import { areOverlapping, MAX_DATE, MIN_DATE, type Validity } from './dateRanges';
import { migrateLessons } from './lessonMigration';
import {
  findPeriodsOn,
  haveSamePeriods,
  listBellSchedules,
  savePeriods,
  type PeriodTimes,
} from './periods';
import { periods, slotKinds, timetableSlots, type TimetableSlot } from './schema';
import { isSlotValid, listSlots } from './schoolCalendar';
import { listOccurrencesFrom, sumShiftResults, type ShiftResult } from './shifting';
import { createLessonScopes, runUndoable, type Undoable } from './undo';
import { timeRangeShape, validateTimeRange } from './validation';

export const slotSchema = z
  .object({
    kind: z.enum(slotKinds),
    groupId: z.string().nullable(),
    title: z.string().trim().max(MAX_TITLE_LENGTH),
    weekday: z.int().min(1).max(7),
    ...timeRangeShape,
    room: z.string().trim().max(MAX_TITLE_LENGTH),
  })
  .superRefine(validateTimeRange);

/** A weekly slot without validity dates, as the editor holds it. */
export type SlotDraft = z.infer<typeof slotSchema>;

function toDraft({
  kind,
  groupId,
  title,
  weekday,
  startTime,
  endTime,
  room,
}: SlotDraft): SlotDraft {
  return { kind, groupId, title, weekday, startTime, endTime, room };
}

/** Equal for two slots that differ at most in their validity. */
export function serializeSlot(slot: SlotDraft): string {
  return JSON.stringify(toDraft(slot));
}

/** The name of a slot without a group. */
export function formatSlotTitle({ kind, title }: Pick<SlotDraft, 'kind' | 'title'>): string {
  return title || i18n.t(`planner:slotKind.${kind}`);
}

export function areSlotsOverlapping(first: SlotDraft, second: SlotDraft): boolean {
  return first.weekday === second.weekday && areOverlapping(first, second);
}

export function findOverlappingSlots(slots: SlotDraft[]): SlotDraft[] {
  return slots.filter((slot) =>
    slots.some((other) => other !== slot && areSlotsOverlapping(slot, other)),
  );
}

/** Leaves out the slots of deleted groups, which return when their group is restored. */
function listVisibleSlots(database: Database, yearId: string): TimetableSlot[] {
  const groupIds = listGroups(database, yearId).map(({ id }) => id);
  return listSlots(database, yearId).filter(
    ({ kind, groupId }) => kind !== 'class' || groupIds.includes(groupId ?? ''),
  );
}

/** The weekly slots and the periods between two changes of the timetable. */
export interface TimetableVersion extends Validity {
  slots: SlotDraft[];
  periods: PeriodTimes[];
}

export type TimetableDraft = Pick<TimetableVersion, 'slots' | 'periods'>;

interface Timetable {
  /** Chronological, covering the whole year without gaps. */
  versions: TimetableVersion[];
  /** True until a slot is saved. */
  isEmpty: boolean;
}

function haveSameSlots(first: SlotDraft[], second: SlotDraft[]): boolean {
  const serialize = (slots: SlotDraft[]): string => slots.map(serializeSlot).sort().join();
  return serialize(first) === serialize(second);
}

export function getTimetable(database: Database, yearId: string): Timetable {
  const storedSlots = listVisibleSlots(database, yearId);
  const schedules = listBellSchedules(database, yearId);
  const boundaryDates = [
    ...[...storedSlots, ...schedules].map(({ validFrom }) => validFrom),
    ...storedSlots.map(({ validUntil }) => validUntil && addCalendarDays(validUntil, 1)),
  ].filter((date) => date !== null);
  const versions: TimetableVersion[] = [];
  for (const validFrom of [null, ...[...new Set(boundaryDates)].sort()]) {
    const slots = storedSlots
      .filter((slot) => isSlotValid(slot, validFrom ?? MIN_DATE))
      .map(toDraft);
    const periodTimes = findPeriodsOn(schedules, validFrom ?? MIN_DATE);
    const previous = versions.at(-1);
    if (
      previous &&
      haveSameSlots(previous.slots, slots) &&
      haveSamePeriods(previous.periods, periodTimes)
    )
      continue;
    if (previous && validFrom) previous.validUntil = addCalendarDays(validFrom, -1);
    versions.push({ slots, periods: periodTimes, validFrom, validUntil: null });
  }
  return { versions, isEmpty: storedSlots.length === 0 };
}

function isOverlappingValidity(first: Validity, second: Validity): boolean {
  return (
    (first.validFrom ?? MIN_DATE) <= (second.validUntil ?? MAX_DATE) &&
    (second.validFrom ?? MIN_DATE) <= (first.validUntil ?? MAX_DATE)
  );
}

/** The start dates of the other versions that a save of `editedVersion` over `validity` erases. */
export function listReplacedChangeDates(
  versions: TimetableVersion[],
  editedVersion: TimetableVersion,
  validity: Validity,
): CalendarDate[] {
  return versions
    .filter(
      (version) =>
        version !== editedVersion &&
        !getPartBefore(version, validity) &&
        isOverlappingValidity(version, validity),
    )
    .flatMap(({ validFrom }) => validFrom ?? []);
}

function getPartBefore({ validFrom }: Validity, replaced: Validity): Validity | null {
  return replaced.validFrom && (validFrom ?? MIN_DATE) < replaced.validFrom
    ? { validFrom, validUntil: addCalendarDays(replaced.validFrom, -1) }
    : null;
}

function getPartAfter({ validUntil }: Validity, replaced: Validity): Validity | null {
  return replaced.validUntil && (validUntil ?? MAX_DATE) > replaced.validUntil
    ? { validFrom: addCalendarDays(replaced.validUntil, 1), validUntil }
    : null;
}

/** Makes the slot valid throughout `validity` too. It keeps its id, and so its lessons. */
function extendSlot(transaction: Transaction, slot: TimetableSlot, validity: Validity): void {
  const { validFrom } = getPartBefore(slot, validity) ?? validity;
  const { validUntil } = getPartAfter(slot, validity) ?? validity;
  if (validFrom !== slot.validFrom || validUntil !== slot.validUntil)
    transaction.update(timetableSlots, slot.id, { validFrom, validUntil });
}

/** Removes `validity` from the slot's dates. A slot that continues on both sides becomes two. */
function trimSlot(transaction: Transaction, slot: TimetableSlot, validity: Validity): void {
  const [firstPart, secondPart] = [
    getPartBefore(slot, validity),
    getPartAfter(slot, validity),
  ].filter((part) => part !== null);
  if (firstPart) transaction.update(timetableSlots, slot.id, firstPart);
  else transaction.softDelete(timetableSlots, slot.id);
  if (secondPart)
    transaction.insert(timetableSlots, { ...toDraft(slot), yearId: slot.yearId, ...secondPart });
}

/** Makes `drafts` the timetable during `validity`, keeping the slots that do not change. */
function replaceSlots(
  database: Database,
  yearId: string,
  drafts: SlotDraft[],
  validity: Validity,
): void {
  const newDrafts = [...drafts];
  const affectedSlots = listVisibleSlots(database, yearId).filter((slot) =>
    isOverlappingValidity(slot, validity),
  );
  database.runTransaction((transaction) => {
    for (const slot of affectedSlots) {
      const draftIndex = newDrafts.findIndex(
        (draft) => serializeSlot(draft) === serializeSlot(slot),
      );
      if (draftIndex < 0) {
        trimSlot(transaction, slot, validity);
      } else {
        newDrafts.splice(draftIndex, 1);
        extendSlot(transaction, slot, validity);
      }
    }
    transaction.insertMany(
      timetableSlots,
      newDrafts.map((draft) => ({ ...slotSchema.parse(draft), yearId, ...validity })),
    );
  });
}

/**
 * Replaces the timetable from `validFrom` to `validUntil`, where null is the start or the end of the
 * year. Lessons that began before now, or before `validFrom`, stay as they are.
 */
export function saveTimetable(
  database: Database,
  yearId: string,
  draft: TimetableDraft,
  validFrom: CalendarDate | null,
  validUntil: CalendarDate | null = null,
): Undoable<ShiftResult> {
  const groupIds = listGroups(database, yearId).map(({ id }) => id);
  const scopes = [
    { table: periods, condition: eq(periods.yearId, yearId) },
    { table: timetableSlots, condition: eq(timetableSlots.yearId, yearId) },
    ...createLessonScopes(database, groupIds),
  ];
  return runUndoable(database, scopes, ({ nowMs }) => {
    const now = `${toCalendarDate(nowMs)}T${toTimeOfDay(nowMs)}`;
    const startDateTime = validFrom && validFrom > now ? validFrom : now;
    const oldSchedules = groupIds.map((groupId) => ({
      groupId,
      startDateTime,
      occurrences: listOccurrencesFrom(database, groupId, startDateTime),
    }));
    savePeriods(database, yearId, draft.periods, { validFrom, validUntil });
    replaceSlots(database, yearId, draft.slots, { validFrom, validUntil });
    const slots = listSlots(database, yearId);
    return sumShiftResults(
      oldSchedules.map((schedule) => migrateLessons(database, schedule, slots)),
    );
  });
}
