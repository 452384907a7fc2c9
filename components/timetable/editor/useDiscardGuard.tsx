import { usePreventRemove } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, navigateBack } from '@/components/ui';

interface DiscardGuard {
  /** Goes back without asking. */
  leaveScreen: () => void;
  /** The question, for the screen to render. */
  discardSheet: ReactElement | null;
}

/** Asks before the back button or gesture discards a screen's unsaved changes. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'editing' | 'asking' | 'leaving'>('editing');
  const disablePrevention = usePreventRemove(isDirty && status !== 'leaving', () =>
    setStatus('asking'),
  );

  /** Keeps the second press of a double tap from leaving the previous screen too. */
  const hasLeftRef = useRef(false);

  function leaveScreen(): void {
    if (hasLeftRef.current) return;
    hasLeftRef.current = true;
    setStatus('leaving');
    disablePrevention();
    navigateBack();
  }

  const discardSheet =
    status === 'asking' ? (
      <ConfirmSheet
        title={t('form.discardTitle')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={leaveScreen}
        onClose={() => setStatus('editing')}
      />
    ) : null;
  return { leaveScreen, discardSheet };
}
