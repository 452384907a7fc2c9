import { zodResolver } from '@hookform/resolvers/zod';
import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import IconCoffee from '@tabler/icons-react-native/IconCoffee';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  MenuButton,
  RecordSheet,
  Row,
  Stepper,
  Text,
  TimeField,
} from '@/components/ui';
import { formatTimeRange } from '@/domains/planner/agenda';
import {
  calculatePeriodTimes,
  schoolDaySchema,
  toSchoolDay,
  TYPICAL_BREAK,
  TYPICAL_CLASS,
  type PeriodTimes,
  type SchoolDay,
} from '@/domains/planner/periods';

const DURATION_STEP_MINUTES = 5;
const MAX_DURATION_MINUTES = 240;

type PeriodRow = SchoolDay['rows'][number];

interface PeriodsSheetProps {
  periods: PeriodTimes[];
  onSave: (periods: PeriodTimes[]) => void;
  onClose: () => void;
}

export function PeriodsSheet({ periods, onSave, onClose }: PeriodsSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const form = useForm({
    resolver: zodResolver(schoolDaySchema),
    defaultValues: toSchoolDay(periods),
  });
  const { control, setValue } = form;
  const [startTime, rows] = useWatch({ control, name: ['startTime', 'rows'] });
  const times = calculatePeriodTimes({ startTime, rows });
  const setRows = (nextRows: PeriodRow[]): void =>
    setValue('rows', nextRows, { shouldDirty: true });

  function renderRow(row: PeriodRow, index: number): ReactElement {
    const number = rows.slice(0, index + 1).filter(({ isBreak }) => !isBreak).length;
    const name = row.isBreak ? t('slotKind.break') : t('periods.name', { number });
    const rowTimes = times[index];
    const changeRow = (changes: Partial<PeriodRow>): void =>
      setRows(
        rows.map((other, otherIndex) => (otherIndex === index ? { ...row, ...changes } : other)),
      );
    return (
      <Row key={index} gap="xs">
        <Column fill>
          <Text variant="bodyStrong" color={row.isBreak ? 'textSecondary' : 'textPrimary'}>
            {name}
          </Text>
          <Text variant="mono" color="textSecondary">
            {rowTimes && formatTimeRange(rowTimes)}
          </Text>
        </Column>
        <Stepper
          label={name}
          value={row.durationMinutes}
          min={DURATION_STEP_MINUTES}
          max={MAX_DURATION_MINUTES}
          step={DURATION_STEP_MINUTES}
          formatValue={(count) => t('periods.minutes', { count })}
          onChange={(durationMinutes) => changeRow({ durationMinutes })}
        />
        <MenuButton
          label={t('common:action.moreFor', { name })}
          items={[
            {
              label: t(row.isBreak ? 'periods.makeClass' : 'periods.makeBreak'),
              icon: row.isBreak ? IconChalkboard : IconCoffee,
              onPress: () => changeRow({ isBreak: !row.isBreak }),
            },
            rows.length > 1 && {
              label: t('common:action.delete'),
              icon: IconTrash,
              isDestructive: true,
              onPress: () => setRows(rows.filter((_, otherIndex) => otherIndex !== index)),
            },
          ]}
        />
      </Row>
    );
  }

  return (
    <RecordSheet
      title={t('periods.title')}
      subtitle={t('periods.subtitle')}
      submitLabel={t('common:action.done')}
      form={form}
      onSave={(schoolDay) => onSave(calculatePeriodTimes(schoolDay))}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="startTime"
        render={({ field, fieldState }) => (
          <TimeField
            label={t('periods.dayStart')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Column gap="sm">{rows.map(renderRow)}</Column>
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="secondary"
          icon={IconPlus}
          label={t('periods.addPeriod')}
          onPress={() =>
            setRows([...rows, rows.findLast(({ isBreak }) => !isBreak) ?? TYPICAL_CLASS])
          }
        />
        <Button
          fill
          isCompact
          variant="secondary"
          icon={IconCoffee}
          label={t('periods.addBreak')}
          onPress={() => setRows([...rows, TYPICAL_BREAK])}
        />
      </Row>
    </RecordSheet>
  );
}
