import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FeedbackHost } from './FeedbackHost';
import { useOverlayStore } from './overlayStore';
import { useTheme } from './theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  hasScrim: boolean;
  children: ReactNode;
}

/** The native modal under every sheet, dialog and popover. */
export function Overlay({ label, onClose, hasScrim, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const overlayId = useId();
  const isConcealed = useOverlayStore((state) => state.isConcealed);
  const isTopmost = useOverlayStore((state) => state.overlayIds.at(-1) === overlayId);

  useEffect(() => {
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [overlayId]);

  return (
    <Modal
      aria-label={label}
      visible={!isConcealed}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label={t('action.dismiss')}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, hasScrim && { backgroundColor: colors.scrim }]}
        />
        {children}
        {isTopmost && <FeedbackHost toastPosition="top" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
