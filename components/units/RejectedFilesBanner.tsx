import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Banner } from '@/components/ui';
import type { AddFilesResult } from '@/domains/units/addFiles';

type Rejections = AddFilesResult['rejections'];

const useRejectionsByUnit = create<Record<string, Rejections>>(() => ({}));

export function showRejections(unitId: string, rejections: Rejections): void {
  useRejectionsByUnit.setState({ [unitId]: rejections });
}

/** Names each file that the unit's last addition skipped, and why, until it is dismissed. */
export function RejectedFilesBanner({ unitId }: { unitId: string }): ReactElement | null {
  const { t } = useTranslation('units');
  const rejections = useRejectionsByUnit((state) => state[unitId]);
  if (!rejections?.length) return null;
  return (
    <Banner
      tone="warning"
      title={t('add.rejected', { count: rejections.length })}
      message={rejections.map(({ fileName, message }) => `${fileName}: ${message}`).join('\n')}
      action={{ label: t('add.acknowledge'), onPress: () => showRejections(unitId, []) }}
    />
  );
}
