import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconStack2 from '@tabler/icons-react-native/IconStack2';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UncoveredCriteriaSection } from '@/components/curriculum/UncoveredCriteriaSection';
import {
  Button,
  Card,
  EmptyState,
  PromptSheet,
  Row,
  runAction,
  Section,
  Text,
  useTheme,
  type MenuItems,
} from '@/components/ui';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { joinDetails } from '@/core/text';
import { getGroup, type GroupDetails } from '@/domains/school/queries';
import { listUnitSummaries, type UnitSummary } from '@/domains/units/queries';
import { createUnit, reorderUnit } from '@/domains/units/repository';
import { applyOpacity, radii, TINT_OPACITY } from '@/tokens';

import { CopyUnitSheet } from './CopyUnitSheet';
import { ItemCard } from './ItemCard';
import { createMoveItems } from './moveItems';
import { pickUnitFile } from './pickUnitFile';
import { useUnitMenu } from './useUnitMenu';

interface UnitCardProps {
  unit: UnitSummary;
  group: GroupDetails;
  index: number;
  moveItems: MenuItems;
  dragHandle: ReactNode;
}

function UnitCard({ unit, group, index, moveItems, dragHandle }: UnitCardProps): ReactElement {
  const { t } = useTranslation('units');
  const { accents } = useTheme();
  const menu = useUnitMenu({ ...unit, group }, { extraItems: moveItems });
  const backgroundColor = applyOpacity(accents[group.subject.color], TINT_OPACITY);
  const criterionCount = unit.criterionIds.length;
  return (
    <>
      <ItemCard
        title={unit.title}
        subtitle={joinDetails(
          t('materialCount', { count: unit.materials.length }),
          criterionCount > 0 && t('criterionCount', { count: criterionCount }),
        )}
        leading={
          <View style={[styles.number, { backgroundColor }]}>
            <Text variant="monoStrong">{index + 1}</Text>
          </View>
        }
        onPress={() => router.push(`/unit/${unit.id}`)}
        menuItems={menu.items}
        dragHandle={dragHandle}
      />
      {menu.sheet}
    </>
  );
}

/** The group's units, and under them the criteria that none of them covers. */
export function GroupUnitsSection({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation(['units', 'common']);
  const services = useServices();
  const { database } = services;
  const group = useLiveQuery(getGroup, groupId);
  const units = useLiveQuery(listUnitSummaries, groupId);
  const [sheetName, setSheetName] = useState<'create' | 'copy' | null>(null);
  if (!group) return null;
  const isReadOnly = group.year.isArchived;
  const addAction = isReadOnly
    ? undefined
    : { label: t('list.add'), onPress: () => setSheetName('create') };

  return (
    <>
      <Section title={t('list.title')} action={units.length > 0 ? addAction : undefined}>
        {units.length === 0 ? (
          <Card>
            <EmptyState
              icon={IconStack2}
              accent={group.subject.color}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={addAction}
            />
          </Card>
        ) : (
          <ReorderableList
            items={units}
            isReadOnly={isReadOnly}
            getLabel={({ title }) => title}
            onMove={(unit, toIndex) => reorderUnit(database, unit, toIndex)}
            renderItem={(unit, dragHandle, index) => (
              <UnitCard
                unit={unit}
                group={group}
                index={index}
                dragHandle={dragHandle}
                moveItems={createMoveItems(index, units.length, (toIndex) =>
                  reorderUnit(database, unit, toIndex),
                )}
              />
            )}
          />
        )}
        {!isReadOnly && (
          <Row gap="sm" wrap>
            <Button
              variant="secondary"
              isCompact
              icon={IconCopy}
              label={t('copy.fromGroup')}
              onPress={() => setSheetName('copy')}
              style={styles.button}
            />
            <Button
              variant="secondary"
              isCompact
              icon={IconFileImport}
              label={t('file.import')}
              onPress={() => runAction(() => pickUnitFile(services, router.push, groupId))}
              style={styles.button}
            />
          </Row>
        )}
      </Section>
      <UncoveredCriteriaSection
        groupId={groupId}
        coveredCriterionIds={units.flatMap(({ criterionIds }) => criterionIds)}
      />
      {sheetName === 'create' && (
        <PromptSheet
          title={t('list.newUnit')}
          label={t('unit.title')}
          placeholder={t('list.titlePlaceholder')}
          submitLabel={t('common:action.create')}
          onSubmit={(title) => router.push(`/unit/${createUnit(database, { groupId, title })}`)}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === 'copy' && (
        <CopyUnitSheet groupId={groupId} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  button: { flexGrow: 1 },
});
