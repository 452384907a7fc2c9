import { usePreference } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { lastGroupPreference } from '@/domains/gradebook/preferences';
import { listCurrentGroups, type GroupDetails } from '@/domains/school/queries';

import { useToday } from './GradebookProvider';

/** The group whose gradebook was opened last, if it belongs to the current year. */
export function useLastGroup(): GroupDetails | undefined {
  const [lastGroupId] = usePreference(lastGroupPreference);
  return useLiveQuery(listCurrentGroups, useToday()).find(({ id }) => id === lastGroupId);
}
