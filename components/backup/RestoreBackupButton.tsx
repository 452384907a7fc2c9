import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { useRestoreFlow } from './useRestoreFlow';

export function RestoreBackupButton({ onRestored }: { onRestored: () => void }): ReactElement {
  const { t } = useTranslation('backup');
  const { pickBackup, restoreSheet } = useRestoreFlow(onRestored);
  return (
    <>
      <Button variant="text" label={t('restore.action')} onPress={pickBackup} />
      {restoreSheet}
    </>
  );
}
