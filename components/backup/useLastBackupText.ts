import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { getLastBackupTime } from '@/domains/backup/backupTime';

export function useLastBackupText(): string {
  const { t } = useTranslation('backup');
  const lastBackupAt = useLiveQuery(getLastBackupTime);
  return lastBackupAt === null
    ? t('noBackup')
    : t('lastBackup', { date: formatDate(lastBackupAt, 'medium') });
}
