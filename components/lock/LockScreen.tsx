import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconLockOpen from '@tabler/icons-react-native/IconLockOpen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState, IconIllustration, runAction } from '@/components/ui';
import { useLockController, useLockState } from '@/domains/lock/hooks';
import { spacing } from '@/tokens';

function LockedState(): ReactElement {
  const { t } = useTranslation('system');
  const controller = useLockController();
  const lacksScreenLock = useLockState((state) => state.lacksScreenLock);
  const hasFailed = useLockState((state) => state.failedPromptCount > 0);
  if (lacksScreenLock) {
    return (
      <EmptyState
        icon={IconLockOpen}
        accent="amber"
        title={t('lock.noScreenLockTitle')}
        message={t('lock.screenLockRemoved')}
        action={{ label: t('lock.openUnlocked'), onPress: () => runAction(controller.reset) }}
      />
    );
  }
  return (
    <EmptyState
      icon={IconFingerprint}
      title={t('lock.lockedTitle')}
      message={t(hasFailed ? 'lock.failedMessage' : 'lock.lockedMessage')}
      action={{ label: t('lock.unlock'), onPress: () => runAction(controller.authenticate) }}
      secondaryAction={{
        label: t('lock.usePasscode'),
        onPress: () => runAction(() => controller.authenticate({ allowsPasscode: true })),
      }}
    />
  );
}

/** The way to unlock, or only a picture while the unlocked app is in the app switcher. */
export function LockScreen(): ReactElement {
  const isLocked = useLockState((state) => state.isLocked);
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        padding: spacing.xl,
        justifyContent: 'center',
        alignItems: isLocked ? 'stretch' : 'center',
      }}
    >
      {isLocked ? <LockedState /> : <IconIllustration icon={IconLock} />}
    </ScrollView>
  );
}
