import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CheckboxRow,
  ListCard,
  LoadingState,
  runAction,
  Sheet,
  showToast,
  Text,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { UserFacingError } from '@/core/errors';
import { useServices } from '@/core/services';
import { useLockController } from '@/domains/lock/hooks';
import { countPendingChanges } from '@/domains/sync/outbox';
import { getSyncState } from '@/domains/sync/syncState';
import { eraseAllData } from '@/domains/system/storage';

function SyncNotice(): ReactElement {
  const { t } = useTranslation('settings');
  const isSyncOn = useLiveQuery(getSyncState) !== null;
  const pendingCount = useLiveQuery(countPendingChanges);
  if (!isSyncOn) return <Banner tone="warning" message={t('erase.withoutSync')} />;
  return pendingCount > 0 ? (
    <Banner tone="warning" message={t('erase.withPendingChanges')} />
  ) : (
    <Banner message={t('erase.withSync')} />
  );
}

export function EraseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const services = useServices();
  const lock = useLockController();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isErasing, setIsErasing] = useState(false);

  async function eraseData(): Promise<void> {
    if (lock.store.getState().isEnabled && !(await lock.authenticate({ allowsPasscode: true })))
      return;
    setIsErasing(true);
    try {
      await eraseAllData(services);
    } catch (error) {
      setIsErasing(false);
      throw new UserFacingError(t('erase.incomplete'), { cause: error });
    }
    onClose();
    router.dismissTo('/');
    showToast({ message: t('erase.done') });
  }

  const footer = (
    <>
      <Button fill variant="secondary" label={t('common:action.cancel')} onPress={onClose} />
      <Button
        fill
        variant="destructive"
        label={t('erase.confirm')}
        disabled={!isAcknowledged}
        onPress={() => runAction(eraseData)}
      />
    </>
  );

  return (
    <Sheet title={t('erase.title')} onClose={onClose} footer={!isErasing && footer}>
      {isErasing ? (
        <LoadingState message={t('erase.progress')} />
      ) : (
        <>
          <Text color="textSecondary">{t('erase.message')}</Text>
          <SyncNotice />
          <ListCard>
            <CheckboxRow
              label={t('erase.acknowledge')}
              isChecked={isAcknowledged}
              onChange={setIsAcknowledged}
            />
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
