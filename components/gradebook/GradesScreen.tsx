import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, usePreference } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { lastGroupPreference } from '@/domains/gradebook/preferences';
import { getGroup, listCurrentGroups } from '@/domains/school/queries';

import { GradebookProvider, useToday } from './GradebookProvider';
import { GroupGradebook } from './GroupGradebook';
import { NoGroupsState } from './NoGroupsState';
import { useLastGroup } from './useLastGroup';

/** The gradebook of `groupId` or, without it, of the current group that was opened last. */
export function GradesScreen({
  groupId,
  periodId,
}: {
  groupId?: string;
  periodId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const lastGroup = useLastGroup();
  const [, setLastGroupId] = usePreference(lastGroupPreference);
  const requestedGroup = useLiveQuery(getGroup, groupId ?? '');
  const currentGroups = useLiveQuery(listCurrentGroups, useToday());
  const group = requestedGroup ?? lastGroup ?? currentGroups[0];

  useEffect(() => {
    if (groupId) setLastGroupId(groupId);
  }, [groupId, setLastGroupId]);

  if (!group)
    return (
      <Screen title={t('navigation.grades')}>
        <NoGroupsState />
      </Screen>
    );
  return (
    <GradebookProvider groupId={group.id}>
      <GroupGradebook
        requestedPeriodId={periodId}
        onPeriodChange={(termId) => router.setParams({ termId })}
      />
    </GradebookProvider>
  );
}
