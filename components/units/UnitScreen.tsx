import IconCopyPlus from '@tabler/icons-react-native/IconCopyPlus';
import IconFiles from '@tabler/icons-react-native/IconFiles';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CriteriaField } from '@/components/curriculum/CriteriaField';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  MenuButton,
  MissingState,
  navigateBack,
  runAction,
  Screen,
  Section,
  Text,
  useWindowLayout,
} from '@/components/ui';
import { Columns } from '@/components/ui/Columns';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { formatGroupTitle } from '@/domains/school/labels';
import { getUnit, listMaterials, type UnitDetails } from '@/domains/units/queries';
import { updateUnit } from '@/domains/units/repository';
import { MIN_TARGET_SIZE } from '@/tokens';

import { AddMaterialSheet } from './AddMaterialSheet';
import { CopyUnitSheet } from './CopyUnitSheet';
import { MaterialList } from './MaterialList';
import { RejectedFilesBanner } from './RejectedFilesBanner';
import { useUnitMenu } from './useUnitMenu';

function UnitContent({ unit }: { unit: UnitDetails }): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const database = useDatabase();
  const { isTablet } = useWindowLayout();
  const materials = useLiveQuery(listMaterials, unit.id);
  const [isCopying, setIsCopying] = useState(false);
  const menu = useUnitMenu(unit, {
    onDeleted: navigateBack,
    extraItems: [
      { label: t('copy.fromGroup'), icon: IconCopyPlus, onPress: () => setIsCopying(true) },
    ],
  });
  const [isAdding, setIsAdding] = useState(false);
  const isReadOnly = unit.group.year.isArchived;

  const addAction = isReadOnly
    ? undefined
    : { label: t('add.title'), onPress: () => setIsAdding(true) };

  const actions = (
    <>
      {isTablet && (
        <IconButton
          variant="outlined"
          icon={IconShare2}
          label={t('file.share')}
          onPress={menu.openShareSheet}
        />
      )}
      <MenuButton
        variant="outlined"
        label={t('common:action.more')}
        title={unit.title}
        items={menu.items}
      />
      {isTablet && addAction && <Button icon={IconPlus} {...addAction} />}
    </>
  );

  return (
    <Screen
      title={unit.title}
      context={formatGroupTitle(unit.group)}
      hasBackButton
      actions={actions}
    >
      {isReadOnly && <Banner tone="neutral" message={t('unit.archived')} />}
      <RejectedFilesBanner unitId={unit.id} />
      <Columns
        start={
          <Section
            title={t('unit.materials')}
            action={!isTablet && materials.length > 0 ? addAction : undefined}
          >
            {materials.length === 0 ? (
              <Card>
                <EmptyState
                  icon={IconFiles}
                  accent={unit.group.subject.color}
                  title={t('unit.emptyTitle')}
                  message={t('unit.emptyMessage')}
                  action={addAction}
                />
              </Card>
            ) : (
              <MaterialList materials={materials} isReadOnly={isReadOnly} />
            )}
            {materials.length > 1 && (
              <Text variant="secondary" color="textSecondary" align="center">
                {t('unit.orderHint')}
              </Text>
            )}
          </Section>
        }
        end={
          <Card style={isTablet && styles.sideCard}>
            <CriteriaField
              groupId={unit.groupId}
              value={unit.criterionIds}
              showsFullText
              disabled={isReadOnly}
              onChange={(criterionIds) =>
                runAction(() => updateUnit(database, unit.id, { criterionIds }))
              }
            />
          </Card>
        }
      />
      {isCopying && (
        <CopyUnitSheet
          groupId={unit.groupId}
          onCopied={(copyId) => router.push(`/unit/${copyId}`)}
          onClose={() => setIsCopying(false)}
        />
      )}
      {isAdding && <AddMaterialSheet unitId={unit.id} onClose={() => setIsAdding(false)} />}
      {menu.sheet}
    </Screen>
  );
}

export function UnitScreen({ unitId }: { unitId: string }): ReactElement {
  const unit = useLiveQuery(getUnit, unitId);
  return unit ? <UnitContent unit={unit} /> : <MissingState />;
}

const styles = StyleSheet.create({
  // Aligns the card with the list, below the section's heading.
  sideCard: { marginTop: MIN_TARGET_SIZE },
});
