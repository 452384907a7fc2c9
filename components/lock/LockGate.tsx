import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useOverlayStore, useTheme } from '@/components/ui';
import { useProjectionMode } from '@/core/projectionMode';
import { useSecureScreen } from '@/core/useSecureScreen';
import { useLockController, useLockState } from '@/domains/lock/hooks';

import { LockScreen } from './LockScreen';

/**
 * On iOS, a window overlay also covers presented view controllers such as the share sheet. On
 * Android, a modal is a window of its own, which takes the keyboard focus and the back button.
 */
function LockCover(): ReactElement {
  const { t } = useTranslation('system');
  const { colors } = useTheme();
  const cover = (
    <View
      testID="lock-cover"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <LockScreen />
    </View>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{cover}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={t('lock.lockedTitle')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {cover}
    </Modal>
  );
}

/** Hides `children` behind the lock. They stay mounted, so a running class continues after it. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const controller = useLockController();
  const isEnabled = useLockState((state) => state.isEnabled);
  const isLocked = useLockState((state) => state.isLocked);
  const isForeground = useLockState((state) => state.isForeground);
  const isCovered = isLocked || (isEnabled && !isForeground);
  // A secure window is blank in Android's app switcher, but also on a mirrored screen.
  useSecureScreen(useProjectionMode() !== 'mirrored' && isEnabled);

  useEffect(() => controller.start(), [controller]);

  useLayoutEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    useOverlayStore.setState({ isConcealed: true });
    return () => useOverlayStore.setState({ isConcealed: false });
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.app, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && <LockCover />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
