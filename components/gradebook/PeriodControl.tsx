import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { YEAR_PERIOD } from '@/domains/gradebook/gradebook';
import { listGradingPeriods } from '@/domains/gradebook/labels';

import { useStructure } from './GradebookProvider';
import { useIsWide } from './layout';

interface PeriodControlProps {
  periodId: string;
  onChange: (periodId: string) => void;
}

export function PeriodControl({ periodId, onChange }: PeriodControlProps): ReactElement {
  const { t } = useTranslation('gradebook');
  const isWide = useIsWide();
  const options = listGradingPeriods(useStructure().terms).map(({ id, name, shortName }) => ({
    value: id,
    label: isWide || id === YEAR_PERIOD ? name : shortName,
  }));
  return (
    <SegmentedControl
      label={t('period.label')}
      options={options}
      value={periodId}
      onChange={onChange}
    />
  );
}
