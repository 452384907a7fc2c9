import IconCloudDownload from '@tabler/icons-react-native/IconCloudDownload';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoversIllustration, EmptyState } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { listYears } from '@/domains/school/queries';
import { proposeNextYear } from '@/domains/school/yearProposal';
import { useIsFirstSyncRunning } from '@/domains/sync/hooks';

import { YearSheet } from './YearSheet';

/** Shown where a screen needs a school year and every year is archived, or there is none. */
export function NoYearState(): ReactElement {
  const { t } = useTranslation('school');
  const [isCreating, setIsCreating] = useState(false);
  const years = useLiveQuery(listYears);
  const { name } = proposeNextYear(useCurrentMinute(), years);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const isFirst = years.length === 0;
  // A year created now would duplicate the one that is about to arrive.
  if (isFirst && isFirstSyncRunning)
    return (
      <EmptyState
        icon={IconCloudDownload}
        title={t('year.syncingTitle')}
        message={t('year.syncingMessage')}
      />
    );
  return (
    <>
      <EmptyState
        illustration={<CoversIllustration title={name} />}
        title={t(isFirst ? 'year.emptyTitle' : 'year.allArchivedTitle')}
        message={t(isFirst ? 'year.emptyMessage' : 'year.allArchivedMessage')}
        action={{ label: t('year.create'), onPress: () => setIsCreating(true) }}
        secondaryAction={
          isFirst
            ? undefined
            : { label: t('year.manage'), onPress: () => router.navigate('/years') }
        }
      />
      {isCreating && <YearSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
