import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listOverflowingGroups } from '@/domains/planner/overview';

/** One notice per group with plans that no longer fit in the year. */
export function OverflowBanners({ yearId }: { yearId: string }): ReactElement[] {
  const { t } = useTranslation('planner');
  return useLiveQuery(listOverflowingGroups, yearId).map(({ group, planCount }) => (
    <Banner
      key={group.id}
      message={t('unscheduled.notice', { count: planCount, name: group.name })}
      action={{ label: t('unscheduled.view'), onPress: () => router.push(`/group/${group.id}`) }}
    />
  ));
}
