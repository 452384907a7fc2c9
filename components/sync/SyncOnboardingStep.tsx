import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, runAction } from '@/components/ui';
import { useSyncController } from '@/domains/sync/hooks';

import { SyncIntroduction } from './SyncIntroduction';

/** Calls `onDone` once a directory is chosen or the step is skipped. */
export function SyncOnboardingStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  async function connectDirectory(): Promise<void> {
    if (await controller.connect()) onDone();
  }
  return (
    <Column gap="lg">
      <SyncIntroduction />
      <Column gap="sm">
        <Button label={t('action.choose')} onPress={() => runAction(connectDirectory)} />
        <Button variant="text" label={t('action.notNow')} onPress={onDone} />
      </Column>
    </Column>
  );
}
