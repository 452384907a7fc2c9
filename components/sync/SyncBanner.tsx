import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useSyncActivity } from '@/domains/sync/hooks';
import { listPurgeConflicts } from '@/domains/sync/purgeConflicts';

import { phaseIcons } from './phaseIcons';

export function NewerVersionBanner(): ReactElement {
  const { t } = useTranslation('sync');
  return <Banner title={t('notice.newerTitle')} message={t('notice.newerMessage')} />;
}

function PurgeConflictBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  if (useLiveQuery(listPurgeConflicts).length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('purgeConflict.notice')}
      action={{
        label: t('purgeConflict.review'),
        onPress: () => router.push('/settings/replaced-edits'),
      }}
    />
  );
}

function StatusBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const pauseReason = useSyncActivity((activity) => activity.pauseReason);
  const hasNewerFiles = useSyncActivity(({ report }) => report?.hasNewerFiles);
  if (!pauseReason) return hasNewerFiles ? <NewerVersionBanner /> : null;
  return (
    <Banner
      tone="warning"
      icon={phaseIcons.paused.icon}
      title={t('phase.paused')}
      message={t(`pauseReason.${pauseReason}`)}
      action={{ label: t('action.details'), onPress: () => router.push('/settings/sync') }}
    />
  );
}

/** Shown while sync is paused, needs a newer app, or has a purge conflict to review. */
export function SyncBanner(): ReactElement {
  return (
    <>
      <StatusBanner />
      <PurgeConflictBanner />
    </>
  );
}
