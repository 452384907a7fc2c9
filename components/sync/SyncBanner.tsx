import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useSyncSummary } from '@/domains/sync/hooks';

import { phaseIcons } from './phaseIcons';

export function NewerVersionBanner(): ReactElement {
  const { t } = useTranslation('sync');
  return <Banner title={t('notice.newerTitle')} message={t('notice.newerMessage')} />;
}

/** Shown while sync is paused or needs a newer app. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const summary = useSyncSummary();
  if (!summary?.pauseReason) return summary?.report?.hasNewerFiles ? <NewerVersionBanner /> : null;
  return (
    <Banner
      tone="warning"
      icon={phaseIcons.paused.icon}
      title={t('phase.paused')}
      message={t(`pauseReason.${summary.pauseReason}`)}
      action={{ label: t('action.details'), onPress: () => router.push('/settings/sync') }}
    />
  );
}
