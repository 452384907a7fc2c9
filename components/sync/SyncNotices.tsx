import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, runAction } from '@/components/ui';
import type { SyncReport } from '@/domains/sync/engine';
import { useSyncController } from '@/domains/sync/hooks';

import { NewerVersionBanner } from './SyncBanner';

/** What the last run could not finish. */
export function SyncNotices({ report }: { report: SyncReport }): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const [isConfirming, setIsConfirming] = useState(false);
  const { damagedNames, hasNewerFiles, missingAttachmentCount, waitingRecordCount } = report;
  return (
    <>
      {hasNewerFiles && <NewerVersionBanner />}
      {damagedNames.length > 0 && (
        <Banner
          tone="warning"
          title={t('notice.damagedTitle', { count: damagedNames.length })}
          message={t('notice.damagedMessage')}
          action={{ label: t('notice.replace'), onPress: () => setIsConfirming(true) }}
        />
      )}
      {waitingRecordCount > 0 && (
        <Banner
          tone="neutral"
          icon={IconHourglass}
          message={t('notice.waitingRecords', { count: waitingRecordCount })}
        />
      )}
      {missingAttachmentCount > 0 && (
        <Banner
          tone="neutral"
          icon={IconHourglass}
          message={t('notice.waitingFiles', { count: missingAttachmentCount })}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('notice.replaceTitle')}
          message={t('notice.replaceMessage')}
          confirmLabel={t('notice.replace')}
          isDestructive
          onConfirm={() => runAction(controller.replaceDamagedFiles)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
