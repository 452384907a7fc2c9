import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, showError, Text } from '@/components/ui';
import { formatFileSize } from '@/core/i18n/format';
import { useServices } from '@/core/services';
import { measureStorage, type StorageUsage } from '@/domains/system/storage';

export function StorageRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const services = useServices();
  const [usage, setUsage] = useState<StorageUsage | null>(null);
  useFocusEffect(
    useCallback(() => void measureStorage(services).then(setUsage, showError), [services]),
  );
  return (
    <ListRow
      leading={<IconTile icon={IconDatabase} accent="cyan" />}
      title={t('storage.title')}
      subtitle={
        usage
          ? t('storage.details', {
              fileSize: formatFileSize(usage.attachmentBytes),
              freeSize: formatFileSize(usage.availableBytes),
            })
          : t('common:loading')
      }
      trailing={
        usage && (
          <Text variant="monoStrong">
            {formatFileSize(usage.databaseBytes + usage.attachmentBytes)}
          </Text>
        )
      }
    />
  );
}
