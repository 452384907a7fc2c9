import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CheckboxRow,
  DateField,
  FormSheet,
  ListCard,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { addCalendarDays, type CalendarDate } from '@/core/dates';
import { formatDate } from '@/core/i18n/format';
import { clampDate, type Validity } from '@/domains/planner/dateRanges';
import { listReplacedChangeDates, type TimetableVersion } from '@/domains/planner/timetable';
import type { SchoolYear } from '@/domains/school/schema';

const scopes = ['fromDate', 'wholeYear'] as const;

interface ChangeDateSheetProps {
  year: SchoolYear;
  versions: TimetableVersion[];
  /** The one of `versions` that was edited. */
  version: TimetableVersion;
  tomorrow: CalendarDate;
  onSubmit: (validity: Validity) => void;
  onClose: () => void;
}

/** Asks when the edited timetable applies. A change scheduled after it is kept unless unchecked. */
export function ChangeDateSheet({
  year,
  versions,
  version,
  tomorrow,
  onSubmit,
  onClose,
}: ChangeDateSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const versionRange = {
    startDate: version.validFrom ?? year.startDate,
    endDate: version.validUntil ?? year.endDate,
  };
  const [scope, setScope] = useState<(typeof scopes)[number]>('fromDate');
  const [fromDate, setFromDate] = useState(clampDate(versionRange, tomorrow));
  const [keepsNextChange, setKeepsNextChange] = useState(true);
  const validity = {
    validFrom: scope === 'fromDate' ? fromDate : null,
    validUntil: keepsNextChange ? version.validUntil : null,
  };
  const replacedDates = listReplacedChangeDates(versions, version, validity);
  return (
    <FormSheet
      title={t('change.title')}
      submitLabel={t('change.submit')}
      isDirty={false}
      onSubmit={() => onSubmit(validity)}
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
          maximumDate={versionRange.endDate}
          onChange={setFromDate}
        />
      )}
      <Text color="textSecondary">{t(`change.${scope}Hint`)}</Text>
      {!!version.validUntil && (
        <ListCard>
          <CheckboxRow
            label={t('change.keepNext', {
              date: formatDate(addCalendarDays(version.validUntil, 1), 'dayMonth'),
            })}
            isChecked={keepsNextChange}
            onChange={setKeepsNextChange}
          />
        </ListCard>
      )}
      {replacedDates.length > 0 && (
        <Banner
          tone="warning"
          message={t('change.replaces', {
            count: replacedDates.length,
            dates: replacedDates.map((date) => formatDate(date, 'dayMonth')).join(', '),
          })}
        />
      )}
    </FormSheet>
  );
}
