import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatGroupTitle } from '@/domains/school/labels';
import { listGroups } from '@/domains/school/queries';

const NO_GROUP = '';

interface OptionalGroupFieldProps {
  value: string | null;
  onChange: (groupId: string | null) => void;
}

/** Links a record to a group of an unarchived year. It is absent while there is no such group. */
export function OptionalGroupField({
  value,
  onChange,
}: OptionalGroupFieldProps): ReactElement | null {
  const { t } = useTranslation('notebooks');
  const groups = useLiveQuery(listGroups).filter((group) => !group.year.isArchived);
  if (groups.length === 0) return null;
  const hasSeveralYears = new Set(groups.map((group) => group.year.id)).size > 1;
  const options = groups.map((group) => ({
    value: group.id,
    label: hasSeveralYears
      ? `${formatGroupTitle(group)} (${group.year.name})`
      : formatGroupTitle(group),
  }));
  return (
    <SelectField
      label={t('notebook.group')}
      options={[{ value: NO_GROUP, label: t('notebook.noGroup') }, ...options]}
      value={value ?? NO_GROUP}
      onChange={(groupId) => onChange(groupId || null)}
    />
  );
}
