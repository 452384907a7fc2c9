import IconCast from '@tabler/icons-react-native/IconCast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, SwitchRow } from '@/components/ui';
import { useDisplayStore } from '@/core/projectionMode';

/** Declares by hand that the class sees this screen, for mirroring that the system does not report. */
export function MirroringSwitchRow(): ReactElement {
  const { t } = useTranslation('projection');
  const isMirroringForced = useDisplayStore((state) => state.isMirroringForced);
  return (
    <SwitchRow
      leading={<IconTile icon={IconCast} accent="green" />}
      title={t('mirroring.title')}
      subtitle={t('mirroring.description')}
      value={isMirroringForced}
      onChange={(value) => useDisplayStore.setState({ isMirroringForced: value })}
    />
  );
}
