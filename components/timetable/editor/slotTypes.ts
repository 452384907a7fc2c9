import { formatSlotTitle, type SlotDraft } from '@/domains/planner/timetable';
import { slotKinds } from '@/domains/planner/schema';
import { formatGroupTitle } from '@/domains/school/labels';
import type { GroupDetails } from '@/domains/school/queries';
import type { AccentName } from '@/tokens';

/** What a slot can hold: the class of one group, or one kind of activity without a group. */
export interface SlotType extends Pick<SlotDraft, 'kind' | 'groupId'> {
  id: string;
  label: string;
  fullLabel: string;
  accent: AccentName;
}

export function getSlotTypeId({ kind, groupId }: Pick<SlotDraft, 'kind' | 'groupId'>): string {
  return groupId ?? kind;
}

export function listSlotTypes(groups: GroupDetails[]): SlotType[] {
  const classTypes = groups.map((group): SlotType => {
    const fullLabel = formatGroupTitle(group);
    return {
      id: group.id,
      kind: 'class',
      groupId: group.id,
      label: group.name,
      fullLabel,
      accent: group.subject.color,
    };
  });
  const activityTypes = slotKinds
    .filter((kind) => kind !== 'class')
    .map((kind): SlotType => {
      const label = formatSlotTitle({ kind, title: '' });
      return {
        id: kind,
        kind,
        groupId: null,
        label,
        fullLabel: label,
        accent: kind === 'meeting' ? 'violet' : 'slate',
      };
    });
  return [...classTypes, ...activityTypes];
}
