import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  function confirmAction(): void {
    onClose();
    onConfirm();
  }
  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={cancelLabel ?? t('action.cancel')}
        onPress={onClose}
      />
      <Button
        fill
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={confirmAction}
      />
    </>
  );
  return (
    <Sheet title={title} width={440} onClose={onClose} footer={footer}>
      {!!message && <Text color="textSecondary">{message}</Text>}
    </Sheet>
  );
}
