import { router, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { runAction, Screen } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { lastOpenedPreference } from '@/domains/gradebook/defaultGroup';
import { getGroup, listCurrentGroups } from '@/domains/school/queries';

import { GradebookProvider, useToday } from './GradebookProvider';
import { GroupGradebook } from './GroupGradebook';
import { NoGroupsState } from './NoGroupsState';
import { useDefaultGroup } from './useDefaultGroup';

interface GradesScreenProps {
  /** Without it the screen shows the default group. */
  groupId?: string;
  periodId?: string;
}

export function GradesScreen({ groupId, periodId }: GradesScreenProps): ReactElement {
  const { t } = useTranslation();
  const { clock, preferences } = useServices();
  const navigation = useNavigation<{ setParams(params: { groupId: string }): void }>();
  const requestedGroup = useLiveQuery(getGroup, groupId ?? '');
  const defaultGroup = useDefaultGroup();
  const currentGroups = useLiveQuery(listCurrentGroups, useToday());
  const shownGroupId = (requestedGroup ?? defaultGroup ?? currentGroups[0])?.id;

  useEffect(() => {
    if (!shownGroupId) return;
    if (shownGroupId === groupId) {
      runAction(() => preferences.set(lastOpenedPreference, { groupId, openedAtMs: clock.now() }));
    } else {
      // The route keeps the group, so that it does not change when the next lesson starts.
      navigation.setParams({ groupId: shownGroupId });
    }
  }, [groupId, shownGroupId, clock, navigation, preferences]);

  if (!shownGroupId)
    return (
      <Screen title={t('navigation.grades')}>
        <NoGroupsState />
      </Screen>
    );
  return (
    <GradebookProvider groupId={shownGroupId}>
      <GroupGradebook
        requestedPeriodId={periodId}
        onPeriodChange={(termId) => router.setParams({ termId })}
      />
    </GradebookProvider>
  );
}
