import { startOfMinute } from 'date-fns';

import { usePreference } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { getDefaultGroup, lastOpenedPreference } from '@/domains/gradebook/defaultGroup';
import type { GroupDetails } from '@/domains/school/queries';

/** The group being taught when the component renders, or else the one opened last. */
export function useDefaultGroup(): GroupDetails | null {
  const [lastOpened] = usePreference(lastOpenedPreference);
  const minuteMs = startOfMinute(useServices().clock.now()).getTime();
  return useLiveQuery(getDefaultGroup, minuteMs, lastOpened);
}
