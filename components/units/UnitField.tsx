import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listUnits } from '@/domains/units/queries';

interface UnitFieldProps {
  groupId: string;
  value: string | null;
  onChange: (unitId: string | null) => void;
  disabled?: boolean;
}

/** Chooses one of the group's units, or none. */
export function UnitField({ groupId, ...props }: UnitFieldProps): ReactElement {
  const { t } = useTranslation('units');
  const units = useLiveQuery(listUnits, groupId);
  const options = [
    { value: null, label: t('unit.none') },
    ...units.map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <SelectField<string | null>
      label={t('unit.label')}
      placeholder={t('unit.none')}
      options={options}
      {...props}
    />
  );
}
