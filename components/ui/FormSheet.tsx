import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { showError } from './feedback';
import { runAfterDismissal } from './overlayStore';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  submitLabel?: string;
  /** Saves and closes. When it throws, the error is shown and the form keeps its values. */
  onSubmit: () => unknown;
  /** When true, dismissing the sheet asks before discarding. */
  isDirty: boolean;
}

export function FormSheet({
  submitLabel,
  onSubmit,
  isDirty,
  onClose,
  children,
  ...props
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSubmittingRef = useRef(false);

  async function submitOnce(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await onSubmit();
    } catch (error) {
      showError(error);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return (
    <Sheet
      {...props}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button fill label={submitLabel ?? t('action.save')} onPress={submitOnce} />}
    >
      {children}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('form.discardTitle')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          isDestructive
          onConfirm={() => runAfterDismissal(onClose)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
