import { toCalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { listCurrentGroups, type GroupDetails } from '@/domains/school/queries';
import { useNoiseStore } from '@/domains/tools/noiseSession';
import { getTaughtGroup } from '@/domains/tools/taughtGroup';

interface GroupChoice {
  groups: GroupDetails[];
  /** The group being listened to, else the one being taught or next today, else the first. */
  defaultGroup: GroupDetails | null;
  taughtGroup: ReturnType<typeof getTaughtGroup>;
}

export function useDefaultGroup(): GroupChoice {
  const nowMs = useCurrentMinute();
  const groups = useLiveQuery(listCurrentGroups, toCalendarDate(nowMs));
  const taughtGroup = useLiveQuery(getTaughtGroup, nowMs);
  const groupId = useNoiseStore((state) => state.groupId) ?? taughtGroup?.groupId;
  return {
    groups,
    taughtGroup,
    defaultGroup: groups.find(({ id }) => id === groupId) ?? groups[0] ?? null,
  };
}
