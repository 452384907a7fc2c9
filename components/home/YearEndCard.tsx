import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconConfetti from '@tabler/icons-react-native/IconConfetti';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';

import { StatusCard } from './StatusCard';

/** Replaces the current class once the year is over and no later year exists. */
export function YearEndCard({ onStartNextYear }: { onStartNextYear: () => void }): ReactElement {
  const { t } = useTranslation(['home', 'school', 'units']);
  return (
    <StatusCard
      icon={IconConfetti}
      accent="rose"
      title={t('state.afterYearTitle')}
      message={t('state.afterYearMessage')}
    >
      <ListRow
        title={t('units:nextYear.title')}
        leading={<IconTile icon={IconCopy} />}
        onPress={onStartNextYear}
      />
      <ListRow
        title={t('school:year.manage')}
        leading={<IconTile icon={IconArchive} accent="slate" />}
        onPress={() => router.navigate('/years')}
      />
    </StatusCard>
  );
}
