import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DatePair, FormDateField } from '@/components/calendar/formFields';
import { Column, FormTextField, Text } from '@/components/ui';
import type { CalendarDate } from '@/core/dates';
import { yearSchema, type YearValues } from '@/domains/school/repository';
import { proposeTerms } from '@/domains/school/yearProposal';

const TERM_OFFSETS = [0, 1, 2] as const;

export function useYearForm(defaultValues: YearValues): UseFormReturn<YearValues> {
  return useForm({ resolver: zodResolver(yearSchema), defaultValues });
}

interface YearFieldsProps {
  form: UseFormReturn<YearValues>;
  /** True while the terms are a proposal, which follows the year's dates until one is edited. */
  hasProposedTerms: boolean;
}

export function YearFields({ form, hasProposedTerms }: YearFieldsProps): ReactElement {
  const { t } = useTranslation('school');
  const { control, getValues, setValue, trigger } = form;
  const isProposalRef = useRef(hasProposedTerms);

  function followYearDate(
    termField: 'terms.0.startDate' | 'terms.2.endDate',
    date: CalendarDate,
    previousDate: CalendarDate,
  ): void {
    const { startDate, endDate } = getValues();
    if (isProposalRef.current && startDate < endDate)
      setValue('terms', proposeTerms(startDate, endDate));
    else if (getValues(termField) === previousDate) setValue(termField, date);
    void trigger();
  }

  function keepTerms(): void {
    isProposalRef.current = false;
    void trigger();
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('year.name')} />
      <DatePair
        start={
          <FormDateField
            control={control}
            name="startDate"
            label={t('year.firstDay')}
            onChanged={(...dates) => followYearDate('terms.0.startDate', ...dates)}
          />
        }
        end={
          <FormDateField
            control={control}
            name="endDate"
            label={t('year.lastDay')}
            onChanged={(...dates) => followYearDate('terms.2.endDate', ...dates)}
          />
        }
      />
      <Column>
        <Text role="heading" variant="bodyStrong">
          {t('year.terms')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('year.termsHint')}
        </Text>
      </Column>
      {TERM_OFFSETS.map((offset) => (
        <DatePair
          key={offset}
          start={
            <FormDateField
              control={control}
              name={`terms.${offset}.startDate`}
              label={t('year.termStart', { index: offset + 1 })}
              onChanged={keepTerms}
            />
          }
          end={
            <FormDateField
              control={control}
              name={`terms.${offset}.endDate`}
              label={t('year.termEnd', { index: offset + 1 })}
              onChanged={keepTerms}
            />
          }
        />
      ))}
    </>
  );
}
