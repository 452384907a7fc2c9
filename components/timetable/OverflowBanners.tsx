import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openLesson } from '@/components/lessons/navigation';
import { Banner } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import type { Occurrence } from '@/domains/planner/occurrences';
import { listOverflowingGroups } from '@/domains/planner/overview';

interface OverflowBannersProps {
  yearId: string;
  /** The visible classes whose plan falls on a day off. */
  displacedClasses: Occurrence[];
}

/** Points out the plans that the calendar cannot show: past the end of the year, or on a day off. */
export function OverflowBanners({ yearId, displacedClasses }: OverflowBannersProps): ReactElement {
  const { t } = useTranslation('planner');
  const overflowingGroups = useLiveQuery(listOverflowingGroups, yearId);
  const [firstDisplaced] = displacedClasses;
  return (
    <>
      {overflowingGroups.map(({ group, planCount }) => (
        <Banner
          key={group.id}
          message={t('unscheduled.notice', { count: planCount, name: group.name })}
          action={{
            label: t('unscheduled.view'),
            onPress: () => router.navigate(`/group/${group.id}`),
          }}
        />
      ))}
      {firstDisplaced && (
        <Banner
          message={t('unscheduled.displaced', { count: displacedClasses.length })}
          action={{ label: t('unscheduled.view'), onPress: () => openLesson(firstDisplaced.key) }}
        />
      )}
    </>
  );
}
