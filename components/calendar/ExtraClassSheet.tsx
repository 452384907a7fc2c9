import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { openLesson } from '@/components/lessons/navigation';
import { RecordSheet, SelectField } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { clampDate } from '@/domains/planner/dateRanges';
import { createExtraClass, extraClassSchema } from '@/domains/planner/lessons';
import { formatGroupTitle } from '@/domains/school/labels';
import { listGroups } from '@/domains/school/queries';
import type { SchoolYear } from '@/domains/school/schema';

import { FormDateField, FormRoomField, FormTimeRangeFields } from './formFields';

interface ExtraClassSheetProps {
  year: SchoolYear;
  initialDate: CalendarDate;
  onClose: () => void;
}

/** Adds one class outside the weekly timetable, and opens its plan. */
export function ExtraClassSheet({
  year,
  initialDate,
  onClose,
}: ExtraClassSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const database = useDatabase();
  const groups = useLiveQuery(listGroups, year.id);
  const form = useForm({
    resolver: zodResolver(extraClassSchema),
    defaultValues: {
      groupId: '',
      date: clampDate(year, initialDate),
      startTime: '16:00',
      endTime: '16:55',
      room: '',
    },
  });
  const { control } = form;
  return (
    <RecordSheet
      title={t('extra.add')}
      submitLabel={t('common:action.add')}
      form={form}
      onSave={(values) => openLesson(createExtraClass(database, values))}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="groupId"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('field.group')}
            options={groups.map((group) => ({ value: group.id, label: formatGroupTitle(group) }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormDateField
        control={control}
        name="date"
        label={t('field.date')}
        minimumDate={year.startDate}
        maximumDate={year.endDate}
      />
      <FormTimeRangeFields control={control} />
      <FormRoomField control={control} name="room" />
    </RecordSheet>
  );
}
