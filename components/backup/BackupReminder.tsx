import IconArchive from '@tabler/icons-react-native/IconArchive';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useCurrentMinute } from '@/core/useCurrentMinute';
import { isBackupDue } from '@/domains/backup/backupTime';

export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation('backup');
  if (!useLiveQuery(isBackupDue, useCurrentMinute())) return null;
  return (
    <Banner
      tone="neutral"
      icon={IconArchive}
      message={t('reminder.message')}
      action={{ label: t('reminder.action'), onPress: () => router.push('/settings/backup') }}
    />
  );
}
