import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui';
import { useServices } from '@/core/services';
import { listYears } from '@/domains/school/queries';
import { createYear, getYearValues, updateYear } from '@/domains/school/repository';
import type { SchoolYear } from '@/domains/school/schema';
import { proposeNextYear } from '@/domains/school/yearProposal';

import { useYearForm, YearFields } from './YearFields';

/** Edits `year`, or creates one from a proposal. */
export function YearSheet({
  year,
  onClose,
}: {
  year?: SchoolYear;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['school', 'common']);
  const { database, clock } = useServices();
  const [initialValues] = useState(() =>
    year ? getYearValues(database, year) : proposeNextYear(clock.now(), listYears(database)),
  );
  const form = useYearForm(initialValues);
  const saveYear = form.handleSubmit((values) => {
    if (year) updateYear(database, year.id, values);
    else createYear(database, values);
    onClose();
  });
  return (
    <FormSheet
      title={t(year ? 'year.edit' : 'year.new')}
      submitLabel={year ? undefined : t('common:action.create')}
      isDirty={form.formState.isDirty}
      onSubmit={saveYear}
      onClose={onClose}
    >
      <YearFields form={form} hasProposedTerms={!year} />
    </FormSheet>
  );
}
