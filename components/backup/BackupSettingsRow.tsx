import IconArchive from '@tabler/icons-react-native/IconArchive';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';

import { useLastBackupText } from './useLastBackupText';

export function BackupSettingsRow(): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <ListRow
      leading={<IconTile icon={IconArchive} accent="indigo" />}
      title={t('title')}
      subtitle={useLastBackupText()}
      onPress={() => router.push('/settings/backup')}
    />
  );
}
