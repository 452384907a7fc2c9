import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListCard, ListRow, runAction, Sheet, showToast, Text } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { formatGroupTitle } from '@/domains/school/labels';
import { getUnit, listGroupsWithUnits } from '@/domains/units/queries';
import { moveMaterialToUnit } from '@/domains/units/repository';
import type { Material, Unit } from '@/domains/units/schema';

interface MoveMaterialSheetProps {
  material: Material;
  onClose: () => void;
}

export function MoveMaterialSheet({ material, onClose }: MoveMaterialSheetProps): ReactElement {
  const { t } = useTranslation('units');
  const database = useDatabase();
  const currentGroup = useLiveQuery(getUnit, material.unitId)?.group;
  const groups = useLiveQuery(listGroupsWithUnits, currentGroup?.year.id)
    .map((group) => ({ ...group, units: group.units.filter(({ id }) => id !== material.unitId) }))
    .filter(({ units }) => units.length > 0)
    .sort(
      (first, second) =>
        Number(second.id === currentGroup?.id) - Number(first.id === currentGroup?.id),
    );

  function moveTo({ id, title }: Unit): void {
    moveMaterialToUnit(database, material.id, id);
    onClose();
    showToast({ message: t('material.moved', { title }) });
  }

  return (
    <Sheet title={t('material.moveToUnit')} subtitle={material.title} onClose={onClose}>
      {groups.length === 0 && <Text color="textSecondary">{t('material.noOtherUnits')}</Text>}
      {groups.map((group) => (
        <Column key={group.id} gap="sm">
          <Text variant="overline" color="textSecondary">
            {formatGroupTitle(group)}
          </Text>
          <ListCard>
            {group.units.map((unit) => (
              <ListRow
                key={unit.id}
                title={unit.title}
                onPress={() => runAction(() => moveTo(unit))}
              />
            ))}
          </ListCard>
        </Column>
      ))}
    </Sheet>
  );
}
