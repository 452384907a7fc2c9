import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, palettes, radii, shadows, spacing } from '@/tokens';

import { Appear } from './Appear';
import { Button } from './Button';
import { Card } from './Card';
import { hideToast, runAction, useFeedbackStore, type Job, type Toast } from './feedback';
import { useOverlayStore } from './overlayStore';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { useTheme, useWindowLayout } from './theme';
import { Touchable } from './Touchable';
import { useBackButton } from './useBackButton';
import { useWindowInsets } from './windowInsets';

/** Clears the phone's tab bar and its create button. */
const PHONE_TOAST_OFFSET = 92;
const FOOTER_TOAST_OFFSET = 64;
const SHEET_HEADER_TOAST_OFFSET = 84;
const SHEET_FOOTER_TOAST_OFFSET = 108;

export type ToastPosition = 'top' | 'aboveSheetFooter' | 'bottom';

function ToastBubble({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const inverseColors = palettes[useTheme().scheme === 'dark' ? 'light' : 'dark'];
  const StatusIcon = toast.isError ? IconAlertCircle : IconCircleCheck;
  const { onUndo } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The bubble mounts again whenever an overlay opens or closes.
    const remainingMs = useFeedbackStore.getState().toastDeadlineMs - performance.now();
    const timeoutId = setTimeout(hideToast, remainingMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <Appear
      role={toast.isError ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: inverseColors.surface }]}
    >
      <StatusIcon size={19} color={toast.isError ? inverseColors.error : inverseColors.success} />
      <Text
        variant="label"
        numberOfLines={6}
        style={[styles.message, { color: inverseColors.textPrimary }]}
      >
        {toast.message}
      </Text>
      {onUndo && (
        <Touchable
          style={styles.undo}
          onPress={() => {
            hideToast();
            runAction(onUndo);
          }}
        >
          <Text variant="labelStrong" style={{ color: inverseColors.primaryText }}>
            {t('action.undo')}
          </Text>
        </Touchable>
      )}
    </Appear>
  );
}

function JobDialog({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useBackButton(true, job.cancel);
  return (
    <Appear
      offsetY={0}
      aria-modal
      role="dialog"
      aria-label={job.title}
      style={[StyleSheet.absoluteFill, styles.jobScrim, { backgroundColor: colors.scrim }]}
    >
      <Card gap="lg" style={styles.job}>
        <Text variant="section" align="center">
          {job.title}
        </Text>
        {job.fraction === null ? (
          <ActivityIndicator aria-label={job.title} color={colors.primaryText} />
        ) : (
          <ProgressBar fraction={job.fraction} label={job.title} />
        )}
        <Button variant="secondary" label={t('action.cancel')} onPress={job.cancel} />
      </Card>
    </Appear>
  );
}

/** Shows the toast and the running job. The topmost overlay, or else the root layout, mounts it. */
export function FeedbackHost({ toastPosition }: { toastPosition: ToastPosition }): ReactElement {
  const { toast, job } = useFeedbackStore();
  const insets = useWindowInsets();
  const footerOffset = useOverlayStore((state) =>
    state.footerCount > 0 ? FOOTER_TOAST_OFFSET : 0,
  );
  const bottom =
    insets.bottom + footerOffset + (useWindowLayout().isTablet ? spacing.xxxl : PHONE_TOAST_OFFSET);
  const positionStyles = {
    top: { top: insets.top + SHEET_HEADER_TOAST_OFFSET },
    aboveSheetFooter: { bottom: insets.bottom + SHEET_FOOTER_TOAST_OFFSET },
    bottom: { bottom },
  };
  return (
    <>
      {job && <JobDialog job={job} />}
      {toast && (
        <View style={[styles.toastArea, positionStyles[toastPosition]]}>
          <ToastBubble toast={toast} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toastArea: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 460,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 15 },
  undo: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  jobScrim: { alignItems: 'center', justifyContent: 'center' },
  job: { width: 320, padding: spacing.xxl },
});
