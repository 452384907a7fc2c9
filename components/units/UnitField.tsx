import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PromptSheet, SelectField } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { listUnits } from '@/domains/units/queries';
import { createUnit } from '@/domains/units/repository';

interface UnitFieldProps {
  groupId: string;
  value: string | null;
  onChange: (unitId: string | null) => void;
  disabled?: boolean;
}

/** Chooses one of the group's units, or none. A group without units can add its first. */
export function UnitField({ groupId, ...props }: UnitFieldProps): ReactElement {
  const { t } = useTranslation('units');
  const units = useLiveQuery(listUnits, groupId);
  const database = useDatabase();
  const [isCreating, setIsCreating] = useState(false);
  const options = [
    { value: null, label: t('unit.none') },
    ...units.map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <>
      <SelectField<string | null>
        label={t('unit.label')}
        placeholder={t('unit.none')}
        options={options}
        {...props}
      />
      {units.length === 0 && !props.disabled && (
        <Button
          variant="tonal"
          isCompact
          icon={IconPlus}
          label={t('list.add')}
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && (
        <PromptSheet
          title={t('list.newUnit')}
          label={t('unit.title')}
          placeholder={t('list.titlePlaceholder')}
          onSubmit={(title) => props.onChange(createUnit(database, { groupId, title }))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
