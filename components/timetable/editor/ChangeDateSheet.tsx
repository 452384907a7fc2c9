import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, SegmentedControl, Text } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import type { SchoolYear } from '@/domains/school/schema';

const scopes = ['fromDate', 'wholeYear'] as const;

interface ChangeDateSheetProps {
  year: SchoolYear;
  initialDate: CalendarDate;
  /** Receives null for the whole year. */
  onSubmit: (fromDate: CalendarDate | null) => void;
  onClose: () => void;
}

export function ChangeDateSheet({
  year,
  initialDate,
  onSubmit,
  onClose,
}: ChangeDateSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const [scope, setScope] = useState<(typeof scopes)[number]>('fromDate');
  const [fromDate, setFromDate] = useState(initialDate);
  return (
    <FormSheet
      title={t('change.title')}
      submitLabel={t('change.submit')}
      isDirty={false}
      onSubmit={() => onSubmit(scope === 'fromDate' ? fromDate : null)}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('change.title')}
        options={scopes.map((value) => ({ value, label: t(`change.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {scope === 'fromDate' && (
        <DateField
          label={t('change.dateLabel')}
          value={fromDate}
          minimumDate={year.startDate}
          maximumDate={year.endDate}
          onChange={setFromDate}
        />
      )}
      <Text color="textSecondary">{t(`change.${scope}Hint`)}</Text>
    </FormSheet>
  );
}
