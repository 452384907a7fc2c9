import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { runAction, runJob, showToast } from '@/components/ui';
import { useServices } from '@/core/services';
import { closeBackup, openBackup, type OpenedBackup } from '@/domains/backup/openBackup';
import { restoreBackup, type RestoreMode } from '@/domains/backup/restoreBackup';
import { useSyncController } from '@/domains/sync/hooks';

import { RestoreSheet } from './RestoreSheet';

interface RestoreFlow {
  pickBackup(): void;
  /** Validates the file and, if it is a backup, opens `restoreSheet`. */
  previewBackup(uri: string): Promise<void>;
  restoreSheet: ReactElement | null;
}

export function useRestoreFlow(onRestored?: () => void): RestoreFlow {
  const { t } = useTranslation('backup');
  const services = useServices();
  const controller = useSyncController();
  const [backup, setBackup] = useState<OpenedBackup | null>(null);

  const previewBackup = useCallback(
    async (uri: string) => {
      setBackup(
        (await runJob(t('restore.checking'), (options) => openBackup(services, uri, options))) ??
          null,
      );
    },
    [services, t],
  );

  async function pickBackup(): Promise<void> {
    // Providers report an unknown extension under several MIME types.
    const [file] = await services.documentPicker.pickFiles({
      mimeTypes: ['*/*'],
      allowsMultiple: false,
    });
    if (!file) return;
    await previewBackup(file.uri);
    await services.files.remove(file.uri);
  }

  function confirmRestore(openedBackup: OpenedBackup, mode: RestoreMode): void {
    setBackup(null);
    void runJob(t('restore.restoring'), async (options) => {
      await controller.runWhileSuspended(() =>
        restoreBackup(services, openedBackup, mode, options),
      );
      showToast({ message: t('restore.restored') });
      onRestored?.();
    });
  }

  function cancelRestore(openedBackup: OpenedBackup): void {
    setBackup(null);
    runAction(() => closeBackup(services, openedBackup));
  }

  return {
    pickBackup: () => runAction(pickBackup),
    previewBackup,
    restoreSheet: backup && (
      <RestoreSheet
        backup={backup}
        onConfirm={(mode) => confirmRestore(backup, mode)}
        onClose={() => cancelRestore(backup)}
      />
    ),
  };
}
