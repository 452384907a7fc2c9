import { createClassSlot } from '@/test/fixtures/planner';

import type { SlotDraft, TimetableDraft } from './timetable';
import { mergeTimetables } from './timetableMerge';

const monday = createClassSlot('group', 1, '08:30');
const tuesday = createClassSlot('group', 2, '08:30');
const friday = createClassSlot('group', 5, '08:30');

function createDraft(slots: SlotDraft[], startTime = '08:30'): TimetableDraft {
  return { slots, periods: [{ startTime, endTime: '09:25', isBreak: false }] };
}

const base = createDraft([monday]);

it('keeps the slots that either side added', () => {
  const { slots } = mergeTimetables(
    base,
    createDraft([monday, tuesday]),
    createDraft([monday, friday]),
  );
  expect(slots).toEqual([monday, tuesday, friday]);
});

it('does not restore a slot that sync removed', () => {
  const { slots } = mergeTimetables(base, createDraft([monday, tuesday]), createDraft([]));
  expect(slots).toEqual([tuesday]);
});

it('prefers the edited slot when both sides changed it', () => {
  const editedSlot = { ...monday, room: 'Lab' };
  const { slots } = mergeTimetables(
    base,
    createDraft([editedSlot]),
    createDraft([{ ...monday, room: 'Library' }]),
  );
  expect(slots).toEqual([editedSlot]);
});

it('takes the stored periods when the editor did not change them', () => {
  const stored = createDraft([monday], '08:00');
  expect(mergeTimetables(base, base, stored).periods).toEqual(stored.periods);
});

it('prefers the edited periods when both sides changed them', () => {
  const edited = createDraft([monday], '08:15');
  expect(mergeTimetables(base, edited, createDraft([monday], '08:00')).periods).toEqual(
    edited.periods,
  );
});
