import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconRestore from '@tabler/icons-react-native/IconRestore';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportStudentData } from '@/components/gradebook/masking/exportStudentData';
import { LostValuesLink } from '@/components/sync/LostValuesLink';
import {
  Banner,
  Card,
  ConfirmSheet,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  runAction,
  runAfterDismissal,
  Screen,
  Text,
} from '@/components/ui';
import { useServices } from '@/core/services';
import { saveBackupTime } from '@/domains/backup/backupTime';
import { createBackup } from '@/domains/backup/createBackup';
import { BACKUP_MIME_TYPE } from '@/domains/backup/format';
import { useSyncController } from '@/domains/sync/hooks';

import { useLastBackupText } from './useLastBackupText';
import { useRestoreFlow } from './useRestoreFlow';

/** `backupUri` is a file that another app has opened with Pauta. */
export function BackupScreen({ backupUri }: { backupUri?: string }): ReactElement {
  const { t } = useTranslation('backup');
  const services = useServices();
  const controller = useSyncController();
  const lastBackupText = useLastBackupText();
  const { pickBackup, previewBackup, restoreSheet } = useRestoreFlow();
  const [isConfirming, setIsConfirming] = useState(false);

  const previewOpenedFile = useEffectEvent(previewBackup);
  useEffect(() => {
    if (backupUri) void previewOpenedFile(backupUri);
  }, [backupUri]);

  function shareBackup(): Promise<void> {
    return exportStudentData(
      (options) => controller.runWhileSuspended(() => createBackup(services, options)),
      async (uri) => {
        await services.sharing.shareFile(uri, BACKUP_MIME_TYPE);
        // The share sheet resolves the same way after a cancellation, so only the teacher knows.
        runAfterDismissal(() => setIsConfirming(true));
      },
    );
  }

  return (
    <Screen title={t('title')} hasBackButton isNarrow>
      <Card>
        <EmptyState
          icon={IconArchive}
          accent="indigo"
          title={t('create.title')}
          message={t('create.message')}
          action={{ label: t('create.action'), onPress: () => runAction(shareBackup) }}
        />
        <Text variant="label" color="textSecondary" align="center">
          {lastBackupText}
        </Text>
      </Card>
      <Banner tone="neutral" icon={IconShieldLock} message={t('create.privacy')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={IconRestore} accent="green" />}
          title={t('restore.action')}
          subtitle={t('restore.description')}
          onPress={pickBackup}
        />
      </ListCard>
      <LostValuesLink />
      {restoreSheet}
      {isConfirming && (
        <ConfirmSheet
          title={t('confirmation.title')}
          message={t('confirmation.message')}
          confirmLabel={t('confirmation.saved')}
          cancelLabel={t('confirmation.notSaved')}
          onConfirm={() => runAction(() => saveBackupTime(services.database, services.clock.now()))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
