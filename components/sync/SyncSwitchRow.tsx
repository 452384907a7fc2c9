import IconCloud from '@tabler/icons-react-native/IconCloud';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconTile, runAction, runAfterDismissal, SwitchRow } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useSyncController } from '@/domains/sync/hooks';
import { getSyncState } from '@/domains/sync/syncState';

/** Turns sync on or off, after saying what that means for the data. */
export function SyncSwitchRow(): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const state = useLiveQuery(getSyncState);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = state
    ? {
        title: t('toggle.turnOffTitle'),
        message: t('toggle.turnOffMessage'),
        confirmLabel: t('toggle.turnOff'),
        onConfirm: () => runAction(controller.disconnect),
      }
    : {
        title: t('toggle.turnOnTitle'),
        message: `${t('intro.privacyTitle')}. ${t('intro.privacyMessage')}`,
        confirmLabel: t('action.choose'),
        onConfirm: () => runAfterDismissal(() => runAction(controller.connect)),
      };
  return (
    <>
      <SwitchRow
        leading={<IconTile icon={IconCloud} />}
        title={t('toggle.label')}
        subtitle={state ? state.directoryName : t('off')}
        value={state !== null}
        onChange={() => setIsConfirming(true)}
      />
      {isConfirming && <ConfirmSheet {...confirmation} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
