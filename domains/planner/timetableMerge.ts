import { haveSamePeriods } from './periods';
import {
  areSlotsOverlapping,
  serializeSlot,
  type SlotDraft,
  type TimetableDraft,
} from './timetable';

function subtractSlots(slots: SlotDraft[], excludedSlots: SlotDraft[]): SlotDraft[] {
  const excludedKeys = new Set(excludedSlots.map(serializeSlot));
  return slots.filter((slot) => !excludedKeys.has(serializeSlot(slot)));
}

/**
 * Three-way merge of the `edited` timetable with the `stored` one, which sync may have changed since
 * the editor read `base`. Where both added a slot at overlapping times, that of `edited` wins.
 */
export function mergeTimetables(
  base: TimetableDraft,
  edited: TimetableDraft,
  stored: TimetableDraft,
): TimetableDraft {
  const localAdditions = subtractSlots(edited.slots, base.slots);
  const remoteRemovals = subtractSlots(base.slots, stored.slots);
  const remoteAdditions = subtractSlots(stored.slots, base.slots).filter(
    (slot) => !localAdditions.some((localSlot) => areSlotsOverlapping(slot, localSlot)),
  );
  return {
    slots: [...subtractSlots(edited.slots, remoteRemovals), ...remoteAdditions],
    periods: haveSamePeriods(base.periods, edited.periods) ? stored.periods : edited.periods,
  };
}
