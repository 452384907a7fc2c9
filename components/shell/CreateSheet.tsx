import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';

export function CreateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Sheet title={t('action.add')} onClose={onClose} />;
}
