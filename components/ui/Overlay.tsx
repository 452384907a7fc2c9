import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AutoScrollContext } from './AutoScrollView';
import { hideToast, useFeedbackStore } from './feedback';
import { FeedbackHost, type ToastPosition } from './FeedbackHost';
import { requestPresentation, useOverlayStore } from './overlayStore';
import { ScreenFocusContext } from './ScreenFocusProvider';
import { useTheme } from './theme';

/** Number of overlays that enclose a component. */
const OverlayDepthContext = createContext(0);

interface OverlayProps {
  label: string;
  onClose: () => void;
  hasScrim: boolean;
  toastPosition?: ToastPosition;
  children: ReactNode;
}

/**
 * The native modal under every sheet, dialog and popover. To open above another overlay, it must be
 * rendered among that overlay's children; elsewhere it waits until the other one closes.
 */
export function Overlay({
  label,
  onClose,
  hasScrim,
  toastPosition = 'top',
  children,
}: OverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const overlayId = useId();
  const depth = use(OverlayDepthContext);
  const isScreenFocused = use(ScreenFocusContext);
  const isPresented = useOverlayStore((state) => state.overlayIds.includes(overlayId));
  const isTopmost = useOverlayStore((state) => state.overlayIds.at(-1) === overlayId);
  const isConcealed = useOverlayStore((state) => state.isConcealed);

  useLayoutEffect(() => {
    // A modal would stay above the next screen on iOS, and be dismissed without an event on Android.
    if (!isScreenFocused) return;
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    return requestPresentation(overlayId, depth);
  }, [overlayId, depth, isScreenFocused]);

  useLayoutEffect(() => {
    // An earlier confirmation would cover the new sheet's first lines.
    if (hasScrim && !useFeedbackStore.getState().toast?.isError) hideToast();
  }, [hasScrim]);

  function requestClose(): void {
    const { job } = useFeedbackStore.getState();
    if (job) job.cancel();
    else onClose();
  }

  if (!isPresented) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView
        aria-hidden={isConcealed}
        onAccessibilityEscape={requestClose}
        style={[styles.root, isConcealed && styles.concealed]}
      >
        <Pressable
          role="button"
          aria-label={t('action.dismiss')}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, hasScrim && { backgroundColor: colors.scrim }]}
        />
        <OverlayDepthContext value={depth + 1}>
          <AutoScrollContext value={null}>{children}</AutoScrollContext>
        </OverlayDepthContext>
        {isTopmost && !isConcealed && <FeedbackHost toastPosition={toastPosition} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // Hiding the modal itself would unmount its children, and lose what was typed in them.
  concealed: { opacity: 0, pointerEvents: 'none' },
});
