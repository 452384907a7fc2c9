import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconConfetti from '@tabler/icons-react-native/IconConfetti';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import type { SchoolYear } from '@/domains/school/schema';

import { StatusCard } from './StatusCard';

interface YearEndCardProps {
  year: SchoolYear;
  onStartNextYear: () => void;
}

/** Replaces the current class once `year` is over and no later year exists. */
export function YearEndCard({ year, onStartNextYear }: YearEndCardProps): ReactElement {
  const { t } = useTranslation(['home', 'school', 'units']);
  return (
    <StatusCard
      icon={IconConfetti}
      accent="rose"
      title={t('state.afterYearTitle')}
      message={t('state.afterYearMessage', { name: year.name })}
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
