import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, runAction, Sheet, SwitchRow, Text } from '@/components/ui';
import { useLockController, useLockState } from '@/domains/lock/hooks';

export function LockSwitchRow(): ReactElement {
  const { t } = useTranslation(['system', 'common']);
  const controller = useLockController();
  const isEnabled = useLockState((state) => state.isEnabled);
  const [isExplaining, setIsExplaining] = useState(false);

  async function changeSetting(value: boolean): Promise<void> {
    await controller.setEnabled(value);
    setIsExplaining(value && controller.store.getState().lacksScreenLock);
  }

  return (
    <>
      <SwitchRow
        leading={<IconTile icon={IconFingerprint} accent="violet" />}
        title={t('lock.title')}
        subtitle={t('lock.description')}
        value={isEnabled}
        onChange={(value) => runAction(() => changeSetting(value))}
      />
      {isExplaining && (
        <Sheet
          title={t('lock.noScreenLockTitle')}
          width={440}
          onClose={() => setIsExplaining(false)}
          footer={
            <Button fill label={t('common:action.done')} onPress={() => setIsExplaining(false)} />
          }
        >
          <Text color="textSecondary">{t('lock.screenLockNeeded')}</Text>
        </Sheet>
      )}
    </>
  );
}
